import type { ChartData } from '@/shared/chart'
import { t } from '@/shared/i18n'
import { formatDay, joinParts } from '@/shared/lib'

/** Words, a box to tick, room to write, or nothing that day. */
export type GridCell = { text: string } | 'box' | 'room' | undefined

export interface DocumentItem {
  title: string
  lines: readonly (string | false | undefined)[]
  /** Stands out from the rest. */
  starred?: boolean
  chart?: ChartData
  /** In a grid: the heading that it shares with its neighbours, and a cell for each column. */
  group?: string
  cells?: readonly GridCell[]
}

export interface DocumentSection {
  heading: string
  note?: string
  /** `facts` lie side by side, `questions` are numbered with room to write, and a `panel` is one face of a wallet card. */
  layout: 'facts' | 'rows' | 'charts' | 'questions' | 'grid' | 'panel'
  /** No page breaks inside it. */
  together?: boolean
  columns?: readonly string[]
  /** A section with none is left out. */
  items: readonly DocumentItem[]
}

/** What a printout says. The phone's page and the paper are both drawn from it. */
export interface PrintedDocument {
  title: string
  /** Whose it is, for the foot of each page. */
  owner: string | undefined
  subtitle: string
  sections: readonly DocumentSection[]
  footnote: string
}

export function rowsSection(heading: string, items: readonly DocumentItem[], together = false): DocumentSection {
  return { heading, layout: 'rows', items, together }
}

/** A row for each label that has a value. */
export function factsOf(facts: Record<string, string | undefined>): DocumentItem[] {
  return Object.entries(facts).flatMap(([title, value]) => (value ? [{ title, lines: [value] }] : []))
}

export function linesOf({ lines }: Pick<DocumentItem, 'lines'>): string[] {
  return lines.flatMap(line => line || [])
}

export function isEmpty({ sections }: PrintedDocument): boolean {
  return sections.every(({ items }) => items.length === 0)
}

/** An event under its date. One that is still ahead says so. */
export function describeDated(event: { day: string; text: string; reason?: string }, today: string): string {
  const words = { day: formatDay(event.day), text: joinParts([event.text, event.reason]) }
  return t(event.day > today ? 'printouts.datedAhead' : 'printouts.dated', words)
}
