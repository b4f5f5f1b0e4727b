import { calendarLinks } from '@/entities/calendar-event'
import { carePlan, followUps, treatments } from '@/entities/care-plan'
import { doctors } from '@/entities/doctor'
import { guideKinds } from '@/entities/guide'
import { measurements } from '@/entities/measurement'
import { doseMarks, loosePhotos, medications } from '@/entities/medication'
import { questions } from '@/entities/question'
import { settings } from '@/entities/settings'
import { symptomEntries, symptomTypes } from '@/entities/symptom'
import { visits } from '@/entities/visit'
import { backupState } from '@/features/back-up'
import { medicationDrafts } from '@/features/edit-medication'
import type { Device } from '@/shared/device'
import { Records, type RecordKind } from '@/shared/records'

/** Storage, erasing and backup all follow from this list. A kind comes after those that it points to. */
export const RECORD_KINDS: readonly RecordKind[] = [
  settings,
  ...guideKinds,
  doctors,
  medications,
  doseMarks,
  symptomTypes,
  symptomEntries,
  measurements,
  questions,
  visits,
  carePlan,
  treatments,
  followUps,
  calendarLinks,
  loosePhotos,
  medicationDrafts,
  backupState,
]

export function createRecords({ storage, photos }: Pick<Device, 'storage' | 'photos'>): Records {
  return new Records(storage, RECORD_KINDS, async () => (await photos.list()).length > 0)
}
