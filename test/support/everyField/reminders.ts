export const REMINDER_FIELDS = {}
