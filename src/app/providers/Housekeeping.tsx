import { useEffect } from 'react'
import { watchForUnbackedRecords } from '@/features/back-up'
import { sweepPhotos } from '@/shared/photos'
import { useServices } from '@/shared/records'

/** Quiet work at start-up. What fails is tried again the next time. */
export function Housekeeping() {
  const services = useServices()

  useEffect(() => {
    const { photos, documents } = services.device
    Promise.allSettled([photos.clearTemporary(), documents.clearTemporary(), sweepPhotos(services)])
    return watchForUnbackedRecords(services)
  }, [services])

  return null
}
