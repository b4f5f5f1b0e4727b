import { createStore } from 'zustand'
import { groupBy, isMadeAfter, newId } from '@/shared/lib'
import type { RecordKind, Stored } from './kinds'
import { damageOf, EMPTY_PART, readPart, type DamageCause, type PageSource, type Part } from './part'

/** One kind's stored keys and the parts of it that have been read. It holds only what storage has accepted. */
export class Collection<T extends Stored = Stored> {
  /** `reads` moves when more is in memory, and `writes` when stored records change. */
  readonly store = createStore(() => ({ reads: 0, writes: 0 }))
  readonly damage = new Map<string, DamageCause>()
  private pageKeys = new Map<string, readonly string[]>()
  private readonly parts = new Map<string, Part<T>>()
  private readonly byId = new Map<string, T>()
  /** For a log: an id made before anything was read. */
  private firstId: string | undefined
  private list: readonly T[] | undefined
  private partKeysByParent: Map<string, string[]> | undefined

  constructor(
    readonly kind: RecordKind<T>,
    private readonly source: PageSource,
  ) {}

  reset(pageKeys: Map<string, readonly string[]>) {
    this.pageKeys = pageKeys
    this.firstId = 'timeOf' in this.kind ? newId() : undefined
    this.partKeysByParent = undefined
    for (const partKey of [...this.parts.keys()]) {
      this.hold(partKey, undefined)
    }
  }

  partKeys(parentId?: string): string[] {
    return [...(parentId === undefined ? this.pageKeys.keys() : (this.byParent().get(parentId) ?? []))].sort()
  }

  parentIds(): string[] {
    return [...this.byParent().keys()]
  }

  pagesOf(partKey: string): readonly string[] {
    return this.pageKeys.get(partKey) ?? []
  }

  /** Nothing while the part is stored but not yet read. */
  part(partKey: string): Part<T> | undefined {
    return this.pageKeys.has(partKey) ? this.parts.get(partKey) : EMPTY_PART
  }

  get(id: string): T | undefined {
    return this.byId.get(id)
  }

  /** Whether a month of this log that has not been read could hold the id. One made since could not have got there. */
  mayHideId(id: string): boolean {
    return this.firstId !== undefined && !this.byId.has(id) && !isMadeAfter(id, this.firstId)
  }

  all(): readonly T[] {
    this.list ??= this.partKeys().flatMap(partKey => this.parts.get(partKey)?.records ?? [])
    return this.list
  }

  /** Reads the parts that are not in memory, and tries unreadable ones again. */
  async read(partKeys: readonly string[]) {
    await this.reread(partKeys.filter(partKey => !this.part(partKey) || this.damage.get(partKey) === 'unreadable'))
  }

  async reread(partKeys: readonly string[]) {
    if (partKeys.length > 0) {
      const parts = await Promise.all(partKeys.map(key => readPart(this.source, this.kind, this.pagesOf(key))))
      partKeys.forEach((partKey, index) => this.hold(partKey, parts[index]))
      this.store.setState(({ reads }) => ({ reads: reads + 1 }))
    }
  }

  /** Takes a part that storage has accepted. */
  accept(partKey: string, part: Part<T>, pageKeys: readonly string[]) {
    const stored = pageKeys.length > 0
    // A downloaded guide is not worth its memory until someone opens it.
    const unwanted = this.kind.scope === 'cache' && this.kind.lazy && !this.parts.has(partKey)
    this.hold(partKey, stored && !unwanted ? part : undefined)
    if (stored !== this.pageKeys.has(partKey)) {
      this.partKeysByParent = undefined
    }
    if (stored) {
      this.pageKeys.set(partKey, pageKeys)
    } else {
      this.pageKeys.delete(partKey)
    }
  }

  announceWrite() {
    this.store.setState(({ writes }) => ({ writes: writes + 1 }))
  }

  private byParent() {
    this.partKeysByParent ??= groupBy(this.pageKeys.keys(), partKey => partKey.split('/')[1] ?? '')
    return this.partKeysByParent
  }

  private hold(partKey: string, part: Part<T> | undefined) {
    const [before, after] = [this.parts.get(partKey)?.records ?? [], part?.records ?? []]
    let kept = 0
    while (kept < before.length && before[kept] === after[kept]) {
      kept++
    }
    for (const record of before.slice(kept)) {
      // A record that moved may already be held under its new part.
      if (this.byId.get(record.id) === record) {
        this.byId.delete(record.id)
      }
    }
    this.list = undefined
    this.parts.delete(partKey)
    this.damage.delete(partKey)
    if (part) {
      this.parts.set(partKey, part)
      after.slice(kept).forEach(record => this.byId.set(record.id, record))
      const cause = damageOf(part)
      if (cause) {
        this.damage.set(partKey, cause)
      }
    }
  }
}
