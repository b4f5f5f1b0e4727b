import { createStore } from 'zustand'
import { failureOf, type StoragePort } from '@/shared/device'
import { t, type LabelKey } from '@/shared/i18n'
import { createQueue, ExplainedError } from '@/shared/lib'
import { Change } from './change'
import { Database, type Damage, type Past } from './database'
import type { LogKind, RecordKind, SingleKind, Stored } from './kinds'
import { answerLogQuery, type LogQuery } from './logQuery'
import type { Migration } from './migration'

interface Status {
  opened: boolean
  /** How far a migration has come, from 0 to 1. */
  migrated?: number
  damage: Damage[]
  /** Counts the user's changes to personal records since launch. */
  edits: number
}

/** Every stored record. Reads and changes take turns: validate, write, and only then show. */
export class Records {
  readonly status = createStore<Status>(() => ({ opened: false, damage: [], edits: 0 }))
  readonly migrations: readonly Migration[]
  private readonly database: Database
  /** A change keeps its turn from start to end, but uses the database only before and after its edit. */
  private readonly takeTurn = createQueue()
  private readonly withDatabase = createQueue()
  private editing = false

  constructor(
    storage: StoragePort,
    readonly kinds: readonly RecordKind[],
    past: Past = {},
  ) {
    this.migrations = past.migrations ?? []
    this.database = new Database(storage, kinds, {
      ...past,
      onMigrating: migrated => this.status.setState({ migrated }),
    })
  }

  /** Reads what start-up needs, and never rejects: faults become `status.damage`. A second call retries them. */
  open(): Promise<void> {
    return this.takeTurn(async () => {
      await this.run(() => this.database.open())
      this.status.setState({ opened: true })
    })
  }

  /** For a lazy kind, only the records already read. */
  all<T extends Stored>(kind: RecordKind<T>): readonly T[] {
    return this.database.collection<T>(kind.key).all()
  }

  /** For a lazy kind, only among the records already read. */
  get<T extends Stored>(kind: RecordKind<T>, id: string | undefined): T | undefined {
    return id === undefined ? undefined : this.database.collection<T>(kind.key).get(id)
  }

  single<T extends Stored>(kind: SingleKind<T>): T {
    return this.get(kind, kind.initial.id) ?? kind.initial
  }

  /** The names of a kind's stored parts, known without reading them. */
  partNames(kind: RecordKind): string[] {
    return this.database
      .collection(kind.key)
      .partKeys()
      .map(partKey => partKey.slice(kind.key.length + 1))
  }

  /** The parents that a log has records for, known without reading them. */
  parentIds(log: RecordKind): string[] {
    return this.database.collection(log.key).parentIds()
  }

  /** The sound records of one part, or of the whole kind. */
  read<T extends Stored>(kind: RecordKind<T>, partName?: string): Promise<T[]> {
    return this.runRead(async () => {
      const collection = this.database.collection<T>(kind.key)
      const partKeys = partName === undefined ? collection.partKeys() : [`${kind.key}/${partName}`]
      // An edit under way must not go on to replace records that it never saw.
      if (kind.lazy || !this.editing) {
        await collection.read(partKeys)
      }
      return partKeys.flatMap(partKey => collection.part(partKey)?.records ?? [])
    })
  }

  readLog<T extends Stored>(log: LogKind<T>, query: LogQuery): Promise<T[]> {
    const collection = this.database.collection<T>(log.key)
    const answer = async (): Promise<T[]> => {
      const { records, unread } = answerLogQuery(log, collection, query)
      await collection.read(unread)
      return unread.length > 0 ? answer() : records
    }
    return this.runRead(answer)
  }

  /** The answer if it needs no reading. */
  peekLog<T extends Stored>(log: LogKind<T>, query: LogQuery): T[] | undefined {
    const { records, unread } = answerLogQuery(log, this.database.collection<T>(log.key), query)
    return unread.length > 0 ? undefined : records
  }

  /** Resolves once the edits are safe in storage. Only reads through `change` see its edits, and `edit` cannot wait for another change. */
  change<R>(edit: (change: Change) => R | Promise<R>): Promise<R> {
    return this.takeTurn(async () => {
      await this.run(() => this.database.readEagerKinds())
      if (this.database.keys !== 'known') {
        throw new ExplainedError(t('storage.allUnreadable'))
      }
      const change = new Change(this.kinds, kindKey => this.database.collection(kindKey))
      this.editing = true
      try {
        const result = await edit(change)
        await this.run(() => this.commit(change))
        return result
      } finally {
        this.editing = false
      }
    })
  }

  remove<T extends Stored>(kind: RecordKind<T>, record: NoInfer<T>): Promise<void> {
    return this.change(change => change.remove(kind, record))
  }

  /** Lets the app save again after storage came back empty. */
  acceptLoss(): Promise<void> {
    this.database.lossAccepted = true
    return this.open()
  }

  /** What the user calls their own records that were found damaged, or were set aside. */
  unsoundLabels(): LabelKey[] {
    return this.database.listUnsound()
  }

  /** Rejects while a saved change still has old values left in storage. */
  flush(): Promise<void> {
    return this.takeTurn(() => this.run(() => this.database.journal.finish()))
  }

  storeOf(kind: RecordKind) {
    return this.database.collection(kind.key).store
  }

  private async commit(change: Change) {
    const edited = await this.database.commit(change).catch((cause: unknown) => {
      throw failureOf(t('storage.notSaved'), cause)
    })
    if (!change.replacesAll && edited.some(({ scope }) => scope === 'personal')) {
      this.status.setState(({ edits }) => ({ edits: edits + 1 }))
    }
  }

  /** A read asked for during an edit may be what that edit is waiting for, so it does not wait for a turn. */
  private runRead<R>(task: () => Promise<R>): Promise<R> {
    return this.editing ? this.run(task) : this.takeTurn(() => this.run(task))
  }

  private run<R>(task: () => Promise<R>): Promise<R> {
    return this.withDatabase(() =>
      task().finally(() => {
        const damage = this.database.listDamage()
        if (JSON.stringify(damage) !== JSON.stringify(this.status.getState().damage)) {
          this.status.setState({ damage })
        }
      }),
    )
  }
}
