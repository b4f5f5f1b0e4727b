import { isLeftover, type CalendarLink } from '@/entities/calendar-event'
import { dayOf } from '@/shared/lib'
import { startOf, type Subject } from './subjects'

/** True while the record has doses or a date to come. */
export function liesAhead(subject: Subject, today: string): boolean {
  const startsAt = startOf(subject, undefined, today)
  return subject.scheduled
    ? subject.events({ details: false, from: today, startsAt }).length > 0
    : subject.anchor !== undefined && dayOf(subject.anchor) >= today
}

/** Compares what the calendar was given with what it would be given now. */
export function linkState(
  link: CalendarLink | undefined,
  subject: Subject | undefined,
  today: string,
): 'none' | 'current' | 'outdated' {
  if (!link || !subject || isLeftover(link) || (link.eventIds.length === 0 && !liesAhead(subject, today))) {
    return 'none'
  }
  const { written, basis } = link
  if (!written || !basis) {
    return 'outdated'
  }
  const wanted = subject.events({ ...written, startsAt: startOf(subject, written, today) })
  return basis === JSON.stringify(wanted) ? 'current' : 'outdated'
}
