import { t } from '@/shared/i18n'
import { ExplainedError } from '@/shared/lib'
import type { Collection } from './collection'
import { asideKeyOf, type Writes } from './journal'
import { partKeyOf, type Stored } from './kinds'
import { encodePages, pageKeyOf } from './pages'
import { EMPTY_PART, type Part } from './part'

/** The unsaved edits that one change makes to one kind. */
export class Draft<T extends Stored = Stored> {
  /** By id. `null` is a removal. */
  readonly edits = new Map<string, T | null>()
  private readonly touched = new Set<string>()
  private readonly dropped = new Set<string>()
  /** Edited ids that an unread month may hold. */
  private readonly unplaced = new Set<string>()
  private readonly waitingPatches = new Map<string, Partial<T>>()
  private setsAside = false

  constructor(readonly collection: Collection<T>) {}

  get(id: string): T | undefined {
    if (this.edits.has(id)) {
      return this.edits.get(id) ?? undefined
    }
    const saved = this.collection.get(id)
    return saved && !this.dropped.has(this.partKeyOf(saved)) ? saved : undefined
  }

  all(): T[] {
    const ids = new Set([...this.collection.all().map(({ id }) => id), ...this.edits.keys()])
    return [...ids].flatMap(id => this.get(id) ?? [])
  }

  /** False also when the record may be among those that could not be read. */
  isGone(id: string): boolean {
    const mayBeHidden = () => [...this.collection.damage.keys()].some(partKey => !this.dropped.has(partKey))
    return !this.get(id) && (this.edits.has(id) || !mayBeHidden())
  }

  edit(record: T, next: T | null) {
    this.touched.add(this.partKeyOf(record))
    this.touched.add(this.partKeyOf(this.collection.get(record.id) ?? record))
    this.edits.set(record.id, next)
    this.waitingPatches.delete(record.id)
    if (this.collection.mayHideId(record.id) && !this.collection.kind.idFixesPart?.(record)) {
      this.unplaced.add(record.id)
    }
  }

  patchOnceRead(id: string, fields: Partial<T>) {
    if (!this.edits.has(id) && this.collection.mayHideId(id)) {
      this.waitingPatches.set(id, { ...this.waitingPatches.get(id), ...fields })
    }
  }

  /** Reads the rest of a log when an edit names a record that is not in memory, so that it meets its stored self. */
  async findUnread() {
    const { collection } = this
    if (this.unplaced.size + this.waitingPatches.size > 0) {
      await collection.read(collection.partKeys().filter(partKey => !this.dropped.has(partKey)))
    }
    for (const saved of [...this.unplaced].flatMap(id => collection.get(id) ?? [])) {
      this.touched.add(this.partKeyOf(saved))
    }
    for (const [id, fields] of [...this.waitingPatches]) {
      const saved = this.get(id)
      if (saved) {
        const patched = collection.kind.schema.parse({ ...saved, ...fields })
        this.edit(patched, patched)
      } else if (this.hidesRecords) {
        throw new ExplainedError(t('storage.kindIsUnreadable', { records: t(collection.kind.label) }))
      }
    }
  }

  /** Takes what is damaged out of each part that can be written, and keeps it under a key of its own. */
  setAside() {
    this.setsAside = true
    const writable = [...this.collection.damage.keys()].filter(partKey => !this.collection.part(partKey)?.locked)
    writable.forEach(partKey => this.touched.add(partKey))
  }

  /** Removes whole parts without reading them. */
  drop(parentId?: string) {
    for (const partKey of this.collection.partKeys(parentId)) {
      this.touched.add(partKey)
      this.dropped.add(partKey)
    }
    for (const [id, record] of this.edits) {
      if (record && (parentId === undefined || this.collection.kind.parentOf?.(record) === parentId)) {
        this.edits.set(id, null)
      }
    }
  }

  /** Adds this draft's values to `writes`, and gives the step that shows them once they are saved. */
  async stage(writes: Writes): Promise<() => void> {
    const { collection } = this
    // Other kinds were read before the edits were made. Reading one now would let an edit replace what it never saw.
    if (collection.kind.lazy) {
      await collection.read([...this.touched].filter(partKey => !this.dropped.has(partKey)))
    }
    const arrivals = new Map([...this.touched].map(partKey => [partKey, new Map<string, T>()]))
    this.edits.forEach((record, id) => record && arrivals.get(this.partKeyOf(record))?.set(id, record))

    const staged = [...arrivals].map(([partKey, arriving]) => {
      const part = this.nextPart(partKey, arriving)
      const pages = [{ version: collection.kind.version, records: part.records }, ...part.rejects].flatMap(
        ({ version, records }) => encodePages(version, records),
      )
      if (collection.kind.scope !== 'cache') {
        const { unparsable, rejects } = collection.part(partKey) ?? EMPTY_PART
        const rejected = this.setsAside ? rejects.flatMap(({ version, records }) => encodePages(version, records)) : []
        unparsable.concat(rejected).forEach(text => writes.set(asideKeyOf(partKey), text))
      }
      collection.pagesOf(partKey).forEach(key => writes.set(key, null))
      pages.forEach((text, index) => writes.set(pageKeyOf(partKey, index), text))
      return { partKey, part, pageKeys: pages.map((_, index) => pageKeyOf(partKey, index)) }
    })
    return () => staged.forEach(({ partKey, part, pageKeys }) => collection.accept(partKey, part, pageKeys))
  }

  /** Some records are sound in storage but out of reach. */
  get hidesRecords(): boolean {
    return [...this.collection.damage.keys()].some(key => this.collection.part(key)?.locked && !this.dropped.has(key))
  }

  get isEmpty(): boolean {
    return this.touched.size === 0
  }

  private nextPart(partKey: string, arriving: Map<string, T>): Part<T> {
    const { kind } = this.collection
    const before = (!this.dropped.has(partKey) && this.collection.part(partKey)) || EMPTY_PART
    if (before.locked && kind.scope !== 'cache') {
      throw new ExplainedError(
        t(before.locked === 'newer' ? 'storage.kindIsNewer' : 'storage.kindIsUnreadable', { records: t(kind.label) }),
      )
    }
    const staying = before.records.filter(({ id }) => !this.edits.has(id) || arriving.has(id))
    const records = staying.map(record => {
      const replacement = arriving.get(record.id)
      arriving.delete(record.id)
      return replacement ?? record
    })
    return {
      records: records.concat([...arriving.values()]),
      rejects: this.setsAside ? [] : before.rejects,
      unparsable: [],
    }
  }

  private partKeyOf(record: T): string {
    return partKeyOf(this.collection.kind, record)
  }
}
