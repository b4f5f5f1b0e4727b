export { suggestNames } from './model/commonNames'
export { describeSeverity, severityPoints, severitySeries, TREND_LENGTH } from './model/severity'
export {
  findByName,
  MAX_SEVERITY,
  SYMPTOM_LIMITS,
  symptomEntries,
  symptomTypes,
  typeNamed,
  useSymptomTypes,
  type SymptomEntry,
  type SymptomType,
} from './model/symptom'
export { SymptomRow } from './ui/SymptomRow'
