import { questions } from '@/entities/question'
import { symptomEntries, symptomTypes, type SymptomType } from '@/entities/symptom'
import type { Change, Records } from '@/shared/records'

export const questionsAbout = (change: Change, { id }: SymptomType) =>
  change.all(questions).filter(({ linkedSymptomTypeIds }) => linkedSymptomTypeIds.includes(id))

export async function mergeWithin(change: Change, from: SymptomType, into: SymptomType) {
  for (const entry of await change.readAll(symptomEntries, from.id)) {
    change.put(symptomEntries, { ...entry, symptomTypeId: into.id })
  }
  for (const { id, linkedSymptomTypeIds } of questionsAbout(change, from)) {
    change.patch(questions, id, { linkedSymptomTypeIds: [...new Set([...linkedSymptomTypeIds, into.id])] })
  }
  change.remove(symptomTypes, from)
  return change.put(symptomTypes, { ...into, inCheckIn: into.inCheckIn || from.inCheckIn })
}

/** Moves one symptom's entries and question links to another, and removes it. */
export function mergeTypes(records: Records, from: SymptomType, into: SymptomType) {
  return records.change(change => mergeWithin(change, from, into))
}
