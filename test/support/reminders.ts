import { writeEvents } from '@/features/calendar-link'
import { isoOf } from '@/shared/lib'

export { checkCalendar } from '@/features/calendar-link'

export function addToCalendar(services, id, placement = {}) {
  const startsAt = isoOf(services.device.clock.now())
  return writeEvents(services, id, { calendarId: 'personal', details: false, startsAt, ...placement })
}

export const agendaOf = device => device.calendar.agenda(Date.parse('2028-06-01'))
