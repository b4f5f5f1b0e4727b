import type { CarePlan } from '@/entities/care-plan'
import { convert, formatReading, typedUnitOf, unitWordOf } from '@/entities/measurement'
import { t } from '@/shared/i18n'
import { readNumber, splitUnit } from '@/shared/lib'

type Threshold = NonNullable<CarePlan['feverThreshold']>

export const THRESHOLD_UNITS = ['°C', '°F'] as const

/** A unit typed after the number stands above the chosen one. Nothing for a word that is neither unit. */
export function unitOfThreshold(typed: string, chosen: Threshold['unit']): Threshold['unit'] | undefined {
  return unitWordOf(typed) ? THRESHOLD_UNITS.find(unit => unit === typedUnitOf('temperature', typed)) : chosen
}

export function readThreshold(typed: string, chosen: Threshold['unit']): { value?: Threshold; problem?: string } {
  if (!typed.trim()) {
    return {}
  }
  const unit = unitOfThreshold(typed, chosen)
  const read = readNumber(splitUnit(typed).number)
  if (!unit || 'problem' in read) {
    return { problem: 'problem' in read ? read.problem : t('team.thresholdUnit') }
  }
  const least = convert({ value: 37, unit: '°C' }, unit)
  const most = convert({ value: 39.5, unit: '°C' }, unit)
  return read.value >= least.value && read.value <= most.value
    ? { value: { value: read.value, unit } }
    : { problem: t('team.thresholdRange', { least: formatReading(least), most: formatReading(most) }) }
}
