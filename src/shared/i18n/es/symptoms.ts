import type { Translation } from '../catalogue'

export const symptoms: Translation<'symptoms'> = {
  typeRecords: 'síntomas',
  entryRecords: 'registros de síntomas',
  checkIn: 'Cómo estoy',
  rename: 'Cambiar el nombre',
}
