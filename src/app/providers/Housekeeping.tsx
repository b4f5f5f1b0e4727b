import { useEffect } from 'react'
import { settings } from '@/entities/settings'
import { watchForUnbackedRecords } from '@/features/back-up'
import { usePassageIndexing } from '@/features/search-guides'
import { sweepPhotos } from '@/shared/photos'
import { useRecord, useServices } from '@/shared/records'

/** Quiet work at start-up. What fails is tried again the next time. */
export function Housekeeping() {
  const services = useServices()
  usePassageIndexing()
  // Settings are never removed, so from now on an empty database is a loss.
  const inUse = useRecord(settings, settings.initial.id) !== undefined

  useEffect(() => {
    if (inUse) {
      services.device.storage.setFlag('in-use', true).catch(() => undefined)
    }
  }, [inUse, services])

  useEffect(() => {
    const { photos, documents } = services.device
    Promise.allSettled([photos.clearTemporary(), documents.clearTemporary(), sweepPhotos(services)])
    return watchForUnbackedRecords(services)
  }, [services])

  return null
}
