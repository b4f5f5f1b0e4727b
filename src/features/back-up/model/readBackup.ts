import type { ArchivePort, ListedEntry, PickedArchive } from '@/shared/device'
import { t } from '@/shared/i18n'
import { ExplainedError } from '@/shared/lib'
import { decodePage, type RecordKind } from '@/shared/records'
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

async function readKind(file: PickedArchive, { pages }: Manifest, kind: RecordKind): Promise<Holding> {
  const decoded = []
  for (const { entry } of pages.filter(page => page.kind === kind.key)) {
    const page = decodePage(kind, await file.readText(entry))
    if (page === 'newer') {
      refuse(page)
    }
    if (page === 'unparsable' || page.rejects.records.length > 0) {
      refuse('damaged', ` Some of its ${t(kind.label)} cannot be read.`)
    }
    decoded.push(page.records)
  }
  return { kind, records: decoded.flat() }
}

/** Checks the whole file, and changes nothing. */
export async function readBackup(
  file: PickedArchive,
  passphrase: string,
  kinds: readonly RecordKind[],
): Promise<Backup | 'wrong-passphrase'> {
  const outcome = await file.unlock(cleanPassphrase(passphrase))
  if (outcome !== 'unlocked') {
    return outcome === 'wrong-passphrase' ? outcome : refuse(outcome)
  }
  const manifest = await readManifest(file)
  const personal = kinds.filter(({ scope }) => scope === 'personal')
  if (manifest.pages.some(page => !personal.some(({ key }) => key === page.kind))) {
    refuse('newer')
  }

  const holdings = await Promise.all(personal.map(kind => readKind(file, manifest, kind)))
  withoutOrphans(holdings).forEach(({ kind, records }, index) => {
    if (new Set(records.map(({ id }) => id)).size !== holdings[index]?.records.length) {
      refuse('damaged', ` Some of its ${t(kind.label)} do not fit with the rest.`)
    }
  })
  return { file, holdings, madeAt: manifest.madeAt, photos: manifest.photos }
}
