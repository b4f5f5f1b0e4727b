import type { Translation } from '../catalogue'

export const start: Translation<'start'> = {}
