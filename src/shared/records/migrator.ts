import { t } from '@/shared/i18n'
import { ExplainedError } from '@/shared/lib'
import type { Change } from './change'
import type { Journal, OnProgress, Writes } from './journal'
import { kindKeyOf, type RecordKind } from './kinds'
import { planMigration, type Migration, type MigrationPlan } from './migration'
import { parsePage } from './pages'

/**
 * Shows storage as it stands after migrating. A plan that found no room is saved with the next change that needs it.
 * A plan with gaps is only shown: its kinds cannot be edited until the gaps are read, set aside or replaced.
 */
export class Migrator {
  /** Not yet in storage. */
  plan: MigrationPlan | undefined
  /** Keys of kinds that exist only in format 1. */
  retiredKeys: string[] = []

  constructor(
    private readonly journal: Journal,
    private readonly kinds: readonly RecordKind[],
    private readonly migrations: readonly Migration[],
  ) {}

  read(key: string): Promise<string | null> {
    const unsaved = this.plan?.writes.get(key)
    return unsaved === undefined ? this.journal.read(key) : Promise.resolve(unsaved)
  }

  learnKeys(keys: readonly string[]) {
    const retired = this.migrations
      .flatMap(({ reads }) => reads)
      .filter(key => !this.kinds.some(kind => kind.key === key))
    this.retiredKeys = keys.filter(key => retired.includes(kindKeyOf(key)))
  }

  /** Gives a new plan when there is more to migrate than before. That is known without reading anything. */
  async prepare(isOutdated: (kindKey: string) => boolean, onProgress: OnProgress) {
    const planned = this.plan?.migrations ?? []
    const isOld = (kindKey: string) => isOutdated(kindKey) || this.retiredKeys.some(key => kindKeyOf(key) === kindKey)
    const due = this.migrations.filter(migration => planned.includes(migration) || migration.reads.some(isOld))
    if (due.length === planned.length && !(await this.canFillGap())) {
      return undefined
    }
    onProgress(0)
    this.plan = await planMigration(this.journal, { registered: this.kinds, migrations: due }, onProgress)
    return this.plan
  }

  /** Saves a plan that has no gaps, if there is room. */
  async save(onProgress: OnProgress) {
    if (this.plan?.gaps.size === 0) {
      await this.journal.commit(this.plan.writes, onProgress).then(
        () => this.forget(),
        () => undefined,
      )
    }
  }

  /** What must be saved along with a change to the given kinds, if anything. */
  writesFor(edited: readonly RecordKind[], { replacesAll, setsAside }: Change): Writes | undefined {
    const { plan } = this
    if (replacesAll) {
      return new Map([...this.retiredKeys.map(key => [key, null] as const), ...(plan?.writes ?? [])])
    }
    if (plan && setsAside && ![...plan.gaps.values()].includes('unreadable')) {
      return new Map(plan.writes)
    }
    if (!plan?.kinds.some(kind => edited.includes(kind))) {
      return undefined
    }
    if (plan.gaps.size > 0) {
      throw new ExplainedError(t('storage.migrationWaits'))
    }
    return new Map(plan.writes)
  }

  forget() {
    this.plan = undefined
    this.retiredKeys = []
  }

  private async canFillGap(): Promise<boolean> {
    for (const [key, cause] of this.plan?.gaps ?? []) {
      const text = await this.journal.read(key).catch(() => undefined)
      if (cause === 'unreadable' ? text !== undefined : parsePage(text ?? '')) {
        return true
      }
    }
    return false
  }
}
