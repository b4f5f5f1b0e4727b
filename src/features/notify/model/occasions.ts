import { appointmentName, describeWhen, type Booking } from '@/entities/appointment'
import { formatAmount, type DoseRow } from '@/entities/medication'
import { t } from '@/shared/i18n'
import { addDays, formatDay, formatTime, groupBy, HOUR, instantAt, joinParts } from '@/shared/lib'
import { instantIn, placeOfZone } from '@/shared/zones'
import { namedAs, type Wording } from './topic'

/** A moment at which to ring. Its words are made only if it comes within reach. */
export interface Occasion {
  id: string
  at: number
  word(details: boolean): Wording
}

/** A phone shows about this many lines of an opened notification. */
const MOST_NAMED = 6
const EVENING = '18:00'
const EARLY = '07:00'
const BEFORE_APPOINTMENT = 2 * HOUR
const REFILL_TIME = '10:00'

interface DoseTime {
  day: string
  time: string
  /** Set when that time is by another clock than the phone's. */
  place?: string
}

function wordDoses(rows: readonly DoseRow[], { place, ...when }: DoseTime, details: boolean): Wording {
  const topic = { kind: 'doses', ...when } as const
  const time = place ? t('reminders.timeIn', { time: formatTime(when.time), place }) : formatTime(when.time)
  if (!details) {
    return {
      topic,
      title: t('reminders.neutralTitle'),
      body: t('reminders.neutralDoses', { time }),
      actions: ['snooze'],
    }
  }
  const named = rows.slice(0, MOST_NAMED)
  const unnamed = rows.length - named.length
  const lines = [
    ...named.map(({ plan, amount }) => joinParts([plan.medication.name, formatAmount(amount)], ' ')),
    unnamed > 0 && t('calendar.andMore', { count: unnamed }),
    rows.length === 1 && rows[0]?.planned?.instructions,
  ]
  // Only the user knows how much of a range they took.
  const namesAll = unnamed === 0 && rows.every(({ amount }) => !amount.upTo)
  return {
    topic: { ...topic, named: rows.map(namedAs) },
    title: t('reminders.dosesAt', { time, count: rows.length }),
    body: joinParts(lines, '\n'),
    actions: namesAll ? ['taken', 'snooze'] : ['snooze'],
  }
}

/** One for each time of day that has doses. */
export function doseOccasions(rows: readonly DoseRow[], zone: string): Occasion[] {
  return [...groupBy(rows, ({ day, slot }) => `${day}/${slot?.time}`)].map(([moment, together]) => {
    const [day = '', time = ''] = moment.split('/')
    const at = instantIn(zone, { day, time })
    const place = at === instantAt(day, time) ? undefined : placeOfZone(zone)
    return {
      id: `doses/${moment}`,
      at,
      word: details => wordDoses(together, { day, time, place }, details),
    }
  })
}

/** On the evening before, and again on the day. */
export function bookingOccasions({ id, appointment, session }: Booking, doctorName: string | undefined): Occasion[] {
  const { day, time } = session
  const word = (details: boolean): Wording => ({
    topic: { kind: 'appointment', id: appointment.id, sessionId: session.id, day, time },
    title: details ? joinParts([appointmentName(appointment), doctorName], ', ') : t('reminders.neutralTitle'),
    body: details
      ? joinParts([describeWhen(session), appointment.location, appointment.preparation], '\n')
      : t('reminders.neutralAppointment', { when: describeWhen(session) }),
  })
  return [
    { id: `appointment/${id}/eve`, at: instantAt(addDays(day, -1), EVENING), word },
    { id: `appointment/${id}/day`, at: time ? instantAt(day, time) - BEFORE_APPOINTMENT : instantAt(day, EARLY), word },
  ]
}

interface RefillNotice {
  medicationId: string
  day: string
  runsOutOn?: string
}

/** On the notice's day and the next, since a supply may fall low after that day's has rung. */
export function refillOccasions({ medicationId: id, day, runsOutOn }: RefillNotice, name: string): Occasion[] {
  const word = (details: boolean): Wording => {
    const state = runsOutOn ? t('reminders.runsOut', { day: formatDay(runsOutOn, 'full') }) : t('reminders.runsLow')
    return {
      topic: { kind: 'refill', id },
      title: details ? t('reminders.refill', { name }) : t('reminders.neutralTitle'),
      body: details ? state : t('reminders.neutralRefill'),
    }
  }
  return [day, addDays(day, 1)].map(on => ({ id: `refill/${id}/${on}`, at: instantAt(on, REFILL_TIME), word }))
}

export function checkInOccasion(day: string, time: string): Occasion {
  return {
    id: `check-in/${day}`,
    at: instantAt(day, time),
    word: () => ({ topic: { kind: 'checkIn' }, title: t('reminders.checkIn'), body: t('reminders.checkInBody') }),
  }
}
