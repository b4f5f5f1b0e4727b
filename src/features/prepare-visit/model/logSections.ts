import type { CountEntry, Counter } from '@/entities/count'
import { cyclesUpTo, type Timeline } from '@/entities/course'
import type { Measurement } from '@/entities/measurement'
import { formatResult, testName, type LabResult, type LabTest } from '@/entities/result'
import type { SymptomEntry, SymptomType } from '@/entities/symptom'
import { chartByCycle, chartByDate, daysOfCycles, describeFigures, keyOf } from '@/shared/chart'
import { happenedBy, type Entry } from '@/shared/entries'
import { t } from '@/shared/i18n'
import { dayOf, formatDay, instantsOf, joinParts, sortBy, type DayRange } from '@/shared/lib'
import { rowsSection, type DocumentItem, type DocumentSection } from '@/shared/printing'
import { countTracks, measurementTracks, resultTracks, symptomTracks, type Track } from './tracks'

export interface LogSources {
  range: DayRange
  now: number
  timelines: readonly Timeline[]
  types: readonly SymptomType[]
  counters: readonly Counter[]
  tests: readonly LabTest[]
  /** All are oldest first. These two reach back as far as the cycle view does. */
  entries: readonly SymptomEntry[]
  counts: readonly CountEntry[]
  readings: readonly Measurement[]
  results: readonly LabResult[]
  /** Of each test, up to the end of the period. */
  latestResults?: readonly LabResult[]
}

const MOST_NOTES = 20

/** The latest course that ran in the period, once it has two cycles to compare, and the days to read for it. */
export function cycleViewOf(timelines: readonly Timeline[], range: DayRange) {
  const view = timelines
    .map(timeline => ({ course: timeline.course.name, cycles: cyclesUpTo(timeline, range.to) }))
    .findLast(({ cycles }) => cycles.length > 1 && cycles.some(({ to }) => to >= range.from))
  const from = daysOfCycles(view?.cycles ?? [])?.from ?? range.from
  return view && { ...view, days: { from: from < range.from ? from : range.from, to: range.to } }
}

/** Charts come before lines. */
function chartSection(heading: string, items: readonly DocumentItem[], note?: string): DocumentSection {
  return { heading, note, layout: 'charts', items: sortBy(items, ({ chart }) => Number(!chart)) }
}

/** A single reading gets a line, not a chart. */
function dateItem(
  { title, series, latest, figures = [describeFigures(series)], remark }: Track,
  range: DayRange,
): DocumentItem {
  const chart = chartByDate(series, range)
  return series.points.length > 1
    ? { title, chart, lines: [...figures, remark, ...keyOf(chart)] }
    : { title, lines: [joinParts([latest, remark])] }
}

function notesItem({ title, latest, series, notes }: Track): DocumentItem[] {
  // A single reading's line already has its note.
  const all = notes?.().filter(note => series.points.length > 1 || note !== latest) ?? []
  const count = all.length - MOST_NOTES
  return all.length > 0
    ? [{ title, lines: [...all.slice(-MOST_NOTES), count > 0 && t('printouts.earlierNotes', { count })] }]
    : []
}

function cycleSections(sources: LogSources, titles: ReadonlySet<string>): DocumentSection[] {
  const { timelines, range, types, counters, entries, counts, now } = sources
  const view = cycleViewOf(timelines, range)
  if (!view) {
    return []
  }
  const drawn = [...symptomTracks(types, entries, now), ...countTracks(counters, counts, now)].flatMap(
    ({ title, series }) => {
      const byCycle = titles.has(title) && series.points.length > 1 && chartByCycle(series, view.cycles)
      return byCycle ? { title, ...byCycle } : []
    },
  )
  const items = drawn.map(({ title, chart, cycles }) => ({
    title,
    chart,
    lines: cycles.slice(0, 2).map(cycle => t('team.labelled', { label: cycle.title, value: cycle.text })),
  }))
  return [
    chartSection(t('printouts.byCycle', view), items, joinParts([drawn[0]?.legend, t('printouts.cyclePoints')], ' ')),
  ]
}

function earlierResults({ tests, latestResults = [], range }: LogSources): DocumentItem[] {
  return tests.flatMap(test =>
    latestResults
      .filter(({ testId, day }) => testId === test.id && day < range.from)
      .map(result => ({ title: testName(test), lines: [joinParts([formatResult(result), formatDay(result.day)])] })),
  )
}

export function logSections(sources: LogSources): DocumentSection[] {
  const { range, now, types, counters, tests } = sources
  const { from } = instantsOf(range)
  const inPeriod = <T extends Entry>(all: readonly T[]) =>
    happenedBy(all, now).filter(({ recordedAt }) => recordedAt >= from)
  const felt = [
    ...symptomTracks(types, inPeriod(sources.entries), now),
    ...measurementTracks(inPeriod(sources.readings), now),
  ]
  const logged = [...felt, ...countTracks(counters, inPeriod(sources.counts), now)]
  const itemsOf = (tracks: Track[]) => tracks.map(track => dateItem(track, range))

  return [
    chartSection(t('printouts.symptoms'), itemsOf(logged)),
    rowsSection(t('printouts.symptomNotes'), logged.flatMap(notesItem)),
    chartSection(t('printouts.results'), itemsOf(resultTracks(tests, sources.results, dayOf(now)))),
    rowsSection(t('printouts.earlierResults'), earlierResults(sources)),
    ...cycleSections(sources, new Set(logged.map(({ title }) => title))),
  ]
}
