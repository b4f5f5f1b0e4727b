import * as z from 'zod'
import type { EventDraft } from '@/shared/device'
import { LANGUAGES } from '@/shared/i18n'
import { stored } from '@/shared/lib'
import { defineKind } from '@/shared/records'
import { chosenTime } from './calendarWish'

const written = chosenTime.extend({ calendarId: z.string(), details: z.boolean(), language: z.enum(LANGUAGES) })

const eventOutline = z.object({
  startsAt: stored.instant,
  repeat: z
    .object({
      unit: z.enum(['day', 'week']),
      every: z.int().min(1),
      weekdays: z.array(z.int().min(1).max(7)).min(1).optional(),
      count: z.int().min(1).optional(),
    })
    .optional(),
  titleHash: z.int(),
})

const schema = z.object({
  /** The id of the record that the events are for. It is random, so it also serves as their mark. */
  id: stored.id,
  /** That record's kind. Absent when the events are only waiting to be removed. */
  kindKey: z.string().optional(),
  eventIds: z.array(z.string()),
  /** How the events were made. Absent until this phone has made them. */
  written: written.optional(),
  /** What the calendar was given. Absent while that is not known, and then events are looked for by their mark. */
  events: z.array(eventOutline).optional(),
  /** Names the offer that the user last put off, so that it is not made twice. */
  declined: z.int().optional(),
})

export type CalendarLink = z.infer<typeof schema>
export type Written = z.infer<typeof written>
export type EventOutline = z.infer<typeof eventOutline>

const HASH_PRIME = 2 ** 36 - 5

export function hashOf(text: string): number {
  return [...text].reduce((hash, letter) => (hash * 65_599 + (letter.codePointAt(0) ?? 0)) % HASH_PRIME, 0)
}

/** A link may outlive Delete all, so it keeps no title. The decimal mark and the text's direction do not count. */
export function outlineOf({ startsAt, repeat, title }: EventDraft): EventOutline {
  return { startsAt, repeat, titleHash: hashOf(title.replaceAll(',', '.').replace(/[\u2068\u2069]/g, '')) }
}

const versionOne = z.looseObject({
  eventIds: z.array(z.string()),
  written: z.looseObject({}).optional(),
  basis: z.string().optional(),
})

function fromVersionOne(record: unknown) {
  const { basis, written: old, ...link } = versionOne.parse(record)
  const neverWritten = !old && link.eventIds.length === 0
  return {
    ...link,
    written: old && { ...old, ownTime: old.anchor, language: 'en' },
    ...(neverWritten && { events: [] }),
    ...(basis && { events: (JSON.parse(basis) as EventDraft[]).map(outlineOf) }),
  }
}

/** Every event that the app made. A link outlives its record, so that the events can still be found. */
export const calendarLinks = defineKind({
  key: 'calendarLinks',
  label: 'calendar.linkRecords',
  scope: 'device',
  version: 2,
  schema,
  upgrades: { 1: fromVersionOne },
})

export function isLeftover({ kindKey }: CalendarLink): boolean {
  return kindKey === undefined
}

export function mayHaveEvents({ events }: CalendarLink): boolean {
  return events?.length !== 0
}
