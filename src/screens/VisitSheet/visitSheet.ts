import { describeDiagnosis, type CarePlan } from '@/entities/care-plan'
import { upcomingAppointment, type Doctor } from '@/entities/doctor'
import { measurementSeries, MEASURES, type Measurement } from '@/entities/measurement'
import {
  countDoses,
  describeDosing,
  describeProgress,
  doseRows,
  milestonesOf,
  isScheduled,
  type LoggedDose,
  type Plan,
} from '@/entities/medication'
import type { Question } from '@/entities/question'
import { severitySeries, type SymptomEntry, type SymptomType } from '@/entities/symptom'
import { factsOf, type DocumentItem, type PrintedDocument } from '@/features/print-document'
import { describeFigures, type Series } from '@/shared/chart'
import { countOf, dayOf, formatDay, formatInstant, groupBy, instantsOf, joinParts, type DayRange } from '@/shared/lib'

interface Sources {
  range: DayRange
  now: number
  doctor: Doctor | undefined
  plan: CarePlan
  questions: readonly Question[]
  types: readonly SymptomType[]
  medications: readonly Plan[]
  /** These three hold only the range, oldest first. */
  entries: readonly SymptomEntry[]
  readings: readonly Measurement[]
  marks: readonly LoggedDose[]
}

function chartItem(title: string, series: Series, range: DayRange): DocumentItem {
  const { from, to } = instantsOf(range)
  return { title, lines: [describeFigures(series)], chart: { ...series, from: Date.parse(from), to: Date.parse(to) } }
}

function chartItems({ types, entries, readings, range }: Sources): DocumentItem[] {
  const entriesByType = groupBy(entries, ({ symptomTypeId }) => symptomTypeId)
  const ofSymptoms = types.flatMap(({ id, name }) => {
    const own = entriesByType.get(id)
    return own ? chartItem(name, severitySeries(own), range) : []
  })
  const ofMeasures = Object.entries(MEASURES).flatMap(([measure, { name }]) => {
    const own = readings.filter(reading => reading.measure === measure)
    const unit = own.at(-1)?.unit
    return unit ? chartItem(name, measurementSeries(own, unit), range) : []
  })
  return [...ofSymptoms, ...ofMeasures]
}

function medicationItem(medication: Plan, { marks, range, now }: Sources): DocumentItem {
  const today = dayOf(now)
  const past = { from: range.from, to: range.to < today ? range.to : today }
  const rows = doseRows(medication, marks, past)
  const { taken, skipped, unmarked } = countDoses(rows, now)
  const days = [...groupBy(rows, ({ day }) => day).values()]
  const most = days.reduce((highest, doses) => Math.max(highest, doses.length), 0)
  const use =
    taken > 0
      ? `${countOf(taken, 'dose')} on ${countOf(days.length, 'day')}, at most ${most} in a day`
      : 'No doses logged'

  return {
    title: medication.medication.name,
    lines: [
      joinParts([describeDosing(medication, today), describeProgress(medication, today)], '. '),
      joinParts([
        isScheduled(medication) ? `${taken} taken, ${skipped} skipped, ${unmarked} unmarked` : use,
        // Up to today, so that an earlier period's ticks are not read as today's dose.
        ...milestonesOf(medication, { from: range.from, to: today }).map(
          ({ day, text }) => `${formatDay(day)}: ${text}`,
        ),
      ]),
    ],
  }
}

export function visitSheet(sources: Sources): PrintedDocument {
  const { range, now, doctor, plan, questions, medications } = sources
  const appointment = doctor && upcomingAppointment(doctor, dayOf(now))
  const facts = factsOf({ Allergies: plan.allergies ?? 'Not entered', Diagnosis: describeDiagnosis(plan) })

  return {
    title: 'Visit sheet',
    subtitle: joinParts([
      plan.patientName,
      doctor && joinParts([doctor.name, appointment && formatInstant(appointment)], ', '),
      `Covers ${formatDay(range.from)} to ${formatDay(range.to)}`,
    ]),
    sections: [
      {
        heading: 'Questions',
        layout: 'questions',
        items: questions.map(({ text, starred }) => ({ title: text, starred, lines: [] })),
      },
      { heading: 'Symptoms (0 to 10) and measurements', layout: 'charts', items: chartItems(sources) },
      {
        heading: 'Medications',
        layout: 'rows',
        items: medications.map(medication => medicationItem(medication, sources)),
      },
      { heading: 'Allergies and diagnosis', layout: 'rows', items: facts },
    ],
    footnote:
      'Logged by the patient or a caregiver in Fernway. Unmarked means not ticked in the app; it does not mean missed.',
  }
}
