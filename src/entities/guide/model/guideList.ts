import type { Language } from '@/shared/i18n'
import { fold, sortBy } from '@/shared/lib'
import type { Guide, GuideSummary } from './guide'

export interface GuideList {
  /** Each guide once, in alphabetical order. */
  guides: Guide[]
  /** Also by a guide's former id, and with guides that only another language's list has. */
  byId: Map<string, Guide>
}

/** The languages whose guides are shown, the preferred one first. */
export function guideLanguages(language: Language): Language[] {
  return language === 'en' ? ['en'] : [language, 'en']
}

export const letterOf = ({ title }: Guide) => /^[a-z]/.exec(fold(title))?.[0].toUpperCase() ?? '#'

/** A guide that left the index while another has its title was given a new id. */
function newIdsIn(index: readonly GuideSummary[]): Map<string, string> {
  const absent = index.filter(({ absence }) => absence)
  const listed = absent.length > 0 ? index.filter(({ absence }) => !absence) : []
  const idsByTitle = new Map(listed.map(({ id, title }) => [fold(title), id]))
  return new Map(
    absent.flatMap(({ id, title }) => {
      const newId = idsByTitle.get(fold(title))
      return newId ? [[id, newId] as const] : []
    }),
  )
}

/** The translated guide still answers to its English names, which are the ones on a hospital's letters. */
function preferred(translated: Guide, english: Guide | undefined): Guide {
  if (!english) {
    return translated
  }
  const isOnlyOneGone = translated.absence === 'withdrawn' && english.absence !== 'withdrawn'
  const synonyms = [...translated.synonyms, english.title, ...english.synonyms]
  return isOnlyOneGone ? english : { ...translated, synonyms }
}

export function listGuides(indexes: Record<Language, readonly GuideSummary[]>, appLanguage: Language): GuideList {
  const newIds = { en: newIdsIn(indexes.en), es: newIdsIn(indexes.es) }
  const guidesIn = (language: Language) =>
    indexes[language].flatMap(guide => (newIds[language].has(guide.id) ? [] : { ...guide, language }))

  const byId = new Map(guidesIn('en').map(guide => [guide.id, guide]))
  for (const guide of guidesIn('es')) {
    const english = byId.get(guide.id)
    byId.set(guide.id, appLanguage === 'es' ? preferred(guide, english) : (english ?? guide))
  }
  const shown = guideLanguages(appLanguage)
  const guides = [...byId.values()].filter(({ language }) => shown.includes(language))
  for (const [id, newId] of [...newIds.en, ...newIds.es]) {
    const guide = byId.get(id) ?? byId.get(newId)
    if (guide) {
      byId.set(id, guide)
    }
  }
  return { guides: sortBy(guides, ({ title }) => fold(title)), byId }
}
