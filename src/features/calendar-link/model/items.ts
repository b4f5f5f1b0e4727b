import {
  APPOINTMENT_LOOKS,
  appointmentName,
  appointments,
  keptSessions,
  nextBookingWith,
  type Appointment,
} from '@/entities/appointment'
import { courses } from '@/entities/course'
import { doctors } from '@/entities/doctor'
import { bookingFor, dueDayOf, followUps, isDoneForGood, type FollowUp } from '@/entities/follow-up'
import {
  formatAmount,
  isStopped,
  linesOn,
  medications,
  planContextOf,
  planOf,
  seriesOf,
  type Plan,
} from '@/entities/medication'
import { questions, type Question } from '@/entities/question'
import { describeSeverity, symptomEntries, symptomName, symptomTypes, type SymptomEntry } from '@/entities/symptom'
import type { EventDraft } from '@/shared/device'
import { t } from '@/shared/i18n'
import { dayNumberOf, dayOf, groupBy, instantAt, isoOf, joinParts, tidy } from '@/shared/lib'
import type { RecordKind, Records, Services } from '@/shared/records'
import { seriesAt, singleDay } from '@/shared/recurrence'
import type { IconName } from '@/shared/ui'

/** The kinds whose records can go into the calendar. */
export const ITEM_KINDS = [questions, medications, appointments, symptomEntries, followUps] as RecordKind<{
  id: string
  calendarEventId?: string
}>[]

/** With those that their events depend on. */
export const ITEM_SOURCES: readonly RecordKind[] = [...ITEM_KINDS, courses, doctors, symptomTypes]

interface EventChoice {
  details: boolean
  /** The day from which a series is written. */
  from: string
  /** When a single event starts. */
  startsAt: string
}

/** A record as the calendar sees it. */
export interface CalendarItem {
  id: string
  kindKey: string
  name: string
  icon: IconName
  /** True for one event, at a time that the user may choose. The others follow a schedule. */
  single?: boolean
  /** The record's own date and time, where a single event starts unless the user chooses otherwise. */
  ownTime?: string
  /** Its event has served, and stays where it is. */
  settled?: boolean
  /** Set when the events are a medication's scheduled doses. */
  plan?: Plan
  events(choice: EventChoice): (Omit<EventDraft, 'minutes' | 'notes'> & { minutes?: number })[]
}

export const MORNING = '09:00'
const QUESTION_ALARM_MINUTES = 30
const APPOINTMENT_MINUTES = 60
const MINUTES_IN_DAY = 24 * 60

const startOfDay = ({ day, time = MORNING }: { day: string; time?: string }) => isoOf(instantAt(day, time))

export function medicationItem(plan: Plan, today: string): CalendarItem {
  const { id, name } = plan.medication
  const common = { id, kindKey: medications.key, name, icon: 'pill' } as const
  const ahead = plan.lines.filter(({ until }) => until > dayNumberOf(today))
  if (ahead.length > 0 && ahead.every(({ line }) => line.days.kind === 'asNeeded')) {
    return {
      ...common,
      single: true,
      events({ details, startsAt }) {
        const amount = linesOn(plan, dayOf(startsAt))[0]?.line.doses[0]?.amount
        const dose = joinParts([name, amount && formatAmount(amount)], ' ')
        const title = details ? t('calendar.namedIfNeeded', { dose }) : t('calendar.ifNeeded')
        return isStopped(plan, dayOf(startsAt)) ? [] : [{ title, startsAt }]
      },
    }
  }
  return {
    ...common,
    plan,
    events: ({ details, from }) =>
      seriesOf(plan, from).map(({ amount, ...series }) => ({
        ...series,
        title: details ? joinParts([name, formatAmount(amount)], ' ') : t('calendar.dose'),
        alarmMinutesBefore: 0,
      })),
  }
}

