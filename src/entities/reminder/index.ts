export { isUnreadable, watchKinds } from './model/sources'
export { doseZoneOf, reminderSettings, saveReminderSettings, type ReminderSettings } from './model/settings'
