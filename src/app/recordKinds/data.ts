import { appLock } from '@/entities/app-lock'
import { backupState } from '@/features/back-up'

export const DATA_KINDS = [backupState, appLock]
