import type { Translation } from '../catalogue'

export const doctors: Translation<'doctors'> = {
  records: 'médicos',
  doctor: 'Médico',
  none: 'Sin médico',
  add: 'Añadir médico',
  new: 'Nuevo médico',
  edit: 'Editar médico',
  call: 'Llamar a {{name}}, {{phone}}',
  enterName: 'Escriba el nombre del médico.',
  specialty: 'Especialidad',
  phone: 'Teléfono',
  next: 'Próxima cita',
  alsoBooked: 'Otra cita',
  nothingAhead: 'Sin próxima cita',
  saved: 'Médico guardado',
  deleteQuestion: '¿Eliminar este médico?',
  deleteMessage: 'Se conservan sus preguntas, medicinas, citas y consultas pasadas.',
  deleted: 'Médico eliminado',
  prompt: 'Añada a los médicos de su equipo',
  mine: 'Mis médicos',
  former: 'Consultas con médicos anteriores',
}
