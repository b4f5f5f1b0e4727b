import type { Translation } from '../catalogue'

export const erase: Translation<'erase'> = {
  title: 'Eliminar todos mis datos',
}
