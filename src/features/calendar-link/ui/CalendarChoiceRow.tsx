import { useEffect, useState } from 'react'
import { settings } from '@/entities/settings'
import { useDevice, type PhoneCalendar } from '@/shared/device'
import { t } from '@/shared/i18n'
import { joinParts } from '@/shared/lib'
import { useRecords, useSingle } from '@/shared/records'
import { ListRow, useDialogs } from '@/shared/ui'
import { calendarOptions, useCalendarAccess } from './useCalendarAccess'

export function CalendarChoiceRow() {
  const records = useRecords()
  const { calendar } = useDevice()
  const { choose } = useDialogs()
  const gainAccess = useCalendarAccess()
  const { calendarId } = useSingle(settings)
  const [chosen, setChosen] = useState<PhoneCalendar>()

  useEffect(() => {
    calendar
      .hasAccess()
      .then(allowed => (allowed ? calendar.listCalendars() : []))
      .catch(() => [])
      .then(calendars => setChosen(calendars.find(({ id }) => id === calendarId)))
  }, [calendar, calendarId])

  const handlePress = async () => {
    const options = calendarOptions(await gainAccess())
    const picked =
      options.length > 0 && (await choose(t('calendar.forNewEvents'), options, { value: calendarId ?? '' }))
    if (picked && picked.value !== calendarId) {
      // Details were allowed for the other calendar's audience, not this one's.
      await records.change(change => change.patchSingle(settings, { calendarId: picked.value, calendarDetails: false }))
    }
  }

  const detail = chosen ? joinParts([chosen.title, chosen.account]) : t('calendar.chooseWhere')
  return <ListRow icon='calendar' label={t('calendar.title')} detail={detail} onPress={handlePress} />
}
