import type { Translation } from '../catalogue'

export const measurements: Translation<'measurements'> = {
  records: 'mediciones',
}
