import { typed, type Stamp } from '@/shared/lib'
import { ENTRY_NOTES_LIMIT, stampOf, type Entry } from './entry'

export interface EntryValues {
  /** Nothing until the user picks a time. */
  when: Stamp | undefined
  notes: string
}

export function entryValues(saved: Entry | undefined): EntryValues {
  return { when: saved && stampOf(saved), notes: saved?.notes ?? '' }
}

/** A saved entry keeps its time unless the user changes it, even a time that the clock now puts in the future. */
export function entryRules({ values, now }: { values: EntryValues; now: number }, saved: Entry | undefined) {
  const keepsTime = saved && (values.when?.at ?? saved.recordedAt) === saved.recordedAt
  return {
    when: typed.pastStamp(keepsTime ? Date.parse(saved.recordedAt) : now),
    notes: typed.optionalText(ENTRY_NOTES_LIMIT),
  }
}
