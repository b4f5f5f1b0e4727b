import { CALENDAR_SOURCES, checkCalendar, noteDoseZone, prepareLinks } from '@/features/calendar-link'
import { createNotifier, NOTIFICATION_SOURCES } from '@/features/notify'
import { logIfClear } from '@/features/take-dose'
import { settings } from '@/entities/settings'
import type { Services } from '@/shared/records'

/** The kinds whose changes can change a reminder. The settings hold its language. */
export const REMINDER_SOURCES = [...new Set([...CALENDAR_SOURCES, ...NOTIFICATION_SOURCES, settings])]

export function createReconciler(services: Services) {
  const notifier = createNotifier(services, logIfClear)

  /**
   * Does all that needs no consent, and leaves the calendar's differences ready to be offered. `afterAbsence` is for a
   * start or a return, when the calendar may have been changed from outside. A step that fails is tried the next time.
   */
  async function reconcile(afterAbsence: boolean) {
    for (const step of [noteDoseZone, notifier.refresh, ...(afterAbsence ? [checkCalendar] : []), prepareLinks]) {
      await step(services).catch(() => undefined)
    }
  }

  return { notifier, reconcile }
}
