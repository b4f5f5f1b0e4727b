import { t } from '@/shared/i18n'

/** A fault whose message is written for the user. */
export class ExplainedError extends Error {}

export function explain(error: unknown): string {
  return error instanceof ExplainedError ? error.message : t('common.failed')
}

/** The fault under the given words, unless it already has its own. */
export function explained(cause: unknown, message: string): ExplainedError {
  return cause instanceof ExplainedError ? cause : new ExplainedError(message, { cause })
}
