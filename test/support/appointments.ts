import { appointments, bookingOf, keptSessions } from '@/entities/appointment'
import { courses, timelinesOf } from '@/entities/course'
import { appointmentRules, appointmentValues, blankAppointment, saveAppointment } from '@/features/plan-appointment'

/** Fills in the appointment form, over what it already holds, and checks it. */
export function checkAppointment({ records, device }, id, typed) {
  const [before, now] = [records.get(appointments, id), device.clock.now()]
  const initial = before ? appointmentValues(before, now) : blankAppointment({})
  const values = { ...initial, ...typed }
  return appointmentRules({ before, initial, values, now, timelines: timelinesOf(records.all(courses)) }).safeParse(
    values,
  )
}

export function enterAppointment(services, id, { followUpId, ...typed }) {
  const { data, error } = checkAppointment(services, id, typed)
  return error ? Promise.reject(error) : saveAppointment(services, id, { ...data, followUpId })
}

/** Month and day of each session that is not cancelled. */
export const datesOf = appointment => keptSessions(appointment).map(({ day }) => day.slice(5))

export const bookingOn = (appointment, date) =>
  bookingOf(
    appointment,
    appointment.sessions.find(({ day }) => day.endsWith(date)),
  )
