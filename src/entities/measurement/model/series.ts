import { evenScale, NO_FIGURE, oneEachDay, type Series } from '@/shared/chart'
import { dayOfEntry, happenedBy } from '@/shared/entries'
import { t } from '@/shared/i18n'
import { sortBy } from '@/shared/lib'
import type { Measurement } from './measurement'
import { convert, formatReading, POUNDS_PER_STONE, type Unit } from './units'

/** Those that can share a line in this unit. */
export function measuredIn(entries: readonly Measurement[], unit: Unit): Measurement[] {
  return entries.filter(entry => convert(entry, unit).unit === unit)
}

/** One measure's entries in time order, as a chart's points and its figures. Unconverted units are left out. */
export function measurementSeries(all: readonly Measurement[], unit: Unit, now: number): Series {
  const entries = measuredIn(all, unit)
  const past = happenedBy(entries, now)
  const measure = entries[0]?.measure
  const extreme = measure === 'oxygen' ? 'lowest' : 'highest'
  // Stones are drawn as pounds, so that the lines of the scale fall on whole ones.
  const valueOf = (entry: Measurement) => convert(entry, unit === 'st' ? 'lb' : unit).value
  const shown = (entry?: Measurement) => (entry ? formatReading(convert(entry, unit)) : NO_FIGURE)

  const points = entries.map(entry => ({ at: Date.parse(entry.recordedAt), value: valueOf(entry) }))
  const second = entries.flatMap(({ recordedAt, diastolic: value }) =>
    value ? { at: Date.parse(recordedAt), value } : [],
  )
  const values = [...points, ...second].map(({ value }) => value)

  function secondFigure() {
    if (measure === 'weight') {
      return { label: t('chart.first'), figure: shown(past[0]) }
    }
    const ranked = sortBy(past, valueOf)
    return extreme === 'lowest'
      ? { label: t('chart.lowest'), figure: shown(ranked[0]) }
      : { label: t('chart.highest'), figure: shown(ranked.at(-1)) }
  }

  return {
    points,
    second: second.length > 0 ? second : undefined,
    ...evenScale(values, 1),
    tickLabel: unit === 'st' ? pounds => formatReading({ value: pounds / POUNDS_PER_STONE, unit }) : undefined,
    figures: [
      { label: t('chart.latest'), figure: shown(past.at(-1)) },
      secondFigure(),
      { label: t('chart.entries'), figure: entries.length },
    ],
    dailyMeaning: t(measure === 'bloodPressure' ? 'measurements.dailyUpper' : `chart.daily.${extreme}`),
    extreme,
    daily: () =>
      oneEachDay(
        past.map(entry => ({ day: dayOfEntry(entry), value: valueOf(entry), text: shown(entry) })),
        extreme,
      ),
  }
}
