import { useEffect, type ReactNode } from 'react'
import { reconcileCalendar } from '@/features/calendar-link'
import { useForeground } from '@/shared/device'
import type { Services } from '@/shared/records'

/** Made before anything is drawn, since a notification's action may start the app without a screen. */
export function createReminders(services: Services) {
  return function Reminders({ children }: { children: ReactNode }) {
    useEffect(() => {
      reconcileCalendar(services)
    }, [])
    useForeground(() => reconcileCalendar(services))
    return children
  }
}
