import type { Translation } from '../catalogue'

export const schedule: Translation<'schedule'> = {}
