import { AppLockScreen } from '@/screens/AppLock'
import { BackupScreen } from '@/screens/Backup'
import { EraseAllScreen } from '@/screens/EraseAll'
import { RestoreScreen } from '@/screens/Restore'
import type { ScreenTable } from './table'

export const DATA_SCREENS = {
  AppLock: [AppLockScreen, 'lock.title'],
  Backup: [BackupScreen, 'backup.backUp'],
  Restore: [RestoreScreen, 'backup.restore'],
  EraseAll: [EraseAllScreen, 'erase.title'],
} satisfies Partial<ScreenTable>
