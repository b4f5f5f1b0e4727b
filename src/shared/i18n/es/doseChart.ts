import type { Translation } from '../catalogue'

export const doseChart: Translation<'doseChart'> = {}
