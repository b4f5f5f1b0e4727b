import { measurements } from '@/entities/measurement'
import { symptomEntries, symptomNames, symptomTypes } from '@/entities/symptom'
import { stamped } from '@/shared/entries'
import { inLanguage } from '@/shared/i18n'
import { numbersFrom, stampAt } from '@/shared/lib'
import { FIRST_CYCLE } from './medications'
import { addPastResultsAndCounts, addResultsAndCounts } from './results'
import type { Seeding } from './seeding'

/** Each symptom's usual level, and how much it rises around the cycle day on which it peaks. */
const SYMPTOMS = [
  { id: 'fatigue', name: 'Fatigue', level: 3, rise: 4, peak: 4 },
  { id: 'nausea', name: 'Nausea', level: 0.6, rise: 5.5, peak: 2 },
  { id: 'neuropathy', name: 'Neuropathy', level: 2, rise: 3, peak: 3 },
  { id: 'hands', name: 'Sore hands or feet', level: 1, rise: 3.5, peak: 12 },
]

const named = (name: string) => inLanguage('en', () => symptomNames.named(name))
const loggedAt = (instant: string) => stamped(stampAt(instant))

function addDailyLog({ change, random, near, id }: Seeding, offset: number) {
  const cycleDay = ((offset - FIRST_CYCLE) % 21) + 1
  for (const { id: symptomTypeId, level, rise, peak } of SYMPTOMS) {
    const severity = Math.max(
      0,
      Math.round(level + rise * Math.exp(-(((cycleDay - peak) / 3.5) ** 2)) + random() * 1.6 - 0.8),
    )
    const notes =
      symptomTypeId === 'neuropathy' && cycleDay === 4 ? 'Tingling when I took things out of the fridge.' : undefined
    change.put(symptomEntries, { id: id(), symptomTypeId, severity, ...loggedAt(near(offset, '19:00')), notes })
  }
  const degrees = Math.round(364 + random() * 7) / 10
  change.put(measurements, {
    id: id(),
    measure: 'temperature',
    value: degrees,
    unit: '°C',
    ...loggedAt(near(offset, '07:30')),
  })
  if (offset % 7 === -2) {
    const kilos = Math.round(684 - offset * 0.45 + random() * 4) / 10
    change.put(measurements, {
      id: id(),
      measure: 'weight',
      value: kilos,
      unit: 'kg',
      ...loggedAt(near(offset, '07:00')),
    })
  }
}

export function addSymptoms(seeding: Seeding, daysLogged: number) {
  const { change, at } = seeding
  SYMPTOMS.forEach(({ id, name }) =>
    change.put(symptomTypes, { id, ...named(name), inCheckIn: true, createdAt: at(-daysLogged, '19:00') }),
  )
  numbersFrom(1 - daysLogged, -1).forEach(offset => addDailyLog(seeding, offset))
  addResultsAndCounts(seeding, daysLogged)
}

/** With the present week, five years come to 20,000 entries. */
const PER_YEAR = { entries: 3995.2, temperatures: 200 }
const PAST_SYMPTOMS = ['Pain', 'Constipation', 'Mouth sores', 'Trouble sleeping']

export function addPastSymptoms(seeding: Seeding, years: number) {
  const { change, random, at, near, id, pick, spread } = seeding
  addPastResultsAndCounts(seeding, years)
  const span = years * 365
  const current = SYMPTOMS.map(symptom => symptom.id)
  const past = PAST_SYMPTOMS.map(
    name => change.put(symptomTypes, { id: id(), ...named(name), inCheckIn: false, createdAt: at(-span, '09:00') }).id,
  )
  spread(years, PER_YEAR.entries, (offset, index) =>
    change.put(symptomEntries, {
      id: id(),
      symptomTypeId: pick(offset < -span / 2 && random() < 0.5 ? past : current),
      severity: Math.floor(2.5 + 2 * Math.sin(offset / 90) + 2 * random() + 4.4 * random() ** 60),
      ...loggedAt(near(offset, `${10 + (index % 11)}:00`)),
      notes: random() < 0.1 ? 'Worse after the walk to the shops, and better once I had rested.' : undefined,
    }),
  )

  spread(years, PER_YEAR.temperatures, offset =>
    change.put(measurements, {
      id: id(),
      measure: 'temperature',
      value: Math.round(362 + random() * 12) / 10,
      unit: '°C',
      ...loggedAt(near(offset, '07:30')),
    }),
  )
}

/** Brings the check-in to 80 symptoms. */
export function addManySymptoms({ change, at, id }: Seeding) {
  numbersFrom(1, 76).forEach(number =>
    change.put(symptomTypes, {
      id: id(),
      name: `Sample symptom ${number}`,
      inCheckIn: true,
      createdAt: at(-6, '19:00'),
    }),
  )
}
