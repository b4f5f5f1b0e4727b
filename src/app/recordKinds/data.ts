import { backupState } from '@/features/back-up'

export const DATA_KINDS = [backupState]
