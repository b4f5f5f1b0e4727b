export const REMINDER_LEGS = {}
