import * as z from 'zod'
import { addDays, addMonths, sortBy, stored } from '@/shared/lib'
import { defineKind } from '@/shared/records'
import { PLAN_LIMITS } from './carePlan'

export const FOLLOW_UP_UNITS = ['week', 'month', 'year'] as const
export const MOST_REPEAT = 60

const schema = z.object({
  id: stored.id,
  name: stored.text(PLAN_LIMITS.line),
  doctorId: stored.id.optional(),
  repeat: z.object({ every: z.int().min(1).max(MOST_REPEAT), unit: z.enum(FOLLOW_UP_UNITS) }).optional(),
  nextDue: stored.day.optional(),
  lastDone: stored.day.optional(),
  notes: stored.text(PLAN_LIMITS.notes).optional(),
  calendarEventId: z.string().optional(),
})

export type FollowUp = z.infer<typeof schema>

export const followUps = defineKind({
  key: 'followUps',
  label: 'followUps.records',
  scope: 'personal',
  version: 1,
  schema,
  links: { doctorId: 'doctors' },
  deviceFields: ['calendarEventId'],
})

export function inDueOrder(all: readonly FollowUp[]): FollowUp[] {
  return sortBy(all, ({ nextDue }) => nextDue ?? 'undated')
}

export function describeRepeat({ repeat }: FollowUp): string | undefined {
  return repeat && (repeat.every === 1 ? `Every ${repeat.unit}` : `Every ${repeat.every} ${repeat.unit}s`)
}

/** The next date counts from the day that it was done. */
export function ticked(followUp: FollowUp, day: string): FollowUp {
  const { repeat } = followUp
  const after = ({ every, unit }: NonNullable<typeof repeat>) =>
    unit === 'week' ? addDays(day, 7 * every) : addMonths(day, unit === 'year' ? 12 * every : every)
  return { ...followUp, lastDone: day, nextDue: repeat && after(repeat) }
}
