import { DOSE_FIELDS } from './doses'
import { GUIDE_FIELDS } from './guides'
import { MEDICATION_FIELDS } from './medications'
import { REMINDER_FIELDS } from './reminders'
import { SYMPTOM_FIELDS } from './symptoms'
import { TEAM_FIELDS } from './team'
import { VISIT_FIELDS } from './visits'

/** Every field of every personal kind, set at least once. All that a user would type holds the word "Private". */
export const EVERY_FIELD = {
  ...DOSE_FIELDS,
  ...GUIDE_FIELDS,
  ...MEDICATION_FIELDS,
  ...REMINDER_FIELDS,
  ...SYMPTOM_FIELDS,
  ...TEAM_FIELDS,
  ...VISIT_FIELDS,
}

export const PHOTOS = Object.values(EVERY_FIELD).flatMap(records => records.flatMap(({ photoUris = [] }) => photoUris))

export async function fillEveryField({ records, device }) {
  PHOTOS.forEach(path => device.photoFiles.set(path, new Blob([`Private pixels of ${path}`])))
  await records.change(change =>
    records.kinds.forEach(kind => EVERY_FIELD[kind.key]?.forEach(record => change.put(kind, record))),
  )
}

export const withoutCalendarIds = data =>
  JSON.parse(JSON.stringify(data, (key, value) => (key === 'calendarEventId' ? undefined : value)))
