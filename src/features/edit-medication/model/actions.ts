import { keepPhotos, medications, releasePhotos } from '@/entities/medication'
import type { Services } from '@/shared/records'
import { dropDraft, sweepUnusedPhotos } from './draft'
import { regimenOf, type MedicationForm } from './rules'

export function saveMedication({ records, device }: Services, id: string, { dosing, ...fields }: MedicationForm) {
  return records.change(change => {
    const before = change.get(medications, id)
    releasePhotos(change, before?.photoUris.filter(path => !fields.photoUris.includes(path)) ?? [])
    keepPhotos(change, fields.photoUris)
    dropDraft(change, id)
    return change.put(medications, { ...before, id, ...fields, ...regimenOf(dosing, before, device.clock.now()) })
  })
}

export async function deleteMedication(services: Services, id: string) {
  await services.records.change(change => {
    const medication = change.get(medications, id)
    dropDraft(change, id)
    if (medication) {
      releasePhotos(change, medication.photoUris)
      change.remove(medications, medication)
    }
  })
  await sweepUnusedPhotos(services)
}
