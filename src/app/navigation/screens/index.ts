import { SettingsScreen } from '@/screens/Settings'
import { DATA_SCREENS } from './data'
import { DOSE_SCREENS } from './doses'
import { GUIDE_SCREENS } from './guides'
import { MEDICATION_SCREENS } from './medications'
import { REMINDER_SCREENS } from './reminders'
import { SYMPTOM_SCREENS } from './symptoms'
import { TEAM_SCREENS } from './team'
import { VISIT_SCREENS } from './visits'
import type { ScreenTable } from './table'

export const SCREENS: ScreenTable = {
  Settings: [SettingsScreen, 'shell.settings'],
  ...DATA_SCREENS,
  ...DOSE_SCREENS,
  ...GUIDE_SCREENS,
  ...MEDICATION_SCREENS,
  ...REMINDER_SCREENS,
  ...SYMPTOM_SCREENS,
  ...TEAM_SCREENS,
  ...VISIT_SCREENS,
}
