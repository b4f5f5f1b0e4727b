import { calendarLinks } from '@/entities/calendar-event'
import { useTimeZone, useToday } from '@/shared/device'
import { useAll, useServices } from '@/shared/records'
import { Banner, Button } from '@/shared/ui'
import { linkState } from '../model/linkState'
import { subjectOf } from '../model/subjects'
import { useCalendarWrites } from './useCalendarWrites'

export function TimeZoneBanner() {
  const services = useServices()
  const { update } = useCalendarWrites()
  const here = { today: useToday(), timeZone: useTimeZone() }
  const ids = useAll(calendarLinks)
    .filter(link => link.written?.timeZone !== here.timeZone)
    .filter(link => linkState(link, subjectOf(services, link.id), here) === 'other-zone')
    .map(({ id }) => id)

  return ids.length > 0 ? (
    <Banner
      icon='globe'
      title='Your time zone has changed'
      message='Your calendar reminders still ring by the old clock.'
    >
      <Button label='Move reminders to local time' onPress={() => update(ids)} />
    </Banner>
  ) : null
}
