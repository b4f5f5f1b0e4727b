import * as z from 'zod'
import { stored } from '@/shared/lib'
import { countUpTo, cycleDaySchema, RECURRENCE_LIMITS, recurrences } from '@/shared/recurrence'
import { amountSchema } from './amount'

export const PRESCRIPTION_LIMITS = {
  ...RECURRENCE_LIMITS,
  /** In a day, or in a week with no set days. */
  doses: 12,
  hours: 168,
  lines: 20,
  /** Of a line, in days or times. */
  length: 3650,
  instructions: 300,
  reason: 200,
} as const

/** The next one is due counting from when the last was taken, as with a patch. */
const fromLast = z.boolean().optional()

const days = z.discriminatedUnion('kind', [
  recurrences.interval.extend({ fromLast }),
  recurrences.months.extend({ fromLast }),
  recurrences.weekdays,
  recurrences.cycle,
  /** By the wall clock, from the time of the line's one dose. */
  z.object({ kind: z.literal('hours'), every: countUpTo(PRESCRIPTION_LIMITS.hours) }),
  /** The days of an appointment's sessions, wherever they move. */
  z.object({ kind: z.literal('sessions'), appointmentId: stored.id }),
  /** So many a week, on no set days. */
  z.object({ kind: z.literal('perWeek'), count: countUpTo(PRESCRIPTION_LIMITS.doses) }),
  z.object({ kind: z.literal('asNeeded') }),
])

const line = z
  .object({
    days,
    /** The doses of one day, in order. All have a time, or none. */
    doses: z
      .array(z.object({ time: stored.time.optional(), amount: amountSchema }))
      .min(1)
      .max(PRESCRIPTION_LIMITS.doses),
    /** Without it, a line starts with the one above it, and the first with the medication or its course. */
    start: z
      .discriminatedUnion('kind', [
        z.object({ kind: z.literal('afterPrevious') }),
        z.object({ kind: z.literal('date'), day: stored.day }),
        z.object({
          kind: z.literal('cycleDay'),
          cycle: countUpTo(PRESCRIPTION_LIMITS.cycles),
          cycleDay: cycleDaySchema,
        }),
      ])
      .optional(),
    /** Without it, a line ends with its course, or never. */
    end: z
      .discriminatedUnion('kind', [
        /** `times` counts the days that have doses, or for a line by the hour, its doses. */
        z.object({ kind: z.enum(['days', 'times']), count: countUpTo(PRESCRIPTION_LIMITS.length) }),
        /** Its last day is so many days after day 1 of the last cycle. */
        z.object({ kind: z.literal('afterLastCycle'), count: countUpTo(PRESCRIPTION_LIMITS.length) }),
        z.object({ kind: z.literal('date'), lastDay: stored.day }),
      ])
      .optional(),
    /** How long each dose runs, as with a pump. */
    runsHours: countUpTo(PRESCRIPTION_LIMITS.hours).optional(),
  })
  .refine(({ days: { kind }, doses }) => kind !== 'hours' || doses[0]?.time)

/** Copied from the label by the user. Fernway supplies none. */
const limits = z.object({
  hoursApart: z.number().positive().optional(),
  /** Both are for any 24 hours. */
  mostDoses: z.int().positive().optional(),
  mostAmount: amountSchema.optional(),
})

/** What is prescribed, until a later prescription takes over. */
export const prescriptionSchema = z.object({
  /** Its first day. The medication's first prescription has none. */
  from: stored.day.optional(),
  /** The day that its lines count from, when that is not the medication's start. */
  countsFrom: stored.day.optional(),
  /** The course that it was given in, once the medication has gone on to another. */
  formerCourseId: stored.id.optional(),
  lines: z.array(line).min(1).max(PRESCRIPTION_LIMITS.lines),
  /** It can name tablets and strengths, so it changes along with the dose. */
  instructions: stored.text(PRESCRIPTION_LIMITS.instructions).optional(),
  limits: limits.optional(),
  reason: stored.text(PRESCRIPTION_LIMITS.reason).optional(),
})

export type Prescription = z.infer<typeof prescriptionSchema>
export type Line = z.infer<typeof line>

export function hasSetDays({ days: { kind } }: Line): boolean {
  return kind !== 'asNeeded' && kind !== 'perWeek'
}
