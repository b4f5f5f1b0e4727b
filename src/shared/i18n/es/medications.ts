import type { Translation } from '../catalogue'

export const medications: Translation<'medications'> = {
  draftRecords: 'datos de medicinas sin guardar',
  records: 'medicinas',
  photoRecords: 'listas de fotos',
  doseRecords: 'dosis anotadas',
  pauseOrChange: 'Pausar o cambiar',
}
