import * as z from 'zod'
import { stored } from '@/shared/lib'
import { sweepPhotos } from '@/shared/photos'
import { defineKind, type Change, type Services } from '@/shared/records'
import { upgradeDraft } from './draftUpgrade'
import { valuesSchema, type MedicationValues } from './values'

/** Android may end the app while the camera is open. The form is stored first, and opens again at the next start. */
export const medicationDrafts = defineKind({
  key: 'medicationDrafts',
  label: 'medications.draftRecords',
  scope: 'device',
  version: 2,
  upgrades: { 1: upgradeDraft },
  schema: z.object({ id: stored.id, values: valuesSchema }),
  photosOf: ({ values }) => values.photoUris,
})

export function saveDraft({ records }: Services, id: string, values: MedicationValues) {
  return records.change(change => change.put(medicationDrafts, { id, values }))
}

export function dropDraft(change: Change, id: string) {
  const draft = change.get(medicationDrafts, id)
  if (draft) {
    change.remove(medicationDrafts, draft)
  }
}

/** For a form that has closed, saved or not. */
export async function closeDraft(services: Services, id: string) {
  await services.records.change(change => dropDraft(change, id)).catch(() => undefined)
  await sweepPhotos(services)
}
