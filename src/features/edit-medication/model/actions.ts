import { medications, planContextOf, planOf, putMedication, type Medication } from '@/entities/medication'
import { dayOf } from '@/shared/lib'
import { keepPhotos, releasePhotos, sweepPhotos } from '@/shared/photos'
import type { Services } from '@/shared/records'
import { dropDraft } from './draft'
import { newMedication, withDosing, type Takeover } from './prescribing'
import type { MedicationForm } from './rules'

/** Without a takeover, a new dose or schedule corrects the one that applies today. */
export function saveMedication(
  services: Services,
  id: string,
  { details, dosing, takeover }: MedicationForm & { takeover?: Takeover },
) {
  const { records, device } = services
  return records.change(change => {
    const now = device.clock.now()
    const before = change.get(medications, id)
    const dosed = before
      ? withDosing(planOf(before, planContextOf(records)), dosing, { today: dayOf(now), takeover })
      : newMedication(id, dosing, now)
    releasePhotos(change, before?.photoUris.filter(path => !details.photoUris.includes(path)) ?? [])
    keepPhotos(change, details.photoUris)
    dropDraft(change, id)
    return putMedication(services, change, { ...dosed, ...details })
  })
}

/** Saves a pause, delay, stop or new prescription, or the taking back of one. */
export function amendMedication(services: Services, amended: Medication) {
  const { id, prescriptions, courseId, pauses, delays, startDate, stopDate } = amended
  return services.records.change(change => {
    const saved = change.get(medications, id)
    return (
      saved &&
      putMedication(services, change, { ...saved, prescriptions, courseId, pauses, delays, startDate, stopDate })
    )
  })
}

export function attachPhotos({ records }: Services, id: string, paths: readonly string[]) {
  return records.change(change => {
    const medication = change.get(medications, id)
    if (medication) {
      keepPhotos(change, paths)
      change.put(medications, { ...medication, photoUris: [...medication.photoUris, ...paths] })
    }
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
  await sweepPhotos(services)
}
