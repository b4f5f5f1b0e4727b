import type { ScreenTable } from './table'

export const REMINDER_SCREENS = {} satisfies Partial<ScreenTable>
