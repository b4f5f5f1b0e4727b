import * as z from 'zod'
import { stored } from '@/shared/lib'
import { defineKind } from '@/shared/records'

const written = z.object({
  calendarId: z.string(),
  details: z.boolean(),
  /** The day from which doses were written. */
  from: stored.day,
  /** When a single event starts, and the record's own date at the time, which moves the event when it changes. */
  startsAt: stored.instant,
  anchor: stored.instant.optional(),
  timeZone: z.string(),
})

const schema = z.object({
  /** The id of the record that the events are for. It is random, so it also serves as their mark. */
  id: stored.id,
  /** That record's kind. Absent when the events are only waiting to be removed. */
  kindKey: z.string().optional(),
  eventIds: z.array(z.string()),
  written: written.optional(),
  /** The events as they were written. Absent when the calendar may hold more or fewer than `eventIds`. */
  basis: z.string().optional(),
})

export type CalendarLink = z.infer<typeof schema>
export type Written = z.infer<typeof written>

/** Every event that the app made. A link outlives its record, so that Delete all can still find the events. */
export const calendarLinks = defineKind({
  key: 'calendarLinks',
  label: 'calendar.linkRecords',
  scope: 'device',
  version: 1,
  schema,
})

export function isLeftover({ kindKey }: CalendarLink): boolean {
  return kindKey === undefined
}
