import * as z from 'zod'
import {
  formatReading,
  MEASURE_KEYS,
  MEASURES,
  POUNDS_PER_STONE,
  stonesAndPounds,
  typedUnitOf,
  unitLabel,
  unitWordOf,
  type Measure,
  type Measurement,
  type Reading,
  type Unit,
} from '@/entities/measurement'
import { entryRules, entryValues, stamped } from '@/shared/entries'
import { t } from '@/shared/i18n'
import { formatNumber, numberToText, readNumber, splitUnit, typed } from '@/shared/lib'

/** What a thermometer, scales or a meter can show for a person. These catch slips; they say nothing about health. */
const POSSIBLE: Record<Unit, [least: number, most: number]> = {
  '°C': [30, 45],
  '°F': [86, 113],
  kg: [2, 350],
  lb: [4, 770],
  st: [1, 55],
  mmHg: [20, 300],
  bpm: [20, 300],
  '%': [40, 100],
  'mmol/L': [0.5, 45],
  'mg/dL': [15, 900],
}

const STONE = /^st(ones?)?\.?\s*/i

export const isPossible = ({ value, unit }: Reading) => value >= POSSIBLE[unit][0] && value <= POSSIBLE[unit][1]

/** `second` holds the pounds after the stones, or the lower number of a blood pressure. */
export function measurementValues(saved: Measurement | undefined) {
  const { stones, pounds } = saved?.unit === 'st' ? stonesAndPounds(saved.value) : {}
  const [value = '', second = ''] = [stones ?? saved?.value, pounds ?? saved?.diastolic].map(number =>
    number === undefined ? '' : numberToText(number),
  )
  return { value, second, unit: saved?.unit, ...entryValues(saved) }
}

type Values = ReturnType<typeof measurementValues>

/** Picking a unit takes another out of the text, so that the form never shows two. */
export function withUnit(measure: Measure, { value }: Values, unit: Unit): Partial<Values> {
  const typedUnit = typedUnitOf(measure, value)
  return typedUnit && typedUnit !== unit ? { unit, value: splitUnit(value).number } : { unit }
}

/** The two numbers' texts, also when both were typed in the first field, as in 12st 10lb or 120/80. */
function textsOf({ value, second }: Values, unit: Unit): [first: string, second: string | undefined] {
  const { number, unit: after } = splitUnit(value)
  if (unit === 'st') {
    return STONE.test(after) ? [number, after.replace(STONE, '') || second] : [value, second]
  }
  const [, upper = value, lower = second] = /^(.*?)\/(.*)$/.exec(value) ?? []
  return unit === 'mmHg' ? [upper, lower] : [value, undefined]
}

type Read = ReturnType<typeof readNumber>

function readIn(text: string, unit: Unit, check: (value: number) => string | false): Read {
  const { number, unit: typedUnit } = splitUnit(text)
  const read = readNumber(number)
  if ('problem' in read) {
    return read
  }
  const isOdd = unitWordOf(text) && !MEASURE_KEYS.some(measure => typedUnitOf(measure, text) === unit)
  const problem = isOdd ? t('measurements.unknownUnit', { typed: typedUnit.slice(0, 20) }) : check(read.value)
  return problem ? { problem } : read
}

function whyImpossible(measure: Measure, { value, unit }: Reading): string | false {
  const other = MEASURES[measure].units.find(each => each !== 'st' && isPossible({ value, unit: each }))
  const [least = '', most = ''] = POSSIBLE[unit].map(end => formatReading({ value: end, unit }))
  if (isPossible({ value, unit })) {
    return false
  }
  return other
    ? t('measurements.otherUnit', { value: formatNumber(value), unit, other: unitLabel(other) })
    : t('measurements.outOfReach', { least, most })
}

/** `values.unit` is the unit in force: the typed one, or else the picked one. */
export function measurementRules(
  measure: Measure,
  context: { values: Values & { unit: Unit }; now: number },
  saved?: Measurement,
) {
  const { unit } = context.values
  const [firstText, secondText] = textsOf(context.values, unit)

  const first = firstText.trim()
    ? readIn(firstText, unit, value =>
        // 12.10 could be twelve stone ten, or twelve stone and a tenth.
        unit === 'st' && /[.,٫]/.test(firstText)
          ? t('measurements.wholeStones')
          : whyImpossible(measure, { value, unit }),
      )
    : { problem: t('measurements.enterNumber') }

  function readSecond(text: string): Read {
    if (unit === 'st') {
      return readIn(text.trim() || '0', 'lb', pounds => pounds >= POUNDS_PER_STONE && t('measurements.poundsInStone'))
    }
    const isSwapped = (value: number) => 'value' in first && value >= first.value && t('measurements.lowerFirst')
    return text.trim()
      ? readIn(text, unit, value => whyImpossible(measure, { value, unit }) || isSwapped(value))
      : { problem: t('measurements.enterNumber') }
  }

  return z
    .object({
      value: typed.read<number>(() => first),
      second: typed.read<number | undefined>(() => (secondText === undefined ? {} : readSecond(secondText))),
      ...entryRules(context, saved),
    })
    .transform(({ value, second, when, notes }): Omit<Measurement, 'id'> => {
      const reading = unit === 'st' ? { value: value + (second ?? 0) / POUNDS_PER_STONE } : { value, diastolic: second }
      return { measure, ...reading, unit, ...stamped(when), notes }
    })
}
