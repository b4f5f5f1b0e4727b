import { measurements } from '@/entities/measurement'
import { symptomEntries, symptomTypes } from '@/entities/symptom'

export const SYMPTOM_KINDS = [symptomTypes, symptomEntries, measurements]
