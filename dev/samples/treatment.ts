import { measurements } from '@/entities/measurement'
import { doseMarks } from '@/entities/medication'
import { symptomEntries, symptomTypes } from '@/entities/symptom'
import { numbersFrom } from '@/shared/lib'
import { addCareTeam } from './careTeam'
import { addMedications, FIRST_CYCLE } from './medications'
import { addQuestions } from './questions'
import type { Seeding } from './seeding'

/** Each symptom's usual level, and how much it rises around the cycle day on which it peaks. */
export const SYMPTOMS = [
  { id: 'fatigue', name: 'Fatigue', level: 3, rise: 4, peak: 4 },
  { id: 'nausea', name: 'Nausea', level: 0.6, rise: 5.5, peak: 2 },
  { id: 'neuropathy', name: 'Neuropathy', level: 2, rise: 3, peak: 3 },
  { id: 'hands', name: 'Sore hands or feet', level: 1, rise: 3.5, peak: 12 },
]

function addDailyLog({ change, random, day, near, id }: Seeding, offset: number) {
  const cycleDay = ((offset - FIRST_CYCLE) % 21) + 1
  for (const { id: symptomTypeId, level, rise, peak } of SYMPTOMS) {
    const severity = Math.max(
      0,
      Math.round(level + rise * Math.exp(-(((cycleDay - peak) / 3.5) ** 2)) + random() * 1.6 - 0.8),
    )
    const notes =
      symptomTypeId === 'neuropathy' && cycleDay === 4 ? 'Tingling when I took things out of the fridge.' : undefined
    change.put(symptomEntries, { id: id(), symptomTypeId, severity, recordedAt: near(offset, '19:00'), notes })
  }
  const degrees = Math.round(364 + random() * 7) / 10
  change.put(measurements, {
    id: id(),
    measure: 'temperature',
    value: degrees,
    unit: '°C',
    recordedAt: near(offset, '07:30'),
  })
  if (offset % 7 === -2) {
    const kilos = Math.round(684 - offset * 0.45 + random() * 4) / 10
    change.put(measurements, {
      id: id(),
      measure: 'weight',
      value: kilos,
      unit: 'kg',
      recordedAt: near(offset, '07:00'),
    })
  }
  for (const time of ['09:30', '17:30'].slice(0, Math.max(0, 5 - cycleDay))) {
    change.put(doseMarks, { id: id(), medicationId: 'ondansetron', day: day(offset), takenAt: near(offset, time) })
  }
}

/** An invented patient on day 9 of the third cycle, who has kept the log for some days. It is not a regimen to follow. */
export function addTreatment(seeding: Seeding, daysLogged: number): Seeding {
  const { change, at, day } = seeding
  addCareTeam(seeding)
  SYMPTOMS.forEach(({ id, name }) =>
    change.put(symptomTypes, { id, name, inCheckIn: true, createdAt: at(-daysLogged, '19:00') }),
  )
  addMedications(seeding).forEach(medication =>
    seeding.markDoses(medication, { from: day(1 - daysLogged), to: day(0) }),
  )
  numbersFrom(1 - daysLogged, -1).forEach(offset => addDailyLog(seeding, offset))
  addQuestions(seeding)
  return seeding
}
