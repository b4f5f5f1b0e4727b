import { currentLanguage, t } from '@/shared/i18n'
import type { Guide, SectionKey } from './guide'

export const sectionName = (key: SectionKey) => t(`guides.section.${key}`)

/** Why the phone does not have a guide's current text, and will not get it. */
export function standingOf({ absence, tooLarge }: Guide): 'withdrawn' | 'tooLarge' | undefined {
  if (absence === 'withdrawn') {
    return absence
  }
  return tooLarge ? 'tooLarge' : undefined
}

/** Names a guide's language when it is not the app's. */
export function foreignLanguageOf({ language }: Guide): string | undefined {
  return language === currentLanguage() ? undefined : t(`guides.in.${language}`)
}
