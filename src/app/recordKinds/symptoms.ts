import { countEntries, counters } from '@/entities/count'
import { measurements } from '@/entities/measurement'
import { labReports, labResults, labTests } from '@/entities/result'
import { symptomEntries, symptomTypes } from '@/entities/symptom'
import { reportDrafts } from '@/features/log-results'
import { chartUnits } from '@/shared/chart'

export const SYMPTOM_KINDS = [
  symptomTypes,
  symptomEntries,
  measurements,
  labTests,
  labReports,
  labResults,
  reportDrafts,
  counters,
  countEntries,
  chartUnits,
]
