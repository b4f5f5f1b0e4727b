import type { Translation } from '../catalogue'

export const printouts: Translation<'printouts'> = {
  visitSheet: 'Hoja de consulta',
  treatmentSummary: 'Resumen del tratamiento',
}
