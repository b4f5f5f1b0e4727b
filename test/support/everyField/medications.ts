import { at, day } from './dates'

const medication = (id, fields) => ({
  id,
  name: `Private ${id}`,
  doseAmount: 0.5,
  doseUnit: 'mg',
  frequency: { timesPerPeriod: 1, period: 'day' },
  changes: [],
  photoUris: [],
  createdAt: at,
  ...fields,
})

const PHOTOS = ['photos/a.jpg', 'photos/b.jpg', 'photos/c.jpg']

export const MEDICATION_FIELDS = {
  medications: [
    medication('cycle', {
      doseUnit: 'other',
      otherUnit: 'Private unit',
      frequency: { timesPerPeriod: 2, period: 'day' },
      schedule: { times: ['08:00', '20:00'], days: { kind: 'cycle', length: 21, doseDays: [1, 2], cycles: 8 } },
      changes: [
        { kind: 'pause', from: '2027-03-02', until: '2027-03-03', madeAt: at },
        { kind: 'delay', from: '2027-03-22', cycle: 2, days: 7, madeAt: at },
        { kind: 'dose', from: '2027-04-12', doseAmount: 2, doseUnit: 'other', otherUnit: 'Private unit', madeAt: at },
      ],
      doctorId: 'doctor',
      startDate: day,
      stopDate: '2027-12-01',
      notes: 'Private notes: é, ß, 薬, 💊, "quotes"\nand a second line',
      photoUris: PHOTOS,
      calendarEventId: '71',
    }),
    medication('interval', { startDate: day, schedule: { times: [], days: { kind: 'interval', every: 3 } } }),
    medication('plain', {}),
    medication('weekdays', { schedule: { times: ['09:00'], days: { kind: 'weekdays', weekdays: [1, 3, 5] } } }),
  ],
  doseMarks: [{ id: 'cycle:2027-03-01:08:00', medicationId: 'cycle', day, slot: '08:00', takenAt: at }],
}
