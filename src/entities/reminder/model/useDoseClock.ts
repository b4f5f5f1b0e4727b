import { instantAt } from '@/shared/lib'
import { useSingle } from '@/shared/records'
import { wallClockIn } from '@/shared/zones'
import { reminderSettings } from './settings'

/** The time to judge doses by. A traveller who kept home time is not told that a dose is due before it rings. */
export function useDoseClock(now: number): number {
  const { doseZone, keptIn } = useSingle(reminderSettings)
  const atHome = keptIn && doseZone && wallClockIn(doseZone, now)
  return atHome ? instantAt(atHome.day, atHome.time) : now
}
