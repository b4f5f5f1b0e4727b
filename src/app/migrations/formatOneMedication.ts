import * as z from 'zod'
import { DOSE_UNITS, type Amount } from '@/entities/medication'
import { stored } from '@/shared/lib'

const amount = z.object({ doseAmount: z.number(), doseUnit: z.enum(DOSE_UNITS), otherUnit: z.string().optional() })

const dated = { from: stored.day, madeAt: stored.instant }

/** Only the fields that the migration reshapes. The rest pass through. */
export const oldMedication = z.looseObject({
  id: stored.id,
  name: z.string(),
  ...amount.shape,
  frequency: z.object({ timesPerPeriod: z.int().min(1).max(12), period: z.enum(['day', 'week', 'as_needed']) }),
  schedule: z
    .object({
      times: z.array(stored.time),
      days: z
        .discriminatedUnion('kind', [
          z.object({ kind: z.literal('weekdays'), weekdays: z.array(z.int()) }),
          z.object({ kind: z.literal('interval'), every: z.int() }),
          z.object({
            kind: z.literal('cycle'),
            length: z.int(),
            doseDays: z.array(z.int()),
            cycles: z.int().optional(),
          }),
        ])
        .optional(),
    })
    .optional(),
  changes: z.array(
    z.discriminatedUnion('kind', [
      z.object({ kind: z.literal('pause'), ...dated, until: stored.day.optional() }),
      z.object({ kind: z.literal('delay'), ...dated, cycle: z.int().min(1).max(100_000), days: z.int() }),
      z.object({ kind: z.literal('dose'), ...dated, ...amount.shape }),
    ]),
  ),
  startDate: stored.day.optional(),
  createdAt: stored.instant,
})

export const oldDoseMark = z.object({
  id: stored.id,
  medicationId: stored.id,
  day: stored.day,
  /** The dose's time, or its number in the day. */
  slot: z
    .string()
    .regex(/^(\d\d:\d\d|[1-9]\d?)$/)
    .optional(),
  takenAt: stored.instant.optional(),
})

export type OldMedication = z.infer<typeof oldMedication>
export type OldDoseMark = z.infer<typeof oldDoseMark>

export function amountOf({ doseAmount: value, doseUnit: unit, otherUnit }: z.infer<typeof amount>): Amount {
  return { value, unit, ...(unit === 'other' && otherUnit && { otherUnit }) }
}

/** An as-needed medication kept any schedule that it had before, unused. */
export function scheduleOf({ frequency, schedule }: OldMedication) {
  return frequency.period === 'as_needed' ? undefined : schedule
}

/** A time, or none, for each dose of a day. A week's doses were shared evenly among its weekdays. */
export function timesOf(medication: OldMedication): (string | undefined)[] {
  const { period, timesPerPeriod } = medication.frequency
  const schedule = scheduleOf(medication)
  const share = schedule?.days?.kind === 'weekdays' ? timesPerPeriod / schedule.days.weekdays.length : 1
  const perDay = period === 'day' ? timesPerPeriod : (Number.isInteger(share) && share) || 1
  return Array.from({ length: perDay }, (_, index) => schedule?.times[index])
}
