import type { StoragePort } from '@/shared/device'
import type { LabelKey } from '@/shared/i18n'
import { groupBy } from '@/shared/lib'
import type { Change } from './change'
import { Collection } from './collection'
import { isAsideKey, Journal, originalKeyOf, type Writes } from './journal'
import { kindKeyOf, type RecordKind, type Stored } from './kinds'
import type { Migration } from './migration'
import { Migrator } from './migrator'
import { byPageOrder, partKeyOfPage } from './pages'
import type { DamageCause } from './part'

const SHARE_OF_PLANNING = 0.7

export interface Damage {
  key: string
  /** What the user calls the records. */
  label: LabelKey
  /** `missing` is storage that came back empty when it should not have. */
  cause: DamageCause | 'missing'
}

export interface Past {
  /** Asked when storage is empty, to tell a loss from a fresh install. */
  wasInUse?(): Promise<boolean>
  migrations?: readonly Migration[]
}

/** Every kind's collection over one storage. `Records` sees to it that only one thing is asked of it at a time. */
export class Database {
  readonly journal: Journal
  keys: 'known' | 'unreadable' | 'missing' = 'unreadable'
  lossAccepted = false
  private readonly migrator: Migrator
  private readonly collections: Map<string, Collection>
  private asideKeys: string[] = []

  constructor(
    storage: StoragePort,
    kinds: readonly RecordKind[],
    private readonly past: Past & { onMigrating(share: number): void },
  ) {
    this.journal = new Journal(storage)
    this.migrator = new Migrator(this.journal, kinds, past.migrations ?? [])
    this.collections = new Map(kinds.map(kind => [kind.key, new Collection(kind, this.migrator)]))
  }

  collection<T extends Stored>(kindKey: string): Collection<T> {
    const collection = this.collections.get(kindKey)
    if (!collection) {
      throw new Error(`The record kind "${kindKey}" is not registered`)
    }
    return collection as Collection<T>
  }

  /** Also reads again whatever was damaged, and saves a migration that found no room before. */
  async open() {
    await Promise.all([...this.collections.values()].map(each => each.reread([...each.damage.keys()])))
    await this.readEagerKinds()
    await this.migrator.save(share => this.past.onMigrating(SHARE_OF_PLANNING + share * (1 - SHARE_OF_PLANNING)))
    this.collections.forEach(collection => collection.announceWrite())
  }

  async readEagerKinds() {
    const firstRead = this.keys !== 'known' && (await this.learnKeys())
    await readEager([...this.collections.values()].filter(({ damage }) => firstRead || damage.size > 0))
    await this.migrate()
  }

  /** Gives the kinds that were written. */
  async commit(change: Change): Promise<RecordKind[]> {
    const drafts = await change.settle()
    const edited = drafts.map(({ collection }) => collection.kind)
    const migration = this.migrator.writesFor(edited, change)
    const writes: Writes = migration ?? new Map<string, string | null>()
    const shows = []
    for (const draft of drafts) {
      shows.push(await draft.stage(writes))
    }
    const asideKeys = [...this.asideKeys, ...[...writes.keys()].filter(isAsideKey)]
    if (change.replacesAll) {
      asideKeys.forEach(key => writes.set(key, null))
    }
    await (change.replacesAll ? this.journal.force(writes) : this.journal.commit(writes))
    this.asideKeys = change.replacesAll ? [] : asideKeys
    this.journal.lostChange &&= !change.replacesAll && !change.setsAside
    if (migration) {
      this.migrator.forget()
    }
    shows.forEach(show => show())
    drafts.forEach(({ collection }) => collection.announceWrite())
    return edited
  }

  listDamage(): Damage[] {
    const causes = new Map<string, Damage['cause']>(
      [...this.collections.values()].flatMap(({ kind, damage }) => (kind.scope === 'cache' ? [] : [...damage])),
    )
    this.migrator.plan?.gaps.forEach((cause, key) => causes.set(partKeyOfPage(key), cause))
    if (this.keys !== 'known') {
      causes.set('*', this.keys)
    }
    const damage = [...causes].map(([key, cause]) => ({ key, label: this.labelOf(key), cause }))
    return this.journal.lostChange
      ? [...damage, { key: 'intent', label: 'storage.latestChanges', cause: 'unparsable' }]
      : damage
  }

  listUnsound(): LabelKey[] {
    const keys = [...this.listDamage().map(({ key }) => key), ...this.asideKeys.map(originalKeyOf)]
    const mayBePersonal = (key: string) =>
      (this.collections.get(kindKeyOf(key))?.kind.scope ?? 'personal') === 'personal'
    return [...new Set(keys.filter(mayBePersonal).map(key => this.labelOf(key)))]
  }

  private labelOf(key: string): LabelKey {
    return this.collections.get(kindKeyOf(key))?.kind.label ?? 'storage.records'
  }

  private async migrate() {
    const isOutdated = (key: string) => [...(this.collections.get(key)?.damage.values() ?? [])].includes('outdated')
    // Without a plan, the old pages stay locked and are reported.
    const plan = await this.migrator
      .prepare(isOutdated, share => this.past.onMigrating(share * SHARE_OF_PLANNING))
      .catch(() => undefined)
    if (plan) {
      const collections = plan.kinds.map(({ key }) => this.collection(key))
      shareOutKeys(plan.keys, collections)
      await readEager(collections)
      collections.forEach(collection => collection.announceWrite())
    }
  }

  private async learnKeys(): Promise<boolean> {
    const keys = await this.journal.open().catch(() => undefined)
    this.asideKeys = (keys ?? []).filter(isAsideKey)
    this.migrator.learnKeys(keys ?? [])
    shareOutKeys(keys ?? [], this.collections.values())
    this.keys = keys ? 'known' : 'unreadable'
    if (keys?.length === 0 && !this.lossAccepted && (await this.past.wasInUse?.().catch(() => false))) {
      this.keys = 'missing'
    }
    return this.keys === 'known'
  }
}

function readEager(collections: Collection[]) {
  return Promise.all(collections.filter(({ kind }) => !kind.lazy).map(each => each.read(each.partKeys())))
}

function shareOutKeys(keys: readonly string[], collections: Iterable<Collection>) {
  const keysByKind = groupBy(keys, kindKeyOf)
  for (const collection of collections) {
    const parts = groupBy(keysByKind.get(collection.kind.key) ?? [], partKeyOfPage)
    parts.forEach(pages => pages.sort(byPageOrder))
    collection.reset(parts)
  }
}
