import type { ArchivePort, ListedEntry, PickedArchive } from '@/shared/device'
import { t } from '@/shared/i18n'
import { ExplainedError } from '@/shared/lib'
import {
  decodeRecords,
  parsePage,
  runMigrations,
  type Migration,
  type RawPage,
  type RawRecords,
  type RecordKind,
} from '@/shared/records'
import { BACKUP_FORMAT, BACKUP_LIMITS, MANIFEST_ENTRY, manifestHead, manifestSchema, type Manifest } from './format'
import { cleanPassphrase } from './passphrase'
import { withoutOrphans, type Holding } from './writeBackup'

export interface Backup extends Pick<Manifest, 'madeAt' | 'photos'> {
  file: PickedArchive
  holdings: Holding[]
}

const CAUSES = {
  'too-large': `This file is too large to be a Fernway backup. The limit is ${BACKUP_LIMITS.bytes / 2 ** 30} GB.`,
  unreadable: 'This file is cut off, or is not a zip file. Try copying it to the phone again.',
  'unsafe-path': 'This file holds a path that leads outside its folder, so it is not safe to open.',
  foreign: 'This zip file is not a Fernway backup.',
  newer: 'This backup was made by a newer Fernway. Update the app, then try again.',
  damaged: 'This backup is damaged.',
}

function refuse(cause: keyof typeof CAUSES, detail = ''): never {
  throw new ExplainedError(`${CAUSES[cause]}${detail} Nothing was changed.`)
}

function faultOf(entries: ListedEntry[] | 'unreadable'): keyof typeof CAUSES | undefined {
  if (entries === 'unreadable') {
    return entries
  }
  if (entries.some(({ name }) => /^([/\\]|\w:)|(^|[/\\])\.\.([/\\]|$)/.test(name))) {
    return 'unsafe-path'
  }
  const ours = entries.every(({ name, encrypted }) => encrypted && /^\d+$/.test(name))
  if (!ours || !entries.some(({ name }) => name === MANIFEST_ENTRY)) {
    return 'foreign'
  }
  const tooLarge =
    entries.length > BACKUP_LIMITS.entries ||
    entries.some(({ bytes }) => bytes > BACKUP_LIMITS.entryBytes) ||
    entries.reduce((sum, { bytes }) => sum + bytes, 0) > BACKUP_LIMITS.bytes
  return tooLarge ? 'too-large' : undefined
}

/** Lets the user pick a file, and refuses what it can without the passphrase. The caller closes what it gets. */
export async function pickBackup(archive: ArchivePort): Promise<PickedArchive | undefined> {
  const file = await archive.pick(BACKUP_LIMITS.bytes)
  if (typeof file === 'string') {
    return file === 'cancelled' ? undefined : refuse(file)
  }
  const fault = faultOf(await file.list())
  return fault ? file.close().then(() => refuse(fault)) : file
}

async function readManifest(file: PickedArchive): Promise<Manifest> {
  const found: unknown = await file
    .readText(MANIFEST_ENTRY)
    .then(JSON.parse)
    .catch(() => undefined)
  const { format } = manifestHead.safeParse(found).data ?? refuse('foreign')
  const manifest =
    format > BACKUP_FORMAT ? refuse('newer') : (manifestSchema.safeParse(found).data ?? refuse('damaged'))
  const listed = await file.list()
  const names = new Set(listed === 'unreadable' ? [] : listed.map(({ name }) => name))
  const whole = [...manifest.pages, ...manifest.photos].every(({ entry }) => names.has(entry))
  return whole ? manifest : refuse('damaged', ' Part of it is missing.')
}

type KindPage = RawPage & { kind: string }

async function readPages(file: PickedArchive, manifest: Manifest): Promise<KindPage[]> {
  const pages = []
  for (const { entry, kind } of manifest.pages) {
    pages.push({ kind, ...(parsePage(await file.readText(entry)) ?? refuse('damaged')) })
  }
  return pages
}

function migrate(pages: KindPage[], kinds: readonly RecordKind[], migrations: readonly Migration[]): KindPage[] {
  const reads = migrations.flatMap(migration => migration.reads)
  const old: RawRecords = Object.fromEntries(
    reads.map(key => [key, pages.filter(page => page.kind === key).flatMap(page => page.records)]),
  )
  const migrated = runMigrations(migrations, old)
  const isSpent = (key: string) => key in old && (key in migrated || !kinds.some(kind => kind.key === key))
  return [
    ...pages.filter(page => !isSpent(page.kind)),
    ...kinds.map(({ key, version }) => ({ kind: key, version, records: migrated[key] ?? [] })),
  ]
}

function readKind(pages: KindPage[], kind: RecordKind): Holding {
  const records = pages
    .filter(page => page.kind === kind.key)
    .flatMap(raw => {
      const page = decodeRecords(kind, raw)
      if (page === 'newer') {
        refuse(page)
      }
      if (page === 'outdated' || page.rejects.records.length > 0) {
        refuse('damaged', ` Some of its ${t(kind.label)} cannot be read.`)
      }
      return page.records
    })
  return { kind, records }
}

/** Checks the whole file, and changes nothing. */
export async function readBackup(
  file: PickedArchive,
  passphrase: string,
  kinds: readonly RecordKind[],
  migrations: readonly Migration[] = [],
): Promise<Backup | 'wrong-passphrase'> {
  const outcome = await file.unlock(cleanPassphrase(passphrase))
  if (outcome !== 'unlocked') {
    return outcome === 'wrong-passphrase' ? outcome : refuse(outcome)
  }
  const manifest = await readManifest(file)
  const personal = kinds.filter(({ scope }) => scope === 'personal')
  const pages = migrate(await readPages(file, manifest), personal, manifest.format === 1 ? migrations : [])
  if (pages.some(page => !personal.some(({ key }) => key === page.kind))) {
    refuse('newer')
  }

  const holdings = personal.map(kind => readKind(pages, kind))
  withoutOrphans(holdings).forEach(({ kind, records }, index) => {
    if (new Set(records.map(({ id }) => id)).size !== holdings[index]?.records.length) {
      refuse('damaged', ` Some of its ${t(kind.label)} do not fit with the rest.`)
    }
  })
  return { file, holdings, madeAt: manifest.madeAt, photos: manifest.photos }
}
