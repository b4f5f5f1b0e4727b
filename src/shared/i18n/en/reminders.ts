export const reminders = {
  settingsRecords: 'reminder settings',
} as const
