import * as z from 'zod'
import { t } from '@/shared/i18n'
import { formatDay, joinParts, stored } from '@/shared/lib'
import { defineKind } from '@/shared/records'

export const TREATMENT_TYPES = ['surgery', 'radiation', 'other'] as const
export const TREATMENT_STATUSES = ['planned', 'had'] as const
export const TREATMENT_LIMITS = { line: 200, notes: 2000 } as const

const schema = z.object({
  id: stored.id,
  type: z.enum(TREATMENT_TYPES),
  name: stored.text(TREATMENT_LIMITS.line),
  status: z.enum(TREATMENT_STATUSES),
  startDate: stored.day.optional(),
  endDate: stored.day.optional(),
  place: stored.text(TREATMENT_LIMITS.line).optional(),
  notes: stored.text(TREATMENT_LIMITS.notes).optional(),
})

export type Treatment = z.infer<typeof schema>

export const treatments = defineKind({
  key: 'treatments',
  label: 'carePlan.treatmentRecords',
  scope: 'personal',
  version: 1,
  schema,
})

/** Still marked as planned although its dates have passed, so only the user knows whether it happened. */
export function isUnconfirmed({ status, startDate, endDate }: Omit<Treatment, 'id'>, today: string): boolean {
  return status === 'planned' && (endDate ?? startDate ?? today) < today
}

function describeDays({ startDate, endDate }: Treatment): string | undefined {
  if (!endDate || endDate === startDate) {
    return startDate && formatDay(startDate)
  }
  const to = formatDay(endDate)
  return startDate ? t('dates.range', { from: formatDay(startDate), to }) : t('carePlan.until', { day: to })
}

export function describeTreatment(treatment: Treatment, today: string): string {
  const { type, status, place } = treatment
  return joinParts([
    t(isUnconfirmed(treatment, today) ? 'carePlan.unconfirmed' : `carePlan.status.${status}`),
    type !== 'other' && t(`carePlan.type.${type}`),
    describeDays(treatment),
    place,
  ])
}
