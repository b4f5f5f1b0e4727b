import { groupBy } from '@/shared/lib'
import { asideKeyOf, type Journal, type OnProgress, type Writes } from './journal'
import { kindKeyOf, partKeyOf, type RecordKind, type Stored } from './kinds'
import { byPageOrder, encodePages, pageKeyOf, parsePage } from './pages'

/** Unchecked records by kind key. */
export type RawRecords = Record<string, unknown[]>

/** Takes format 1 records to today's format, where one record alone does not say enough. */
export interface Migration {
  /**
   * Format 1 kind keys. One that is no longer registered is removed; one that `run` does not return is left as it is.
   * A kind with `upgrades` of its own may have been saved again since, so its records can also be of a later version.
   */
  reads: readonly string[]
  /** Pure. Passes a record that it cannot understand through unchanged, so that it is kept as a reject. */
  run(old: RawRecords): RawRecords
}

export interface MigrationPlan {
  migrations: readonly Migration[]
  writes: Writes
  /** Every stored key, as they stand after the writes. */
  keys: string[]
  /** The registered kinds that it reads or writes. */
  kinds: RecordKind[]
  /** Old keys whose records it lacks. */
  gaps: Map<string, 'unreadable' | 'unparsable'>
}

const READS_AT_ONCE = 20
const CHECKS_AT_ONCE = 2000

export function runMigrations(migrations: readonly Migration[], old: RawRecords): RawRecords {
  const migrated: RawRecords = {}
  for (const migration of migrations) {
    const result = migration.run(Object.fromEntries(migration.reads.map(key => [key, old[key] ?? []])))
    Object.entries(result).forEach(([key, records]) => (migrated[key] = (migrated[key] ?? []).concat(records)))
  }
  return migrated
}

/** A reject stays beside its neighbours if it says where they are. */
function partKeyOfReject(kind: RecordKind, record: unknown): string {
  const unplaced = `${kind.key}/invalid/0000-00`
  try {
    const partKey = partKeyOf(kind, record as Stored)
    return /^[\w/-]+$/.test(partKey) ? partKey : unplaced
  } catch {
    return unplaced
  }
}

/** Long logs are checked in batches, between which the screen can draw. */
async function sortIntoParts(kind: RecordKind, records: unknown[], onChecked: (count: number) => void) {
  const parts = new Map<string, unknown[]>()
  for (const [index, record] of records.entries()) {
    const { data } = kind.schema.safeParse(record)
    const partKey = data ? partKeyOf(kind, data) : partKeyOfReject(kind, record)
    const part = parts.get(partKey) ?? []
    part.push(data ?? record)
    parts.set(partKey, part)
    if ((index + 1) % CHECKS_AT_ONCE === 0) {
      onChecked(CHECKS_AT_ONCE)
      await new Promise(resolve => setTimeout(resolve))
    }
  }
  return parts
}

async function readTexts(journal: Journal, keys: string[], onProgress: OnProgress) {
  const texts: (string | null | undefined)[] = []
  while (texts.length < keys.length) {
    const batch = keys.slice(texts.length, texts.length + READS_AT_ONCE)
    texts.push(...(await Promise.all(batch.map(key => journal.read(key).catch(() => undefined)))))
    onProgress(texts.length / keys.length)
  }
  return keys.map((key, index) => ({ key, text: texts[index], page: parsePage(texts[index] ?? '') }))
}

/** Pages that are already there, of this version or damaged, keep their keys. */
function takePageKey(keys: Set<string>, partKey: string): string {
  let index = 0
  while (keys.has(pageKeyOf(partKey, index))) {
    index++
  }
  keys.add(pageKeyOf(partKey, index))
  return pageKeyOf(partKey, index)
}

/** Works out what the migrations would write, and writes nothing. */
export async function planMigration(
  journal: Journal,
  { registered, migrations }: { registered: readonly RecordKind[]; migrations: readonly Migration[] },
  onProgress: OnProgress,
): Promise<MigrationPlan> {
  const reads = new Set(migrations.flatMap(migration => migration.reads))
  const keys = new Set(await journal.listKeys())
  const sourceKeys = [...keys].filter(key => reads.has(kindKeyOf(key))).sort(byPageOrder)
  const sources = await readTexts(journal, sourceKeys, share => onProgress(share / 2))
  const isInput = ({ key, page }: (typeof sources)[number]) =>
    page &&
    (page.version === 1 ||
      registered.some(kind => kind.key === kindKeyOf(key) && kind.upgrades && page.version <= kind.version))
  const oldPages = groupBy(sources.filter(isInput), ({ key }) => kindKeyOf(key))
  const migrated = runMigrations(
    migrations,
    Object.fromEntries([...oldPages].map(([key, pages]) => [key, pages.flatMap(({ page }) => page?.records ?? [])])),
  )

  const writes: Writes = new Map()
  const gaps: MigrationPlan['gaps'] = new Map()
  for (const { key, text, page } of sources) {
    const retired = !registered.some(kind => kind.key === kindKeyOf(key))
    if (!page) {
      gaps.set(key, text === undefined ? 'unreadable' : 'unparsable')
    }
    if (retired && text && page?.version !== 1) {
      writes.set(asideKeyOf(key), text)
    }
    if (retired || (isInput({ key, text, page }) && kindKeyOf(key) in migrated)) {
      writes.set(key, null)
      keys.delete(key)
    }
  }

  const kinds = registered.filter(({ key }) => reads.has(key) || key in migrated)
  const total = Object.values(migrated).reduce((sum, records) => sum + records.length, 0)
  let checked = 0
  for (const kind of kinds) {
    const parts = await sortIntoParts(kind, migrated[kind.key] ?? [], count => {
      checked += count
      onProgress((1 + checked / total) / 2)
    })
    parts.forEach((records, partKey) =>
      encodePages(kind.version, records).forEach(text => writes.set(takePageKey(keys, partKey), text)),
    )
  }
  return { migrations, writes, keys: [...keys], kinds, gaps }
}
