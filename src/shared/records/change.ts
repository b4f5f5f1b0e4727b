import { t } from '@/shared/i18n'
import { ExplainedError } from '@/shared/lib'
import type { Collection } from './collection'
import { Draft } from './draft'
import type { RecordKind, SingleKind, Stored } from './kinds'
import { withoutDeadLinks } from './links'

/** Edits that are saved together or not at all. Reads see the edits made so far. */
export class Change {
  private readonly drafts = new Map<string, Draft>()
  private readonly shrunkKinds = new Set<string>()
  private readonly clearedKinds = new Set<string>()
  setsAside = false

  constructor(
    private readonly kinds: readonly RecordKind[],
    private readonly collectionOf: (kindKey: string) => Collection,
  ) {}

  /** For a lazy kind, only among the records already read. */
  get<T extends Stored>(kind: RecordKind<T>, id: string): T | undefined {
    return this.draft<T>(kind.key).get(id)
  }

  /** For a lazy kind, only the records already read. */
  all<T extends Stored>(kind: RecordKind<T>): T[] {
    return this.draft<T>(kind.key).all()
  }

  /** Every record of a kind, or of one parent. Refuses when some could not be read. */
  async readAll<T extends Stored>(kind: RecordKind<T>, parentId?: string): Promise<T[]> {
    const collection = this.collectionOf(kind.key)
    const partKeys = collection.partKeys(parentId)
    await collection.read(partKeys)
    if (partKeys.some(partKey => collection.damage.has(partKey))) {
      throw new ExplainedError(t('storage.nothingChanged', { records: t(kind.label) }))
    }
    return this.all(kind).filter(record => parentId === undefined || kind.parentOf?.(record) === parentId)
  }

  put<T extends Stored>(kind: RecordKind<T>, record: NoInfer<T>): T {
    const valid = kind.schema.parse(record)
    this.draft<T>(kind.key).edit(valid, valid)
    return valid
  }

  /** Sets some fields of the record as it now stands. Does nothing when it is gone, and gives nothing while it is unread. */
  patch<T extends Stored>(kind: RecordKind<T>, id: string, fields: Partial<NoInfer<T>>): T | undefined {
    const record = this.get(kind, id)
    if (!record) {
      this.draft<T>(kind.key).patchOnceRead(id, fields)
    }
    return record && this.put(kind, { ...record, ...fields })
  }

  single<T extends Stored>(kind: SingleKind<T>): T {
    return this.get(kind, kind.initial.id) ?? kind.initial
  }

  patchSingle<T extends Stored>(kind: SingleKind<T>, fields: Partial<NoInfer<T>>): T {
    return this.put(kind, { ...this.single(kind), ...fields })
  }

  /** Also removes the record's logs, and takes its id out of the records that link to it. */
  remove<T extends Stored>(kind: RecordKind<T>, record: NoInfer<T>) {
    this.draft<T>(kind.key).edit(record, null)
    this.cascade(kind, record.id)
  }

  /** Removes every record of a kind, readable or not. */
  clear(kind: RecordKind) {
    this.clearedKinds.add(kind.key)
    this.draft(kind.key).drop()
    this.cascade(kind, undefined)
  }

  setDamageAside() {
    this.setsAside = true
    this.kinds.forEach(kind => this.draft(kind.key).setAside())
  }

  /** True once every personal kind has been cleared, as by a restore or Delete all. */
  get replacesAll(): boolean {
    return (
      this.clearedKinds.size > 0 &&
      this.kinds.every(({ key, scope }) => scope !== 'personal' || this.clearedKinds.has(key))
    )
  }

  /** Mends links, checks parents, and gives the drafts to save. */
  async settle(): Promise<Draft[]> {
    for (const draft of this.drafts.values()) {
      await draft.findUnread()
    }
    const isGone = (kindKey: string, id: string) => this.draft(kindKey).isGone(id)
    for (const kind of this.kinds) {
      const lostTargets = Object.values(kind.links ?? {}).some(kindKey => this.shrunkKinds.has(kindKey))
      const suspects = lostTargets ? this.all(kind) : [...(this.drafts.get(kind.key)?.edits.values() ?? [])]
      for (const record of suspects.filter(suspect => suspect !== null)) {
        if (kind.parentKey && kind.parentOf && isGone(kind.parentKey, kind.parentOf(record))) {
          throw new ExplainedError(t('storage.parentIsGone'))
        }
        const mended = withoutDeadLinks(kind, record, isGone)
        if (mended !== record) {
          this.put(kind, mended)
        }
      }
      if (lostTargets && this.draft(kind.key).hidesRecords) {
        throw new ExplainedError(t('storage.nothingDeleted', { records: t(kind.label) }))
      }
    }
    return [...this.drafts.values()].filter(draft => !draft.isEmpty)
  }

  private cascade(kind: RecordKind, id: string | undefined) {
    this.shrunkKinds.add(kind.key)
    this.kinds.filter(({ parentKey }) => parentKey === kind.key).forEach(log => this.draft(log.key).drop(id))
  }

  private draft<T extends Stored>(kindKey: string): Draft<T> {
    const draft = this.drafts.get(kindKey) ?? new Draft(this.collectionOf(kindKey))
    this.drafts.set(kindKey, draft)
    return draft as Draft<T>
  }
}
