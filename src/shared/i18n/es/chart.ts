import type { Translation } from '../catalogue'

export const chart: Translation<'chart'> = {}
