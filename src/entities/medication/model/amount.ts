import * as z from 'zod'
import { t } from '@/shared/i18n'
import { fold, formatNumber, joinParts, numberToText, readNumber, splitUnit, stored, tidy } from '@/shared/lib'

export const DOSE_UNITS = ['mg', 'mcg', 'g', 'mL', 'tablet', 'capsule', 'drop', 'other'] as const

export const AMOUNT_LIMITS = { value: 100_000_000, otherUnit: 30, parts: 4 } as const

const quantity = z.number().positive()

export const amountSchema = z.object({
  value: quantity,
  /** The top of a range, as in 5–10 mg. */
  upTo: quantity.optional(),
  /** The other strengths of a combination, as in 5/325 mg. */
  combinedWith: z
    .array(quantity)
    .min(1)
    .max(AMOUNT_LIMITS.parts - 1)
    .optional(),
  unit: z.enum(DOSE_UNITS),
  /** The user's word for the unit "other". */
  otherUnit: stored.text(AMOUNT_LIMITS.otherUnit).optional(),
})

export type Amount = z.infer<typeof amountSchema>
export type DoseUnit = Pick<Amount, 'unit' | 'otherUnit'>

const UNIT_WORDS: Record<Exclude<Amount['unit'], 'other'>, RegExp> = {
  mg: /^(mgs?|mill?igram(me|o)?s?)$/,
  mcg: /^(mcgs?|[uμ]g|microgram(me|o)?s?)$/,
  g: /^(g|gram(me|o)?s?)$/,
  mL: /^(mls?|mill?ilit(re|er|ro)s?)$/,
  tablet: /^(tabs?|tableta?s?|comprimidos?|pastillas?)$/,
  capsule: /^(caps?|capsul[ea]s?)$/,
  drop: /^(drops?|gotas?)$/,
}

/** Parts the numbers from the unit, also in "5 to 10 mg" and "5 mg/325 mg". */
export function splitAmount(typed: string) {
  return splitUnit(
    typed
      .replace(/^([^\p{L}]+)(\p{L}+)(\s*(?:[-‐-―/]|\sto\s|\sa\s)[^\p{L}]+)\2\s*$/iu, '$1$3$2')
      .replace(/^([^\p{L}]+)\s(?:to|a)\s(?=[^\p{L}])/iu, '$1-'),
  )
}

/** The unit typed after a number. A word that we do not know is kept as the user's own. */
export function typedUnitOf(typed: string): DoseUnit | undefined {
  const word = tidy(splitAmount(typed).unit)
  const known = DOSE_UNITS.find(unit => unit !== 'other' && UNIT_WORDS[unit].test(fold(word).replace(/\.$/, '')))
  if (known) {
    return { unit: known }
  }
  return word ? { unit: 'other', otherUnit: word } : undefined
}

function readNumbers(texts: string[]): { value: number[] } | { problem: string } {
  const value = []
  for (const read of texts.map(readNumber)) {
    if ('problem' in read) {
      return read
    }
    if (read.value <= 0 || read.value > AMOUNT_LIMITS.value) {
      return { problem: t(read.value <= 0 ? 'input.aboveZero' : 'input.tooLarge') }
    }
    value.push(read.value)
  }
  return { value }
}

/** Reads 500, ½, 5–10 or 5/325. A unit typed after it stands above the given one. */
export function readAmount(typed: string, chosenUnit: DoseUnit): { value: Amount } | { problem: string } {
  const { number } = splitAmount(typed)
  const { unit, otherUnit } = typedUnitOf(typed) ?? chosenUnit
  const isRange = /[-‐-―]/.test(number)
  const parts = 'value' in readNumber(number) ? [number] : number.split(isRange ? /[-‐-―]/ : '/')
  const read = readNumbers(parts)
  if ('problem' in read) {
    return read
  }
  const [value = 0, ...others] = read.value
  // "1O mg" and "1e3" are slips, not units.
  const oddUnit = otherUnit && (otherUnit.length > AMOUNT_LIMITS.otherUnit || /^(e\d|o+(\b|\d|mc?g))/i.test(otherUnit))
  if (oddUnit || parts.length > (isRange ? 2 : AMOUNT_LIMITS.parts)) {
    return { problem: t('medications.amountExample') }
  }
  if (isRange && value >= (others[0] ?? 0)) {
    return { problem: t('medications.rangeOrder') }
  }
  const more = isRange ? { upTo: others[0] } : others.length > 0 && { combinedWith: others }
  return { value: { value, ...more, unit, ...(unit === 'other' && otherUnit && { otherUnit }) } }
}

function writeNumbers({ value, upTo, combinedWith = [] }: Amount, write: (value: number) => string): string {
  return upTo ? `${write(value)}–${write(upTo)}` : [value, ...combinedWith].map(part => write(part)).join('/')
}

/** Without its unit, as text that `readAmount` takes back. */
export function amountToText(amount: Amount): string {
  return writeNumbers(amount, numberToText)
}

export function unitName({ unit, otherUnit }: DoseUnit, plural = false): string {
  return unit === 'other' ? (otherUnit ?? '') : t(`medications.unit.${unit}`, { count: plural ? 2 : 1 })
}

export function formatAmount(amount: Amount): string {
  return joinParts([writeNumbers(amount, formatNumber), unitName(amount, (amount.upTo ?? amount.value) > 1)], ' ')
}

export function sameUnit(one: DoseUnit, other: DoseUnit): boolean {
  return one.unit === other.unit && one.otherUnit === other.otherUnit
}
