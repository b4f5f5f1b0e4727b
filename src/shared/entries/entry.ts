import { stampDay, stored, type Stamp } from '@/shared/lib'

export const ENTRY_NOTES_LIMIT = 2000

/** What a symptom entry, a measurement and a count have in common. */
export interface Entry {
  id: string
  recordedAt: string
  offset?: number
  notes?: string
}

export const entryFields = {
  id: stored.id,
  recordedAt: stored.instant,
  offset: stored.offset.optional(),
  notes: stored.text(ENTRY_NOTES_LIMIT).optional(),
}

type Timed = Pick<Entry, 'recordedAt' | 'offset'>

export const stampOf = ({ recordedAt, offset }: Timed): Stamp => ({ at: recordedAt, offset })

export const stamped = ({ at, offset }: Stamp): Timed => ({ recordedAt: at, offset })

/** The day where it happened. */
export const dayOfEntry = (entry: Timed): string => stampDay(stampOf(entry))

/** Leaves out what a wrong clock dated in the future. The entries are in time order. */
export function happenedBy<T extends Timed>(entries: readonly T[], now: number): readonly T[] {
  const count = entries.findLastIndex(({ recordedAt }) => Date.parse(recordedAt) <= now) + 1
  return count === entries.length ? entries : entries.slice(0, count)
}
