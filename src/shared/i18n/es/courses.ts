import type { Translation } from '../catalogue'

export const courses: Translation<'courses'> = {}
