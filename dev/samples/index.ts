import { createRecords } from '@/app/createRecords'
import { doctors } from '@/entities/doctor'
import { settings } from '@/entities/settings'
import type { Device } from '@/shared/device'
import { addManyMedications, addMedications, addPastMedications } from './medications'
import { createSeeding, type Seeding } from './seeding'
import { addManySymptoms, addPastSymptoms, addSymptoms } from './symptoms'
import { addCarePlan } from './team'
import { addManyQuestions, addPastVisits, addVisits } from './visits'

/** An invented patient on day 9 of the third cycle, who has kept the log for some days. It is not a regimen to follow. */
function addTreatment(seeding: Seeding, daysLogged: number): Seeding {
  addCarePlan(seeding)
  addMedications(seeding, daysLogged)
  addSymptoms(seeding, daysLogged)
  addVisits(seeding)
  return seeding
}

/** Years of heavy use that end a week ago. */
function addHistory(seeding: Seeding, years: number) {
  addPastSymptoms(seeding, years)
  addPastMedications(seeding, years)
  addPastVisits(seeding, years)
}

function addWidth(seeding: Seeding) {
  addManyMedications(seeding)
  addManySymptoms(seeding)
  addManyQuestions(seeding)
}

/** All but the first share one present week, so that a benchmark compares only what is added to it. */
const SAMPLES: Record<string, (seeding: Seeding) => void> = {
  treatment: seeding => addTreatment(seeding, 51),
  'one-week': seeding => addTreatment(seeding, 7),
  'five-years': seeding => addHistory(addTreatment(seeding, 7), 5),
  'fifty-years': seeding => addHistory(addTreatment(seeding, 7), 50),
  wide: seeding => addWidth(addTreatment(seeding, 7)),
}

/** Adds invented records around the clock's date. Gives false, and adds nothing, when a sample is already there. */
export async function loadSample(device: Pick<Device, 'storage' | 'photos' | 'clock'>, name: string, seed = 1) {
  const records = createRecords(device)
  await records.open()
  return records.change(change => {
    const sample = change.all(doctors).some(({ id }) => id === 'oncologist') ? undefined : SAMPLES[name]
    if (sample) {
      change.patchSingle(settings, { disclaimerAccepted: true })
      sample(createSeeding(change, device.clock.now(), seed))
    }
    return sample !== undefined
  })
}
