import {
  doseLog,
  formatAmount,
  isScheduled,
  linesOn,
  type LoggedDose,
  type Plan,
} from '@/entities/medication/@x/recent-use'
import { useNow } from '@/shared/device'
import { t } from '@/shared/i18n'
import { addDays, DAY, dayOf, formatStamp, MINUTE, sortBy, stampDay, type Stamp } from '@/shared/lib'
import { useLog } from '@/shared/records'
import { describeTotal } from './totals'

/** Enough to reach back past a cycle's worth of skipped doses. */
const PAST_SKIPS = 60

export type TakenDose = LoggedDose & { taken: Stamp }

interface RecentUse {
  last: TakenDose | undefined
  in24Hours: TakenDose[]
  /** A rolling week: a calendar week would show Sunday's weekly dose as untaken on Monday. */
  in7Days: TakenDose[]
}

/** Times are shown to the minute, so they are compared to the minute. */
export const minuteOf = ({ taken }: TakenDose) => Math.floor(Date.parse(taken.at) / MINUTE) * MINUTE

/** Oldest first, without skipped doses or any dated in the future. */
export function takenBy(now: number, logs: readonly LoggedDose[]): TakenDose[] {
  const past = logs.filter((logged): logged is TakenDose => Date.parse(logged.taken?.at ?? '') <= now)
  return sortBy(past, ({ taken }) => taken.at)
}

function recentUseOf(logs: readonly LoggedDose[], now: number): RecentUse {
  const doses = takenBy(now, logs)
  const weekStart = addDays(dayOf(now), -6)
  return {
    last: doses.at(-1),
    in24Hours: doses.filter(dose => minuteOf(dose) > now - DAY),
    in7Days: doses.filter(({ taken }) => stampDay(taken) >= weekStart),
  }
}

/** Nothing while the doses are read. */
export function useRecentUse(plan: Plan): RecentUse | undefined {
  const now = useNow()
  const [parentIds, today] = [[plan.id], dayOf(now)]
  // After a flight west, a dose already taken can belong to tomorrow.
  const recent = useLog(doseLog, { parentIds, from: addDays(today, -7), to: addDays(today, 2) })
  const older = useLog(doseLog, { parentIds, to: addDays(today, -8), newest: isScheduled(plan) ? PAST_SKIPS : 1 })
  // A day's doses are kept in the order of logging, so the last one taken may be any of them.
  const [from, to] = [older?.[0]?.day, older?.at(-1)?.day]
  const wholeDays = useLog(doseLog, { parentIds: from ? parentIds : [], from, to })
  return recent && older && wholeDays && recentUseOf([...wholeDays, ...recent], now)
}

/** The doses in a week, for a medication taken so many times a week on no set days. */
export function weeklyCount(plan: Plan, day: string): number | undefined {
  return linesOn(plan, day).flatMap(({ line: { days } }) => (days.kind === 'perWeek' ? days.count : []))[0]
}

export function describeUse(plan: Plan, { last, in24Hours, in7Days }: RecentUse, today: string) {
  const perWeek = weeklyCount(plan, today)
  const words = { count: in24Hours.length, total: describeTotal(in24Hours.map(({ amount }) => amount)) }
  const ofDay = words.total ? t('doses.totalIn24Hours', words) : t('doses.in24Hours', words)
  return {
    last: last
      ? t('doses.lastTaken', { when: formatStamp(last.taken, today), amount: formatAmount(last.amount) })
      : t('doses.noneLogged'),
    total: perWeek ? t('doses.in7Days', { taken: in7Days.length, planned: perWeek }) : ofDay,
  }
}
