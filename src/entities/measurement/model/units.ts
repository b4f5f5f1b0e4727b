import { currentRegion, t } from '@/shared/i18n'
import { formatNumber } from '@/shared/lib'
import type { IconName } from '@/shared/ui'

export const MEASURE_KEYS = ['temperature', 'weight', 'bloodPressure', 'pulse', 'oxygen', 'glucose'] as const
export const UNITS = ['°C', '°F', 'kg', 'lb', 'st', 'mmHg', 'bpm', '%', 'mmol/L', 'mg/dL'] as const

export type Measure = (typeof MEASURE_KEYS)[number]
export type Unit = (typeof UNITS)[number]

export interface Reading {
  /** For stones and pounds, stones with a fraction. For a blood pressure, the upper number. */
  value: number
  diastolic?: number
  unit: Unit
}

/** The first unit is the metric one, and the second the American. */
export const MEASURES: Record<Measure, { icon: IconName; units: [Unit, ...Unit[]] }> = {
  temperature: { icon: 'thermometer', units: ['°C', '°F'] },
  weight: { icon: 'scales', units: ['kg', 'lb', 'st'] },
  bloodPressure: { icon: 'heart', units: ['mmHg'] },
  pulse: { icon: 'activity', units: ['bpm'] },
  oxygen: { icon: 'wind', units: ['%'] },
  glucose: { icon: 'droplet', units: ['mmol/L', 'mg/dL'] },
}

export const POUNDS_PER_STONE = 14
const KILOS_PER_POUND = 0.45359237

/** A value in the unit is `metric × factor + offset`. Other units are never converted. */
const FROM_METRIC: Partial<Record<Unit, { factor: number; offset: number }>> = {
  '°C': { factor: 1, offset: 0 },
  '°F': { factor: 1.8, offset: 32 },
  kg: { factor: 1, offset: 0 },
  lb: { factor: 1 / KILOS_PER_POUND, offset: 0 },
  st: { factor: 1 / KILOS_PER_POUND / POUNDS_PER_STONE, offset: 0 },
}

const toTenth = (value: number) => Math.round(value * 10) / 10

export const measureName = (measure: Measure): string => t(`measurements.name.${measure}`)

export function usualUnit(measure: Measure): Unit {
  const [metric, american = metric] = MEASURES[measure].units
  return currentRegion()[measure === 'temperature' ? 'usesCelsius' : 'usesMetric'] ? metric : american
}

export function unitLabel(unit: Unit): string {
  return unit === 'st' || unit === 'bpm' ? t(`measurements.unit.${unit}`) : unit
}

export function unitOptions(measure: Measure) {
  return MEASURES[measure].units.map(unit => ({ value: unit, label: unitLabel(unit) }))
}

/** A converted value is rounded to a tenth. One already in the unit, or with no factor, stays as it was entered. */
export function convert(reading: Reading, wanted: Unit): Reading {
  const [from, to] = [FROM_METRIC[reading.unit], FROM_METRIC[wanted]]
  if (!from || !to || reading.unit === wanted) {
    return reading
  }
  const value = ((reading.value - from.offset) / from.factor) * to.factor + to.offset
  return {
    value: wanted === 'st' ? toTenth(value * POUNDS_PER_STONE) / POUNDS_PER_STONE : toTenth(value),
    unit: wanted,
  }
}

/** A reading reaches a threshold when it would be shown as doing so in either's unit. Gives both in that unit. */
export function reachedAs(reading: Reading, threshold: Reading) {
  return [reading.unit, threshold.unit]
    .map(unit => ({ reading: convert(reading, unit), threshold: convert(threshold, unit) }))
    .find(shown => shown.reading.value >= shown.threshold.value)
}

export function stonesAndPounds(value: number) {
  const hundredths = Math.round(value * POUNDS_PER_STONE * 100)
  const perStone = POUNDS_PER_STONE * 100
  return { stones: Math.floor(hundredths / perStone), pounds: (hundredths % perStone) / 100 }
}

export function formatReading({ value, diastolic, unit }: Reading): string {
  if (unit === 'st') {
    const { stones, pounds } = stonesAndPounds(value)
    return `${stones}\u00a0st ${formatNumber(pounds)}\u00a0lb`
  }
  const wholeDegrees = unit.startsWith('°') && Number.isInteger(value)
  return diastolic
    ? `${value}/${diastolic} ${unit}`
    : `${formatNumber(value, wholeDegrees ? 1 : undefined)} ${unitLabel(unit)}`
}