function appointmentItem(appointment: Appointment, records: Records): CalendarItem {
  const nameOf = () => joinParts([appointmentName(appointment), records.get(doctors, appointment.doctorId)?.name], ', ')
  return {
    id: appointment.id,
    kindKey: appointments.key,
    name: nameOf(),
    icon: APPOINTMENT_LOOKS[appointment.kind].icon,
    events({ details, from }) {
      const name = details ? nameOf() : t('calendar.appointment')
      const coming = keptSessions(appointment).filter(({ day }) => day >= from)
      return [...groupBy(coming, ({ time }) => time)].flatMap(([time, sessions]) => {
        // With no time known, an alarm on the day itself could come too late.
        const event = time
          ? { title: name, minutes: APPOINTMENT_MINUTES, alarmMinutesBefore: APPOINTMENT_MINUTES }
          : { title: t('calendar.noTimeSet', { name }), alarmMinutesBefore: MINUTES_IN_DAY }
        const runs = sessions.map(({ day }) => singleDay(dayNumberOf(day)))
        return seriesAt(runs, time ?? MORNING).map(series => ({ ...series, ...event }))
      })
    },
  }
}

function questionItem({ id, text, status, doctorId }: Question, records: Records, now: number): CalendarItem {
  const doctor = records.get(doctors, doctorId)
  const booking = doctor && nextBookingWith(records.all(appointments), doctor.id, dayOf(now))
  const visitAt = booking && startOfDay(booking.session)
  const question = tidy(text)
  const named = () =>
    doctor ? t('calendar.askDoctor', { doctor: doctor.name, question }) : t('calendar.ask', { question })
  return {
    id,
    kindKey: questions.key,
    name: question,
    icon: 'help-circle',
    single: true,
    settled: status === 'answered',
    ownTime: status === 'open' && visitAt && visitAt > isoOf(now) ? visitAt : undefined,
    events: ({ details, startsAt }) => [
      { title: details ? named() : t('calendar.question'), startsAt, alarmMinutesBefore: QUESTION_ALARM_MINUTES },
    ],
  }
}

function entryItem(entry: SymptomEntry, records: Records): CalendarItem {
  const type = records.get(symptomTypes, entry.symptomTypeId)
  const name = type ? symptomName(type) : t('calendar.entry')
  return {
    id: entry.id,
    kindKey: symptomEntries.key,
    name,
    icon: 'activity',
    single: true,
    ownTime: entry.recordedAt,
    events: ({ details, startsAt }) => [
      { title: details ? joinParts([name, describeSeverity(entry)], ': ') : t('calendar.entry'), startsAt },
    ],
  }
}

function followUpItem(followUp: FollowUp, records: Records): CalendarItem {
  const { id, name } = followUp
  const day = dueDayOf(followUp)
  const when = bookingFor(followUp, records.all(appointments))?.session ?? (day ? { day } : undefined)
  return {
    id,
    kindKey: followUps.key,
    name,
    icon: 'check-square',
    single: true,
    ownTime: when && startOfDay(when),
    settled: isDoneForGood(followUp),
    events({ details, startsAt }) {
      const title = details ? t('calendar.namedFollowUp', { name }) : t('calendar.followUp')
      return isDoneForGood(followUp) ? [] : [{ title, startsAt, alarmMinutesBefore: 0 }]
    },
  }
}

/** Nothing when the record is gone. */
export function itemOf({ records, device }: Services, id: string): CalendarItem | undefined {
  const now = device.clock.now()
  const medication = records.get(medications, id)
  const appointment = records.get(appointments, id)
  const question = records.get(questions, id)
  const entry = records.get(symptomEntries, id)
  const followUp = records.get(followUps, id)
  return (
    (medication && medicationItem(planOf(medication, planContextOf(records)), dayOf(now))) ??
    (appointment && appointmentItem(appointment, records)) ??
    (question && questionItem(question, records, now)) ??
    (entry && entryItem(entry, records)) ??
    (followUp && followUpItem(followUp, records))
  )
}
