import { appointments } from '@/entities/appointment'
import { carePlan } from '@/entities/care-plan'
import { useTimelines } from '@/entities/course'
import { treatments } from '@/entities/treatment'
import { doseLog, isStopped, usePlans, type Plan } from '@/entities/medication'
import { useNow } from '@/shared/device'
import { addDays, dayOf } from '@/shared/lib'
import { useAll, useLog, useSingle } from '@/shared/records'
import { lastTaken, RECENT_DAYS, type TreatmentSources } from './lastTreatment'

/** In doses. The second reaches back past a cycle's worth of skipped ones. */
const LOOKBACK = { usual: 4, far: 60 }

/** A dose can be taken before its day, and is kept under that day. */
const DAYS_EARLY = 7

/** Nothing while the dose log is being read, so that no dose shows as unmarked for a moment. */
export function useTreatmentSources(): TreatmentSources | undefined {
  const now = useNow()
  const today = dayOf(now)
  const since = addDays(today, -RECENT_DAYS)
  const plans = usePlans().filter(plan => plan.medication.cancerTreatment || !isStopped(plan, since))
  const query = { parentIds: plans.map(({ id }) => id), to: addDays(today, DAYS_EARLY) }
  const newest = useLog(doseLog, { ...query, newest: LOOKBACK.usual })
  const noneTaken = (plan: Plan) =>
    newest?.some(({ medicationId }) => medicationId === plan.id) && !lastTaken(plan, { logs: newest, now })
  const logs = useLog(doseLog, { ...query, newest: plans.some(noneTaken) ? LOOKBACK.far : LOOKBACK.usual })
  const others = {
    carePlan: useSingle(carePlan),
    timelines: useTimelines(),
    appointments: useAll(appointments),
    treatments: useAll(treatments),
  }
  return logs && { now, plans, logs, ...others }
}
