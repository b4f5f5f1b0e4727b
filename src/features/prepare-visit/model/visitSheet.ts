import {
  appointmentName,
  describeSeriesProgress,
  describeWhen,
  nextBookings,
  nextBookingWith,
  type Appointment,
} from '@/entities/appointment'
import { describeAllergies, describeDiagnosis, identityFacts, type CarePlan } from '@/entities/care-plan'
import { courseStatus, describePlace, type Timeline } from '@/entities/course'
import type { Doctor } from '@/entities/doctor'
import type { Question } from '@/entities/question'
import { t } from '@/shared/i18n'
import { formatDay, joinParts, type DayRange } from '@/shared/lib'
import { factsOf, type PrintedDocument } from '@/shared/printing'
import { logSections, type LogSources } from './logSections'
import { medicationSections, type MedicationSources } from './medicationSections'

interface Sources {
  range: DayRange
  today: string
  doctor: Doctor | undefined
  carePlan: CarePlan
  questions: readonly Question[]
  timelines: readonly Timeline[]
  appointments: readonly Appointment[]
}

/** The courses and radiation under way. Between courses, the last one and the next. */
function describePlaceInTreatment({ timelines, appointments }: Sources, today: string): string {
  const having = (...statuses: string[]) => timelines.filter(each => statuses.includes(courseStatus(each, today)))
  const current = having('running', 'held')
  const shown = current.length > 0 ? current : [...having('finished').slice(-1), ...having('planned').slice(0, 1)]
  const radiation = nextBookings(
    appointments.filter(({ kind }) => kind === 'radiation'),
    today,
  )
  return [
    ...shown.map(timeline => [timeline.course.name, describePlace(timeline, today)]),
    ...radiation.map(({ appointment }) => [appointmentName(appointment), describeSeriesProgress(appointment, today)]),
  ]
    .map(parts => joinParts(parts, ': '))
    .join('\n')
}

/** The part that needs no log. */
export function sheetTop(sources: Sources): PrintedDocument {
  const { range, today, doctor, carePlan, questions, appointments } = sources
  const booking = nextBookingWith(appointments, doctor?.id, today)
  const facts = factsOf({
    ...identityFacts(carePlan),
    [t('team.field.diagnosis')]: describeDiagnosis(carePlan),
    [t('team.field.allergies')]: describeAllergies(carePlan),
    [t('printouts.place', { day: formatDay(today) })]: describePlaceInTreatment(sources, today),
  })

  return {
    title: t('printouts.visitSheet'),
    owner: carePlan.patientName,
    subtitle: joinParts(
      [
        doctor && joinParts([doctor.name, booking && describeWhen(booking.session)], ', '),
        t('printouts.covers', { from: formatDay(range.from), to: formatDay(range.to) }),
      ],
      '\n',
    ),
    sections: [
      { heading: t('printouts.patient'), layout: 'facts', items: facts },
      {
        heading: t('printouts.questions'),
        layout: 'questions',
        items: questions.map(({ text, starred }) => ({ title: text, starred, lines: [] })),
      },
    ],
    footnote: t('printouts.sheetFootnote'),
  }
}

export function visitSheet(sources: Sources & LogSources & MedicationSources): PrintedDocument {
  const top = sheetTop(sources)
  return { ...top, sections: [...top.sections, ...logSections(sources), ...medicationSections(sources)] }
}
