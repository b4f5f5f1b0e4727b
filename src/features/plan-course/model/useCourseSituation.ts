import { courses, useTimeline } from '@/entities/course'
import { medications, useLastTakenDay } from '@/entities/medication'
import { useToday } from '@/shared/device'
import { useAll } from '@/shared/records'
import type { CourseSituation } from './amending'

/** Nothing while the course's doses are being read, or once it is deleted. */
export function useCourseSituation(id: string): CourseSituation | undefined {
  const timeline = useTimeline(id)
  const all = useAll(courses)
  const today = useToday()
  // A tablet taken every day says nothing about whether a cycle has begun.
  const byCycleDay = useAll(medications).filter(
    ({ courseId, prescriptions }) =>
      courseId === id && prescriptions.some(({ lines }) => lines.some(({ days }) => days.kind === 'cycle')),
  )
  const lastTaken = useLastTakenDay(byCycleDay.map(medication => medication.id))
  return timeline && lastTaken !== undefined ? { timeline, all, today, lastTaken } : undefined
}
