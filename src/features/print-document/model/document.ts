import type { ChartData } from '@/shared/chart'

export interface DocumentItem {
  title: string
  lines: readonly (string | false | undefined)[]
  starred?: boolean
  chart?: ChartData
}

export interface DocumentSection {
  heading: string
  /** `questions` are numbered, with room to write. */
  layout: 'rows' | 'charts' | 'questions'
  /** A section with none is left out. */
  items: readonly DocumentItem[]
}

/** What a printout says. The phone's page and the paper are both drawn from it. */
export interface PrintedDocument {
  title: string
  subtitle: string
  sections: readonly DocumentSection[]
  footnote: string
}

/** A row for each label that has a value. */
export function factsOf(facts: Record<string, string | undefined>): DocumentItem[] {
  return Object.entries(facts).flatMap(([title, value]) => (value ? [{ title, lines: [value] }] : []))
}

export function linesOf({ lines }: DocumentItem): string[] {
  return lines.flatMap(line => line || [])
}
