import * as z from 'zod'
import { dayOf, PHONE_LIMIT, sortBy, stored } from '@/shared/lib'
import { defineKind } from '@/shared/records'

export const DOCTOR_LIMITS = { name: 80, specialty: 80 } as const

const schema = z.object({
  id: stored.id,
  name: stored.text(DOCTOR_LIMITS.name),
  specialty: stored.text(DOCTOR_LIMITS.specialty).optional(),
  phone: stored.text(PHONE_LIMIT).optional(),
  nextAppointmentAt: stored.instant.optional(),
  createdAt: stored.instant,
})

export type Doctor = z.infer<typeof schema>

export const doctors = defineKind({ key: 'doctors', label: 'doctors.records', scope: 'personal', version: 1, schema })

/** An appointment is upcoming until its local day ends, since clinics run late. */
export function upcomingAppointment({ nextAppointmentAt }: Doctor, today: string): string | undefined {
  return nextAppointmentAt && dayOf(nextAppointmentAt) >= today ? nextAppointmentAt : undefined
}

/** The appointments on the soonest day that has one, in time order. */
export function seenNext(all: readonly Doctor[], today: string): { doctor: Doctor; at: string }[] {
  const upcoming = all.flatMap(doctor => {
    const at = upcomingAppointment(doctor, today)
    return at ? [{ doctor, at }] : []
  })
  return sortBy(upcoming, ({ at }) => at).filter(({ at }, _, [first]) => first && dayOf(at) === dayOf(first.at))
}
