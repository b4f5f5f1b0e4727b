import type { Translation } from '../catalogue'

export const carePlan: Translation<'carePlan'> = {
  treatmentRecords: 'tratamientos',
  title: 'Mi plan de atención',
  until: 'hasta el {{day}}',
  unconfirmed: 'Fecha pasada, sin confirmar',
  'status.planned': 'Previsto',
  'status.had': 'Realizado',
  'type.surgery': 'Cirugía',
  'type.radiation': 'Radioterapia',
  'type.other': 'Otro',
}
