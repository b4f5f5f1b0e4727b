import type { CarePlan } from '@/entities/care-plan'
import type { LabelKey } from '@/shared/i18n'

export type FieldName = Exclude<keyof CarePlan, 'id' | 'guideId'>

interface Field {
  kind: 'name' | 'line' | 'notes' | 'phone' | 'day' | 'threshold'
  hint?: LabelKey
  /** Holds codes or drug names, which a keyboard would "correct". */
  exact?: boolean
}

/** Each fact has one rule and one look, whichever form asks for it. */
export const FIELDS: Record<FieldName, Field> = {
  patientName: { kind: 'name', hint: 'team.nameHint', exact: true },
  birthDate: { kind: 'day' },
  spokenLanguage: { kind: 'line', hint: 'team.languageHint' },
  diagnosis: { kind: 'line' },
  stage: { kind: 'line', exact: true },
  diagnosedOn: { kind: 'day' },
  biomarkers: { kind: 'notes', exact: true },
  allergies: { kind: 'notes', hint: 'team.allergiesHint', exact: true },
  implants: { kind: 'line', hint: 'team.implantsHint' },
  hospitalNumber: { kind: 'line', exact: true },
  goals: { kind: 'notes' },
  priorities: { kind: 'notes' },
  lastingEffects: { kind: 'notes' },
  dayPhone: { kind: 'phone', hint: 'team.phoneHint', exact: true },
  afterHoursPhone: { kind: 'phone', hint: 'team.afterHoursHint', exact: true },
  contactName: { kind: 'name', hint: 'team.contactHint', exact: true },
  contactPhone: { kind: 'phone', exact: true },
  instructions: { kind: 'notes', hint: 'team.instructionsHint' },
  feverThreshold: { kind: 'threshold', hint: 'team.thresholdHint' },
  lastTreatmentDay: { kind: 'day', hint: 'team.lastTreatmentHint' },
}
