import { formatAmount, sameUnit, type Amount } from '@/entities/medication/@x/recent-use'
import { fold, listInWords } from '@/shared/lib'

const MICROGRAMS: Partial<Record<Amount['unit'], number>> = { mcg: 1, mg: 1000, g: 1_000_000 }

/** mcg/h, mg per m², 2% and the like: two of them are not twice as much. */
const RATE = /[/⁄∕%]|\b(per|por|h|hrs?|hours?|hourly|horas?)\b/

const rounded = (value: number) => Number(value.toPrecision(12))

export const isRate = ({ otherUnit = '' }: Amount) => RATE.test(fold(otherUnit))

export const strengthsOf = ({ value, combinedWith = [] }: Amount) => [value, ...combinedWith]

/** Only weights convert. Nothing for any other pair of different units. */
export function inUnitOf(target: Amount, amount: Amount): Amount | undefined {
  const [from, to] = [MICROGRAMS[amount.unit], MICROGRAMS[target.unit]]
  if (!from || !to) {
    return sameUnit(target, amount) ? amount : undefined
  }
  const convert = (value: number) => rounded((value * from) / to)
  const { value, upTo, combinedWith } = amount
  return {
    value: convert(value),
    upTo: upTo && convert(upTo),
    combinedWith: combinedWith?.map(convert),
    unit: target.unit,
  }
}

function sumOf(one: Amount, amount: Amount): Amount | undefined {
  const other = inUnitOf(one, amount)
  if (!other || other.combinedWith?.length !== one.combinedWith?.length) {
    return undefined
  }
  return {
    ...one,
    value: rounded(one.value + other.value),
    upTo: (one.upTo ?? other.upTo) && rounded((one.upTo ?? one.value) + (other.upTo ?? other.value)),
    combinedWith: one.combinedWith?.map((part, index) => rounded(part + (other.combinedWith?.[index] ?? 0))),
  }
}

/** One total for each kind of unit. None at all when a rate is among them. */
export function totalsOf(amounts: readonly Amount[]): Amount[] {
  const totals: Amount[] = []
  for (const amount of amounts.some(isRate) ? [] : amounts) {
    const sums = totals.map(total => sumOf(total, amount))
    const index = sums.findIndex(Boolean)
    totals[index < 0 ? totals.length : index] = sums[index] ?? amount
  }
  return totals
}

/** "16 mg", or "8 mg and 1 tablet". Empty when there is no total. */
export function describeTotal(amounts: readonly Amount[]): string {
  return listInWords(totalsOf(amounts).map(formatAmount))
}
