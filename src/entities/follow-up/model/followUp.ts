import * as z from 'zod'
import { bookingOf, keptSessions, type Appointment, type Booking } from '@/entities/appointment/@x/follow-up'
import { t } from '@/shared/i18n'
import { addDays, addMonths, sortBy, stored } from '@/shared/lib'
import { defineKind } from '@/shared/records'

export const FOLLOW_UP_UNITS = ['week', 'month', 'year'] as const
export const FOLLOW_UP_LIMITS = { name: 200, notes: 2000, every: 60 } as const

const DUE_SOON_DAYS = 30

const schema = z.object({
  id: stored.id,
  name: stored.text(FOLLOW_UP_LIMITS.name),
  doctorId: stored.id.optional(),
  repeat: z.object({ every: z.int().min(1).max(FOLLOW_UP_LIMITS.every), unit: z.enum(FOLLOW_UP_UNITS) }).optional(),
  /** Only a date that the user chose. Read `dueDayOf` for the day that it is due. */
  nextDue: stored.day.optional(),
  lastDone: stored.day.optional(),
  /** The appointment that it was booked as. */
  appointmentId: stored.id.optional(),
  notes: stored.text(FOLLOW_UP_LIMITS.notes).optional(),
  calendarEventId: z.string().optional(),
})

export type FollowUp = z.infer<typeof schema>

type Dates = Pick<FollowUp, 'repeat' | 'nextDue' | 'lastDone'>

function countedDay({ repeat, lastDone }: Dates): string | undefined {
  if (!repeat || !lastDone) {
    return undefined
  }
  const { every, unit } = repeat
  return unit === 'week' ? addDays(lastDone, 7 * every) : addMonths(lastDone, unit === 'year' ? 12 * every : every)
}

/** Version 1 also stored the date that a tick had counted, which then could not follow a correction. */
function withoutCountedDay(record: unknown) {
  const { data } = schema.safeParse(record)
  return data?.nextDue && data.nextDue === countedDay(data) ? { ...data, nextDue: undefined } : record
}

export const followUps = defineKind({
  key: 'followUps',
  label: 'followUps.records',
  scope: 'personal',
  version: 2,
  schema,
  upgrades: { 1: withoutCountedDay },
  links: { doctorId: 'doctors', appointmentId: 'appointments' },
  deviceFields: ['calendarEventId'],
})

/** The chosen date until it is done, and otherwise counted from when it was last done. */
export function dueDayOf(followUp: Dates): string | undefined {
  const { nextDue, lastDone = '' } = followUp
  return nextDue && nextDue > lastDone ? nextDue : countedDay(followUp)
}

/** Near enough, or overdue, to be worth booking now. */
export function isDueSoon(dueDay: string, today: string): boolean {
  return dueDay <= addDays(today, DUE_SOON_DAYS)
}

/** True for one that happens once, and has. */
export function isDoneForGood(followUp: FollowUp): boolean {
  return followUp.lastDone !== undefined && !dueDayOf(followUp)
}

/** Its first booking since it was last done. That may have passed without a tick. */
export function bookingFor(
  { appointmentId, lastDone = '' }: FollowUp,
  all: readonly Appointment[],
): Booking | undefined {
  const appointment = all.find(({ id }) => id === appointmentId)
  const session = appointment && keptSessions(appointment).find(({ day }) => day > lastDone)
  return session && bookingOf(appointment, session)
}

/** Those with no date come last. */
export function inDueOrder(all: readonly FollowUp[]): FollowUp[] {
  return sortBy(all, followUp => dueDayOf(followUp) ?? 'undated')
}

export function describeRepeat({ repeat }: FollowUp): string | undefined {
  return repeat && t(`appointments.every.${repeat.unit}`, { count: repeat.every })
}
