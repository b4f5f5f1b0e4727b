import { currentRegion } from '@/shared/i18n'
import { formatNumber } from '@/shared/lib'
import type { IconName } from '@/shared/ui'

export type Measure = 'temperature' | 'weight'
export type Unit = '°C' | '°F' | 'kg' | 'lb'

export interface Reading {
  value: number
  unit: Unit
}

export const MEASURES: Record<Measure, { name: string; icon: IconName; units: [metric: Unit, american: Unit] }> = {
  temperature: { name: 'Temperature', icon: 'thermometer', units: ['°C', '°F'] },
  weight: { name: 'Weight', icon: 'scales', units: ['kg', 'lb'] },
}

/** A value in the unit is `metric × factor + offset`. */
const FROM_METRIC: Record<Unit, { factor: number; offset: number }> = {
  '°C': { factor: 1, offset: 0 },
  '°F': { factor: 1.8, offset: 32 },
  kg: { factor: 1, offset: 0 },
  lb: { factor: 1 / 0.45359237, offset: 0 },
}

const toTenth = (value: number) => Math.round(value * 10) / 10

export function usualUnit(measure: Measure): Unit {
  return MEASURES[measure].units[currentRegion()[measure === 'weight' ? 'usesMetric' : 'usesCelsius'] ? 0 : 1]
}

export function unitOptions(measure: Measure) {
  return MEASURES[measure].units.map(unit => ({ value: unit, label: unit }))
}

/** A converted value is rounded to a tenth. One already in the unit stays as it was entered. */
export function convert({ value, unit }: Reading, wanted: Unit): Reading {
  const metric = (value - FROM_METRIC[unit].offset) / FROM_METRIC[unit].factor
  const converted = toTenth(metric * FROM_METRIC[wanted].factor + FROM_METRIC[wanted].offset)
  return { value: unit === wanted ? value : converted, unit: wanted }
}

/** Compared to a tenth, so that a reading which would be shown as the threshold counts as reaching it. */
export function reaches(reading: Reading, threshold: Reading): boolean {
  return toTenth(convert(reading, threshold.unit).value) >= toTenth(threshold.value)
}

export function formatReading({ value, unit }: Reading): string {
  const wholeDegrees = unit.startsWith('°') && Number.isInteger(value)
  return `${formatNumber(value, wholeDegrees ? 1 : undefined)} ${unit}`
}
