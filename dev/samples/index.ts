import { createRecords } from '@/app/createRecords'
import { doctors } from '@/entities/doctor'
import { settings } from '@/entities/settings'
import type { Device } from '@/shared/device'
import { addHistory } from './history'
import { createSeeding, type Seeding } from './seeding'
import { addTreatment } from './treatment'

/** The last three share one present week, so that a benchmark compares only the history behind it. */
const SAMPLES: Record<string, (seeding: Seeding) => void> = {
  treatment: seeding => addTreatment(seeding, 51),
  'one-week': seeding => addTreatment(seeding, 7),
  'five-years': seeding => addHistory(addTreatment(seeding, 7), 5),
  'fifty-years': seeding => addHistory(addTreatment(seeding, 7), 50),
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
