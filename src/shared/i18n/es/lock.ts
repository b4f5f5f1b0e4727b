import type { Translation } from '../catalogue'

export const lock: Translation<'lock'> = {}
