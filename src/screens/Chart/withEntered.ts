import { t } from '@/shared/i18n'

/** A converted value is never shown without what was entered. */
export function withEntered(shown: string, entered: string): string {
  return shown === entered ? shown : t('chart.enteredAs', { shown, entered })
}
