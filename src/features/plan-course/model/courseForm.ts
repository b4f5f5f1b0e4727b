import * as z from 'zod'
import { comesAfter, COURSE_LIMITS, timelinesOf, type Course } from '@/entities/course'
import { t } from '@/shared/i18n'
import { addDays, dayOf, isoOf, typed } from '@/shared/lib'
import type { CourseEdit } from './amending'

export function courseValues(course: Partial<Course> = {}) {
  return {
    name: course.name ?? '',
    afterCourseId: course.afterCourseId,
    gapDays: course.gapDays ? String(course.gapDays) : '',
    startDate: course.startDate,
    cycleLength: String(course.cycleLength ?? ''),
    cycleCount: String(course.cycleCount ?? ''),
  }
}

type CourseValues = ReturnType<typeof courseValues>

/** The courses that this one could start after: those with an end, which do not themselves come after it. */
export function possibleForerunners(id: string, all: readonly Course[]): Course[] {
  return timelinesOf(all)
    .filter(timeline => timeline.course.id !== id && timeline.cycles.count < Infinity && !comesAfter(timeline, id))
    .map(({ course }) => course)
}

/** A start that was wrong put the past in the wrong place too, back to the tests before day 1. */
export function correctionOf(edited: Course, all: readonly Course[], today: string): CourseEdit {
  const was = all.find(({ id }) => id === edited.id)?.startDate ?? edited.startDate
  const starts = was === edited.startDate || edited.afterCourseId ? [] : [was, edited.startDate]
  const [from = today] = [today, ...starts.map(day => addDays(day, -edited.cycleLength))].sort()
  return { edited: [edited], from }
}

/** Gives the course as it would be saved. */
export function courseRules(
  id: string,
  all: readonly Course[],
  { values, now }: { values: CourseValues; now: number },
): z.ZodType<Course> {
  const { afterCourseId } = values
  const before = all.find(course => course.id === id)
  const follower = !before?.finished && all.find(course => course.afterCourseId === id)
  return z
    .object({
      name: typed.text(COURSE_LIMITS.name, t('courses.enterName')),
      startDate: z
        .string()
        .optional()
        .refine(day => day ?? afterCourseId, t('courses.chooseStart')),
      gapDays: typed.when(
        afterCourseId !== undefined && values.gapDays.trim() !== '',
        typed.wholeNumber(0, COURSE_LIMITS.days),
      ),
      cycleLength: typed.wholeNumber(1, COURSE_LIMITS.days),
      cycleCount: typed
        .when(values.cycleCount.trim() !== '', typed.wholeNumber(1, COURSE_LIMITS.cycles))
        .refine(count => count ?? !follower, t('courses.needsEnd', { name: follower ? follower.name : '' })),
    })
    .transform(({ startDate = dayOf(now), ...fields }) => ({
      id,
      delays: [],
      holds: [],
      createdAt: isoOf(now),
      ...before,
      ...fields,
      startDate,
      afterCourseId,
    }))
}
