import type { Translation } from '../catalogue'

export const reminders: Translation<'reminders'> = {
  settingsRecords: 'ajustes de recordatorios',
  title: 'Recordatorios',
  'action.taken': 'Tomada',
  'action.snooze': 'Posponer',
}
