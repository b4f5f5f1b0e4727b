import type { Translation } from '../catalogue'

export const spreadsheets: Translation<'spreadsheets'> = {}
