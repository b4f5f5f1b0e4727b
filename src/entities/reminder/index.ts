export { isUnreadable, watchKinds } from './model/sources'
export { useDoseClock } from './model/useDoseClock'
export { doseZoneOf, reminderSettings, saveReminderSettings, type ReminderSettings } from './model/settings'
