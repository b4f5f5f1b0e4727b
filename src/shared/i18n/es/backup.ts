import type { Translation } from '../catalogue'

export const backup: Translation<'backup'> = {
  stateRecords: 'fechas de las copias de seguridad',
  backUp: 'Copia de seguridad',
  restore: 'Restaurar',
}
