import { groupBy } from '@/shared/lib'
import { asideKeyOf, type Journal, type Writes } from './journal'
import { kindKeyOf, partKeyOf, type RecordKind, type Stored } from './kinds'
import { encodePages, pageKeyOf, parsePage } from './pages'

/** Unchecked records by kind key. */
export type RawRecords = Record<string, unknown[]>

/** Takes format 1 records to today's format, where one record alone does not say enough. */
export interface Migration {
  /** Format 1 kind keys. One that is no longer registered is removed; one that `run` does not return is left as it is. */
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
const SHARE_OF_READING = 0.7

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

function pagesByPart(kind: RecordKind, records: unknown[]): [string, string[]][] {
  const placed = records.map(record => {
    const { data } = kind.schema.safeParse(record)
    return data ? { partKey: partKeyOf(kind, data), record: data } : { partKey: partKeyOfReject(kind, record), record }
  })
  return [...groupBy(placed, ({ partKey }) => partKey)].map(([partKey, part]) => [
    partKey,
    encodePages(
      kind.version,
      part.map(({ record }) => record),
    ),
  ])
}

async function readTexts(journal: Journal, keys: string[], onProgress: (share: number) => void) {
  const texts: (string | null | undefined)[] = []
  while (texts.length < keys.length) {
    const batch = keys.slice(texts.length, texts.length + READS_AT_ONCE)
    texts.push(...(await Promise.all(batch.map(key => journal.read(key).catch(() => undefined)))))
    onProgress((SHARE_OF_READING * texts.length) / keys.length)
  }
  return keys.map((key, index) => ({ key, text: texts[index], page: parsePage(texts[index] ?? '') }))
}

/** Works out what the migrations would write, and writes nothing. */
export async function planMigration(
  journal: Journal,
  registered: readonly RecordKind[],
  migrations: readonly Migration[],
  onProgress: (share: number) => void,
): Promise<MigrationPlan> {
  const reads = new Set(migrations.flatMap(migration => migration.reads))
  const keys = new Set(await journal.listKeys())
  const sourceKeys = [...keys].filter(key => reads.has(kindKeyOf(key))).sort()
  const sources = await readTexts(journal, sourceKeys, onProgress)
  const oldPages = groupBy(
    sources.filter(({ page }) => page?.version === 1),
    ({ key }) => kindKeyOf(key),
  )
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
    if (retired || (page?.version === 1 && kindKeyOf(key) in migrated)) {
      writes.set(key, null)
      keys.delete(key)
    }
  }

  const kinds = registered.filter(({ key }) => reads.has(key) || key in migrated)
  for (const [partKey, pages] of kinds.flatMap(kind => pagesByPart(kind, migrated[kind.key] ?? []))) {
    let index = 0
    for (const text of pages) {
      while (keys.has(pageKeyOf(partKey, index))) {
        index++
      }
      keys.add(pageKeyOf(partKey, index))
      writes.set(pageKeyOf(partKey, index), text)
    }
  }
  return { migrations, writes, keys: [...keys], kinds, gaps }
}
