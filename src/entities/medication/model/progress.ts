import { courseStatus, describePlace, placeOn } from '@/entities/course/@x/medication'
import { t } from '@/shared/i18n'
import { addDays, formatBriefDay, formatDay } from '@/shared/lib'
import type { Plan } from './plan'
import { isScheduled, isStopped, nextDoseDay, unscheduledLineOn } from './schedule'

/** Where the user is in the schedule today. Nothing when there is nothing to add to the dose and frequency. */
export function describeProgress(plan: Plan, today: string): string | undefined {
  const { medication, timeline, startDay, stopDay } = plan
  const named = (day: string) => ({ day: formatBriefDay(day, today, 'long') })
  if (stopDay && isStopped(plan, today)) {
    return stopDay === medication.stopDate
      ? t('schedule.stopped', { day: formatDay(stopDay) })
      : t('schedule.ended', { day: formatDay(addDays(stopDay, -1)) })
  }
  const pause = medication.pauses.find(({ from, until }) => from <= today && (!until || today < until))
  if (pause) {
    return pause.until ? t('schedule.pausedUntil', named(pause.until)) : t('schedule.paused')
  }
  if (timeline && ['held', 'waiting'].includes(courseStatus(timeline, today))) {
    return describePlace(timeline, today)
  }
  const next = nextDoseDay(plan, today)
  if (startDay && startDay > today) {
    return t('schedule.starts', named(next ?? startDay))
  }
  if (!isScheduled(plan) || (!next && unscheduledLineOn(plan, today))) {
    return undefined
  }
  const place = timeline && placeOn(timeline, today)
  if (next === today) {
    return place && t('courses.place', place)
  }
  return next ? t(place ? 'schedule.restDays' : 'schedule.nextDose', named(next)) : t('schedule.noMoreDoses')
}
