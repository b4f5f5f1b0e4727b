import type { Translation } from '../catalogue'

export const followUps: Translation<'followUps'> = {
  records: 'controles',
}
