import { t } from '@/shared/i18n'
import { dayOf, formatDay, instantsOf, joinParts, type DayRange } from '@/shared/lib'
import type { ChartData, Point } from './geometry'

export interface DayValue extends Pick<Point, 'value' | 'offScale'> {
  day: string
  /** The value in words. */
  text: string
}

/** Records made ready for a chart, with the figures that sum them up. */
export interface Series extends Omit<ChartData, 'from' | 'to' | 'earlier'> {
  figures: readonly { label: string; figure: string | number }[]
  /** What a cycle view draws, oldest first. Nothing dated in the future is among it. */
  daily(): DayValue[]
  /** Says which of a day's entries stands for it. Without it, each value is drawn and listed. */
  dailyMeaning?: string
  /** Which value sums up a cycle. Without it, the highest. */
  extreme?: 'highest' | 'lowest'
}

/** Stands where nothing is known. */
export const NO_FIGURE = '–'

export function describeFigures({ figures }: Pick<Series, 'figures'>): string {
  return joinParts(figures.map(({ label, figure }) => t('chart.figure', { label, figure })))
}

/** A series against the calendar. */
export function chartByDate(series: Series, days: DayRange): ChartData {
  const { from, to } = instantsOf(days)
  // An entry made in another time zone can lie just outside its day as the clock here has it.
  return {
    ...series,
    from: Math.min(Date.parse(from), series.points[0]?.at ?? Infinity),
    to: Math.max(Date.parse(to), series.points.at(-1)?.at ?? 0),
  }
}

/** The labels at the two ends of the x-axis. */
export function endsOf({ from, to, earlier }: ChartData): string[] {
  return [...new Set([from, to].map(at => (earlier ? t('chart.cycleDay', { day: at }) : formatDay(dayOf(at)))))]
}

export function oneEachDay(values: readonly DayValue[], extreme: Series['extreme'] = 'highest'): DayValue[] {
  const byDay = new Map<string, DayValue>()
  for (const each of values) {
    const other = byDay.get(each.day)
    byDay.set(each.day, !other || each.value > other.value === (extreme === 'highest') ? each : other)
  }
  return [...byDay.values()]
}

/** What the chart's shapes mean, for those that it has. */
export function keyOf({ points, earlier = [], log, barSpacing }: ChartData): string[] {
  const shapes = new Set<Point['offScale']>()
  for (const line of [points, ...earlier]) {
    line.forEach(({ offScale }) => offScale && shapes.add(offScale))
  }
  return [
    ...(log ? [t('chart.logScale')] : []),
    ...(['below', 'above', 'words'] as const).filter(shape => shapes.has(shape)).map(shape => t(`chart.key.${shape}`)),
    ...(barSpacing ? [t('chart.unknownDays')] : []),
  ]
}
