import type { Translation } from '../catalogue'

export const team: Translation<'team'> = {
  planRecords: 'datos del plan de atención',
  details: 'Datos de mi equipo',
  diagnosisAndGoals: 'Diagnóstico y metas',
}
