import type { Translation } from '../catalogue'

export const storage: Translation<'storage'> = {}
