import type { Translation } from '../catalogue'

export const appointments: Translation<'appointments'> = {
  records: 'citas',
  'kind.visit': 'Consulta',
  'kind.infusion': 'Infusión',
  'kind.radiation': 'Radioterapia',
  'kind.bloodTest': 'Análisis de sangre',
  'kind.scan': 'Estudio de imagen',
  'kind.procedure': 'Intervención',
  'kind.other': 'Otra',
}
