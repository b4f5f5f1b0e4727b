import * as z from 'zod'
import { convert, formatReading, MEASURES, type Measure, type Reading, type Unit } from '@/entities/measurement'
import { ENTRY_NOTES_LIMIT } from '@/shared/entries'
import { formatNumber, typed } from '@/shared/lib'

/** What a thermometer or scales can show for a person. These catch slips; they say nothing about health. */
const POSSIBLE: Record<Unit, [least: number, most: number]> = {
  '°C': [30, 45],
  '°F': [86, 113],
  kg: [2, 350],
  lb: [4, 770],
  st: [0.3, 55],
  mmHg: [20, 300],
  bpm: [20, 300],
  '%': [40, 100],
  'mmol/L': [0.5, 60],
  'mg/dL': [10, 1100],
}

const LIKELY_MOST_KG = 150

const isPossible = ({ value, unit }: Reading) => value >= POSSIBLE[unit][0] && value <= POSSIBLE[unit][1]

const inOtherUnit = (measure: Measure, { value, unit }: Reading): Reading => ({
  value,
  unit: MEASURES[measure].units.find(other => other !== unit) ?? unit,
})

export function measurementRules(measure: Measure, unit: Unit, now: number) {
  const doubt = (value: number) => {
    const other = inOtherUnit(measure, { value, unit })
    return isPossible(other)
      ? `${formatNumber(value)} ${unit} cannot be right. Did you mean ${other.unit}?`
      : `Check the number and its unit. In ${unit}, enter ${POSSIBLE[unit].join(' to ')}.`
  }
  return z
    .object({
      value: typed
        .number(`Enter the ${measure}.`)
        .pipe(z.number().refine(value => isPossible({ value, unit }), { error: ({ input }) => doubt(Number(input)) })),
      recordedAt: typed.pastInstant(now),
      notes: typed.optionalText(ENTRY_NOTES_LIMIT),
    })
    .transform(fields => ({ ...fields, measure, unit }))
}

/** Most weights are possible in either unit, so ask when the other one fits better. */
export function weightChoices(reading: Reading, last: Reading | undefined) {
  const other = inOtherUnit('weight', reading)
  const kilos = (each: Reading) => convert(each, 'kg').value
  const doubtful = last
    ? Math.abs(kilos(other) - kilos(last)) < Math.abs(kilos(reading) - kilos(last))
    : reading.unit === 'kg' && reading.value > LIKELY_MOST_KG
  return doubtful && isPossible(other)
    ? [other, reading].map(each => ({ value: each.unit, label: formatReading(each) }))
    : undefined
}
