import { at, day } from './dates'

const entry = { recordedAt: at, offset: 780, notes: 'Private notes' }
const result = { testId: 'labTest', reportId: 'report', day }

export const SYMPTOM_FIELDS = {
  symptomTypes: [
    { id: 'type', name: 'Private symptom', inCheckIn: false, createdAt: at },
    { id: 'typeBuiltIn', name: 'Cough', builtIn: 'cough', inCheckIn: true, createdAt: at },
  ],
  symptomEntries: [{ id: 'entry', symptomTypeId: 'type', severity: 0, ...entry, calendarEventId: '72' }],
  measurements: [
    { id: 'pressure', measure: 'bloodPressure', value: 128, diastolic: 82, unit: 'mmHg', ...entry },
    { id: 'reading', measure: 'temperature', value: 100.4, unit: '°F', ...entry },
  ],
  labTests: [
    {
      id: 'labTest',
      name: 'PSA',
      builtIn: 'psa',
      unit: 'Private unit',
      range: { low: '0.0', high: '4.0', unit: 'Private unit' },
      followed: true,
      createdAt: at,
    },
  ],
  labReports: [{ id: 'report', day, notes: 'Private notes', photoUris: ['photos/report.jpg'] }],
  labResults: [
    { id: 'bound', ...result, sign: '<', digits: '0.010', unit: 'Private unit', flag: 'L' },
    { id: 'inWords', ...result, words: 'Private words' },
  ],
  counters: [{ id: 'counter', name: 'Vomiting', builtIn: 'vomiting', followed: true, createdAt: at }],
  countEntries: [{ id: 'tap', counterId: 'counter', times: 2, ...entry }],
}
