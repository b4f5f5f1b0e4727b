import type { Translation } from '../catalogue'

export const guides: Translation<'guides'> = {
  records: 'guías',
  pinRecords: 'guías fijadas',
  guide: 'Guía',
}
