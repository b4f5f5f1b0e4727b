export { builtInSymptomName, findSymptomKey, suggestsFever, symptomName, symptomNames } from './model/names'
export type { SymptomKey } from './model/names'
export { describeSeverity, severityPoints, severitySeries } from './model/severity'
export {
  MAX_SEVERITY,
  SYMPTOM_NAME_LIMIT,
  symptomEntries,
  symptomTypes,
  typeNamed,
  useSymptomTypes,
  type SymptomEntry,
  type SymptomType,
} from './model/symptom'
export { SymptomRow } from './ui/SymptomRow'
