export const symptoms = {
  typeRecords: 'symptoms',
  entryRecords: 'symptom entries',
  checkIn: 'Check in',
  rename: 'Rename symptom',
} as const
