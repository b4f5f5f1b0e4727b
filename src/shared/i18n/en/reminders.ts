export const reminders = {
  settingsRecords: 'reminder settings',
  title: 'Reminders',
  'action.taken': 'Taken',
  'action.snooze': 'Snooze',
} as const
