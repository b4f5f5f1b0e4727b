import { scaleAround } from '@/shared/chart'
import type { Measurement } from './measurement'
import { convert, formatReading, MEASURES, type Unit } from './units'

/** Measurements in time order, as a chart's points and its figures in one unit. */
export function measurementSeries(entries: readonly Measurement[], unit: Unit) {
  const points = entries.map(entry => ({ time: Date.parse(entry.recordedAt), value: convert(entry, unit).value }))
  const latest = points.at(-1)?.value ?? 0
  const figure = (label: string, value: number) => ({ label, figure: formatReading({ value, unit }) })
  const highest = points.reduce((most, { value }) => Math.max(most, value), latest)

  return {
    points,
    scale: scaleAround(points),
    figures: [
      figure('Latest', latest),
      MEASURES.weight.units.includes(unit) ? figure('First', points[0]?.value ?? 0) : figure('Highest', highest),
      { label: 'Entries', figure: entries.length },
    ],
  }
}
