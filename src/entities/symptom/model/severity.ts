import type { Point } from '@/shared/chart'
import { MAX_SEVERITY, type SymptomEntry } from './symptom'

export const SEVERITY_SCALE = [0, 2, 4, 6, 8, MAX_SEVERITY]

/** How many of the newest entries a trend line shows. */
export const TREND_LENGTH = 10

export function describeSeverity({ severity }: Pick<SymptomEntry, 'severity'>): string {
  return `${severity} out of ${MAX_SEVERITY}`
}

export function severityPoints(entries: readonly SymptomEntry[]): Point[] {
  return entries.map(entry => ({ time: Date.parse(entry.recordedAt), value: entry.severity }))
}

/** Entries in time order, as a chart's points and its figures. */
export function severitySeries(entries: readonly SymptomEntry[]) {
  return {
    points: severityPoints(entries),
    scale: SEVERITY_SCALE,
    figures: [
      { label: 'Latest', figure: entries.at(-1)?.severity ?? 0 },
      { label: 'Worst', figure: entries.reduce((worst, { severity }) => (severity > worst ? severity : worst), 0) },
      { label: 'Entries', figure: entries.length },
    ],
  }
}
