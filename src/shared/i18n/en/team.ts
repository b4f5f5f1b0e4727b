export const team = {
  planRecords: 'care plan details',
  details: 'My team’s details',
  diagnosisAndGoals: 'Diagnosis and goals',
} as const
