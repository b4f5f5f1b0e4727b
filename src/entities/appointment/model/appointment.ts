import * as z from 'zod'
import { stored } from '@/shared/lib'
import { defineKind } from '@/shared/records'
import { cycleDaySchema, recurrences } from '@/shared/recurrence'

export const APPOINTMENT_KINDS = ['visit', 'infusion', 'radiation', 'bloodTest', 'scan', 'procedure', 'other'] as const

export const APPOINTMENT_LIMITS = { line: 200, notes: 2000, sessions: 200 } as const

const session = z.object({
  /** Its own among the appointment's sessions, and kept when it moves. */
  id: z.int().min(1),
  day: stored.day,
  time: stored.time.optional(),
  /** The day that it was first booked for, once the user has moved it to another. */
  movedFrom: stored.day.optional(),
  /** One that its course took away comes back when the course does. */
  cancelled: z.enum(['byUser', 'byCourse']).optional(),
  /** Set while it follows a course. */
  place: z.object({ cycle: z.int().min(1), cycleDay: cycleDaySchema }).optional(),
  /** The finished visit that says what happened at it. */
  visitId: stored.id.optional(),
})

const schema = z.object({
  id: stored.id,
  kind: z.enum(APPOINTMENT_KINDS),
  name: stored.text(APPOINTMENT_LIMITS.line).optional(),
  /** Every date is stored, in order, since each is a booking. A one-off has one. */
  sessions: z.array(session).min(1),
  /** How the dates were made, and how more are added. */
  repeat: z
    .discriminatedUnion('kind', [recurrences.interval, recurrences.weekdays, recurrences.months, recurrences.cycle])
    .optional(),
  courseId: stored.id.optional(),
  location: stored.text(APPOINTMENT_LIMITS.line).optional(),
  preparation: stored.text(APPOINTMENT_LIMITS.notes).optional(),
  doctorId: stored.id.optional(),
  notes: stored.text(APPOINTMENT_LIMITS.notes).optional(),
  calendarEventId: z.string().optional(),
  createdAt: stored.instant,
})

export type Appointment = z.infer<typeof schema>
export type Session = z.infer<typeof session>

/** By the clinic's clock, wherever the phone is. */
export type When = Pick<Session, 'day' | 'time'>

export const appointments = defineKind<Appointment>({
  key: 'appointments',
  label: 'appointments.records',
  scope: 'personal',
  version: 2,
  schema,
  partOf: ({ createdAt }) => createdAt.slice(0, 4),
  links: { doctorId: 'doctors', courseId: 'courses' },
  deviceFields: ['calendarEventId'],
})
