import type { Translation } from '../catalogue'

export const visits: Translation<'visits'> = {
  records: 'consultas',
  visit: 'Consulta',
  finish: 'Terminar consulta',
  past: 'Consulta anterior',
}
