import { createStore } from 'zustand'
import type { StoragePort } from '@/shared/device'
import { t } from '@/shared/i18n'
import { createQueue, ExplainedError, groupBy } from '@/shared/lib'
import { Change } from './change'
import { Collection } from './collection'
import { ASIDE_KEY, Journal, type Writes } from './journal'
import { kindKeyOf, type LogKind, type RecordKind, type SingleKind, type Stored } from './kinds'
import { answerLogQuery, type LogQuery } from './logQuery'
import type { Migration } from './migration'
import { Migrator } from './migrator'
import { partKeyOfPage } from './pages'
import type { DamageCause } from './part'

export interface Damage {
  key: string
  /** What the user calls the records. */
  label: string
  /** `missing` is storage that came back empty when it should not have. */
  cause: DamageCause | 'missing'
}

interface Status {
  opened: boolean
  /** How far a migration has come, from 0 to 1. */
  migrated?: number
  damage: Damage[]
  /** Counts the user's changes to personal records since launch. */
  edits: number
}

/** Every stored record. Reads and changes pass through one queue: validate, write, and only then show. */
export class Records {
  readonly status = createStore<Status>(() => ({ opened: false, damage: [], edits: 0 }))
  private readonly enqueue = createQueue()
  private readonly journal: Journal
  private readonly migrator: Migrator
  private readonly collections: Map<string, Collection>
  private asideKeys: string[] = []
  private keys: 'known' | 'unreadable' | 'missing' = 'unreadable'
  private lossAccepted = false

  constructor(
    storage: StoragePort,
    readonly kinds: readonly RecordKind[],
    /** Asked when storage is empty, to tell a loss from a fresh install. */
    private readonly wasInUse: () => Promise<boolean>,
    readonly migrations: readonly Migration[] = [],
  ) {
    this.journal = new Journal(storage)
    this.migrator = new Migrator(this.journal, kinds, migrations)
    this.collections = new Map(kinds.map(kind => [kind.key, new Collection(kind, this.migrator)]))
  }

  /** Reads what start-up needs, and never rejects: faults become `status.damage`. A second call retries them. */
  open(): Promise<void> {
    return this.run(async () => {
      await Promise.all([...this.collections.values()].map(each => each.reread([...each.damage.keys()])))
      await this.readEagerKinds()
      this.collections.forEach(collection => collection.announceWrite())
      this.status.setState({ opened: true, damage: this.listDamage() })
    })
  }

  /** For a lazy kind, only the records already read. */
  all<T extends Stored>(kind: RecordKind<T>): readonly T[] {
    return this.collection<T>(kind.key).all()
  }

  /** For a lazy kind, only among the records already read. */
  get<T extends Stored>(kind: RecordKind<T>, id: string | undefined): T | undefined {
    return id === undefined ? undefined : this.collection<T>(kind.key).get(id)
  }

  single<T extends Stored>(kind: SingleKind<T>): T {
    return this.get(kind, kind.initial.id) ?? kind.initial
  }

  /** The names of a kind's stored parts, known without reading them. */
  partNames(kind: RecordKind): string[] {
    return this.collection(kind.key)
      .partKeys()
      .map(partKey => partKey.slice(kind.key.length + 1))
  }

  /** The parents that a log has records for, known without reading them. */
  parentIds(log: RecordKind): string[] {
    return this.collection(log.key).parentIds()
  }

  /** The sound records of one part, or of the whole kind. */
  read<T extends Stored>(kind: RecordKind<T>, partName?: string): Promise<T[]> {
    return this.run(async () => {
      const collection = this.collection<T>(kind.key)
      const partKeys = partName === undefined ? collection.partKeys() : [`${kind.key}/${partName}`]
      await collection.read(partKeys)
      return partKeys.flatMap(partKey => collection.part(partKey)?.records ?? [])
    })
  }

  readLog<T extends Stored>(log: LogKind<T>, query: LogQuery): Promise<T[]> {
    const collection = this.collection<T>(log.key)
    const answer = async (): Promise<T[]> => {
      const { records, unread } = answerLogQuery(log, collection, query)
      await collection.read(unread)
      return unread.length > 0 ? answer() : records
    }
    return this.run(answer)
  }

  /** The answer if it needs no reading. */
  peekLog<T extends Stored>(log: LogKind<T>, query: LogQuery): T[] | undefined {
    const { records, unread } = answerLogQuery(log, this.collection<T>(log.key), query)
    return unread.length > 0 ? undefined : records
  }

  /** Resolves once the edits are safe in storage. Inside `edit`, read through the change: the queue is busy. */
  change<R>(edit: (change: Change) => R | Promise<R>): Promise<R> {
    return this.run(async () => {
      await this.readEagerKinds()
      if (this.keys !== 'known') {
        throw new ExplainedError('Not saved. Your records could not be read, and saving now could lose them.')
      }
      const change = new Change(this.kinds, kindKey => this.collection(kindKey))
      const result = await edit(change)
      await this.commit(change)
      return result
    })
  }

  remove<T extends Stored>(kind: RecordKind<T>, record: NoInfer<T>): Promise<void> {
    return this.change(change => change.remove(kind, record))
  }

