import { useEffect } from 'react'
import { watchForUnbackedRecords } from '@/features/back-up'
import { reconcileCalendar } from '@/features/calendar-link'
import { sweepUnusedPhotos } from '@/features/edit-medication'
import { useForeground } from '@/shared/device'
import { useServices } from '@/shared/records'

/** Quiet work at start-up and on each return. What fails is tried again the next time. */
export function Housekeeping() {
  const services = useServices()

  useEffect(() => {
    const { photos, documents } = services.device
    Promise.allSettled([
      photos.clearTemporary(),
      documents.clearTemporary(),
      sweepUnusedPhotos(services),
      reconcileCalendar(services),
    ])
    return watchForUnbackedRecords(services)
  }, [services])

  useForeground(() => reconcileCalendar(services))
  return null
}
