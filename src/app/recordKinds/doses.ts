import { supplies } from '@/entities/supply'

export const DOSE_KINDS = [supplies]