  /** Lets the app save again after storage came back empty. */
  acceptLoss(): Promise<void> {
    this.lossAccepted = true
    return this.open()
  }

  /** Rejects while a saved change still has old values left in storage. */
  flush(): Promise<void> {
    return this.run(() => this.journal.finish())
  }

  storeOf(kind: RecordKind) {
    return this.collection(kind.key).store
  }

  private async commit(change: Change) {
    const drafts = change.settle()
    const edited = drafts.map(({ collection }) => collection.kind)
    const migration = this.migrator.writesFor(edited, change.replacesAll)
    const writes: Writes = migration ?? new Map<string, string | null>()
    const shows = []
    for (const draft of drafts) {
      shows.push(await draft.stage(writes))
    }
    const asideKeys = [...this.asideKeys, ...[...writes.keys()].filter(key => kindKeyOf(key) === ASIDE_KEY)]
    if (change.erases) {
      asideKeys.forEach(key => writes.set(key, null))
    }
    await this.journal.commit(writes, change.erases).catch((cause: unknown) => {
      throw new ExplainedError('Not saved. The phone’s storage may be full. Free some space and try again.', { cause })
    })
    this.asideKeys = change.erases ? [] : asideKeys
    this.journal.lostChange &&= !change.replacesAll
    if (migration) {
      this.migrator.forget()
    }
    shows.forEach(show => show())
    drafts.forEach(({ collection }) => collection.announceWrite())
    if (!change.replacesAll && edited.some(({ scope }) => scope === 'personal')) {
      this.status.setState(({ edits }) => ({ edits: edits + 1 }))
    }
  }

  private async readEagerKinds() {
    const firstRead = this.keys !== 'known' && (await this.learnKeys())
    const due = [...this.collections.values()].filter(
      ({ kind, damage }) => !kind.lazy && (firstRead || damage.size > 0),
    )
    await Promise.all(due.map(collection => collection.read(collection.partKeys())))
    await this.migrate()
  }

  private async migrate() {
    const isOutdated = (key: string) => [...(this.collections.get(key)?.damage.values() ?? [])].includes('outdated')
    // Without a plan, the old pages stay locked and are reported.
    const plan = await this.migrator
      .prepare(isOutdated, migrated => this.status.setState({ migrated }))
      .catch(() => undefined)
    if (plan) {
      const collections = plan.kinds.map(({ key }) => this.collection(key))
      this.shareOutKeys(plan.keys, collections)
      await Promise.all(collections.filter(({ kind }) => !kind.lazy).map(each => each.read(each.partKeys())))
      collections.forEach(collection => collection.announceWrite())
      await this.migrator.save()
    }
  }

  private shareOutKeys(keys: readonly string[], collections: Iterable<Collection>) {
    const keysByKind = groupBy(keys, kindKeyOf)
    for (const collection of collections) {
      const parts = groupBy(keysByKind.get(collection.kind.key) ?? [], partKeyOfPage)
      parts.forEach(pages => pages.sort((a, b) => a.length - b.length || (a < b ? -1 : 1)))
      collection.reset(parts)
    }
  }

  private async learnKeys(): Promise<boolean> {
    const keys = await this.journal.open().catch(() => undefined)
    this.asideKeys = (keys ?? []).filter(key => key.startsWith(`${ASIDE_KEY}/`))
    this.migrator.learnKeys(keys ?? [])
    this.shareOutKeys(keys ?? [], this.collections.values())
    this.keys = keys ? 'known' : 'unreadable'
    if (keys?.length === 0 && !this.lossAccepted && (await this.wasInUse().catch(() => false))) {
      this.keys = 'missing'
    }
    return this.keys === 'known'
  }

  private listDamage(): Damage[] {
    const damage: Damage[] = [...this.collections.values()]
      .filter(each => each.damage.size > 0 && each.kind.scope !== 'cache')
      .flatMap(each => [...each.damage].map(([key, cause]) => ({ key, label: t(each.kind.label), cause })))
    if (this.keys !== 'known') {
      damage.push({ key: '*', label: 'records', cause: this.keys })
    }
    for (const [key, cause] of this.migrator.plan?.gaps ?? []) {
      if (!damage.some(each => each.key === partKeyOfPage(key))) {
        damage.push({ key, label: 'records', cause })
      }
    }
    if (this.journal.lostChange) {
      damage.push({ key: 'intent', label: 'latest changes', cause: 'unparsable' })
    }
    return damage
  }

  private run<R>(task: () => Promise<R>): Promise<R> {
    return this.enqueue(() =>
      task().finally(() => {
        const damage = this.listDamage()
        if (JSON.stringify(damage) !== JSON.stringify(this.status.getState().damage)) {
          this.status.setState({ damage })
        }
      }),
    )
  }

  private collection<T extends Stored>(kindKey: string): Collection<T> {
    const collection = this.collections.get(kindKey)
    if (!collection) {
      throw new Error(`The record kind "${kindKey}" is not registered`)
    }
    return collection as Collection<T>
  }
}
