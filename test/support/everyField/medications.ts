import { at, day } from './dates'

const reason = 'Private reason'
const amount = { value: 5, upTo: 10, combinedWith: [325], unit: 'other', otherUnit: 'Private unit' }
const doses = [{ time: '08:00', amount }]
const daily = { kind: 'interval', every: 1 }

const medication = (id, lines, fields) => ({
  id,
  name: `Private ${id}`,
  prescriptions: [{ lines }],
  pauses: [],
  delays: [],
  photoUris: [],
  addedOn: day,
  createdAt: at,
  ...fields,
})

const course = { name: 'Private course', startDate: day, cycleLength: 21, delays: [], holds: [], createdAt: at }

export const MEDICATION_FIELDS = {
  courses: [
    {
      ...course,
      id: 'course',
      cycleCount: 8,
      delays: [{ cycle: 2, cycleDay: 1, days: 7, reason }],
      holds: [{ from: '2027-05-01', until: '2027-05-03', reason }],
      finished: { on: '2027-08-01', reason },
    },
    { ...course, id: 'follower', afterCourseId: 'course', gapDays: 7 },
  ],
  medications: [
    medication(
      'cycle',
      [{ days: { kind: 'cycle', cycleDays: [-1, 2], cycles: [1, 2], thenEvery: 1 }, doses, runsHours: 46 }],
      {
        courseId: 'course',
        pauses: [{ from: '2027-03-02', until: '2027-03-03', reason }],
        purpose: 'Private purpose',
        cancerTreatment: true,
        atClinic: true,
        doctorId: 'doctor',
        startDate: day,
        stopDate: '2027-12-01',
        notes: 'Private notes: é, ß, 薬, 💊, "quotes"\nand a second line',
        photoUris: ['photos/a.jpg', 'photos/b.jpg', 'photos/c.jpg'],
        calendarEventId: '71',
      },
    ),
    medication('interval', [{ days: { kind: 'interval', every: 3, fromLast: true }, doses }], {
      delays: [{ due: day, days: 1, reason }],
      restarts: [{ after: day, taken: day }],
      pastCounts: [{ from: day, to: day, doses: 0 }],
    }),
    medication('plain', [], {
      prescriptions: [
        { lines: [{ days: daily, doses, start: { kind: 'date', day }, end: { kind: 'date', lastDay: day } }] },
        {
          from: '2027-03-05',
          countsFrom: day,
          formerCourseId: 'course',
          lines: [{ days: { kind: 'asNeeded' }, doses }],
          instructions: 'Private instructions',
          limits: { hoursApart: 2, mostDoses: 4, mostAmount: amount },
          reason,
        },
      ],
    }),
    medication('weekdays', [
      { days: { kind: 'weekdays', weekdays: [1, 3, 5] }, doses, end: { kind: 'times', count: 6 } },
      { days: { kind: 'perWeek', count: 2 }, doses, start: { kind: 'cycleDay', cycle: 1, cycleDay: 2 } },
      { days: { kind: 'sessions', appointmentId: 'appointment' }, doses },
    ]),
  ],
  doses: [
    {
      id: 'cycle:2027-03-01:1:08:00',
      medicationId: 'cycle',
      day,
      answers: { number: 1, of: 2, time: '08:00' },
      amount,
      taken: { at, offset: 60 },
    },
  ],
}
