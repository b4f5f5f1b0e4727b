import { evenScale, NO_FIGURE, type Series } from '@/shared/chart'
import { dayOfEntry, happenedBy } from '@/shared/entries'
import { t } from '@/shared/i18n'
import { DAY, groupBy, HOUR, instantAt, MINUTE, sortBy } from '@/shared/lib'
import type { CountEntry } from './count'

/** Only days with an entry, oldest first. Any other day is not known to be zero. */
export function dailyTotals(entries: readonly CountEntry[]): { day: string; total: number }[] {
  return sortBy([...groupBy(entries, dayOfEntry)], ([day]) => day).map(([day, own]) => ({
    day,
    total: own.reduce((sum, { times }) => sum + times, 0),
  }))
}

export function describeTimes(count: number): string {
  return count === 0 ? t('counts.none') : t('counts.times', { count })
}

/** "3 days ago", in whole units that have passed. */
export function describeSince({ recordedAt }: CountEntry, now: number): string {
  const passed = now - Date.parse(recordedAt)
  if (passed < HOUR) {
    return passed < MINUTE ? t('counts.justNow') : t('counts.minutesAgo', { count: Math.floor(passed / MINUTE) })
  }
  return passed < 2 * DAY
    ? t('counts.hoursAgo', { count: Math.floor(passed / HOUR) })
    : t('counts.daysAgo', { count: Math.floor(passed / DAY) })
}

/** One counter's entries in time order, as daily bars and their figures. */
export function countSeries(entries: readonly CountEntry[], now: number): Series {
  const totals = dailyTotals(entries)
  const happened = happenedBy(entries, now)
  const past = happened === entries ? totals : dailyTotals(happened)
  const most = past.reduce((highest, { total }) => Math.max(highest, total), 0)
  return {
    points: totals.map(({ day, total }) => ({ at: instantAt(day, '12:00'), value: total })),
    barSpacing: DAY,
    ...evenScale([0, ...totals.map(({ total }) => total)], 1),
    figures: [
      { label: t('counts.mostInADay'), figure: past.length > 0 ? most : NO_FIGURE },
      { label: t('counts.daysLogged'), figure: past.length },
    ],
    dailyMeaning: t('counts.dailyTotal'),
    daily: () => past.map(({ day, total }) => ({ day, value: total, text: String(total) })),
  }
}
