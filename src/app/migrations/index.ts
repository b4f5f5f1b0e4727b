import type { Migration } from '@/shared/records'

/** Storage and backups of format 1 both pass through these. */
export const MIGRATIONS: readonly Migration[] = []
