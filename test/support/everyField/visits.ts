import { at, day } from './dates'

export const VISIT_FIELDS = {
  doctors: [
    {
      id: 'doctor',
      name: 'Private doctor',
      specialty: 'Private field',
      phone: '555 0100',
      nextAppointmentAt: '2027-04-01T09:00:00.000Z',
      createdAt: at,
    },
  ],
  questions: [
    {
      id: 'question',
      text: 'Private question',
      doctorId: 'doctor',
      guideId: 'colon',
      linkedSymptomTypeIds: ['type'],
      linkedMedicationIds: ['cycle'],
      answer: 'Private answer',
      answeredAt: at,
      forNextAppointment: true,
      starred: true,
      status: 'answered',
      calendarEventId: '73',
      createdAt: at,
      updatedAt: at,
    },
  ],
  visits: [
    {
      id: 'visit',
      doctorId: 'doctor',
      doctorName: 'Private doctor',
      day,
      finished: true,
      notes: 'Private notes',
      questionIds: ['question'],
    },
  ],
  treatments: [
    {
      id: 'treatment',
      type: 'radiation',
      name: 'Private treatment',
      status: 'had',
      startDate: day,
      endDate: day,
      place: 'Private place',
      notes: 'Private notes',
    },
  ],
  followUps: [
    {
      id: 'test',
      name: 'Private test',
      doctorId: 'doctor',
      repeat: { every: 3, unit: 'month' },
      nextDue: '2027-06-01',
      lastDone: day,
      notes: 'Private notes',
      calendarEventId: '74',
    },
  ],
}
