import type { Translation } from '../catalogue'

export const doctors: Translation<'doctors'> = {
  records: 'médicos',
}
