import { courses, useTimeline } from '@/entities/course'
import { cycleDaysOf, medications, useLastTakenDay } from '@/entities/medication'
import { useToday } from '@/shared/device'
import { dayNumberOf, dayOfNumber } from '@/shared/lib'
import { useAll } from '@/shared/records'
import { daysOf, runsInCycles, within } from '@/shared/recurrence'
import type { CourseSituation } from './amending'

/** Nothing while the course's doses are being read, or once it is deleted. */
export function useCourseSituation(id: string): CourseSituation | undefined {
  const timeline = useTimeline(id)
  const all = useAll(courses)
  const today = useToday()
  // A tablet taken every day says nothing about whether a cycle has begun.
  const byCycleDay = useAll(medications).filter(each => each.courseId === id && cycleDaysOf(each).length > 0)
  const atClinic = byCycleDay.filter(medication => medication.atClinic)
  const lastTaken = useLastTakenDay(byCycleDay.map(medication => medication.id))
  const lastGiven = useLastTakenDay(atClinic.map(medication => medication.id))
  if (!timeline || lastTaken === undefined || lastGiven === undefined) {
    return undefined
  }
  const clinicDays = atClinic.flatMap(cycleDaysOf).flatMap(days => runsInCycles(timeline.cycles, days))
  // Someone who never logs the clinic's doses has had them all, up to the last tablet.
  const ungiven = daysOf(within(clinicDays, { from: -Infinity, until: dayNumberOf(today) + 1 }))
    .map(dayOfNumber)
    .filter(day => (lastGiven ? day > lastGiven : day >= lastTaken))
    .sort()
  return { timeline, all, today, lastTaken, ungiven }
}
