import * as z from 'zod'
import { stored } from '@/shared/lib'
import { defineKind } from '@/shared/records'
import { countUpTo, RECURRENCE_LIMITS } from '@/shared/recurrence'

export const COURSE_LIMITS = { name: 100, reason: 200, ...RECURRENCE_LIMITS } as const

const reason = stored.text(COURSE_LIMITS.reason).optional()

/** Kept by its place in the course and not by a date, so that it stays true when an earlier cycle moves too. */
const delay = z.object({
  cycle: z.int().min(1),
  /** 1 moves the whole cycle. A later day moves only the rest of it. */
  cycleDay: countUpTo(COURSE_LIMITS.days),
  days: z.int().min(1),
  reason,
})

/** No dose falls in a hold. `until` is the first day back. */
const hold = z.object({ from: stored.day, until: stored.day.optional(), reason })

const schema = z.object({
  id: stored.id,
  name: stored.text(COURSE_LIMITS.name),
  /** Not used while the course follows another. */
  startDate: stored.day,
  afterCourseId: stored.id.optional(),
  /** Days between the end of that course's last cycle and this one's start. */
  gapDays: z.int().min(0).max(COURSE_LIMITS.days).optional(),
  cycleLength: countUpTo(COURSE_LIMITS.days),
  cycleCount: countUpTo(COURSE_LIMITS.cycles).optional(),
  delays: z.array(delay),
  holds: z.array(hold),
  /** Set when it was cut short. `on` is the first day without it. */
  finished: z.object({ on: stored.day, reason }).optional(),
  createdAt: stored.instant,
})

export type Course = z.infer<typeof schema>

export const courses = defineKind<Course>({
  key: 'courses',
  label: 'courses.records',
  scope: 'personal',
  version: 2,
  schema,
  links: { afterCourseId: 'courses' },
})
