import type { Translation } from '../catalogue'

export const results: Translation<'results'> = {}
