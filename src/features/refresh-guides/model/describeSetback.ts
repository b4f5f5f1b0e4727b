import { MOST_GUIDES } from '@/entities/guide'
import { t } from '@/shared/i18n'
import { explain, formatInstant } from '@/shared/lib'
import type { Setback } from './serviceLine'

/** A guide that is too large is marked in the list, so here only a list can be. */
export function describeSetback(setback: Setback): string {
  switch (setback.cause) {
    case 'unanswered':
      return t('guides.unanswered')
    case 'unsound':
      return t('guides.unsound')
    case 'tooLarge':
      return t('guides.listTooLarge', { most: MOST_GUIDES })
    case 'refused':
      return t('guides.refused', { status: setback.status })
    case 'busy':
      return t('guides.busy', { until: formatInstant(setback.until) })
    case 'unsaved':
      return explain(setback.error)
  }
}

/** A passing fault of the service is not worth a worry while the guides can be read. Other causes are named. */
export function describeLastingSetback(setback: Setback | undefined): string | undefined {
  return setback && ['tooLarge', 'busy', 'unsaved'].includes(setback.cause) ? describeSetback(setback) : undefined
}
