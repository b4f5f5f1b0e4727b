import * as z from 'zod'
import { DAY, stored } from '@/shared/lib'
import { defineLog } from '@/shared/records'
import { MEASURES, reaches, type Reading } from './units'

export const MEASUREMENT_NOTES_LIMIT = 2000

/** The value and unit are kept as they were entered. */
const schema = z
  .object({
    id: stored.id,
    measure: z.enum(['temperature', 'weight']),
    value: z.number().positive().max(1000),
    unit: z.enum(['°C', '°F', 'kg', 'lb']),
    recordedAt: stored.instant,
    notes: stored.text(MEASUREMENT_NOTES_LIMIT).optional(),
  })
  .refine(({ measure, unit }) => MEASURES[measure].units.includes(unit))

export type Measurement = z.infer<typeof schema>

export const measurements = defineLog<Measurement>({
  key: 'measurements',
  label: 'measurements.records',
  scope: 'personal',
  version: 1,
  schema,
  parentOf: ({ measure }) => measure,
  timeOf: ({ recordedAt }) => recordedAt,
})

/** A temperature from the last 24 hours that is at or above the threshold. */
export function isRecentFever(entry: Omit<Measurement, 'id'>, threshold: Reading, now: number): boolean {
  return entry.measure === 'temperature' && now - Date.parse(entry.recordedAt) <= DAY && reaches(entry, threshold)
}
