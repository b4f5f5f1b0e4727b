import { appointments } from '@/entities/appointment'
import { carePlan } from '@/entities/care-plan'
import { useTimelines } from '@/entities/course'
import { treatments } from '@/entities/treatment'
import { doseLog, isStopped, usePlans } from '@/entities/medication'
import { useNow } from '@/shared/device'
import { addDays, dayOf } from '@/shared/lib'
import { useAll, useLog, useSingle } from '@/shared/records'
import { RECENT_DAYS, type TreatmentSources } from './lastTreatment'

/** Enough to reach back past a cycle's worth of skipped doses. */
const LOOKBACK = 60

/** A dose can be taken before its day, and is kept under that day. */
const DAYS_EARLY = 7

/** Nothing while the dose log is being read, so that no dose shows as unmarked for a moment. */
export function useTreatmentSources(): TreatmentSources | undefined {
  const now = useNow()
  const today = dayOf(now)
  const since = addDays(today, -RECENT_DAYS)
  const plans = usePlans().filter(plan => plan.medication.cancerTreatment || !isStopped(plan, since))
  const logs = useLog(doseLog, {
    parentIds: plans.map(({ id }) => id),
    to: addDays(today, DAYS_EARLY),
    newest: LOOKBACK,
  })
  const others = {
    carePlan: useSingle(carePlan),
    timelines: useTimelines(),
    appointments: useAll(appointments),
    treatments: useAll(treatments),
  }
  return logs && { now, plans, logs, ...others }
}
