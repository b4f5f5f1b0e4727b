export interface PhoneCalendar {
  id: string
  title: string
  /** The account that the calendar syncs to. */
  account: string
}

export interface Repeat {
  unit: 'day' | 'week'
  every: number
  /** ISO weekdays of a weekly series: 1 is Monday and 7 is Sunday. A phone may start its week on either. */
  weekdays?: number[]
  /** Occurrences in all, the first included. Without it the series has no end. */
  count?: number
}

export interface EventDraft {
  title: string
  notes: string
  /** The first occurrence. A series keeps this time of day. */
  startsAt: string
  /** Whose clock a series follows. Without it, the phone's. */
  timeZone?: string
  minutes: number
  alarmMinutesBefore?: number
  repeat?: Repeat
}

export interface FoundEvent {
  id: string
  notes: string
}

export interface CalendarPort {
  hasAccess(): Promise<boolean>
  /** Shows the system's prompt where it still can. */
  requestAccess(): Promise<'granted' | 'denied'>
  /** Only calendars that can be written to. */
  listCalendars(): Promise<PhoneCalendar[]>
  create(calendarId: string, draft: EventDraft): Promise<string>
  /** `missing` only when the calendar itself answers that the event is gone. */
  find(eventId: string): Promise<FoundEvent | 'missing' | 'denied'>
  /** Each event or series of a writable calendar that occurs between two instants, once. */
  search(from: string, to: string): Promise<FoundEvent[]>
  /** Removes a whole series. An event that is already gone is not a fault. */
  remove(eventId: string): Promise<void>
}
