export const storage = {
  migratingTitle: 'Updating your records',
  migratingMessage: 'This happens once after an update. Your records stay safe even if the app is closed.',
  migrating: 'Updating…',
  migrationWaits:
    'Not saved. Some of your older records could not be read, so the update is not finished. Tap Details on the notice about them first.',
  kindIsNewer: 'Not saved. Your {{records}} were saved by a newer Fernway. Please update the app.',
  kindIsUnreadable: 'Not saved. Your {{records}} could not be read, and saving now could lose them. Please try again.',
} as const
