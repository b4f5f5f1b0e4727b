export const carePlan = {
  treatmentRecords: 'treatments',
  title: 'My care plan',
  until: 'until {{day}}',
  unconfirmed: 'Date passed, not confirmed',
  'status.planned': 'Planned',
  'status.had': 'Had',
  'type.surgery': 'Surgery',
  'type.radiation': 'Radiation',
  'type.other': 'Other',
} as const
