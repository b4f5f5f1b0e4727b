export interface DataRoutes {
  Backup: undefined
  Restore: undefined
  EraseAll: undefined
}
