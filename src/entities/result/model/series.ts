import { fittingScale, NO_FIGURE, type Point, type Series } from '@/shared/chart'
import { t } from '@/shared/i18n'
import { instantAt } from '@/shared/lib'
import type { LabTest } from './labTest'
import type { LabResult } from './result'
import { factorBetween, usualUnits } from './units'
import { convertResult, describeRange, formatResult, rangeIn } from './words'

const OFF_SCALE = { '<': 'below', '≤': 'below', '>': 'above', '≥': 'above' } as const

function placeOf({ digits, sign }: LabResult): Omit<Point, 'at'> {
  return digits ? { value: Number(digits), offScale: sign && OFF_SCALE[sign] } : { value: 0, offScale: 'words' }
}

type Units = (string | undefined)[]

/** The newest first. */
export function unitsUsed(results: readonly LabResult[]): Units {
  return [...new Set(results.flatMap(({ digits, unit }) => (digits ? [unit] : [])).reverse())]
}

const firstOfEach = (units: Units, alike: (one?: string, other?: string) => unknown) =>
  units.filter((unit, index) => units.findIndex(other => alike(unit, other)) === index)

function linesFor(test: LabTest, used: Units): Units {
  return used.length > 0 ? firstOfEach(used, (one, other) => factorBetween(test, one, other)) : [test.unit]
}

/** One unit for each line that the results need, the newest first. Units that cannot be converted never share one. */
export const lineUnits = (test: LabTest, results: readonly LabResult[]): Units => linesFor(test, unitsUsed(results))

/** The units that a chart can be shown in: those of its lines, and any that gives them other numbers. */
export function chartUnitsOf(test: LabTest, used: Units): Units {
  const lines = linesFor(test, used)
  const others = [...used, ...usualUnits(test)].filter(unit => lines.some(line => factorBetween(test, line, unit)))
  return firstOfEach([...lines, ...others], (one, other) => factorBetween(test, one, other) === 1)
}

/** One test's results in date order, as a chart's points and its figures. Unconverted units are left out. */
export function resultSeries(
  test: LabTest,
  all: readonly LabResult[],
  { unit, today }: { unit: string | undefined; today: string },
): Series {
  const results = all.flatMap(result => convertResult(test, result, unit) ?? [])
  const past = results.filter(({ day }) => day <= today)
  const points = results.map(result => ({ ...placeOf(result), at: instantAt(result.day, '12:00') }))
  const values = points.flatMap(({ value, offScale }) => (offScale ? [] : value))
  const range = rangeIn(test, unit)
  const [low, high] = [range?.low, range?.high].map(digits => (digits ? Number(digits) : undefined))
  const drawn = [...values, ...[low, high].flatMap(end => end || [])]
  const lastTwo = [past.at(-1), past.at(-2)]
  const [latest, previous] = lastTwo.map(result => result && formatResult(result))
  // Side by side, two analysers' limits would read as a rise or a fall.
  const canCompare = !lastTwo.some(result => result?.sign)

  return {
    points,
    ...(drawn.length > 0 ? fittingScale(drawn) : { scale: [] }),
    range: range && { low, high, label: describeRange(test, unit) },
    figures: [
      { label: t('chart.latest'), figure: latest ?? NO_FIGURE },
      ...(previous && canCompare ? [{ label: t('results.previous'), figure: previous }] : []),
    ],
    daily: () => past.map(result => ({ ...placeOf(result), day: result.day, text: formatResult(result) })),
  }
}
