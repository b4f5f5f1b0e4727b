import * as z from 'zod'
import { formatDay, joinParts, sortBy, stored } from '@/shared/lib'
import { defineKind } from '@/shared/records'
import { PLAN_LIMITS } from './carePlan'

export const TREATMENT_TYPES = [
  { value: 'surgery', label: 'Surgery' },
  { value: 'radiation', label: 'Radiation' },
  { value: 'other', label: 'Other' },
] as const

const schema = z.object({
  id: stored.id,
  type: z.enum(TREATMENT_TYPES.map(({ value }) => value)),
  name: stored.text(PLAN_LIMITS.line),
  status: z.enum(['planned', 'had']),
  startDate: stored.day.optional(),
  endDate: stored.day.optional(),
  place: stored.text(PLAN_LIMITS.line).optional(),
  notes: stored.text(PLAN_LIMITS.notes).optional(),
})

export type Treatment = z.infer<typeof schema>

export const treatments = defineKind({
  key: 'treatments',
  label: 'carePlan.treatmentRecords',
  scope: 'personal',
  version: 1,
  schema,
})

/** Those with no date come last. */
export function inDateOrder(all: readonly Treatment[]): Treatment[] {
  return sortBy(all, ({ startDate, endDate }) => startDate ?? endDate ?? 'undated')
}

export function describeTreatment({ type, status, startDate, endDate, place }: Treatment): string {
  const ending = endDate && endDate !== startDate && `${startDate ? 'to' : 'until'} ${formatDay(endDate)}`
  return joinParts([
    status === 'planned' ? 'Planned' : 'Had',
    type !== 'other' && TREATMENT_TYPES.find(({ value }) => value === type)?.label,
    joinParts([startDate && formatDay(startDate), ending], ' '),
    place,
  ])
}
