export const printouts = {
  visitSheet: 'Visit sheet',
  treatmentSummary: 'Treatment summary',
} as const
