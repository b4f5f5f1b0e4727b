import * as z from 'zod'
import {
  SYMPTOM_NAME_LIMIT,
  symptomEntries,
  symptomNames,
  symptomTypes,
  typeNamed,
  type SymptomType,
} from '@/entities/symptom'
import { t } from '@/shared/i18n'
import { isoOf, typed } from '@/shared/lib'
import type { Records, Services } from '@/shared/records'

export function addToCheckIn({ records, device }: Services, name: string) {
  return records.change(change =>
    change.put(symptomTypes, { ...typeNamed(change, name, device.clock.now()), inCheckIn: true }),
  )
}

export function setInCheckIn(records: Records, id: string, inCheckIn: boolean) {
  return records.change(change => change.patch(symptomTypes, id, { inCheckIn }))
}

export const nameRules = () => z.object({ name: typed.text(SYMPTOM_NAME_LIMIT, t('symptoms.enterName')) })

/** Another symptom that already has this name. */
export function twinOf(records: Records, id: string, name: string): SymptomType | undefined {
  const others = records.all(symptomTypes).filter(other => other.id !== id)
  return symptomNames.find(others, name)
}

export function renameSymptom(records: Records, id: string, name: string) {
  return records.change(change => change.patch(symptomTypes, id, symptomNames.named(name)))
}

/** Refuses when some could not be read, since the number would be too low. */
export async function countEntriesOf(records: Records, { id }: SymptomType): Promise<number> {
  return (await records.change(change => change.readAll(symptomEntries, id))).length
}

export const deleteSymptom = (records: Records, type: SymptomType) => records.remove(symptomTypes, type)

/** Gives stand-in names to symptoms that damage took, so that their entries can be reached. */
export function listNameless({ records, device }: Services, ids: readonly string[]) {
  return records.change(change => {
    for (const id of ids) {
      const name = t('symptoms.unnamed', { number: change.all(symptomTypes).length + 1 })
      change.put(symptomTypes, { id, name, inCheckIn: false, createdAt: isoOf(device.clock.now()) })
    }
  })
}
