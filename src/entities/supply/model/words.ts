import { formatAmount, isStopped, nextDoseDay } from '@/entities/medication/@x/supply'
import { t } from '@/shared/i18n'
import { addDays, formatBriefDay, formatNumber } from '@/shared/lib'
import type { Stock } from './stock'
import type { Supply } from './supply'

/** "28 tablets" */
export function formatCount(units: number, unit: Supply['unit']): string {
  const number = Number(units.toFixed(2))
  return t(`doses.count.${unit}`, { count: number === 1 ? 1 : 2, number: formatNumber(number) })
}

export function describeLeft({ left, supply: { unit, strength } }: Stock): string {
  const count = formatCount(left, unit)
  if (!strength) {
    return count
  }
  const words = { units: count, strength: formatAmount(strength) }
  return unit === 'mL' ? t('doses.liquidOf', words) : t('doses.unitsOf', words)
}

/** Nothing when no schedule says how long it will last. */
export function describeRunOut({ plan, runsOutOn, uncertain }: Stock, today: string): string | undefined {
  if (uncertain) {
    return t('doses.supplyUncertain')
  }
  if (runsOutOn) {
    return runsOutOn === today
      ? t('doses.shortToday')
      : t('doses.runsOut', { day: formatBriefDay(runsOutOn, today, 'long') })
  }
  if (isStopped(plan, today) || !nextDoseDay(plan, today)) {
    return undefined
  }
  return t(nextDoseDay(plan, addDays(today, 366)) ? 'doses.lastsAYear' : 'doses.lastsToEnd')
}
