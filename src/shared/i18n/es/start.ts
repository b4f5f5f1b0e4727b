import type { Translation } from '../catalogue'

export const start: Translation<'start'> = {
  title: 'Empiece aquí',
  progress: '{{done}} de {{total}}',
  diagnosis: 'Su diagnóstico',
  guide: 'Lea su guía',
  numbers: 'Teléfonos del equipo',
  appointment: 'Primera cita',
  questions: 'Qué preguntar',
  stepDone: '{{step}}, hecho',
  dismiss: 'Ocultar Empiece aquí',
  dismissed: 'Tarjeta oculta',
}
