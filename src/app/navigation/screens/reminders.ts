import { DueDosesScreen } from '@/screens/DueDoses'
import { RemindersScreen } from '@/screens/Reminders'
import type { ScreenTable } from './table'

export const REMINDER_SCREENS = {
  Reminders: [RemindersScreen, 'reminders.title'],
  DueDoses: [DueDosesScreen, 'reminders.dueDoses'],
} satisfies Partial<ScreenTable>
