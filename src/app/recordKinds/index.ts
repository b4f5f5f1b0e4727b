import { guideKinds } from '@/entities/guide'
import { settings } from '@/entities/settings'
import type { RecordKind } from '@/shared/records'
import { lastTab } from '../navigation/lastTab'
import { DATA_KINDS } from './data'
import { DOSE_KINDS } from './doses'
import { MEDICATION_KINDS } from './medications'
import { REMINDER_KINDS } from './reminders'
import { SYMPTOM_KINDS } from './symptoms'
import { TEAM_KINDS } from './team'
import { VISIT_KINDS } from './visits'

/** Storage, erasing and backup all follow from this list. A kind comes after those that it points to. */
export const RECORD_KINDS: readonly RecordKind[] = [
  settings,
  lastTab,
  ...guideKinds,
  ...TEAM_KINDS,
  ...MEDICATION_KINDS,
  ...DOSE_KINDS,
  ...SYMPTOM_KINDS,
  ...VISIT_KINDS,
  ...REMINDER_KINDS,
  ...DATA_KINDS,
]
