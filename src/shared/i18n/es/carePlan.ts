import type { Translation } from '../catalogue'

export const carePlan: Translation<'carePlan'> = {
  treatmentRecords: 'tratamientos',
  title: 'Mi plan de atención',
}
