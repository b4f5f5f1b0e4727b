import type { Migration } from '@/shared/records'
import { medicationsToPrescriptions } from './medications'
import { VISIT_MIGRATIONS } from './visits'

/** Storage and backups of format 1 both pass through these. */
export const MIGRATIONS: readonly Migration[] = [medicationsToPrescriptions, ...VISIT_MIGRATIONS]
