import { at } from './dates'

export const SYMPTOM_FIELDS = {
  symptomTypes: [{ id: 'type', name: 'Private symptom', inCheckIn: false, createdAt: at }],
  symptomEntries: [
    { id: 'entry', symptomTypeId: 'type', severity: 0, recordedAt: at, notes: 'Private notes', calendarEventId: '72' },
  ],
  measurements: [
    { id: 'reading', measure: 'temperature', value: 100.4, unit: '°F', recordedAt: at, notes: 'Private notes' },
  ],
}
