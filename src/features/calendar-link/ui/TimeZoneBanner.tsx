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
  const today = useToday()
  const timeZone = useTimeZone()
  const ids = useAll(calendarLinks).flatMap(link => {
    const subject = link.written && link.written.timeZone !== timeZone ? subjectOf(services, link.id) : undefined
    return subject?.scheduled && linkState(link, subject, today) === 'outdated' ? link.id : []
  })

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
