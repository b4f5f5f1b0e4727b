import * as z from 'zod'
import {
  amountToText,
  formatAmount,
  hasSetDays,
  linesOn,
  prescriptionOn,
  readAmount,
  sameUnit,
  unitName,
  type Amount,
  type Plan,
} from '@/entities/medication'
import { SUPPLY_LIMITS, SUPPLY_UNITS, unitsFor, type Stock, type Supply } from '@/entities/supply'
import { t } from '@/shared/i18n'
import { joinParts, numberToText, typed } from '@/shared/lib'
import type { SupplyForm } from './actions'

const USUAL_NOTICE = { days: 7, count: 5 }

/** The dose that a supply is set against, and whether a schedule says how fast it goes. */
export function usualDose(plan: Plan, today: string) {
  const lines = [...linesOn(plan, today).map(({ line }) => line), ...prescriptionOn(plan, today).lines]
  return { amount: lines[0]?.doses[0]?.amount as Amount, scheduled: lines.some(hasSetDays) }
}

type UsualDose = ReturnType<typeof usualDose>

/** A dose written in tablets is counted in tablets. */
export function unitsOffered({ amount }: UsualDose): readonly Supply['unit'][] {
  const own = SUPPLY_UNITS.find(unit => unit === amount.unit)
  return own ? [own, 'dose'] : SUPPLY_UNITS
}

export const needsStrength = (unit: Supply['unit'], { amount }: UsualDose) => unit !== 'dose' && unit !== amount.unit

export function supplyValues(dose: UsualDose, stock: Stock | undefined) {
  const { unit, strength, noticeDays = USUAL_NOTICE.days, noticeCount = USUAL_NOTICE.count } = stock?.supply ?? {}
  const offered = unitsOffered(dose)
  const usual = ['other', 'drop'].includes(dose.amount.unit) ? undefined : offered[0]
  return {
    unit: offered.find(each => each === unit) ?? usual ?? 'dose',
    strength: strength
      ? joinParts([amountToText(strength), !sameUnit(strength, dose.amount) && unitName(strength)], ' ')
      : '',
    count: stock && !stock.uncertain ? numberToText(stock.left) : '',
    notice: numberToText(dose.scheduled ? noticeDays : noticeCount),
  }
}

type SupplyValues = ReturnType<typeof supplyValues>

const units = (whenEmpty: string) =>
  typed.number(whenEmpty).pipe(z.number(t('input.tooLarge')).max(SUPPLY_LIMITS.count, t('input.tooLarge')))

const strengthRule = (unit: Supply['unit'], dose: Amount) =>
  typed.read<Amount>(text => {
    const read = text.trim() ? readAmount(text, dose) : { problem: t('doses.enterStrength') }
    // On a bottle, "10/5" is 10 mg in 5 mL, and not the two drugs of a combination.
    if (unit === 'mL' && text.includes('/') && !formatAmount(dose).includes('/')) {
      return { problem: t('doses.strengthPerMl') }
    }
    const unusable = 'value' in read && (read.value.upTo ?? !unitsFor({ unit, strength: read.value }, dose))
    return unusable ? { problem: t('doses.strengthUnit', { dose: formatAmount(dose) }) } : read
  })

export function supplyRules(dose: UsualDose, values: SupplyValues, stock?: Stock): z.ZodType<SupplyForm> {
  const { unit } = values
  const before = supplyValues(dose, stock)
  const recounted = !stock || (['unit', 'strength', 'count'] as const).some(name => values[name] !== before[name])
  return z
    .object({
      strength: typed.when(needsStrength(unit, dose), strengthRule(unit, dose.amount)),
      count: units(t('doses.enterCount')),
      notice: dose.scheduled ? typed.wholeNumber(0, SUPPLY_LIMITS.noticeDays) : units(t('doses.enterCount')),
    })
    .transform(({ strength, count, notice }) => ({
      unit,
      strength,
      count: recounted ? count : undefined,
      noticeDays: dose.scheduled ? notice : undefined,
      noticeCount: dose.scheduled ? undefined : notice,
    }))
}

export const refillRules = () => z.object({ added: typed.positiveNumber(SUPPLY_LIMITS.count, t('doses.enterCount')) })
