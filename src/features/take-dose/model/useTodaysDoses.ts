import { doseLog, isScheduled, isStopped, type Plan } from '@/entities/medication'
import { useNow } from '@/shared/device'
import { addDays, dayOf } from '@/shared/lib'
import { useLog } from '@/shared/records'
import { inViewFrom } from './infrequent'
import { dosesToShow } from './today'

/** Nothing until the logged doses have been read. */
export function useTodaysDoses(plans: readonly Plan[]) {
  const now = useNow()
  const today = dayOf(now)
  const yesterday = addDays(today, -1)
  const shown = plans
    .filter(isScheduled)
    .map(plan => ({ plan, from: [inViewFrom(plan, today), yesterday].sort()[0] ?? yesterday }))
    .filter(({ plan, from }) => !isStopped(plan, from))
  const queryOf = (some: typeof shown) => ({
    parentIds: some.map(({ plan }) => plan.id),
    from: some.map(({ from }) => from).sort()[0],
    to: today,
  })

  // Apart, so that one depot injection does not make every daily tablet's last months be read.
  const recent = useLog(doseLog, queryOf(shown.filter(({ from }) => from === yesterday)))
  const older = useLog(doseLog, queryOf(shown.filter(({ from }) => from < yesterday)))
  const inView = shown.map(({ plan }) => plan)
  return recent && older && { now, ...dosesToShow(inView, [...recent, ...older], now) }
}

export type TodaysDoses = NonNullable<ReturnType<typeof useTodaysDoses>>
