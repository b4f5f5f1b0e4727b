import { useMemo } from 'react'
import { allPlans, doseLog, isStopped, type LoggedDose, type Plan } from '@/entities/medication/@x/supply'
import { useToday } from '@/shared/device'
import { addDays, dayOf } from '@/shared/lib'
import { useAll, useLog, type Records } from '@/shared/records'
import { stockOf, type Stock } from './stock'
import { supplies, type Supply } from './supply'

/** A dose is kept under the day that it was due, which can be well before it was taken. */
const DAYS_LATE = 31

function queryFor(all: readonly Supply[], plans: readonly Plan[]) {
  const wanted = all.filter(supply => plans.some(({ id }) => id === supply.id))
  const [first] = wanted.map(({ since }) => since).sort()
  return { parentIds: wanted.map(({ id }) => id), from: first && addDays(dayOf(first), -DAYS_LATE) }
}

function stocksOf(all: readonly Supply[], plans: readonly Plan[], log: { logs: readonly LoggedDose[]; today: string }) {
  return plans.flatMap(plan => all.filter(({ id }) => id === plan.id).map(supply => stockOf(supply, { plan, ...log })))
}

/** Of those medications that have a supply. Nothing while their doses are read. */
export function useStocks(plans: readonly Plan[]): Stock[] | undefined {
  const today = useToday()
  const all = useAll(supplies)
  const logs = useLog(doseLog, queryFor(all, plans))
  return useMemo(() => logs && stocksOf(all, plans, { logs, today }), [all, plans, logs, today])
}

/** The same for one medication, which may have no supply. */
export function useStock(plan: Plan | undefined): { stock: Stock | undefined } | undefined {
  const stocks = useStocks(useMemo(() => (plan ? [plan] : []), [plan]))
  return stocks && { stock: stocks[0] }
}

/** The doses that a medication's supply is worked out from. */
export function readDosesUsed(records: Records, ...plans: Plan[]): Promise<LoggedDose[]> {
  return records.readLog(doseLog, queryFor(records.all(supplies), plans))
}

/** The day of each supply's refill notice. It is today or earlier while the supply is low. */
export async function refillNotices(records: Records, now: number) {
  const today = dayOf(now)
  const plans = allPlans(records).filter(plan => !isStopped(plan, today))
  const logs = await readDosesUsed(records, ...plans)
  return stocksOf(records.all(supplies), plans, { logs, today }).flatMap(({ plan, noticeDay, runsOutOn }) =>
    noticeDay ? { medicationId: plan.id, day: noticeDay, runsOutOn } : [],
  )
}
