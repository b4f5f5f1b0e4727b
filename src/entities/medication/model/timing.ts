import { countOf } from '@/shared/lib'
import type { Frequency, Regimen, Schedule } from './medication'

/** Doses on a day that has any. A week's doses are shared evenly among its weekdays. */
export function dosesPerDay({ period, timesPerPeriod }: Frequency, days: Schedule['days']): number {
  if (period === 'day') {
    return timesPerPeriod
  }
  const share = days?.kind === 'weekdays' ? timesPerPeriod / days.weekdays.length : 1
  return Number.isInteger(share) ? share : 1
}

/** True when a calendar could not be told the day and time of each dose. */
export function lacksTiming({ frequency: { period }, schedule }: Regimen): boolean {
  return period !== 'as_needed' && (!schedule?.times.length || (period === 'week' && !schedule.days))
}

/** An unset time is empty text. */
export function timesProblem(times: readonly string[]): string | undefined {
  if (times.includes('')) {
    return times.length > 1 ? 'Choose a time for each dose.' : 'Choose a time.'
  }
  return new Set(times).size < times.length ? 'Two doses have the same time. Give each its own.' : undefined
}

export function weekdaysProblem(
  { period, timesPerPeriod }: Frequency,
  weekdays: readonly number[],
): string | undefined {
  if (weekdays.length === 0) {
    return 'Choose at least one day.'
  }
  return period === 'week' && timesPerPeriod % weekdays.length !== 0
    ? `${countOf(timesPerPeriod, 'dose')} a week cannot be shared evenly among ${weekdays.length} days. Change the days or the number of doses.`
    : undefined
}
