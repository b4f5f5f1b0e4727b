import { medications } from '@/entities/medication'
import { dayOf, explained, isoOf } from '@/shared/lib'
import { encodePages, type RecordKind, type Records, type Services, type Stored } from '@/shared/records'
import { backupState } from './backupState'
import { BACKUP_FORMAT, MANIFEST_ENTRY, type Manifest } from './format'
import { cleanPassphrase } from './passphrase'

export interface Holding {
  kind: RecordKind
  records: Stored[]
}

/** The holdings without log records whose parent is not among them. */
export function withoutOrphans(holdings: readonly Holding[]): Holding[] {
  return holdings.map(({ kind, records }) => {
    const parents = holdings.find(other => other.kind.key === kind.parentKey)
    const parentIds = new Set(parents?.records.map(({ id }) => id))
    return { kind, records: parents ? records.filter(record => parentIds.has(kind.parentOf?.(record) ?? '')) : records }
  })
}

/** Every sound personal record, by kind. */
export async function readPersonal(records: Records): Promise<Holding[]> {
  const kinds = records.kinds.filter(({ scope }) => scope === 'personal')
  return withoutOrphans(await Promise.all(kinds.map(async kind => ({ kind, records: await records.read(kind) }))))
}

export async function writeBackup(
  { records, device }: Services,
  passphrase: string,
  onProgress: (share: number) => void,
) {
  const madeAt = isoOf(device.clock.now())
  let lastEntry = Number(MANIFEST_ENTRY)

  const pages = (await readPersonal(records)).flatMap(({ kind, records: held }) =>
    encodePages(kind.version, held).map(text => ({ name: String(++lastEntry), text, kind: kind.key })),
  )
  const inUse = new Set(records.all(medications).flatMap(({ photoUris }) => photoUris))
  const photos = (await device.photos.list())
    .filter(path => inUse.has(path))
    .map(photoPath => ({ name: String(++lastEntry), photoPath }))

  const manifest: Manifest = {
    app: 'fernway',
    format: BACKUP_FORMAT,
    madeAt,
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
      throw explained(cause, 'The backup was not saved. The phone’s storage may be full.')
    })

  if (outcome === 'saved') {
    // The file is safe whether or not its date can be noted.
    await records
      .change(change => change.put(backupState, { id: 'backup', lastSavedAt: madeAt }))
      .catch(() => undefined)
  }
  return outcome
}
