import { counterName, countSeries, dailyTotals, describeTimes, type CountEntry, type Counter } from '@/entities/count'
import {
  convert,
  formatReading,
  MEASURE_KEYS,
  measuredIn,
  measurementSeries,
  measureName,
  type Measurement,
} from '@/entities/measurement'
import { describeRange, lineUnits, resultSeries, testName, type LabResult, type LabTest } from '@/entities/result'
import { describeSeverity, severitySeries, symptomName, type SymptomEntry, type SymptomType } from '@/entities/symptom'
import type { Series } from '@/shared/chart'
import { stampOf, type Entry } from '@/shared/entries'
import { formatDay, formatStamp, groupBy, joinParts } from '@/shared/lib'

/** One thing that was logged, in a form that any of them can be printed from. */
export interface Track {
  title: string
  series: Series
  /** Its latest value with the date, which is all that a single reading needs. */
  latest: string
  /** Under its chart, in place of the series' own figures. */
  figures?: string[]
  remark?: string
  /** The user's notes with their dates, oldest first. */
  notes?: () => string[]
}

function wordsOf<T extends Entry>(entries: readonly T[], valueOf: (entry: T) => string) {
  const dated = (entry: T) => joinParts([formatStamp(stampOf(entry)), valueOf(entry), entry.notes])
  return { latest: entries.slice(-1).map(dated).join(), notes: () => entries.filter(({ notes }) => notes).map(dated) }
}

export function symptomTracks(types: readonly SymptomType[], entries: readonly SymptomEntry[], now: number): Track[] {
  const byType = groupBy(entries, ({ symptomTypeId }) => symptomTypeId)
  return types.flatMap(type => {
    const own = byType.get(type.id)
    return own ? { title: symptomName(type), series: severitySeries(own, now), ...wordsOf(own, describeSeverity) } : []
  })
}

/** Readings whose units cannot be converted get a track each. */
export function measurementTracks(readings: readonly Measurement[], now: number): Track[] {
  return MEASURE_KEYS.flatMap(measure => {
    const own = readings.filter(reading => reading.measure === measure)
    const newest = own.at(-1)?.unit
    const units = newest ? new Set(own.map(reading => convert(reading, newest).unit)) : []
    return [...units].map(unit => ({
      title: measureName(measure),
      series: measurementSeries(own, unit, now),
      ...wordsOf(measuredIn(own, unit), formatReading),
    }))
  })
}

export function countTracks(all: readonly Counter[], entries: readonly CountEntry[], now: number): Track[] {
  return all.flatMap(counter => {
    const own = entries.filter(({ counterId }) => counterId === counter.id)
    return dailyTotals(own)
      .slice(-1)
      .map(({ day, total }) => ({
        ...wordsOf(own, ({ times }) => describeTimes(times)),
        title: counterName(counter),
        series: countSeries(own, now),
        latest: joinParts([formatDay(day), describeTimes(total)]),
      }))
  })
}

export function resultTracks(tests: readonly LabTest[], results: readonly LabResult[], today: string): Track[] {
  return tests.flatMap(test => {
    const own = results.filter(({ testId }) => testId === test.id)
    return lineUnits(test, own).flatMap(unit => {
      const series = resultSeries(test, own, { unit, today })
      const figures = series
        .daily()
        .slice(-2)
        .reverse()
        .map(({ day, text }) => joinParts([formatDay(day), text]))
      const [latest] = figures
      return latest ? { title: testName(test), series, latest, figures, remark: describeRange(test, unit) } : []
    })
  })
}
