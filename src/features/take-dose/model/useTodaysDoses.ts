import { doseLog, statusOn, isStopped, isScheduled, type Plan } from '@/entities/medication'
import { useNow } from '@/shared/device'
import { addDays, dayOf } from '@/shared/lib'
import { useLog } from '@/shared/records'
import { dosesToShow } from './today'

/** Nothing until the marks have been read. */
export function useTodaysDoses(medications: readonly Plan[]) {
  const now = useNow()
  const today = dayOf(now)
  const yesterday = addDays(today, -1)
  // One that stopped today may still have last night's dose.
  const recent = medications.filter(medication => !isStopped(medication, yesterday))
  const scheduled = recent.filter(medication => isScheduled(medication))
  const marks = useLog(doseLog, { parentIds: scheduled.map(({ id }) => id), from: yesterday, to: today })

  return (
    marks && {
      now,
      ...dosesToShow(scheduled, marks, now),
      unscheduled: recent.filter(medication => !isScheduled(medication) && statusOn(medication, today) === 'inUse'),
      anyActive: recent.some(medication => !isStopped(medication, today)),
    }
  )
}

export type TodaysDoses = NonNullable<ReturnType<typeof useTodaysDoses>>
