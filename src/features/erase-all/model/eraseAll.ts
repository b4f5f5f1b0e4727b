import { calendarLinks, removeEventsOf } from '@/entities/calendar-event'
import { releasePhotos, sweepPhotos } from '@/entities/medication'
import { settings } from '@/entities/settings'
import { ExplainedError } from '@/shared/lib'
import type { Change, Services } from '@/shared/records'

/** Removes the app's events, then wipes the rest regardless. Says whether every event went. */
export async function eraseAll(services: Services): Promise<boolean> {
  const { records, device } = services
  await records.acceptLoss()
  const links = records.all(calendarLinks)
  await (links.length > 0 && device.calendar.requestAccess().catch(() => undefined))
  const leftovers = await removeEventsOf(device, links)
  const photos = await device.photos.list()

  const wipe = (change: Change) => {
    change.erases = true
    // In reverse, so that records go before those they point to.
    const kinds = records.kinds.filter(kind => kind.scope !== 'cache' && kind !== settings).reverse()
    kinds.forEach(kind => change.clear(kind))
  }

  try {
    await records
      .change(change => {
        const { id, disclaimerAccepted, guidesLastRefreshed } = change.single(settings)
        wipe(change)
        change.clear(settings)
        change.put(settings, { id, disclaimerAccepted, guidesLastRefreshed })
        leftovers.forEach(link => change.put(calendarLinks, link))
        releasePhotos(change, photos)
      })
      // Full storage takes no new value, but can still give up the old ones.
      .catch(() => records.change(wipe))
    await records.flush()
    await Promise.all(photos.map(path => device.photos.remove(path)))
    await Promise.all([sweepPhotos(services), device.photos.clearTemporary(), device.documents.clearTemporary()])
  } catch (cause) {
    throw new ExplainedError('Not everything could be deleted. Please try again.', { cause })
  }
  return leftovers.length === 0
}
