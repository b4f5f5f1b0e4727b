import * as z from 'zod'
import { defineKind, type Change, type Services } from '@/shared/records'
import { medications, photoPath } from './medication'

/**
 * Photo files that no saved medication needs: just taken, or just let go. Only a file on this list is ever deleted, so
 * lost or unreadable records cannot cost a photo, and an app that is killed leaves none behind for good.
 */
export const loosePhotos = defineKind({
  key: 'loosePhotos',
  label: 'medications.photoRecords',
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

/** Deletes the loose photos, but for those that an open form still shows. A failure waits for the next sweep. */
export async function sweepPhotos({ records, device }: Services, spared: readonly string[] = []) {
  const needed = new Set([...spared, ...records.all(medications).flatMap(({ photoUris }) => photoUris)])
  const loose = records.all(loosePhotos).filter(({ id }) => !needed.has(id))
  for (const photo of loose) {
    await device.photos
      .remove(photo.id)
      .then(() => records.change(change => change.remove(loosePhotos, photo)))
      .catch(() => undefined)
  }
}
