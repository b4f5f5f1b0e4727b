import type { Translation } from '../catalogue'

export const reminders: Translation<'reminders'> = {}
