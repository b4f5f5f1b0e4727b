import * as z from 'zod'
import { defineKind, type Records, type Change, type RecordKind, type Services } from '@/shared/records'

export const photoPath = z.string().regex(/^photos\/[\w-]{1,60}\.jpg$/)

/**
 * Photo files that no saved record needs: just taken, or just let go. Only a file on this list is ever deleted, so
 * lost or unreadable records cannot cost a photo, and an app that is killed leaves none behind for good.
 */
export const loosePhotos = defineKind({
  key: 'loosePhotos',
  label: 'photos.photoRecords',
  scope: 'device',
  version: 1,
  schema: z.object({ id: photoPath }),
})

export function releasePhotos(change: Change, paths: readonly string[]) {
  paths.forEach(id => change.put(loosePhotos, { id }))
}

export function keepPhotos(change: Change, paths: readonly string[]) {
  paths.filter(id => change.get(loosePhotos, id)).forEach(id => change.remove(loosePhotos, { id }))
}

/** The photos that the records of these kinds name. `source` is `Records`, or a change in progress. */
export function photosIn(source: Pick<Records, 'all'>, kinds: readonly RecordKind[]): string[] {
  return kinds.flatMap(kind => (kind.photosOf ? source.all(kind).flatMap(kind.photosOf) : []))
}

/** Deletes the loose photos that no record or stored draft names. A failure waits for the next sweep. */
export async function sweepPhotos({ records, device }: Services) {
  const needed = new Set(photosIn(records, records.kinds))
  const loose = records.all(loosePhotos).filter(({ id }) => !needed.has(id))
  for (const photo of loose) {
    await device.photos
      .remove(photo.id)
      .then(() => records.change(change => change.remove(loosePhotos, photo)))
      .catch(() => undefined)
  }
}
