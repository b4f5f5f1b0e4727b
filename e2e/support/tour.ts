import { DATA_LEGS } from '../tour/data'
import { DOSE_LEGS } from '../tour/doses'
import { GUIDE_LEGS } from '../tour/guides'
import { MEDICATION_LEGS } from '../tour/medications'
import { REMINDER_LEGS } from '../tour/reminders'
import { SYMPTOM_LEGS } from '../tour/symptoms'
import { TEAM_LEGS } from '../tour/team'
import { VISIT_LEGS } from '../tour/visits'

export const SAMPLE_DAY = '2027-03-10T09:40:00+01:00'

/** Each leg starts on the sample data, and calls `stop` on every screen, sheet and dialog that it passes. */
export const TOUR = {
  ...DATA_LEGS,
  ...DOSE_LEGS,
  ...GUIDE_LEGS,
  ...MEDICATION_LEGS,
  ...REMINDER_LEGS,
  ...SYMPTOM_LEGS,
  ...TEAM_LEGS,
  ...VISIT_LEGS,
}
