export const REMINDER_FIELDS = {
  calendarWishes: [
    {
      id: 'question',
      chosen: { startsAt: '2027-03-21T17:00:00.000Z', ownTime: '2027-03-22T09:30:00.000Z', timeZone: 'Europe/Berlin' },
    },
  ],
}
