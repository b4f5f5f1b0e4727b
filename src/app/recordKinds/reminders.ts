import { calendarLinks, calendarWishes } from '@/entities/calendar-event'
import { reminderSettings } from '@/entities/reminder'

export const REMINDER_KINDS = [calendarWishes, calendarLinks, reminderSettings]
