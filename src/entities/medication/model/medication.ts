import { useMemo } from 'react'
import * as z from 'zod'
import { fold, sortBy, stored } from '@/shared/lib'
import { defineKind, useAll } from '@/shared/records'

export const DOSE_UNITS = ['mg', 'mcg', 'g', 'mL', 'tablet', 'capsule', 'drop', 'other'] as const

export const MEDICATION_LIMITS = {
  name: 100,
  otherUnit: 30,
  amount: 100_000_000,
  notes: 2000,
  photos: 4,
  timesPerPeriod: 12,
  /** Of an interval, a cycle or a delay. */
  days: 365,
  cycles: 99,
} as const

const { days: MOST_DAYS } = MEDICATION_LIMITS
const countUpTo = (most: number) => z.int().min(1).max(most)
const ascending = <T>(list: T[]) => list.slice(1).every((item, index) => item > (list[index] as T))

export const photoPath = z.string().regex(/^photos\/[\w-]{1,60}\.jpg$/)

const amount = z.object({
  doseAmount: z.number().positive(),
  doseUnit: z.enum(DOSE_UNITS),
  /** The user's word for the unit "other". */
  otherUnit: stored.text(MEDICATION_LIMITS.otherUnit).optional(),
})

const schedule = z.object({
  /** One for each dose of a day, or none. */
  times: z.array(stored.time).max(MEDICATION_LIMITS.timesPerPeriod).refine(ascending),
  days: z
    .discriminatedUnion('kind', [
      z.object({ kind: z.literal('weekdays'), weekdays: z.array(countUpTo(7)).min(1).refine(ascending) }),
      z.object({ kind: z.literal('interval'), every: countUpTo(MOST_DAYS) }),
      z
        .object({
          kind: z.literal('cycle'),
          length: countUpTo(MOST_DAYS),
          doseDays: z.array(countUpTo(MOST_DAYS)).min(1).refine(ascending),
          cycles: countUpTo(MEDICATION_LIMITS.cycles).optional(),
        })
        .refine(({ length, doseDays }) => doseDays.every(day => day <= length)),
    ])
    .optional(),
})

const dated = { from: stored.day, madeAt: stored.instant }

const change = z.discriminatedUnion('kind', [
  /** `until` is the first day back on the medication. */
  z.object({ kind: z.literal('pause'), ...dated, until: stored.day.optional() }),
  z.object({ kind: z.literal('delay'), ...dated, cycle: z.int().min(1), days: countUpTo(MOST_DAYS) }),
  z.object({ kind: z.literal('dose'), ...dated, ...amount.shape }),
])

const schema = z.object({
  id: stored.id,
  name: stored.text(MEDICATION_LIMITS.name),
  ...amount.shape,
  frequency: z.object({
    timesPerPeriod: countUpTo(MEDICATION_LIMITS.timesPerPeriod),
    period: z.enum(['day', 'week', 'as_needed']),
  }),
  schedule: schedule.optional(),
  /** In date order. */
  changes: z.array(change),
  doctorId: stored.id.optional(),
  startDate: stored.day.optional(),
  /** The first day without the medication. */
  stopDate: stored.day.optional(),
  notes: stored.text(MEDICATION_LIMITS.notes).optional(),
  photoUris: z.array(photoPath).max(MEDICATION_LIMITS.photos),
  calendarEventId: z.string().optional(),
  createdAt: stored.instant,
})

export type Medication = z.infer<typeof schema>
export type Amount = z.infer<typeof amount>
export type Frequency = Medication['frequency']
export type Schedule = z.infer<typeof schedule>
export type MedicationChange = z.infer<typeof change>

/** The fields that decide a medication's doses. */
export type Regimen = Amount &
  Pick<Medication, 'frequency' | 'schedule' | 'changes' | 'startDate' | 'stopDate' | 'createdAt'>

export const medications = defineKind({
  key: 'medications',
  label: 'medications.records',
  scope: 'personal',
  version: 1,
  schema,
  links: { doctorId: 'doctors' },
  deviceFields: ['calendarEventId'],
})

/** The status follows the clock, so it is never stored. */
export function isStopped({ stopDate }: Pick<Medication, 'stopDate'>, today: string): boolean {
  return stopDate !== undefined && stopDate <= today
}

/** Nothing for a medication that is not given in cycles. */
export function cycleOf({ schedule }: Pick<Medication, 'schedule'>) {
  return schedule?.days?.kind === 'cycle' ? schedule.days : undefined
}

/** In alphabetical order. */
export function useMedications(): Medication[] {
  const all = useAll(medications)
  return useMemo(() => sortBy(all, ({ name }) => fold(name)), [all])
}
