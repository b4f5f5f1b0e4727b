export const measurements = {
  records: 'measurements',
  'name.temperature': 'Temperature',
  'name.weight': 'Weight',
  'name.bloodPressure': 'Blood pressure',
  'name.pulse': 'Pulse',
  'name.oxygen': 'Oxygen',
  'name.glucose': 'Glucose',
  'unit.st': 'st and lb',
  'unit.bpm': 'bpm',
  dailyUpper: 'Each point is that day’s highest upper number.',
} as const
