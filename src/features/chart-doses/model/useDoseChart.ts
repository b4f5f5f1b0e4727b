import { appointments } from '@/entities/appointment'
import { carePlan } from '@/entities/care-plan'
import { doctors } from '@/entities/doctor'
import { doseLog, isStopped, usePlans } from '@/entities/medication'
import { useNow } from '@/shared/device'
import { addDays, dayOf, type DayRange } from '@/shared/lib'
import type { PrintedDocument } from '@/shared/printing'
import { useAll, useLog, useSingle } from '@/shared/records'
import { doseChart } from './doseChart'

/** Gives the builder once the dose log is read. The days before are read too, for recent as-needed doses. */
export function useDoseChart(range: DayRange): (() => PrintedDocument) | undefined {
  const now = useNow()
  const today = dayOf(now)
  const plans = usePlans().filter(plan => !isStopped(plan, today))
  const logs = useLog(doseLog, { parentIds: plans.map(({ id }) => id), from: addDays(today, -2), to: range.to })
  const others = { carePlan: useSingle(carePlan), doctors: useAll(doctors), appointments: useAll(appointments) }
  return logs && (() => doseChart({ range, now, plans, logs, ...others }))
}
