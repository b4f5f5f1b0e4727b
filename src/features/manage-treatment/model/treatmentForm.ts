import * as z from 'zod'
import { isUnconfirmed, TREATMENT_LIMITS, treatments, type Treatment } from '@/entities/treatment'
import { t } from '@/shared/i18n'
import { typed } from '@/shared/lib'
import type { Services } from '@/shared/records'

type TreatmentFields = Omit<Treatment, 'id'>

export function treatmentValues(treatment: Partial<Treatment> = {}) {
  const { type = 'surgery', status = 'planned', name = '', place = '', notes = '', startDate, endDate } = treatment
  return { type, status, name, place, notes, startDate, endDate }
}

export function treatmentRules({ values }: { values: ReturnType<typeof treatmentValues> }) {
  return z
    .object({
      name: typed.text(TREATMENT_LIMITS.line, t('carePlan.enterName')),
      endDate: typed.optionalDayFrom(values.startDate, t('carePlan.endsTooEarly')),
      place: typed.optionalText(TREATMENT_LIMITS.line),
      notes: typed.optionalText(TREATMENT_LIMITS.notes),
    })
    .transform(clean => ({ ...values, ...clean }))
}

/** When the dates speak against the status: that date, and the status that it suggests. */
export function doubtAbout(fields: TreatmentFields, today: string) {
  const { status, startDate, endDate } = fields
  if (isUnconfirmed(fields, today)) {
    return { day: endDate ?? startDate ?? today, likely: 'had' as const }
  }
  const first = startDate ?? endDate ?? today
  return status === 'had' && first > today ? { day: first, likely: 'planned' as const } : undefined
}

export function saveTreatment({ records }: Services, id: string, fields: TreatmentFields) {
  return records.change(change => change.put(treatments, { ...fields, id }))
}

export function deleteTreatment({ records }: Services, treatment: Treatment) {
  return records.remove(treatments, treatment)
}
