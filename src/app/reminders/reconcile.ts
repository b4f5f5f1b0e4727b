import { CALENDAR_SOURCES, checkCalendar, noteDoseZone, prepareLinks } from '@/features/calendar-link'
import type { Services } from '@/shared/records'

/** The kinds whose changes can change a reminder. */
export const REMINDER_SOURCES = [...new Set([...CALENDAR_SOURCES])]

/**
 * Does all that needs no consent, and leaves the calendar's differences ready to be offered. `afterAbsence` is for a
 * start or a return, when the calendar may have been changed from outside. A step that fails is tried the next time.
 */
export async function reconcile(services: Services, afterAbsence: boolean) {
  for (const step of [noteDoseZone, ...(afterAbsence ? [checkCalendar] : []), prepareLinks]) {
    await step(services).catch(() => undefined)
  }
}
