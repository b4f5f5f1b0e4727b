import { plainFigure } from '@/shared/chart'
import { t } from '@/shared/i18n'
import { formatNumber, joinParts } from '@/shared/lib'
import type { LabTest } from './labTest'
import type { ResultValue } from './result'
import { factorBetween } from './units'

/** With the phone's decimal mark. */
export const formatDigits = (digits: string): string => digits.replace('.', formatNumber(0.5).charAt(1))

/** "< 0.01" or "not detected" */
export function formatValue({ sign, digits = '', words }: ResultValue): string {
  return words ?? `${sign ? `${sign}\u00a0` : ''}${formatDigits(digits)}`
}

/** "1.8 × 10^9/L", since "1.8 10^9/L" reads as two numbers. */
const withUnit = (value: string, unit = '') => joinParts([value, unit], /^10\D/.test(unit) ? ' ×\u00a0' : ' ')

/** "< 0.01 ng/mL" */
export function formatResult(result: ResultValue): string {
  return withUnit(formatValue(result), result.words ? undefined : result.unit)
}

const LEAST_PRECISION = 3

/** In another unit, claiming no more digits than were entered. Nothing where no factor is known. */
export function convertResult<T extends ResultValue>(test: LabTest, result: T, unit?: string): T | undefined {
  const { digits } = result
  const factor = digits ? factorBetween(test, result.unit, unit) : 1
  if (!factor || factor === 1 || !digits) {
    return factor ? { ...result, unit } : undefined
  }
  const precision = Math.max(LEAST_PRECISION, digits.replace('.', '').replace(/^0+/, '').length)
  const value = Number((Number(digits) * factor).toPrecision(precision))
  return { ...result, unit, digits: plainFigure(value).replace(',', '.') }
}

/** The test's range in a unit, where it can be given in it. */
export function rangeIn(test: LabTest, unit: string | undefined) {
  const [low, high] = [test.range?.low, test.range?.high].map(
    digits => digits && convertResult(test, { digits, unit: test.range?.unit }, unit)?.digits,
  )
  return low || high ? { low, high } : undefined
}

/** "Your report's range: 0.26 to 1.65" */
export function describeRange(test: LabTest, unit = test.range?.unit): string | undefined {
  const range = rangeIn(test, unit)
  const [low, high] = [range?.low, range?.high].map(digits => digits && formatDigits(digits))
  const oneEnd = high ? t('results.upTo', { high }) : t('results.from', { low: low ?? '' })
  const span = low && high ? t('results.between', { low, high }) : oneEnd
  return range && t('results.yourRange', { range: withUnit(span, unit) })
}
