import * as z from 'zod'
import { DOCTOR_LIMITS, doctors, type Doctor } from '@/entities/doctor'
import { visits } from '@/entities/visit'
import { isoOf, typed } from '@/shared/lib'
import type { Services } from '@/shared/records'

export function doctorValues({ name = '', specialty = '', phone = '', nextAppointmentAt }: Partial<Doctor> = {}) {
  return { name, specialty, phone, nextAppointmentAt }
}

export const doctorRules = z.object({
  name: typed.text(DOCTOR_LIMITS.name, 'Enter the doctor’s name.'),
  specialty: typed.optionalText(DOCTOR_LIMITS.specialty),
  phone: typed.optionalPhone(),
  nextAppointmentAt: z.string().optional(),
})

export function saveDoctor({ records, device }: Services, id: string, form: z.infer<typeof doctorRules>) {
  return records.change(change => {
    change
      .all(visits)
      .filter(({ doctorId, doctorName }) => doctorId === id && doctorName !== form.name)
      .forEach(visit => change.put(visits, { ...visit, doctorName: form.name }))
    return change.put(doctors, { id, createdAt: isoOf(device.clock.now()), ...change.get(doctors, id), ...form })
  })
}
