export const erase = {
  title: 'Delete all my data',
  warningTitle: 'This cannot be undone',
  warningMessage:
    'It deletes everything that you entered: questions, medications, doses, photos, symptoms, results, doctors, appointments, visits and your care plan. Fernway’s reminders and calendar events go too.',
  whatStays:
    'The guides, your language and the app lock stay. Backups and printouts that you saved elsewhere are not touched.',
  word: 'DELETE',
  wordLabel: 'Type DELETE to confirm',
  wordNeeded: 'Type the word DELETE to go ahead.',
  working: 'Deleting your data',
  done: 'Your data was deleted',
  doneButEvents: 'Your records in Fernway were deleted',
  failed: 'Not everything could be deleted.',
  eventsTitle: 'Some events may still be in your calendar',
  eventsMessage:
    'Fernway could not remove them when your data was deleted, and can no longer find them. In your calendar app, search for “fernway” and delete what it finds.',
  eventsChecked: 'I have checked my calendar',
} as const
