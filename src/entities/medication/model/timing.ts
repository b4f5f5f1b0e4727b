import { t } from '@/shared/i18n'
import { dayNumberOf, sortBy } from '@/shared/lib'
import type { Medication } from './medication'
import type { Plan } from './plan'
import type { Line } from './prescription'

/** The lines still to come for which a reminder could not be told the day and time of each dose. */
export function untimedLines({ lines }: Plan, today: string): Line[] {
  return lines
    .filter(
      ({ line: { days, doses }, until }) =>
        until > dayNumberOf(today) && days.kind !== 'asNeeded' && (days.kind === 'perWeek' || !doses[0]?.time),
    )
    .map(({ line }) => line)
}

/** How many times a line needs. A week's doses are shared evenly among its weekdays. */
export function dosesPerDay({ days, doses }: Line, weekdays: readonly number[]): number {
  const share = days.kind === 'perWeek' ? days.count / weekdays.length : doses.length
  return Number.isInteger(share) ? share : 1
}

/** An unset time is empty text. */
export function timesProblem(times: readonly string[]): string | undefined {
  if (times.includes('')) {
    return t('schedule.chooseTimes', { count: times.length })
  }
  return new Set(times).size < times.length ? t('schedule.sameTime') : undefined
}

export function weekdaysProblem(perWeek: number, weekdays: readonly number[]): string | undefined {
  if (weekdays.length === 0) {
    return t('schedule.chooseWeekday')
  }
  return perWeek % weekdays.length === 0
    ? undefined
    : t('schedule.unevenWeek', { count: perWeek, days: weekdays.length })
}

/** Gives one of a medication's untimed lines its times, and its weekdays if it had no set days. */
export function withTiming(
  medication: Medication,
  line: Line,
  { weekdays, times }: { weekdays: number[]; times: string[] },
): Medication {
  const timed: Line = {
    ...line,
    days: line.days.kind === 'perWeek' ? { kind: 'weekdays', weekdays } : line.days,
    doses: sortBy(
      times.flatMap((time, index) => {
        const dose = line.doses[index] ?? line.doses[0]
        return dose ? { ...dose, time } : []
      }),
      ({ time }) => time,
    ),
  }
  const prescriptions = medication.prescriptions.map(each => ({
    ...each,
    lines: each.lines.map(other => (other === line ? timed : other)),
  }))
  return { ...medication, prescriptions: prescriptions as Medication['prescriptions'] }
}
