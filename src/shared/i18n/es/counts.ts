import type { Translation } from '../catalogue'

export const counts: Translation<'counts'> = {}
