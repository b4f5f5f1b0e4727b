import type { StoragePort } from '@/shared/device'
import type { RecordKind, Stored } from './kinds'
import { decodeRecords, parsePage, type RawPage } from './pages'

export type PageSource = Pick<StoragePort, 'read'>

/** `outdated` is a page that waits for a migration. */
export type DamageCause = 'unreadable' | 'newer' | 'outdated' | 'unparsable' | 'invalid'

/** What one key, with any further pages, holds. */
export interface Part<T extends Stored = Stored> {
  records: readonly T[]
  /** Carried through every write unchanged. */
  rejects: readonly RawPage[]
  /** Texts to copy aside before the part is written again. */
  unparsable: readonly string[]
  /** Set when the part must not be written. */
  locked?: 'unreadable' | 'newer' | 'outdated'
}

export const EMPTY_PART: Part<never> = { records: [], rejects: [], unparsable: [] }

export function damageOf({ locked, unparsable, rejects }: Part): DamageCause | undefined {
  if (locked) {
    return locked
  }
  if (unparsable.length > 0) {
    return 'unparsable'
  }
  return rejects.length > 0 ? 'invalid' : undefined
}

export async function readPart<T extends Stored>(
  source: PageSource,
  kind: RecordKind<T>,
  pageKeys: readonly string[],
): Promise<Part<T>> {
  const part: Part<T> = { ...EMPTY_PART }
  for (const key of pageKeys) {
    const text = await source.read(key).catch(() => undefined)
    const raw = parsePage(text ?? '')
    const page = text === undefined ? 'unreadable' : raw && decodeRecords(kind, raw)
    if (!page) {
      part.unparsable = [...part.unparsable, text ?? '']
    } else if (typeof page === 'string') {
      part.locked = page
    } else {
      part.records = part.records.concat(page.records)
      part.rejects = page.rejects.records.length > 0 ? [...part.rejects, page.rejects] : part.rejects
    }
  }
  return part
}
