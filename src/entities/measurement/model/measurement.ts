import * as z from 'zod'
import { entryFields } from '@/shared/entries'
import { defineLog } from '@/shared/records'
import { MEASURE_KEYS, MEASURES, UNITS } from './units'

const amount = z.number().positive().max(2000)

/** The value and unit are kept as they were entered. */
const schema = z
  .object({
    ...entryFields,
    measure: z.enum(MEASURE_KEYS),
    value: amount,
    diastolic: amount.optional(),
    unit: z.enum(UNITS),
  })
  .refine(({ measure, unit }) => MEASURES[measure].units.includes(unit))
  .refine(({ measure, diastolic }) => (measure === 'bloodPressure') === (diastolic !== undefined))

export type Measurement = z.infer<typeof schema>

export const measurements = defineLog<Measurement>({
  key: 'measurements',
  label: 'measurements.records',
  scope: 'personal',
  version: 2,
  upgrades: { 1: measurement => measurement },
  schema,
  parentOf: ({ measure }) => measure,
  timeOf: ({ recordedAt }) => recordedAt,
})
