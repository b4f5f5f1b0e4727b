import type { Translation } from '../catalogue'

export const dates: Translation<'dates'> = {
  yesterday: 'Ayer',
  today: 'Hoy',
  tomorrow: 'Mañana',
  am: '{{time}}\u00a0a.m.',
  pm: '{{time}}\u00a0p.m.',
  dayAtTime: '{{day}} a las {{time}}',
  inZone: '{{time}} (UTC{{offset}})',
  range: '{{from}} al {{to}}',
  date: 'Fecha',
  time: 'Hora',
  appointmentDate: 'Fecha de la cita',
  appointmentTime: 'Hora de la cita',
  previousMonth: 'Mes anterior',
  nextMonth: 'Mes siguiente',
  repeatedTitle: '¿A cuál de las dos horas se refiere ({{time}})?',
  repeatedMessage: 'Esa noche se atrasó el reloj, así que esta hora ocurrió dos veces.',
  beforeClockChange: 'Antes del cambio de hora',
  afterClockChange: 'Después del cambio de hora',
}
