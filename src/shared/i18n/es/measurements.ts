import type { Translation } from '../catalogue'

export const measurements: Translation<'measurements'> = {
  records: 'mediciones',
  'name.temperature': 'Temperatura',
  'name.weight': 'Peso',
  'name.bloodPressure': 'Presión arterial',
  'name.pulse': 'Pulso',
  'name.oxygen': 'Oxígeno',
  'name.glucose': 'Glucosa',
  'unit.st': 'st y lb',
  'unit.bpm': 'lpm',
  dailyUpper: 'Cada punto es el máximo del número superior de ese día.',
}
