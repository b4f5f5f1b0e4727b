import {
  describeRepeat,
  describeTreatment,
  inDateOrder,
  inDueOrder,
  planFacts,
  type CarePlan,
  type FollowUp,
  type Treatment,
} from '@/entities/care-plan'
import type { Doctor } from '@/entities/doctor'
import { describeDosing, describeProgress, isStopped, milestonesOf, type Plan } from '@/entities/medication'
import { factsOf, type DocumentItem, type PrintedDocument } from '@/features/print-document'
import { countOf, formatDay, joinParts, sortBy } from '@/shared/lib'

interface Sources {
  plan: CarePlan
  treatments: readonly Treatment[]
  followUps: readonly FollowUp[]
  doctors: readonly Doctor[]
  medications: readonly Plan[]
  today: string
}

const ALL_TIME = { from: '0000-01-01', to: '9999-12-31' }

function describeCourse(medication: Plan): string | undefined {
  const cycles = medication.timeline?.course.cycleCount
  return cycles ? `${countOf(cycles, 'cycle')} planned` : undefined
}

export function treatmentSummary({
  plan,
  treatments,
  followUps,
  doctors,
  medications,
  today,
}: Sources): PrintedDocument {
  const { clinical, personal } = planFacts(plan)
  const doctorName = (doctorId: string | undefined) => doctors.find(({ id }) => id === doctorId)?.name
  const rows = (heading: string, items: DocumentItem[]) => ({ heading, layout: 'rows' as const, items })

  const medicationRows = (stopped: boolean) =>
    sortBy(
      medications.filter(each => isStopped(each, today) === stopped),
      ({ startDay = '' }) => startDay,
    ).map(medication => ({
      title: medication.medication.name,
      lines: [
        joinParts([
          describeDosing(medication, today),
          describeCourse(medication),
          !stopped && describeProgress(medication, today),
          doctorName(medication.medication.doctorId),
        ]),
        joinParts(
          milestonesOf(medication, ALL_TIME).map(
            ({ day, text }) => `${formatDay(day)}: ${text}${day > today ? ' (planned)' : ''}`,
          ),
        ),
      ],
    }))

  const followUpRows = inDueOrder(followUps).map(followUp => {
    const { name, nextDue, lastDone, doctorId, notes } = followUp
    const dates = [nextDue && `Next due ${formatDay(nextDue)}`, lastDone && `Last done ${formatDay(lastDone)}`]
    return { title: name, lines: [joinParts([describeRepeat(followUp), doctorName(doctorId), ...dates]), notes] }
  })

  return {
    title: 'Treatment summary',
    subtitle: joinParts([plan.patientName, `As of ${formatDay(today)}`]),
    sections: [
      rows('Diagnosis', factsOf({ Type: plan.diagnosis, ...clinical })),
      rows(
        'Treatments',
        inDateOrder(treatments).map(each => ({ title: each.name, lines: [describeTreatment(each), each.notes] })),
      ),
      rows('Current medications', medicationRows(false)),
      rows('Past medications', medicationRows(true)),
      rows('In my words', factsOf(personal)),
      rows('Follow-up tests', followUpRows),
      rows('Care team', [
        ...doctors.map(({ name, specialty, phone }) => ({ title: name, lines: [joinParts([specialty, phone])] })),
        ...factsOf({ 'Day number': plan.dayPhone, 'After-hours number': plan.afterHoursPhone }),
      ]),
    ],
    footnote: 'Kept by the patient or a caregiver in Fernway. It is not a medical record.',
  }
}
