import { createStore, useStore } from 'zustand'
import { useNow } from '@/shared/device'
import { useLatest } from '@/shared/entries'
import { DAY, sortBy } from '@/shared/lib'
import { measurements, type Measurement } from './measurement'
import { convert, reachedAs, type Reading } from './units'

function isRecent({ recordedAt }: Pick<Measurement, 'recordedAt'>, now: number): boolean {
  const age = now - Date.parse(recordedAt)
  return age >= 0 && age <= DAY
}

/** A temperature from the last 24 hours that is at or above the threshold. */
export function isRecentFever(entry: Omit<Measurement, 'id'>, threshold: Reading, now: number): boolean {
  return entry.measure === 'temperature' && isRecent(entry, now) && reachedAs(entry, threshold) !== undefined
}

/** A fever that storage refused. It is held in memory until it is saved, since the call matters more than the record. */
export const unsavedFever = createStore<{ reading?: Measurement }>(() => ({}))

/** What a nurse asks about. An unsaved fever counts like any other reading. Nothing while they are being read. */
export function useTemperatures() {
  const parentIds = ['temperature']
  const newest = useLatest(measurements, { parentIds, newest: 1 })
  const lastDay = useLatest(measurements, { parentIds, within: DAY })
  const now = useNow()
  const held = useStore(unsavedFever, ({ reading }) => reading)
  const unsaved = held && isRecent(held, now) ? held : undefined
  if (!newest || !lastDay) {
    return undefined
  }
  const all = unsaved ? [...lastDay.filter(({ id }) => id !== unsaved.id), unsaved] : lastDay
  const recent = sortBy(all, ({ recordedAt }) => recordedAt)
  return {
    /** However old it is. */
    latest: recent.at(-1) ?? newest[0],
    /** The last 24 hours, oldest first. */
    recent,
    peak: sortBy(recent, reading => convert(reading, '°F').value).at(-1),
    unsaved,
  }
}
