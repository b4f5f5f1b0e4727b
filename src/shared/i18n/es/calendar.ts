import type { Translation } from '../catalogue'

export const calendar: Translation<'calendar'> = {
  linkRecords: 'vínculos con el calendario',
}
