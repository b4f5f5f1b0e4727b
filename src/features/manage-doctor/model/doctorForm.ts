import * as z from 'zod'
import { appointments, type Appointment, type Booking, type When } from '@/entities/appointment'
import { DOCTOR_LIMITS, doctors, type Doctor } from '@/entities/doctor'
import { keepPastDoses } from '@/entities/medication'
import { visits } from '@/entities/visit'
import { t } from '@/shared/i18n'
import { isoOf, typed } from '@/shared/lib'
import type { Services } from '@/shared/records'

export function doctorValues({ name = '', specialty = '', phone = '' }: Partial<Doctor> = {}, next?: Booking) {
  return { name, specialty, phone, next: next && ({ day: next.session.day, time: next.session.time } as When) }
}

export function doctorRules() {
  return z.object({
    name: typed.text(DOCTOR_LIMITS.name, t('doctors.enterName')),
    specialty: typed.optionalText(DOCTOR_LIMITS.specialty),
    phone: typed.optionalPhone(),
    next: z.custom<When>().optional(),
  })
}

interface DoctorFields extends Omit<Doctor, 'id' | 'createdAt'> {
  /** What the Next appointment field added or edited. */
  booked?: readonly Appointment[]
}

export function saveDoctor(services: Services, id: string, { booked = [], ...fields }: DoctorFields) {
  return services.records.change(change => {
    change
      .all(visits)
      .filter(({ doctorId, doctorName }) => doctorId === id && doctorName !== fields.name)
      .forEach(visit => change.put(visits, { ...visit, doctorName: fields.name }))
    for (const appointment of booked) {
      change.put(appointments, {
        ...(change.get(appointments, appointment.id) ?? appointment),
        sessions: appointment.sessions,
      })
      keepPastDoses(services, change)
    }
    const createdAt = isoOf(services.device.clock.now())
    return change.put(doctors, { id, createdAt, ...change.get(doctors, id), ...fields })
  })
}

/** An unfinished visit could no longer be continued, so it is finished as it stands. */
export function deleteDoctor({ records }: Services, id: string) {
  return records.change(change => {
    const doctor = change.get(doctors, id)
    if (doctor) {
      change
        .all(visits)
        .filter(({ doctorId, finished }) => doctorId === id && !finished)
        .forEach(visit => change.put(visits, { ...visit, finished: true }))
      change
        .all(appointments)
        .filter(({ doctorId, kind, name }) => doctorId === id && kind === 'visit' && !name)
        .forEach(unnamed => change.put(appointments, { ...unnamed, name: doctor.name }))
      change.remove(doctors, doctor)
    }
  })
}
