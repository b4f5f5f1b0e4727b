export const carePlan = {
  treatmentRecords: 'treatments',
  title: 'My care plan',
} as const
