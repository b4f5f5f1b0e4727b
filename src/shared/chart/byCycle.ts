import { t } from '@/shared/i18n'
import { daysBetween, joinParts, listInWords, sortBy, type DayRange } from '@/shared/lib'
import type { ChartData, Point } from './geometry'
import type { DayValue, Series } from './series'

export interface Cycle extends DayRange {
  cycle: number
}

type CyclePoint = Point & DayValue

/** More lines than this could not be told apart. */
const MOST_CYCLES = 8

/** The days to read for a cycle view. */
export function daysOfCycles(cycles: readonly Cycle[]): DayRange | undefined {
  const [first, last] = [cycles.slice(-MOST_CYCLES)[0], cycles.at(-1)]
  return first && last && { from: first.from, to: last.to }
}

/** "3 to 5 and 9" */
function listDays(days: readonly number[]): string {
  const starts = days.filter(day => !days.includes(day - 1))
  const ends = days.filter(day => !days.includes(day + 1))
  return listInWords(
    starts.flatMap((from, index) => {
      const to = ends[index] ?? from
      return to - from > 1 ? t('chart.dayRun', { from, to }) : [...new Set([from, to])].map(String)
    }),
  )
}

function describeCycle(points: readonly CyclePoint[], { dailyMeaning, extreme = 'highest' }: Series): string {
  const [peak] = sortBy(points, ({ value }) => (extreme === 'highest' ? -value : value))
  if (!peak) {
    return t('chart.nothingLogged')
  }
  if (!dailyMeaning) {
    return joinParts(points.map(({ at, text }) => t('chart.onCycleDay', { day: at, value: text })))
  }
  const days = points.filter(({ value }) => value === peak.value).map(({ at }) => at)
  return joinParts(
    [
      t(`chart.peak.${extreme}`, { value: peak.text, days: listDays(days), count: days.length }),
      t('chart.daysLogged', { count: points.length }),
    ],
    '\n',
  )
}

/**
 * A series against the day of the cycle: the last cycle bold, and earlier ones behind it. A delayed cycle is simply
 * longer. Gives nothing when nothing was logged in any of them.
 */
export function chartByCycle(series: Series, cycles: readonly Cycle[]) {
  const daily = sortBy(series.daily(), ({ day }) => day)
  const drawn = cycles.slice(-MOST_CYCLES).map(({ cycle, from, to }) => {
    const own = daily.filter(({ day }) => day >= from && day <= to)
    const points = own.map((each, index): CyclePoint => {
      const skipsDays = daysBetween(own[index - 1]?.day ?? each.day, each.day) > 1
      return { ...each, at: daysBetween(from, each.day) + 1, afterGap: Boolean(series.barSpacing) && skipsDays }
    })
    return { cycle, points, length: daysBetween(from, to) + 1 }
  })
  const last = drawn.at(-1)
  if (!last || drawn.every(({ points }) => points.length === 0)) {
    return undefined
  }

  const { scale, log, tickLabel, range } = series
  const chart: ChartData = {
    ...{ scale, log, tickLabel, range },
    points: last.points,
    earlier: drawn.slice(0, -1).map(({ points }) => points),
    from: 1,
    to: Math.max(...drawn.map(({ length }) => length)),
  }
  return {
    chart,
    /** Which line is which. */
    legend: t(drawn.length > 1 ? 'chart.cycleLegend' : 'chart.cycleAlone', { cycle: last.cycle }),
    /** What was logged in each cycle, the newest first. */
    cycles: drawn.reverse().map(({ cycle, points, length }) => ({
      title: t('chart.cycleOfLength', { cycle, count: length }),
      text: describeCycle(points, series),
    })),
  }
}
