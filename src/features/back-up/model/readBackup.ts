import type { PickedArchive } from '@/shared/device'
import { t } from '@/shared/i18n'
import {
  decodeRecords,
  parsePage,
  runMigrations,
  type RawPage,
  type RawRecords,
  type RecordKind,
  type Records,
} from '@/shared/records'
import { withoutOrphans, type RecordsOfKind } from './contents'
import { BACKUP_FORMAT, BACKUP_LIMITS, MANIFEST_ENTRY, manifestHead, manifestSchema, type Manifest } from './format'
import { spellingsOf } from './passphrase'
import { hasRepeats, refuse } from './pickBackup'

export interface Backup extends Pick<Manifest, 'madeAt' | 'incomplete' | 'photos'> {
  file: PickedArchive
  sets: RecordsOfKind[]
}

type Formats = Pick<Records, 'kinds' | 'migrations'>
type KindPage = RawPage & { kind: string }

async function unlock(file: PickedArchive, passphrase: string): Promise<boolean> {
  for (const spelling of spellingsOf(passphrase)) {
    const outcome = await file.unlock(spelling)
    if (outcome !== 'wrong-passphrase') {
      return outcome === 'unlocked' || refuse(t(outcome === 'damaged' ? 'backup.fileDamaged' : 'backup.fileUnsafe'))
    }
  }
  return false
}

async function readManifest(file: PickedArchive): Promise<Manifest> {
  const listed = await file.list()
  const sizes = new Map(listed === 'unreadable' ? [] : listed.map(({ name, bytes }) => [name, bytes]))
  const checkText = (entry: string) =>
    (sizes.get(entry) ?? 0) > BACKUP_LIMITS.textBytes && refuse(t('backup.fileSwollen'))

  checkText(MANIFEST_ENTRY)
  const found: unknown = await file
    .readText(MANIFEST_ENTRY)
    .then(JSON.parse)
    .catch(() => undefined)
  const { format } = manifestHead.safeParse(found).data ?? refuse(t('backup.fileForeign'))
  if (format > BACKUP_FORMAT) {
    refuse(t('backup.fileNewer'))
  }
  const manifest = manifestSchema.safeParse(found).data ?? refuse(t('backup.fileDamaged'))
  const entries = [...manifest.pages, ...manifest.photos].map(({ entry }) => entry)
  if (hasRepeats(entries)) {
    refuse(t('backup.fileRepeats'))
  }
  manifest.pages.forEach(({ entry }) => checkText(entry))
  return entries.every(entry => sizes.has(entry)) ? manifest : refuse(t('backup.filePartMissing'))
}

const hasId = (record: unknown) => typeof (record as { id?: unknown } | null)?.id === 'string'

async function readPages(file: PickedArchive, manifest: Manifest): Promise<KindPage[]> {
  const pages = []
  for (const { entry, kind } of manifest.pages) {
    const page = parsePage(await file.readText(entry))
    pages.push(page?.records.every(hasId) ? { ...page, kind } : refuse(t('backup.fileHoldsNoRecords')))
  }
  return pages
}

function migrate(pages: KindPage[], { kinds, migrations }: Formats): KindPage[] {
  const reads = migrations.flatMap(migration => migration.reads)
  const old: RawRecords = Object.fromEntries(
    reads.map(key => [key, pages.filter(page => page.kind === key).flatMap(page => page.records)]),
  )
  const migrated = runMigrations(migrations, old)
  const isSpent = (key: string) => reads.includes(key) && (key in migrated || !kinds.some(kind => kind.key === key))
  return [
    ...pages.filter(page => !isSpent(page.kind)),
    ...kinds.map(({ key, version }) => ({ kind: key, version, records: migrated[key] ?? [] })),
  ]
}

function readKind(pages: KindPage[], kind: RecordKind): RecordsOfKind {
  const records = pages
    .filter(page => page.kind === kind.key)
    .flatMap(raw => {
      const page = decodeRecords(kind, raw)
      if (page === 'newer') {
        refuse(t('backup.fileNewer'))
      }
      if (page === 'outdated' || page.rejects.records.length > 0) {
        refuse(t('backup.fileKindUnreadable', { records: t(kind.label) }))
      }
      return page.records
    })
  return { kind, records }
}

/** Checks the whole file, and changes nothing. */
export async function readBackup(
  file: PickedArchive,
  passphrase: string,
  { kinds, migrations }: Formats,
): Promise<Backup | 'wrong-passphrase'> {
  if (!(await unlock(file, passphrase))) {
    return 'wrong-passphrase'
  }
  const manifest = await readManifest(file)
  const personal = kinds.filter(({ scope }) => scope === 'personal')
  const found = await readPages(file, manifest)
  const pages = manifest.format === 1 ? migrate(found, { kinds: personal, migrations }) : found
  if (pages.some(page => !personal.some(({ key }) => key === page.kind))) {
    refuse(t('backup.fileNewer'))
  }

  const sets = personal.map(kind => readKind(pages, kind))
  withoutOrphans(sets).forEach(({ kind, records }, index) => {
    if (new Set(records.map(({ id }) => id)).size !== sets[index]?.records.length) {
      refuse(t('backup.fileKindMisfits', { records: t(kind.label) }))
    }
  })
  const { madeAt, incomplete, photos } = manifest
  return { file, sets, madeAt, incomplete, photos }
}
