import { dayNumberOf } from '@/shared/lib'
import type { Span } from './runs'

/** A stored pause or hold, whose `until` is the first day after it. */
export function spanOfDays({ from, until }: { from?: string; until?: string }): Span {
  return { from: from ? dayNumberOf(from) : -Infinity, until: until ? dayNumberOf(until) : Infinity }
}
