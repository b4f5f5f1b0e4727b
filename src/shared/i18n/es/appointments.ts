import type { Translation } from '../catalogue'

export const appointments: Translation<'appointments'> = {}
