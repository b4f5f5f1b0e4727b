import { calendarLinks } from '@/entities/calendar-event'

export const REMINDER_KINDS = [calendarLinks]
