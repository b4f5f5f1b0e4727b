import { calendarLinks } from '@/entities/calendar-event'
import { useToday } from '@/shared/device'
import { useRecord, useServices } from '@/shared/records'
import { linkState } from '../model/linkState'
import { subjectOf } from '../model/subjects'

/** For a component that draws again whenever the record changes. */
export function useLinkState(id: string) {
  const services = useServices()
  const link = useRecord(calendarLinks, id)
  return linkState(link, link && subjectOf(services, id), useToday())
}
