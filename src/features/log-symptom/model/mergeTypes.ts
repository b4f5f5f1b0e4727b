import { questions } from '@/entities/question'
import { symptomEntries, symptomTypes, type SymptomType } from '@/entities/symptom'
import type { Records } from '@/shared/records'

/** Moves one symptom's entries and question links to another, and removes it. */
export function mergeTypes(records: Records, from: SymptomType, into: SymptomType) {
  return records.change(async change => {
    for (const entry of await change.readAll(symptomEntries, from.id)) {
      change.put(symptomEntries, { ...entry, symptomTypeId: into.id })
    }
    for (const { id, linkedSymptomTypeIds: linked } of change.all(questions)) {
      if (linked.includes(from.id)) {
        change.patch(questions, id, { linkedSymptomTypeIds: [...new Set([...linked, into.id])] })
      }
    }
    change.remove(symptomTypes, from)
    return change.put(symptomTypes, { ...into, inCheckIn: into.inCheckIn || from.inCheckIn })
  })
}
