const at = '2027-03-01T08:30:00.000Z'
const day = '2027-03-01'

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

export const PHOTOS = ['photos/a.jpg', 'photos/b.jpg', 'photos/c.jpg']

/** Every field of every personal kind, set at least once. All that a user would type holds the word "Private". */
export const EVERY_FIELD = {
  guidePins: [{ id: 'colon', section: 'cost' }],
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
  symptomTypes: [{ id: 'type', name: 'Private symptom', inCheckIn: false, createdAt: at }],
  symptomEntries: [
    { id: 'entry', symptomTypeId: 'type', severity: 0, recordedAt: at, notes: 'Private notes', calendarEventId: '72' },
  ],
  measurements: [
    { id: 'reading', measure: 'temperature', value: 100.4, unit: '°F', recordedAt: at, notes: 'Private notes' },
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
  carePlan: [
    {
      id: 'plan',
      ...Object.fromEntries(
        [
          'patientName',
          'diagnosis',
          'stage',
          'biomarkers',
          'allergies',
          'hospitalNumber',
          'goals',
          'priorities',
          'lastingEffects',
          'instructions',
        ].map(field => [field, `Private ${field}`]),
      ),
      guideId: 'colon',
      diagnosedOn: day,
      dayPhone: '555 0101',
      afterHoursPhone: '555 0102',
      feverThreshold: { value: 37.5, unit: '°C' },
      lastTreatmentDay: day,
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

export async function fillEveryField({ records, device }) {
  PHOTOS.forEach(path => device.photoFiles.set(path, new Blob([`Private pixels of ${path}`])))
  await records.change(change =>
    records.kinds.forEach(kind => EVERY_FIELD[kind.key]?.forEach(record => change.put(kind, record))),
  )
}

export const withoutCalendarIds = data =>
  JSON.parse(JSON.stringify(data, (key, value) => (key === 'calendarEventId' ? undefined : value)))
