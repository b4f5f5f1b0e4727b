import { calendarLinks } from '@/entities/calendar-event'
import { keepPhotos, loosePhotos, medications, releasePhotos, sweepPhotos } from '@/entities/medication'
import { settings } from '@/entities/settings'
import { ExplainedError } from '@/shared/lib'
import type { Change, Services } from '@/shared/records'
import { backupState } from './backupState'
import type { Backup } from './readBackup'

/** New photos are listed as loose until the records that need them are saved, so a cut-off restore leaves none. */
async function copyPhotos({ records, device }: Services, { file, photos }: Backup) {
  const kept = new Set((await device.photos.list()).filter(path => !records.get(loosePhotos, path)))
  const incoming = photos.filter(({ path }) => !kept.has(path))
  const paths = incoming.map(({ path }) => path)
  await records.change(change => releasePhotos(change, paths))
  for (const { entry, path } of incoming) {
    await file.keepPhoto(entry, path)
  }
}

function replaceRecords(change: Change, { holdings, madeAt }: Backup) {
  const photosInUse = () => change.all(medications).flatMap(({ photoUris }) => photoUris)
  releasePhotos(change, photosInUse())
  // This phone's events wait to be removed, unless their record comes back below.
  change.all(calendarLinks).forEach(({ id, eventIds }) => change.put(calendarLinks, { id, eventIds }))
  holdings.forEach(({ kind }) => change.clear(kind))

  for (const { kind, records } of holdings) {
    const blanks = Object.fromEntries((kind.deviceFields ?? []).map(field => [field, undefined]))
    for (const record of records) {
      const link = change.get(calendarLinks, record.id)
      change.put(kind, { ...record, ...blanks })
      if (link || 'calendarEventId' in record) {
        change.put(calendarLinks, { id: record.id, kindKey: kind.key, eventIds: link?.eventIds ?? [] })
      }
    }
  }
  keepPhotos(change, photosInUse())
  change.patchSingle(settings, { restored: true })
  change.put(backupState, { id: 'backup', lastSavedAt: madeAt })
}

/** Replaces every personal record and photo, or none. */
export async function restoreBackup(services: Services, backup: Backup) {
  try {
    await services.records.acceptLoss()
    await copyPhotos(services, backup)
    await services.records.change(change => replaceRecords(change, backup))
  } catch (cause) {
    throw new ExplainedError('The backup was not restored, and nothing was changed. The phone’s storage may be full.', {
      cause,
    })
  } finally {
    await sweepPhotos(services)
  }
}
