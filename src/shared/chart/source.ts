import type { Hue } from '@/shared/appearance'
import { stampOf, type Entry } from '@/shared/entries'
import { formatStampTime, stampDay } from '@/shared/lib'
import type { LogKind, Stored } from '@/shared/records'
import type { Series } from './series'

/** A record, or a day's total, in words. */
export interface Described {
  day: string
  time?: string
  reading: string
  notes?: string
}

/** All that a chart page needs to know about a symptom, a measure, a test or a count. Keep it memoised. */
export interface ChartSource<T extends Stored> {
  name: string
  hue: Hue
  log: LogKind<T>
  parentId: string
  /** For a log of days with no times. Such records are far apart, so their chart opens on a range with several. */
  datedByDay?: boolean
  /** False for a record in a unit that cannot share the line. */
  isDrawn?(record: T): boolean
  seriesOf(records: readonly T[], now: number): Series
  describe(record: T): Described
  /** For a series whose points are not its records. */
  describePoint?(point: Series['points'][number]): Described
  onOpen(record: T): void
}

export function describeEntry(entry: Entry, reading: string): Described {
  const stamp = stampOf(entry)
  return { day: stampDay(stamp), time: formatStampTime(stamp), reading, notes: entry.notes }
}
