import { medications, type Medication } from '@/entities/medication'
import { numbersFrom } from '@/shared/lib'
import type { Seeding } from './seeding'

/** In days from today. */
export const FIRST_CYCLE = -50

/** The label drawn for each sample photo. */
export const SAMPLE_PHOTOS = {
  'photos/sample-1.jpg': 'Capecitabine',
  'photos/sample-2.jpg': 'Directions',
  'photos/sample-3.jpg': 'Ondansetron',
}

export function addMedications({ change, day, at }: Seeding): Medication[] {
  const photoUris = Object.keys(SAMPLE_PHOTOS)
  const onCycleDays = (doseDays: number[], times: string[]) => ({
    frequency: { timesPerPeriod: times.length, period: 'day' as const },
    schedule: { times, days: { kind: 'cycle' as const, length: 21, doseDays, cycles: 8 } },
  })
  const add = (name: string, doseAmount: number, fields: Partial<Medication> & Pick<Medication, 'frequency'>) =>
    change.put(medications, {
      id: name.toLowerCase(),
      name,
      doseAmount,
      doseUnit: 'mg',
      changes: [],
      photoUris: [],
      doctorId: 'oncologist',
      startDate: day(FIRST_CYCLE),
      createdAt: at(FIRST_CYCLE, '07:00'),
      ...fields,
    })

  return [
    add('Capecitabine', 1800, {
      ...onCycleDays(numbersFrom(1, 14), ['08:00', '20:00']),
      changes: [{ kind: 'dose', from: day(-8), doseAmount: 1500, doseUnit: 'mg', madeAt: at(-10, '12:00') }],
      notes: 'The blue box. I take it after breakfast and after dinner.',
      photoUris: photoUris.slice(0, 2),
    }),
    add('Oxaliplatin', 230, { ...onCycleDays([1], ['10:00']), notes: 'Given at the day unit.' }),
    add('Dexamethasone', 8, onCycleDays([2, 3], ['08:00'])),
    add('Ondansetron', 8, { frequency: { timesPerPeriod: 1, period: 'as_needed' }, photoUris: photoUris.slice(2) }),
    add('Ramipril', 2.5, {
      frequency: { timesPerPeriod: 1, period: 'day' },
      schedule: { times: ['08:00'] },
      doctorId: 'family-doctor',
    }),
    add('Enoxaparin', 40, {
      frequency: { timesPerPeriod: 1, period: 'day' },
      doctorId: 'surgeon',
      startDate: day(-92),
      stopDate: day(-64),
    }),
  ]
}
