import type { RecordKind, Stored } from './kinds'

/** At three bytes a character this is under 1 MB, half of what Android can read back. */
export const PAGE_CHARACTERS = 300_000

const PAGE_MARK = '#'

/** A part's first page is under its own key. A part too large for one value goes on in `<key>#2` and so on. */
export function pageKeyOf(partKey: string, index: number): string {
  return index === 0 ? partKey : `${partKey}${PAGE_MARK}${index + 1}`
}

export function partKeyOfPage(pageKey: string): string {
  const mark = pageKey.indexOf(PAGE_MARK)
  return mark < 0 ? pageKey : pageKey.slice(0, mark)
}

export function byPageOrder(a: string, b: string): number {
  return a.length - b.length || (a < b ? -1 : 1)
}

export function encodePages(version: number, records: readonly unknown[]): string[] {
  if (records.length === 0) {
    return []
  }
  const text = JSON.stringify({ version, records })
  if (text.length <= PAGE_CHARACTERS || records.length === 1) {
    return [text]
  }
  const perPage = Math.max(1, Math.floor((0.9 * records.length * PAGE_CHARACTERS) / text.length))
  const pages = []
  for (let start = 0; start < records.length; start += perPage) {
    pages.push(...encodePages(version, records.slice(start, start + perPage)))
  }
  return pages
}

/** A page's records, unchecked. */
export interface RawPage {
  version: number
  records: unknown[]
}

export function parsePage(text: string): RawPage | undefined {
  try {
    const { version, records } = JSON.parse(text) as RawPage
    return Number.isInteger(version) && version > 0 && Array.isArray(records) ? { version, records } : undefined
  } catch {
    return undefined
  }
}

function upgrade(kind: RecordKind, record: unknown, from: number): unknown {
  try {
    return from < kind.version ? upgrade(kind, kind.upgrades?.[from]?.(record), from + 1) : record
  } catch {
    return undefined
  }
}

/** `rejects` are the records that failed their schema, as they were found. */
export function decodeRecords<T extends Stored>(
  kind: RecordKind<T>,
  page: RawPage,
): { records: T[]; rejects: RawPage } | 'newer' | 'outdated' {
  const { version } = page
  if (version > kind.version) {
    return 'newer'
  }
  if (version < kind.version && !kind.upgrades?.[version]) {
    return 'outdated'
  }
  const records: T[] = []
  const rejects: RawPage = { version, records: [] }
  for (const found of page.records) {
    const result = kind.schema.safeParse(upgrade(kind, found, version))
    if (result.success) {
      records.push(result.data)
    } else {
      rejects.records.push(found)
    }
  }
  return { records, rejects }
}
