import { t } from '@/shared/i18n'
import { explained, ExplainedError, joinParts } from '@/shared/lib'

/**
 * `in-use`: the database has held records. `erasing`: Delete all has begun and not ended. `events-remain`: Delete all
 * left calendar events that the app can no longer find.
 */
type Flag = 'in-use' | 'erasing' | 'events-remain'

/** Text values by key. Nothing is atomic across keys, and any call may reject. A failed write is a `StorageError`. */
export interface StoragePort {
  listKeys(): Promise<readonly string[]>
  read(key: string): Promise<string | null>
  write(key: string, value: string): Promise<void>
  remove(key: string): Promise<void>
  /** Flags are kept outside the database and take no room, so they outlast its loss and work when it is full. */
  hasFlag(flag: Flag): Promise<boolean>
  setFlag(flag: Flag, raised: boolean): Promise<void>
}

/** How any port rejects when the phone would not store something. */
export class StorageError extends Error {
  constructor(
    readonly reason: 'full' | 'failing',
    cause?: unknown,
  ) {
    super(reason, { cause })
  }
}

/** `outcome` is a sentence, such as "The photo was not saved." The cause follows it, and blames storage only when storage said so. */
export function failureOf(outcome: string, error: unknown): ExplainedError {
  const cause = error instanceof ExplainedError ? error.cause : error
  return cause instanceof StorageError
    ? new ExplainedError(joinParts([outcome, t(`storage.reason.${cause.reason}`)], ' '), { cause })
    : explained(error, joinParts([outcome, t('storage.tryAgain')], ' '))
}
