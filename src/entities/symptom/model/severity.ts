import { NO_FIGURE, oneEachDay, type Point, type Series } from '@/shared/chart'
import { dayOfEntry, happenedBy } from '@/shared/entries'
import { t } from '@/shared/i18n'
import { MAX_SEVERITY, type SymptomEntry } from './symptom'

export const SEVERITY_SCALE = [0, 2, 4, 6, 8, MAX_SEVERITY]

export function describeSeverity({ severity }: Pick<SymptomEntry, 'severity'>): string {
  return t('symptoms.outOfTen', { severity })
}

export function severityPoints(entries: readonly SymptomEntry[]): Point[] {
  return entries.map(entry => ({ at: Date.parse(entry.recordedAt), value: entry.severity }))
}

/** Entries in time order, as a chart's points and its figures. */
export function severitySeries(entries: readonly SymptomEntry[], now: number): Series {
  const past = happenedBy(entries, now)
  const worst = past.reduce((most, { severity }) => (severity > most ? severity : most), 0)
  return {
    points: severityPoints(entries),
    scale: SEVERITY_SCALE,
    figures: [
      { label: t('chart.latest'), figure: past.at(-1)?.severity ?? NO_FIGURE },
      { label: t('symptoms.worst'), figure: past.length > 0 ? worst : NO_FIGURE },
      { label: t('chart.entries'), figure: entries.length },
    ],
    dailyMeaning: t('chart.daily.highest'),
    daily: () =>
      oneEachDay(past.map(entry => ({ day: dayOfEntry(entry), value: entry.severity, text: String(entry.severity) }))),
  }
}
