import { memo, useMemo, type ReactElement } from 'react'
import { CourseCard, courseStatus, useTimelines, type Timeline } from '@/entities/course'
import { isStopped, MedicationCard, unscheduledLineOn, type Plan } from '@/entities/medication'
import { CalendarNotice } from '@/features/calendar-link'
import { UnscheduledCard } from '@/features/take-dose'
import { useToday } from '@/shared/device'
import { t } from '@/shared/i18n'
import { sortBy } from '@/shared/lib'
import type { ListGroup } from '@/shared/ui'

/** One list holds cards of several kinds. */
export interface Item {
  id: string
  card: ReactElement
}

export const renderItem = ({ card }: Item) => card

const ListedMedication = memo(function ListedMedication({ plan }: { plan: Plan }) {
  return <MedicationCard plan={plan} footer={<CalendarNotice id={plan.id} />} />
})

const medicationItem = (plan: Plan): Item => ({ id: plan.id, card: <ListedMedication plan={plan} /> })

const courseItem = (timeline: Timeline): Item => ({ id: timeline.course.id, card: <CourseCard timeline={timeline} /> })

export function unscheduledItems(plans: readonly Plan[], kind: 'asNeeded' | 'perWeek', today: string): Item[] {
  return plans
    .filter(plan => unscheduledLineOn(plan, today)?.line.days.kind === kind)
    .map(plan => ({ id: plan.id, card: <UnscheduledCard plan={plan} named /> }))
}

/** Every medication and course. The cards are made once, so logging a dose redraws none of them. */
export function useMedicationGroups(plans: readonly Plan[]): ListGroup<Item>[] {
  const today = useToday()
  const timelines = useTimelines()
  return useMemo(() => {
    const active = plans.filter(plan => !isStopped(plan, today))
    const stopped = plans.filter(plan => isStopped(plan, today))
    const newestFirst = sortBy(stopped, ({ stopDay = '' }) => stopDay).reverse()
    const finished = timelines.filter(timeline => courseStatus(timeline, today) === 'finished')
    return [
      { title: t('doses.active'), aside: active.length, items: active.map(medicationItem) },
      { title: t('doses.courses'), items: timelines.filter(each => !finished.includes(each)).map(courseItem) },
      { title: t('doses.stopped'), aside: stopped.length, items: newestFirst.map(medicationItem) },
      { title: t('doses.pastCourses'), items: finished.map(courseItem).reverse() },
    ]
  }, [plans, timelines, today])
}
