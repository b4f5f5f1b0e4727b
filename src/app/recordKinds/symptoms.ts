import { countEntries, counters } from '@/entities/count'
import { measurements } from '@/entities/measurement'
import { labReports, labResults, labTests } from '@/entities/result'
import { symptomEntries, symptomTypes } from '@/entities/symptom'

export const SYMPTOM_KINDS = [
  symptomTypes,
  symptomEntries,
  measurements,
  labTests,
  labReports,
  labResults,
  counters,
  countEntries,
]
