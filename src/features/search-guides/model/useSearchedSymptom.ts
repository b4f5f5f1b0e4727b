import { builtInSymptomName, findSymptomKey, symptomName, symptomNames, symptomTypes } from '@/entities/symptom'
import { useAll } from '@/shared/records'

export interface SearchedSymptom {
  name: string
  /** For a route: the user's record of the symptom, or else its built-in key. */
  ids: { symptomTypeId?: string; symptomKey?: string }
}

/** The symptom that a query is about, if it is one of the user's own or one that the app suggests. */
export function useSearchedSymptom(query: string): SearchedSymptom | undefined {
  const types = useAll(symptomTypes)
  if (!query) {
    return undefined
  }
  const symptomKey = findSymptomKey(query)
  const builtIn = symptomKey && { name: builtInSymptomName(symptomKey), ids: { symptomKey } }
  const type =
    symptomNames.find(types, query) ??
    (builtIn &&
      (symptomNames.find(types, builtIn.name) ?? types.find(each => symptomNames.meaningOf(each) === symptomKey)))
  return type ? { name: symptomName(type), ids: { symptomTypeId: type.id } } : builtIn
}
