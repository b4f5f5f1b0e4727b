import * as z from 'zod'
import { formatDay, joinParts, PHONE_LIMIT, stored } from '@/shared/lib'
import { defineSingle } from '@/shared/records'

export const PLAN_LIMITS = { line: 200, notes: 2000 } as const

/** From cdc.gov/cancer/features/preventing-infections.html. The team's own threshold stands above it. */
const CDC_FEVER = { value: 38, unit: '°C' } as const

const line = stored.text(PLAN_LIMITS.line).optional()
const notes = stored.text(PLAN_LIMITS.notes).optional()

/** One record serves My care plan, Call my team and both printouts, so that no fact is typed twice. */
const schema = z.object({
  id: z.literal('plan'),
  patientName: line,
  diagnosis: line,
  guideId: line,
  stage: line,
  diagnosedOn: stored.day.optional(),
  biomarkers: notes,
  allergies: notes,
  hospitalNumber: line,
  goals: notes,
  priorities: notes,
  lastingEffects: notes,
  dayPhone: stored.text(PHONE_LIMIT).optional(),
  afterHoursPhone: stored.text(PHONE_LIMIT).optional(),
  instructions: notes,
  feverThreshold: z.object({ value: z.number().positive(), unit: z.enum(['°C', '°F']) }).optional(),
  lastTreatmentDay: stored.day.optional(),
})

export type CarePlan = z.infer<typeof schema>

export const carePlan = defineSingle({
  key: 'carePlan',
  label: 'team.planRecords',
  scope: 'personal',
  version: 1,
  schema,
  initial: { id: 'plan' },
})

export function feverThresholdOf({ feverThreshold }: CarePlan) {
  return feverThreshold ?? CDC_FEVER
}

/** The plan's facts by label, as its screen and its printout list them. */
export function planFacts(plan: CarePlan) {
  return {
    clinical: {
      Stage: plan.stage,
      Diagnosed: plan.diagnosedOn && formatDay(plan.diagnosedOn),
      Biomarkers: plan.biomarkers,
      Allergies: plan.allergies,
      'Hospital number': plan.hospitalNumber,
    },
    personal: {
      'Goals of treatment': plan.goals,
      'What matters to me': plan.priorities,
      'Lasting effects': plan.lastingEffects,
    },
  }
}

export function describeDiagnosis({ diagnosis, stage }: CarePlan): string {
  return joinParts([diagnosis, stage && (/stage/i.test(stage) ? stage : `stage ${stage}`)], ', ')
}
