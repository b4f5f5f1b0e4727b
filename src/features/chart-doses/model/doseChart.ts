import { appointmentName, bookingsBetween, describeWhen, type Appointment } from '@/entities/appointment'
import { describeAllergies, identityFacts, numberRows, numbersOf, type CarePlan } from '@/entities/care-plan'
import type { Doctor } from '@/entities/doctor'
import { formatReading } from '@/entities/measurement'
import { doseRows, nextDoseDay, statusOn, unscheduledLineOn, type LoggedDose, type Plan } from '@/entities/medication'
import { t } from '@/shared/i18n'
import {
  addDays,
  dayOf,
  daysBetween,
  formatBriefDay,
  formatDay,
  formatInstant,
  groupBy,
  joinParts,
  numbersFrom,
  type DayRange,
} from '@/shared/lib'
import { factsOf, rowsSection, type DocumentItem, type DocumentSection, type PrintedDocument } from '@/shared/printing'
import { doseItems, isUnscheduled, unscheduledItems } from './grids'

interface Sources {
  range: DayRange
  now: number
  plans: readonly Plan[]
  logs: readonly LoggedDose[]
  carePlan: CarePlan
  doctors: readonly Doctor[]
  appointments: readonly Appointment[]
}

const DAYS_ACROSS = 7

function describeRange(days: readonly string[]): string {
  const [from = '', to = from] = [days[0], days.at(-1)].map(day => day && formatDay(day, 'full'))
  return from === to ? from : t('dates.range', { from, to })
}

/** Its box may be in the cupboard, so the chart says why it has no row. */
function restingItem(plan: Plan, { to }: DayRange): DocumentItem {
  const [status, next] = [statusOn(plan, to), nextDoseDay(plan, to)]
  const why = [
    status === 'paused' && t('schedule.paused'),
    status === 'planned' && t('team.medications.planned'),
    status === 'stopped' && plan.stopDay && t('doseChart.noneFrom', { day: formatDay(plan.stopDay, 'full') }),
    next && t('doseChart.nextDose', { day: formatDay(next, 'full') }),
  ]
  return { title: plan.medication.name, lines: [joinParts(why)] }
}

function appointmentItems({ appointments, doctors, range }: Sources): DocumentItem[] {
  return bookingsBetween(appointments, range).map(({ appointment, session }, index, all) => {
    const { doctorId, location, preparation: value } = appointment
    const isFirst = all.findIndex(other => other.appointment === appointment) === index
    return {
      title: describeWhen(session),
      lines: [
        joinParts([appointmentName(appointment), doctors.find(({ id }) => id === doctorId)?.name, location]),
        value &&
          t('team.labelled', { label: t('appointments.preparation'), value: isFirst ? value : t('doseChart.asAbove') }),
      ],
    }
  })
}

function callItems({ carePlan, doctors }: Sources): DocumentItem[] {
  const { feverThreshold, instructions } = carePlan
  return [
    ...numberRows(carePlan, numbersOf(carePlan, doctors).first),
    ...factsOf({
      [t('team.field.instructions')]: instructions,
      [t('team.teamThreshold')]: feverThreshold && t('team.orHigher', { reading: formatReading(feverThreshold) }),
    }),
  ]
}

export function doseChart(sources: Sources): PrintedDocument {
  const { range, now, plans, logs, carePlan } = sources
  const days = numbersFrom(0, daysBetween(range.from, range.to)).map(offset => addDays(range.from, offset))
  const weeks = [...groupBy(days, day => Math.floor(daysBetween(range.from, day) / DAYS_ACROSS)).values()]
  const rows = plans.flatMap(plan => doseRows(plan, logs, range)).filter(row => !isUnscheduled(row))
  const charted = new Set(rows.map(({ plan }) => plan))
  const resting = plans.filter(plan => !charted.has(plan) && !days.some(day => unscheduledLineOn(plan, day)))

  const gridsOf = (week: string[]): DocumentSection[] => {
    const grid = (name: 'doses' | 'asNeeded' | 'perWeek', items: DocumentItem[]) => ({
      heading: joinParts([t(`doseChart.grid.${name}`), weeks.length > 1 && describeRange(week)]),
      note: t(`doseChart.gridNote.${name}`),
      layout: 'grid' as const,
      columns: week.map(day => joinParts([formatDay(day, 'shortWeekday'), formatBriefDay(day, dayOf(now))], '\n')),
      items,
    })
    return [
      grid('doses', doseItems(rows, week)),
      ...(['perWeek', 'asNeeded'] as const).map(kind =>
        grid(
          kind,
          plans.flatMap(plan => unscheduledItems(plan, { kind, days: week, logs, now })),
        ),
      ),
    ]
  }

  const facts = factsOf({ ...identityFacts(carePlan), [t('team.field.allergies')]: describeAllergies(carePlan) })
  const sections: DocumentSection[] = [
    { heading: t('printouts.patient'), layout: 'facts', items: facts },
    ...weeks.flatMap(gridsOf),
    rowsSection(
      t('doseChart.noDose'),
      resting.map(plan => restingItem(plan, range)),
    ),
    rowsSection(t('doseChart.appointments'), appointmentItems(sources)),
    rowsSection(t('team.whoToCall'), callItems(sources), true),
  ]

  return {
    title: t('doseChart.title'),
    owner: carePlan.patientName,
    subtitle: describeRange(days),
    sections: plans.length > 0 ? sections : [],
    footnote: t('doseChart.footnote', { when: formatInstant(now) }),
  }
}
