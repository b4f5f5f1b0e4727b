import * as z from 'zod'
import { PHONE_LIMIT, stored } from '@/shared/lib'
import { defineSingle } from '@/shared/records'

export const PLAN_LIMITS = { line: 200, notes: 2000 } as const

/** From cdc.gov/cancer/features/preventing-infections.html. The team's own threshold stands above it. */
const CDC_FEVER = { value: 38, unit: '°C' } as const

const line = stored.text(PLAN_LIMITS.line).optional()
const notes = stored.text(PLAN_LIMITS.notes).optional()
const phone = stored.text(PHONE_LIMIT).optional()

/** One record serves My care plan, Call my team, the emergency card and every printout, so that no fact is typed twice. */
const schema = z.object({
  id: z.literal('plan'),
  patientName: line,
  birthDate: stored.day.optional(),
  spokenLanguage: line,
  diagnosis: line,
  guideId: line,
  stage: line,
  diagnosedOn: stored.day.optional(),
  biomarkers: notes,
  allergies: notes,
  /** A port or other device. */
  implants: line,
  hospitalNumber: line,
  goals: notes,
  priorities: notes,
  lastingEffects: notes,
  dayPhone: phone,
  afterHoursPhone: phone,
  contactName: line,
  contactPhone: phone,
  instructions: notes,
  feverThreshold: z.object({ value: z.number().positive(), unit: z.enum(['°C', '°F']) }).optional(),
  lastTreatmentDay: stored.day.optional(),
})

export type CarePlan = z.infer<typeof schema>

export const carePlan = defineSingle({
  key: 'carePlan',
  label: 'team.planRecords',
  scope: 'personal',
  version: 2,
  schema,
  // Version 2 only adds optional fields.
  upgrades: { 1: record => record },
  initial: { id: 'plan' },
})

export function feverThresholdOf({ feverThreshold }: CarePlan) {
  return feverThreshold ?? CDC_FEVER
}
