import type { Translation } from '../catalogue'

export const doses: Translation<'doses'> = {
  history: 'Historial',
}
