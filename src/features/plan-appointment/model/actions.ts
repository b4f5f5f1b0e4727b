import { appointments, type Appointment } from '@/entities/appointment'
import { followUps } from '@/entities/follow-up'
import { keepPastDoses, medications } from '@/entities/medication'
import { ExplainedError, isoOf } from '@/shared/lib'
import type { Services } from '@/shared/records'
import { describeWhyKept } from './followers'
import type { AppointmentFields } from './rules'

/** With `followUpId`, the appointment is that follow-up's booking. */
export function saveAppointment(
  services: Services,
  id: string,
  { followUpId, ...fields }: AppointmentFields & { followUpId?: string },
) {
  return services.records.change(change => {
    const createdAt = isoOf(services.device.clock.now())
    const saved = change.put(appointments, { id, createdAt, ...change.get(appointments, id), ...fields })
    if (followUpId) {
      change.patch(followUps, followUpId, { appointmentId: id })
    }
    keepPastDoses(services, change)
    return saved
  })
}

/** Saves an appointment's dates, and leaves the rest of it as it now stands. */
export function saveSessions(services: Services, { id, sessions, repeat }: Appointment) {
  return services.records.change(change => {
    const saved = change.patch(appointments, id, { sessions, repeat })
    keepPastDoses(services, change)
    return saved
  })
}

export function deleteAppointment({ records }: Services, appointment: Appointment) {
  return records.change(async change => {
    // One that cannot be read may follow these sessions too.
    await change.readAll(medications)
    const whyKept = describeWhyKept(change, appointment.id)
    if (whyKept) {
      throw new ExplainedError(whyKept)
    }
    change.remove(appointments, appointment)
  })
}
