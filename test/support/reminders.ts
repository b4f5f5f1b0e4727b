import { appointments } from '@/entities/appointment'
import { writeEvents } from '@/features/calendar-link'
import { isoOf } from '@/shared/lib'

export function addToCalendar(services, id, placement = {}) {
  const startsAt = isoOf(services.device.clock.now())
  return writeEvents(services, id, { calendarId: 'personal', details: false, startsAt, ...placement })
}

export const agendaOf = device => device.calendar.agenda(Date.parse('2028-06-01'))

export const twiceADay = (first = '08:00', second = '20:00') => ({
  line: { often: 'twiceADay', times: [first, second] },
})

/** Gives an appointment these dates, each a day with or without a time, as in "2027-03-22 09:30". */
export function book({ records }, id, dates) {
  const sessions = dates.map(date => date.split(' ')).map(([day, time], index) => ({ id: index + 1, day, time }))
  const blank = { id, kind: 'visit', createdAt: '2027-01-01T00:00:00.000Z' }
  return records.change(change => change.put(appointments, { ...(change.get(appointments, id) ?? blank), sessions }))
}
