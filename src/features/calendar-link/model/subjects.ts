import { markOf, type Written } from '@/entities/calendar-event'
import { followUps, type FollowUp } from '@/entities/care-plan'
import { doctors, type Doctor } from '@/entities/doctor'
import {
  formatAmount,
  isStopped,
  linesOn,
  medications,
  planContextOf,
  planOf,
  seriesOf,
  type Amount,
  type Plan,
} from '@/entities/medication'
import { questions, type Question } from '@/entities/question'
import { describeSeverity, symptomEntries, symptomTypes, type SymptomEntry } from '@/entities/symptom'
import type { EventDraft } from '@/shared/device'
import { addDays, dayOf, instantAt, isoOf, joinParts, tidy } from '@/shared/lib'
import type { RecordKind, Services } from '@/shared/records'

export type OwnerKind = RecordKind<{ id: string; calendarEventId?: string }>

export const OWNER_KINDS = [questions, medications, symptomEntries, followUps] as OwnerKind[]

type Choice = Pick<Written, 'details' | 'from' | 'startsAt'>

/** A record as the calendar sees it. */
export interface Subject {
  id: string
  kindKey: string
  name: string
  /** The record's own date and time, where it has one. */
  anchor?: string
  /** Set when the events are a medication's scheduled doses, and not one event. */
  scheduled?: Plan
  events(choice: Choice): EventDraft[]
}

const MORNING = '09:00'
const EVENT_MINUTES = 15
const APPOINTMENT_ALARM_MINUTES = 30

function event(id: string, fields: Omit<EventDraft, 'minutes' | 'notes'>): EventDraft {
  return { ...fields, minutes: EVENT_MINUTES, notes: `Added by Fernway. Please keep this line: ${markOf(id)}` }
}

export function medicationSubject(medication: Plan): Subject {
  const { id, name } = medication.medication
  const common = { id, kindKey: medications.key, name }
  if (medication.medication.prescriptions.every(({ lines }) => lines.every(({ days }) => days.kind === 'asNeeded'))) {
    return {
      ...common,
      events({ details, startsAt }) {
        const what = details
          ? `${name} ${formatAmount(linesOn(medication, dayOf(startsAt))[0]?.slots[0]?.amount as Amount)}`
          : 'Medication'
        return isStopped(medication, dayOf(startsAt)) ? [] : [event(id, { title: `${what}, only if needed`, startsAt })]
      },
    }
  }
  return {
    ...common,
    scheduled: medication,
    events: ({ details, from }) =>
      seriesOf(medication, from).map(({ amount, ...timing }) => {
        const title = details ? `${name} ${formatAmount(amount)}` : 'Medication reminder'
        return event(id, { ...timing, title, alarmMinutesBefore: 0 })
      }),
  }
}

function questionSubject({ id, text }: Question, doctor: Doctor | undefined, now: number): Subject {
  const appointment = doctor?.nextAppointmentAt
  return {
    id,
    kindKey: questions.key,
    name: text,
    anchor: appointment && Date.parse(appointment) > now ? appointment : undefined,
    events({ details, startsAt }) {
      const title = details ? `${joinParts(['Ask', doctor?.name], ' ')}: ${tidy(text)}` : 'Question to ask'
      return [event(id, { title, startsAt, alarmMinutesBefore: APPOINTMENT_ALARM_MINUTES })]
    },
  }
}

function entrySubject(entry: SymptomEntry, name = 'Symptom'): Subject {
  const { id, recordedAt } = entry
  return {
    id,
    kindKey: symptomEntries.key,
    name,
    anchor: recordedAt,
    events: ({ details, startsAt }) => [
      event(id, { title: details ? `${name}: ${describeSeverity(entry)}` : 'Health note', startsAt }),
    ],
  }
}

function followUpSubject({ id, name, nextDue }: FollowUp): Subject {
  return {
    id,
    kindKey: followUps.key,
    name,
    anchor: nextDue && isoOf(instantAt(nextDue, MORNING)),
    events: ({ details, startsAt }) => [
      event(id, { title: details ? `Due: ${name}` : 'Follow-up due', startsAt, alarmMinutesBefore: 0 }),
    ],
  }
}

/** Nothing when the record is gone. */
export function subjectOf({ records, device }: Services, id: string): Subject | undefined {
  const medication = records.get(medications, id)
  const question = records.get(questions, id)
  const entry = records.get(symptomEntries, id)
  const followUp = records.get(followUps, id)
  return (
    (medication && medicationSubject(planOf(medication, planContextOf(records)))) ??
    (question && questionSubject(question, records.get(doctors, question.doctorId), device.clock.now())) ??
    (entry && entrySubject(entry, records.get(symptomTypes, entry.symptomTypeId)?.name)) ??
    (followUp && followUpSubject(followUp))
  )
}

/** A time that the user chose holds until the record's own date changes. */
export function startOf({ anchor }: Subject, written: Written | undefined, today: string): string {
  const kept = written && (!anchor || anchor === written.anchor) ? written.startsAt : undefined
  return kept ?? anchor ?? isoOf(instantAt(addDays(today, 1), MORNING))
}
