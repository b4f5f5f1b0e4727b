import { useNow } from '@/shared/device'
import { isoOf, MINUTE } from '@/shared/lib'
import { useLog, type LogKind } from '@/shared/records'
import type { Entry } from './entry'

interface Wanted {
  parentIds?: readonly string[]
  /** Only this many of each parent. */
  newest?: number
  /** Only this far back, in milliseconds. */
  within?: number
}

/** Entries up to this minute, oldest first. One dated in the future is never latest or recent. */
export function useLatest<T extends Entry>(log: LogKind<T>, { within, ...query }: Wanted): readonly T[] | undefined {
  const minute = Math.floor(useNow() / MINUTE) * MINUTE
  return useLog(log, { ...query, from: within ? isoOf(minute - within) : undefined, to: isoOf(minute + MINUTE - 1) })
}
