import type { Migration } from '@/shared/records'

export const VISIT_MIGRATIONS: Migration[] = []
