import { BLANK_LINE, type Frequency, type LineValues } from './lineValues'
import { blankValues } from './values'

interface FirstValues extends Pick<LineValues, 'otherUnit' | 'times' | 'weekdays' | 'every'> {
  doseAmount: string
  doseUnit: LineValues['unit']
  period: 'day' | 'week' | 'as_needed'
  timesPerPeriod: string
  pattern: 'plain' | 'weekdays' | 'interval' | 'cycle'
  doseDays: string
}

/** A version 1 draft had one amount and no course. One in cycles asks for its course when the form opens. */
export function upgradeDraft(draft: unknown) {
  const { id, values } = draft as { id: string; values: FirstValues }
  const {
    doseAmount: amount,
    doseUnit: unit,
    otherUnit,
    period,
    timesPerPeriod,
    pattern,
    times,
    weekdays,
    every,
  } = values
  const byPattern: Record<typeof pattern, Frequency> = {
    plain: period === 'week' ? 'perWeek' : 'moreADay',
    weekdays: 'weekdays',
    interval: 'days',
    cycle: 'cycle',
  }
  const often = period === 'as_needed' ? 'asNeeded' : byPattern[pattern]
  const count =
    often === 'weekdays' && period === 'week' ? String(Number(timesPerPeriod) / (weekdays.length || 1)) : timesPerPeriod
  const line = {
    ...BLANK_LINE,
    amount,
    unit,
    otherUnit,
    often,
    count,
    times,
    weekdays,
    every,
    cycleDays: values.doseDays,
  }
  return { id, values: { ...blankValues(), ...values, lines: [line] } }
}
