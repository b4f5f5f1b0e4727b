import { doctors } from '@/entities/doctor'
import { followUps } from '@/entities/follow-up'
import { treatments } from '@/entities/treatment'
import type { Seeding } from './seeding'

// The numbers are from ranges kept for fiction.
export function addDoctors({ change, day, at, id }: Seeding) {
  const createdAt = at(-100, '12:00')
  change.put(doctors, {
    id: 'oncologist',
    name: 'Dr Okafor',
    specialty: 'Oncologist',
    phone: '020 7946 0101',
    createdAt,
  })
  change.put(doctors, {
    id: 'surgeon',
    name: 'Dr Lindqvist',
    specialty: 'Surgeon',
    phone: '020 7946 0102',
    createdAt,
  })
  change.put(doctors, { id: 'family-doctor', name: 'Dr Moreau', specialty: 'Family doctor', createdAt })

  change.put(treatments, {
    id: id(),
    type: 'surgery',
    name: 'Right side of the colon removed',
    status: 'had',
    startDate: day(-93),
    place: 'City hospital, Dr Lindqvist',
  })
  change.put(treatments, {
    id: id(),
    type: 'other',
    name: 'Port taken out',
    status: 'planned',
    notes: 'After the last cycle.',
  })
  change.put(followUps, {
    id: id(),
    name: 'CEA blood test',
    doctorId: 'oncologist',
    repeat: { every: 12, unit: 'week' },
    lastDone: day(-64),
  })
  change.put(followUps, {
    id: id(),
    name: 'Colonoscopy',
    doctorId: 'surgeon',
    repeat: { every: 1, unit: 'year' },
    nextDue: day(272),
  })
}
