import { appointmentName, keptSessions } from '@/entities/appointment'
import { describeDiagnosis, numberRows, type NamedNumber } from '@/entities/care-plan'
import { courseStatus, describePlace } from '@/entities/course'
import { describeProgress, statusOn } from '@/entities/medication'
import { t } from '@/shared/i18n'
import { dayOf, formatDay, joinParts, listInWords } from '@/shared/lib'
import type { DocumentItem, PrintedDocument } from '@/shared/printing'
import { allergiesFact, entryOf, lastTreatmentFacts, type KeyFact } from './keyFacts'
import type { TreatmentSources } from './lastTreatment'

const optional = (label: string, text: string | undefined): KeyFact[] => (text ? [{ label, entries: [{ text }] }] : [])

/** What has begun and has not ended. Paper leaves out the day of the cycle, which is true for one day only. */
function treatmentUnderWay({ timelines, plans, appointments, now }: TreatmentSources, onPaper: boolean): KeyFact[] {
  const today = dayOf(now)
  const courses = timelines.filter(timeline => ['running', 'held'].includes(courseStatus(timeline, today)))
  const drugs = plans.filter(plan => ['inUse', 'paused'].includes(statusOn(plan, today)))
  const series = appointments.filter(appointment => {
    const days = appointment.kind === 'radiation' ? keptSessions(appointment).map(({ day }) => day) : []
    return days.some(day => day <= today) && days.some(day => day >= today)
  })

  const entries = [
    ...courses.map(timeline => ({
      text: timeline.course.name,
      details: [
        listInWords(
          drugs.flatMap(({ medication }) => (medication.courseId === timeline.course.id ? medication.name : [])),
        ),
        (!onPaper || courseStatus(timeline, today) === 'held') && describePlace(timeline, today),
      ],
    })),
    ...drugs
      .filter(
        ({ medication }) =>
          medication.cancerTreatment && !courses.some(({ course }) => course.id === medication.courseId),
      )
      .map(plan => ({
        text: plan.medication.name,
        details: [statusOn(plan, today) === 'paused' && describeProgress(plan, today)],
      })),
    ...series.map(appointment => ({ text: appointmentName(appointment) })),
  ]
  return entries.length > 0 ? [{ label: t('team.treatment'), entries }] : []
}

/** The card's facts: those of the person, and those of the treatment. */
export function cardFacts(sources: TreatmentSources, onPaper = false): [person: KeyFact[], treatment: KeyFact[]] {
  const plan = sources.carePlan
  return [
    [
      { label: t('team.field.patientName'), entries: [entryOf(plan.patientName)] },
      ...optional(t('team.field.birthDate'), plan.birthDate && formatDay(plan.birthDate)),
      ...optional(t('team.field.spokenLanguage'), plan.spokenLanguage),
      { label: t('team.field.diagnosis'), entries: [entryOf(describeDiagnosis(plan))] },
      allergiesFact(plan),
      ...optional(t('team.field.implants'), plan.implants),
      ...optional(t('team.field.hospitalNumber'), plan.hospitalNumber),
    ],
    [...treatmentUnderWay(sources, onPaper), ...lastTreatmentFacts(sources, onPaper)],
  ]
}

export function walletCard(sources: TreatmentSources, numbers: readonly NamedNumber[]): PrintedDocument {
  const [person, treatment] = cardFacts(sources, true)
  const asOf = t('printouts.asOf', { day: formatDay(dayOf(sources.now)) })
  const itemOf = ({ label, entries }: KeyFact): DocumentItem => ({
    title: label,
    starred: label === t('team.field.patientName') || label === t('team.field.allergies'),
    lines: entries.map(({ text, details = [] }) => joinParts([text, joinParts(details)], ': ')),
  })
  return {
    title: t('team.emergencyCard'),
    owner: sources.carePlan.patientName,
    subtitle: asOf,
    sections: [
      { heading: t('team.emergencyCard'), layout: 'panel', items: person.map(itemOf) },
      {
        heading: asOf,
        layout: 'panel',
        items: [
          ...treatment.map(itemOf),
          ...numberRows(sources.carePlan, numbers).map((row, index) => ({ ...row, starred: index < numbers.length })),
        ],
      },
    ],
    footnote: joinParts([t('team.cardHowTo'), t('printouts.notARecord')], ' '),
  }
}
