export interface DataRoutes {
  AppLock: undefined
  Backup: undefined
  Restore: undefined
  EraseAll: undefined
}
