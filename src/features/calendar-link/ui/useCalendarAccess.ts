import { useDevice, type PhoneCalendar } from '@/shared/device'
import { t } from '@/shared/i18n'
import { useDialogs } from '@/shared/ui'

export const calendarOptions = (calendars: readonly PhoneCalendar[]) =>
  calendars.map(({ id, title, account }) => ({ value: id, label: title, detail: account }))

interface AccessRequest {
  /** Events that should change are in the calendar, so a refusal leaves them ringing. */
  stillRings?: boolean
  /** A change of permission may end the app. */
  beforeLeaving?(): unknown
}

/** Asks for permission and gives the writable calendars. When there are none, it has told the user why. */
export function useCalendarAccess() {
  const { calendar, system } = useDevice()
  const { confirm, tell } = useDialogs()

  return async ({ stillRings, beforeLeaving }: AccessRequest = {}): Promise<PhoneCalendar[]> => {
    if ((await calendar.requestAccess()) === 'denied') {
      const wantsSettings = await confirm({
        title: t('calendar.accessOff'),
        message: t(stillRings ? 'calendar.accessOffStillRings' : 'calendar.accessOffNothingAdded'),
        yes: t('common.openSettings'),
        no: t('common.notNow'),
      })
      if (wantsSettings) {
        await beforeLeaving?.()
        await system.openSettings()
      }
      return []
    }
    const calendars = await calendar.listCalendars()
    if (calendars.length === 0) {
      await tell(t('calendar.noCalendarTitle'), t('calendar.noCalendarMessage'))
    }
    return calendars
  }
}
