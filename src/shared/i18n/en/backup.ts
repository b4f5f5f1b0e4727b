export const backup = {
  stateRecords: 'backup dates',
  backUp: 'Back up',
  restore: 'Restore',
} as const
