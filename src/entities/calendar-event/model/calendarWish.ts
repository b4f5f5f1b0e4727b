import * as z from 'zod'
import { stored } from '@/shared/lib'
import { defineKind } from '@/shared/records'

export const chosenTime = z.object({
  /** When a single event starts. */
  startsAt: stored.instant.optional(),
  /** The record's own date and time back then. When that changes, the event moves with it. */
  ownTime: stored.instant.optional(),
  timeZone: stored.text(100),
})

export type ChosenTime = z.infer<typeof chosenTime>

/** The part of a calendar link that means something on another phone, and so goes into a backup. */
export const calendarWishes = defineKind({
  key: 'calendarWishes',
  label: 'calendar.wishRecords',
  scope: 'personal',
  version: 2,
  schema: z.object({
    /** The id of the record that the user wants in the calendar. */
    id: stored.id,
    chosen: chosenTime.optional(),
  }),
})
