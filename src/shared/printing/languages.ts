import { LANGUAGES, t } from '@/shared/i18n'

/** For something to hand over, whose language need not be the app's. */
export function languageOptions() {
  return LANGUAGES.map(value => ({ value, label: t(`shell.language.${value}`) }))
}
