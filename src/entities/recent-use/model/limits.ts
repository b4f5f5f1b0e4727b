import {
  describeDosing,
  describeLimits,
  doseLog,
  prescriptionOn,
  type Amount,
  type LoggedDose,
  type Plan,
} from '@/entities/medication/@x/recent-use'
import { t } from '@/shared/i18n'
import { addDays, DAY, dayOf, formatStamp, HOUR, sortBy, stampDay } from '@/shared/lib'
import type { Services } from '@/shared/records'
import { minuteOf, takenBy, weeklyCount, type TakenDose } from './recentUse'
import { describeTotal, inUnitOf, isRate, strengthsOf, totalsOf } from './totals'

/** Short of a week, so that a weekly dose taken a few hours early is not questioned. */
const NEARLY_A_WEEK = 6 * DAY

interface PassedLimit {
  kind: 'tooSoon' | 'tooMany' | 'tooMuch' | 'unlikeUnits'
  /** In the user's own figures. */
  limit: string
  /** What the log says. */
  fact: string
}

const amountsOf = (doses: readonly TakenDose[]) => doses.map(({ amount }) => amount)

/** The doses of each stretch of time that holds the dose. A back-dated one counts towards those after it too. */
function stretchesWith(dose: TakenDose, others: readonly TakenDose[], length: number): TakenDose[][] {
  const all = [...others, dose]
  return all
    .map(end => all.filter(each => minuteOf(each) <= minuteOf(end) && minuteOf(each) > minuteOf(end) - length))
    .filter(stretch => stretch.includes(dose))
}

const mostIn = (stretches: readonly TakenDose[][]) => Math.max(...stretches.map(({ length }) => length))

function exceeds(most: Amount, stretch: readonly TakenDose[], { amount }: TakenDose): boolean {
  // One limit for 5/325 mg is for the largest strength that a single dose keeps within.
  const single = strengthsOf(inUnitOf(most, amount) ?? most)
  const limited = Math.max(0, single.indexOf(Math.max(...single.filter(part => part <= most.value))))
  return (isRate(amount) ? [amount] : totalsOf(amountsOf(stretch)))
    .flatMap(total => inUnitOf(most, total) ?? [])
    .map(strengthsOf)
    .some(parts =>
      most.combinedWith
        ? strengthsOf(most).some((part, index) => (parts[index] ?? 0) > part)
        : (parts[limited] ?? 0) > most.value,
    )
}

function amountPassed(mostAmount: Amount, days: readonly TakenDose[][], dose: TakenDose): PassedLimit | false {
  const limit = describeLimits({ mostAmount })
  const over = days.findLast(stretch => exceeds(mostAmount, stretch, dose))
  if (over) {
    const total = describeTotal(amountsOf(over))
    return { kind: 'tooMuch', limit, fact: total && t('doses.wouldTotal', { total }) }
  }
  const unlike = days
    .map(amountsOf)
    .some(amounts => totalsOf(amounts).length > 1 || amounts.some(amount => !inUnitOf(mostAmount, amount)))
  return unlike && { kind: 'unlikeUnits', limit, fact: t('doses.cannotAdd') }
}

/** The user's own limits that logging a dose would pass. Reads, so never call it inside a change. */
export async function limitsPassed({ records, device }: Services, plan: Plan, logged: LoggedDose) {
  const now = device.clock.now()
  const [dose] = takenBy(now, [logged])
  const day = dose ? stampDay(dose.taken) : logged.day
  const [{ limits }, perWeek] = [prescriptionOn(plan, day), weeklyCount(plan, day)]
  if (!dose || !(limits ?? perWeek)) {
    return []
  }
  const { hoursApart = 0, mostDoses = Infinity, mostAmount } = limits ?? {}
  const logs = await records.readLog(doseLog, { parentIds: [plan.id], from: addDays(day, -8), to: addDays(day, 8) })
  const others = takenBy(now, logs).filter(({ id }) => id !== dose.id)
  const gapTo = (other: TakenDose) => Math.abs(minuteOf(other) - minuteOf(dose))
  const [nearest] = sortBy(others, gapTo)
  const days = stretchesWith(dose, others, DAY)
  const inWeek = mostIn(stretchesWith(dose, others, NEARLY_A_WEEK))

  const passed: (PassedLimit | false | undefined)[] = [
    nearest &&
      gapTo(nearest) < hoursApart * HOUR && {
        kind: 'tooSoon',
        limit: describeLimits({ hoursApart }),
        fact: t('doses.otherDoseAt', { when: formatStamp(nearest.taken, dayOf(now)) }),
      },
    mostIn(days) > mostDoses && {
      kind: 'tooMany',
      limit: describeLimits({ mostDoses }),
      fact: t('doses.wouldCount', { number: mostIn(days) }),
    },
    mostAmount && amountPassed(mostAmount, days, dose),
    inWeek > (perWeek ?? Infinity) && {
      kind: 'tooMany',
      limit: t('schedule.line', { schedule: describeDosing(plan, day) }),
      fact: t('doses.wouldCountInWeek', { number: inWeek }),
    },
  ]
  return passed.flatMap(each => each || [])
}
