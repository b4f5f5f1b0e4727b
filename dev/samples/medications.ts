import { courses } from '@/entities/course'
import {
  doseLog,
  doseRows,
  medications,
  planContextOf,
  planOf,
  type Line,
  type Medication,
  type Prescription,
} from '@/entities/medication'
import { numbersFrom, stampAt, type DayRange } from '@/shared/lib'
import type { Seeding } from './seeding'

/** In days from today. */
export const FIRST_CYCLE = -50

/** The label drawn for each sample photo. */
export const SAMPLE_PHOTOS = {
  'photos/sample-1.jpg': 'Capecitabine',
  'photos/sample-2.jpg': 'Directions',
  'photos/sample-3.jpg': 'Ondansetron',
}

const DAILY = { kind: 'interval', every: 1 } as const
const PAST_DRUGS = ['Omeprazole', 'Gabapentin', 'Ferrous sulfate', 'Folic acid', 'Senna', 'Loratadine']
const PAST_DRUG_DAYS = 98

/** Five years come to 60 medications and 10,000 doses. */
const PAST_DRUGS_A_YEAR = 10.8

const onCycleDays = (...cycleDays: number[]) => ({ kind: 'cycle' as const, cycleDays })

const prescribed = (value: number, days: Line['days'], times: (string | undefined)[] = [undefined]): Prescription => ({
  lines: [{ days, doses: times.map(time => ({ time, amount: { value, unit: 'mg' } })) }],
})

function add(
  { change, day, at }: Seeding,
  name: string,
  fields: Partial<Medication> & Pick<Medication, 'prescriptions'>,
) {
  const created = { addedOn: day(FIRST_CYCLE), createdAt: at(FIRST_CYCLE, '07:00') }
  return change.put(medications, {
    id: name.toLowerCase(),
    name,
    pauses: [],
    delays: [],
    photoUris: [],
    doctorId: 'oncologist',
    ...created,
    ...fields,
  })
}

/** Takes most doses of a range, skips a few, and leaves a few unmarked. */
function logDoses({ change, now, random, day, around }: Seeding, medication: Medication, range: DayRange) {
  for (const { id, day: date, slot, amount } of doseRows(planOf(medication, planContextOf(change)), [], range)) {
    const takenAt = around(date, slot?.time ?? '08:00')
    const luck = date >= day(-1) || medication.atClinic ? 1 : random()
    if (luck > 0.05 && takenAt <= now) {
      change.put(doseLog, {
        id,
        medicationId: medication.id,
        day: date,
        answers: slot,
        amount,
        taken: luck > 0.08 ? stampAt(takenAt) : undefined,
      })
    }
  }
}

export function addMedications(seeding: Seeding, daysLogged: number) {
  const { change, day, at, near, id } = seeding
  const photoUris = Object.keys(SAMPLE_PHOTOS)
  const startDate = day(FIRST_CYCLE)
  const course = { id: 'capox', name: 'CAPOX', startDate, cycleLength: 21, cycleCount: 8, delays: [], holds: [] }
  const { id: courseId } = change.put(courses, { ...course, createdAt: at(FIRST_CYCLE, '07:00') })
  const tablets = (value: number) => prescribed(value, onCycleDays(...numbersFrom(1, 14)), ['08:00', '20:00'])

  const all = [
    add(seeding, 'Capecitabine', {
      courseId,
      cancerTreatment: true,
      prescriptions: [
        { ...tablets(1800), instructions: '3 × 500 mg and 2 × 150 mg, after food' },
        { from: day(-8), ...tablets(1500), instructions: '3 × 500 mg, after food', reason: 'Sore hands' },
      ],
      notes: 'The blue box.',
      photoUris: photoUris.slice(0, 2),
    }),
    add(seeding, 'Oxaliplatin', {
      courseId,
      cancerTreatment: true,
      atClinic: true,
      prescriptions: [prescribed(230, onCycleDays(1), ['10:00'])],
    }),
    add(seeding, 'Dexamethasone', {
      courseId,
      purpose: 'Sickness',
      prescriptions: [prescribed(8, onCycleDays(2, 3), ['08:00'])],
    }),
    add(seeding, 'Ondansetron', {
      startDate,
      purpose: 'Sickness',
      prescriptions: [{ ...prescribed(8, { kind: 'asNeeded' }), limits: { hoursApart: 8, mostDoses: 2 } }],
      photoUris: photoUris.slice(2),
    }),
    add(seeding, 'Ramipril', {
      startDate,
      purpose: 'Blood pressure',
      prescriptions: [prescribed(2.5, DAILY, ['08:00'])],
      doctorId: 'family-doctor',
    }),
    add(seeding, 'Enoxaparin', {
      startDate: day(-92),
      stopDate: day(-64),
      prescriptions: [prescribed(40, DAILY)],
      doctorId: 'surgeon',
    }),
  ]
  all.forEach(medication => logDoses(seeding, medication, { from: day(1 - daysLogged), to: day(0) }))

  for (const offset of numbersFrom(1 - daysLogged, -1)) {
    for (const time of ['09:00', '18:00'].slice(0, Math.max(0, 4 - ((offset - FIRST_CYCLE) % 21)))) {
      change.put(doseLog, {
        id: id(),
        medicationId: 'ondansetron',
        day: day(offset),
        amount: { value: 8, unit: 'mg' },
        taken: stampAt(near(offset, time)),
      })
    }
  }
}

export function addPastMedications(seeding: Seeding, years: number) {
  const { day, id, pick, spread } = seeding
  spread(years, PAST_DRUGS_A_YEAR, offset => {
    const range = { from: day(offset - PAST_DRUG_DAYS), to: day(offset) }
    const fields = { id: id(), startDate: range.from, stopDate: range.to, doctorId: undefined }
    logDoses(
      seeding,
      add(seeding, pick(PAST_DRUGS), { ...fields, prescriptions: [prescribed(20, DAILY, ['08:00', '20:00'])] }),
      range,
    )
  })
}

/** Brings the active medications to 25. */
export function addManyMedications(seeding: Seeding) {
  const { day, id } = seeding
  for (const number of numbersFrom(1, 20)) {
    const times = ['08:00', '20:00', '14:00'].slice(0, 1 + (number % 3)).sort()
    const fields = { id: id(), startDate: day(-6) }
    logDoses(
      seeding,
      add(seeding, `Sample drug ${number}`, { ...fields, prescriptions: [prescribed(5 * number, DAILY, times)] }),
      { from: day(-6), to: day(0) },
    )
  }
}
