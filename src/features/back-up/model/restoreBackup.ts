import { carryRemindersOver } from '@/entities/calendar-event'
import { failureOf } from '@/shared/device'
import { t } from '@/shared/i18n'
import { keepPhotos, loosePhotos, photosIn, releasePhotos, sweepPhotos } from '@/shared/photos'
import type { Change, OnProgress, Services } from '@/shared/records'
import { backupState } from './backupState'
import type { Backup } from './readBackup'

/** New photos are listed as loose until the records that need them are saved, so a cut-off restore leaves none. */
async function copyPhotos({ records, device }: Services, { file, photos }: Backup, onProgress: OnProgress) {
  const kept = new Set((await device.photos.list()).filter(path => !records.get(loosePhotos, path)))
  const incoming = photos.filter(({ path }) => !kept.has(path))
  const paths = incoming.map(({ path }) => path)
  await records.change(change => releasePhotos(change, paths))
  for (const [index, { entry, path }] of incoming.entries()) {
    await file.keepPhoto(entry, path)
    onProgress((index + 1) / incoming.length / 2)
  }
}

/** `photosOnPhone` are all of them, since records that cannot be read cannot name theirs. */
function replaceRecords(change: Change, { sets, madeAt }: Backup, photosOnPhone: string[]) {
  const kinds = sets.map(({ kind }) => kind)
  releasePhotos(change, photosOnPhone)
  kinds.forEach(kind => change.clear(kind))
  for (const { kind, records } of sets) {
    const blanks = Object.fromEntries((kind.deviceFields ?? []).map(field => [field, undefined]))
    records.forEach(record => change.put(kind, { ...record, ...blanks }))
  }
  carryRemindersOver(change, sets)
  keepPhotos(change, photosIn(change, kinds))
  change.put(backupState, { id: 'backup', lastSavedAt: madeAt })
}

/** Replaces every personal record and photo, or none. */
export async function restoreBackup(services: Services, backup: Backup, onProgress: OnProgress = () => undefined) {
  try {
    await services.records.acceptLoss()
    await copyPhotos(services, backup, onProgress)
    onProgress(0.5)
    const photosOnPhone = await services.device.photos.list()
    await services.records.change(change => replaceRecords(change, backup, photosOnPhone))
    onProgress(0.9)
  } catch (cause) {
    throw failureOf(t('backup.notRestored'), cause)
  } finally {
    await sweepPhotos(services)
  }
}
