import {
  doseRows,
  isStopped,
  nextDoseDay,
  type Amount,
  type LoggedDose,
  type Plan,
} from '@/entities/medication/@x/supply'
import { inUnitOf } from '@/entities/recent-use/@x/supply'
import { addDays, dayOf, sortBy } from '@/shared/lib'
import type { Supply } from './supply'

const DAYS_AHEAD = 366
const DAYS_A_STEP = 14

/** For a medication that had no set days when it was counted. */
const USUAL_NOTICE_DAYS = 7

/** Three thirds of a tablet are typed as 0.333 each. */
const rounded = (units: number) => Math.round(units * 100) / 100

/** A supply as it stands. */
export interface Stock {
  plan: Plan
  supply: Supply
  left: number
  /** A dose, logged or planned, is in a unit that the supply is not counted in. */
  uncertain: boolean
  /** The first day with a dose that what is left does not cover. */
  runsOutOn: string | undefined
  noticeDay: string | undefined
  /** The notice's day has come. */
  low: boolean
}

/** How much of a supply one dose takes. A range takes its top. Nothing when the units do not compare. */
export function unitsFor({ unit, strength }: Pick<Supply, 'unit' | 'strength'>, amount: Amount): number | undefined {
  if (unit === 'dose' || unit === amount.unit) {
    return unit === 'dose' ? 1 : (amount.upTo ?? amount.value)
  }
  const dose = strength && inUnitOf(strength, amount)
  return dose && (dose.upTo ?? dose.value) / strength.value
}

function takenSince(supply: Supply, logs: readonly LoggedDose[]) {
  const found = logs.flatMap(({ medicationId, taken, amount }) =>
    medicationId === supply.id && taken && taken.at > supply.since
      ? { at: taken.at, units: unitsFor(supply, amount) }
      : [],
  )
  return sortBy(found, ({ at }) => at)
}

export function usedSince(supply: Supply, logs: readonly LoggedDose[]): number {
  return takenSince(supply, logs).reduce((sum, { units = 0 }) => sum + units, 0)
}

interface Situation {
  plan: Plan
  logs: readonly LoggedDose[]
  today: string
}

function forecast(supply: Supply, left: number, { plan, logs, today }: Situation) {
  const horizon = addDays(today, DAYS_AHEAD)
  let rest = left
  let from = nextDoseDay(plan, today)
  while (from && from <= horizon) {
    const to = addDays(from, DAYS_A_STEP)
    for (const { day, amount } of doseRows(plan, logs, { from, to }).filter(({ logged }) => !logged)) {
      const units = unitsFor(supply, amount)
      rest -= units ?? 0
      if (units === undefined || rounded(rest) < 0) {
        return units === undefined ? { uncertain: true } : { runsOutOn: day }
      }
    }
    from = nextDoseDay(plan, addDays(to, 1))
  }
  return {}
}

/** The day on which the count fell to the one that the user asked to be told at. */
function fellLowOn(supply: Supply, logs: readonly LoggedDose[]): string | undefined {
  const { noticeCount = -Infinity } = supply
  let rest = supply.count
  const fall = [{ at: supply.since, units: 0 }, ...takenSince(supply, logs)].find(({ units = 0 }) => {
    rest -= units
    return rounded(rest) <= noticeCount
  })
  return fall && dayOf(fall.at)
}

export function stockOf(supply: Supply, situation: Situation): Stock {
  const { plan, logs, today } = situation
  const left = Math.max(0, rounded(supply.count - usedSince(supply, logs)))
  const { runsOutOn, uncertain = false } = forecast(supply, left, situation)
  const days = [runsOutOn && addDays(runsOutOn, -(supply.noticeDays ?? USUAL_NOTICE_DAYS)), fellLowOn(supply, logs)]
  const noticeDay = isStopped(plan, today) ? undefined : days.sort()[0]
  return {
    plan,
    supply,
    left,
    uncertain: uncertain || takenSince(supply, logs).some(({ units }) => units === undefined),
    runsOutOn,
    noticeDay,
    low: noticeDay !== undefined && noticeDay <= today,
  }
}
