import { followUps, treatments } from '@/entities/care-plan'
import { doctors } from '@/entities/doctor'
import type { Seeding } from './seeding'

// The numbers are from ranges kept for fiction.
export function addDoctors({ change, day, at, id }: Seeding) {
  const createdAt = at(-100, '12:00')
  change.put(doctors, {
    id: 'oncologist',
    name: 'Dr Okafor',
    specialty: 'Oncologist',
    phone: '020 7946 0101',
    nextAppointmentAt: at(11, '10:30'),
    createdAt,
  })
  change.put(doctors, {
    id: 'surgeon',
    name: 'Dr Lindqvist',
    specialty: 'Surgeon',
    phone: '020 7946 0102',
    nextAppointmentAt: at(39, '14:00'),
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
    name: 'Blood test',
    doctorId: 'oncologist',
    repeat: { every: 3, unit: 'week' },
    nextDue: day(10),
    lastDone: day(-11),
  })
  change.put(followUps, {
    id: id(),
    name: 'Colonoscopy',
    doctorId: 'surgeon',
    repeat: { every: 1, unit: 'year' },
    nextDue: day(272),
  })
}
