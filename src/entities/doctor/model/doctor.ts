import * as z from 'zod'
import { PHONE_LIMIT, stored } from '@/shared/lib'
import { defineKind } from '@/shared/records'

export const DOCTOR_LIMITS = { name: 80, specialty: 80 } as const

const schema = z.object({
  id: stored.id,
  name: stored.text(DOCTOR_LIMITS.name),
  specialty: stored.text(DOCTOR_LIMITS.specialty).optional(),
  phone: stored.text(PHONE_LIMIT).optional(),
  createdAt: stored.instant,
})

export type Doctor = z.infer<typeof schema>

export const doctors = defineKind<Doctor>({
  key: 'doctors',
  label: 'doctors.records',
  scope: 'personal',
  version: 2,
  schema,
})
