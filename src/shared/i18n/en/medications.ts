export const medications = {
  draftRecords: 'unsaved medication details',
  records: 'medications',
  photoRecords: 'photo lists',
  doseRecords: 'logged doses',
  pauseOrChange: 'Pause or change',
} as const
