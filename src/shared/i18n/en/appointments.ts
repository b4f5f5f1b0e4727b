export const appointments = {
  records: 'appointments',
  'kind.visit': 'Visit',
  'kind.infusion': 'Infusion',
  'kind.radiation': 'Radiation',
  'kind.bloodTest': 'Blood test',
  'kind.scan': 'Scan',
  'kind.procedure': 'Procedure',
  'kind.other': 'Other',
} as const
