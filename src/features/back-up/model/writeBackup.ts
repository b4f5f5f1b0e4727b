import { failureOf } from '@/shared/device'
import { t } from '@/shared/i18n'
import { dayOf, isoOf } from '@/shared/lib'
import { encodePages, type Services } from '@/shared/records'
import { backupState } from './backupState'
import { isIncomplete, readContents } from './contents'
import { BACKUP_FORMAT, MANIFEST_ENTRY, type Manifest } from './format'
import { cleanPassphrase } from './passphrase'

export async function writeBackup(services: Services, passphrase: string, onProgress: (share: number) => void) {
  const { records, device } = services
  const madeAt = isoOf(device.clock.now())
  const contents = await readContents(services)
  let lastEntry = Number(MANIFEST_ENTRY)

  const pages = contents.sets.flatMap(set =>
    encodePages(set.kind.version, set.records).map(text => ({ name: String(++lastEntry), text, kind: set.kind.key })),
  )
  const photos = contents.photoPaths.map(photoPath => ({ name: String(++lastEntry), photoPath }))

  const manifest: Manifest = {
    app: 'fernway',
    format: BACKUP_FORMAT,
    madeAt,
    incomplete: isIncomplete(contents),
    pages: pages.map(({ name, kind }) => ({ entry: name, kind })),
    photos: photos.map(({ name, photoPath }) => ({ entry: name, path: photoPath })),
  }

  const outcome = await device.archive
    .save({
      fileName: `Fernway-backup-${dayOf(madeAt)}.zip`,
      passphrase: cleanPassphrase(passphrase),
      entries: [{ name: MANIFEST_ENTRY, text: JSON.stringify(manifest) }, ...pages, ...photos],
      onProgress,
    })
    .catch((cause: unknown) => {
      throw failureOf(t('backup.notSaved'), cause)
    })

  if (outcome === 'saved') {
    // The file is safe whether or not its date can be noted.
    await records
      .change(change => change.put(backupState, { id: 'backup', lastSavedAt: madeAt }))
      .catch(() => undefined)
  }
  return outcome
}
