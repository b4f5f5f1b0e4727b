import { AppState } from 'react-native'
import { watchKinds } from '@/entities/reminder'
import { watchClock } from '@/shared/device'
import { HOUR } from '@/shared/lib'
import type { Services } from '@/shared/records'
import { REMINDER_SOURCES } from './reconcile'

/** Long enough for the screen to be drawn first, and for changes that belong together to be taken together. */
const SETTLE_MS = 250

/** Calls back at start, on return, after a change that matters, in a new time zone, and hourly while the app is open. */
export function watchForReasons({ records, device: { clock } }: Services, run: (afterAbsence: boolean) => void) {
  const hourHere = () => `${Math.floor(clock.now() / HOUR)} ${clock.timeZone()}`
  let timer: ReturnType<typeof setTimeout> | undefined
  let afterAbsence = true
  let lastHour = hourHere()

  function runNow() {
    clearTimeout(timer)
    run(afterAbsence)
    ;[timer, afterAbsence, lastHour] = [undefined, false, hourHere()]
  }

  function runSoon() {
    timer ??= setTimeout(runNow, SETTLE_MS)
  }

  const appState = AppState.addEventListener('change', state => {
    if (state === 'active') {
      afterAbsence = true
      runSoon()
    } else if (timer) {
      // Timers stop in the background, and a dose that was just ticked must not ring.
      runNow()
    }
  })
  const stops = [
    watchKinds(records, REMINDER_SOURCES, runSoon),
    watchClock(() => hourHere() !== lastHour && runSoon()),
    () => appState.remove(),
    () => clearTimeout(timer),
  ]
  runSoon()
  return () => stops.forEach(stop => stop())
}
