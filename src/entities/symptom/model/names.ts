import { builtInNames } from '@/shared/entries'
import { t } from '@/shared/i18n'
import { SYMPTOM_WORDS } from './symptomVocabulary'

export type SymptomKey = keyof typeof SYMPTOM_WORDS

export const builtInSymptomName = (key: SymptomKey): string => t(`symptoms.name.${key}`)

export const symptomNames = builtInNames(SYMPTOM_WORDS, builtInSymptomName)

/** The one way to show a symptom's name. */
export const symptomName = symptomNames.nameOf

/** The built-in symptom that a search in either language is about. */
export const findSymptomKey = symptomNames.search

/** A score out of ten says too little about a fever or chills. */
export function suggestsFever(name: string): boolean {
  const feverish = (['fever', 'chills'] as const).map(builtIn => ({ builtIn, name: builtInSymptomName(builtIn) }))
  const meaning = symptomNames.meaningOf({ name })
  return (
    feverish.some(({ builtIn }) => builtIn === meaning) ||
    name.split(/\P{L}+/u).some(word => symptomNames.find(feverish, word))
  )
}
