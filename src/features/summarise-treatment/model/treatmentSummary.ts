import {
  carePlan,
  describeAllergies,
  identityFacts,
  numberRows,
  numbersOf,
  planFacts,
  type CarePlan,
} from '@/entities/care-plan'
import { doctors, type Doctor } from '@/entities/doctor'
import { bookingFor, describeRepeat, dueDayOf, followUps, inDueOrder, type FollowUp } from '@/entities/follow-up'
import {
  describeLines,
  describeProgress,
  isStopped,
  milestonesOf,
  statusOn,
  type Milestone,
  type Plan,
} from '@/entities/medication'
import { t } from '@/shared/i18n'
import { formatDay, groupBy, joinParts, sortBy } from '@/shared/lib'
import { describeDated, factsOf, rowsSection, type DocumentItem, type PrintedDocument } from '@/shared/printing'
import { useAll, useSingle } from '@/shared/records'
import { useOnceShown } from '@/shared/ui'
import { treatmentHistory, useHistorySources, type HistorySources } from './history'

interface Sources extends HistorySources {
  carePlan: CarePlan
  followUps: readonly FollowUp[]
  doctors: readonly Doctor[]
}

const doctorName = (sources: Sources, doctorId?: string) => sources.doctors.find(({ id }) => id === doctorId)?.name

function medicationItem(plan: Plan, sources: Sources): DocumentItem {
  const { today } = sources
  const { name, purpose, doctorId } = plan.medication
  // The lines give a taper's steps, and the course gives its own delays.
  const milestones = milestonesOf(plan)
  const dated = (kinds: Milestone['kind'][]) =>
    milestones.flatMap(each => (kinds.includes(each.kind) ? describeDated(each, today) : []))
  return {
    title: name,
    lines: [
      joinParts(describeLines(plan, today), ' '),
      joinParts([
        purpose && t('printouts.purpose', { purpose }),
        doctorName(sources, doctorId),
        ...dated(['start', 'stop']),
      ]),
      ...dated(['dose', 'pause', 'resume', 'delay']),
      plan.timeline && statusOn(plan, today) === 'paused' && describeProgress(plan, today),
    ],
  }
}

function followUpItem(followUp: FollowUp, sources: Sources): DocumentItem {
  const { name, lastDone, doctorId, notes } = followUp
  const [due, booking] = [dueDayOf(followUp), bookingFor(followUp, sources.appointments)]
  const dates = [
    booking
      ? t('printouts.booked', { day: formatDay(booking.session.day) })
      : due && t(due < sources.today ? 'printouts.wasDue' : 'printouts.nextDue', { day: formatDay(due) }),
    lastDone && t('printouts.lastDone', { day: formatDay(lastDone) }),
  ]
  return { title: name, lines: [joinParts([describeRepeat(followUp), doctorName(sources, doctorId), ...dates]), notes] }
}

export function treatmentSummary(sources: Sources): PrintedDocument {
  const { carePlan: plan, today } = sources
  const { clinical, personal } = planFacts(plan)
  const byStatus = groupBy(
    sortBy(sources.plans, ({ startDay }) => startDay ?? 'undated'),
    each => statusOn(each, today),
  )
  const diagnosis = { [t('printouts.type')]: plan.diagnosis, ...clinical }

  const sections = [
    rowsSection(
      t('printouts.treatments'),
      treatmentHistory(sources).map(({ title, status, about, changes }) => ({
        title,
        lines: [status, about, ...changes],
      })),
    ),
    ...(['inUse', 'paused', 'planned', 'stopped'] as const).map(status =>
      rowsSection(
        t(`team.medications.${status}`),
        (byStatus.get(status) ?? []).map(each => medicationItem(each, sources)),
      ),
    ),
    rowsSection(t('team.inMyWords'), factsOf(personal)),
    rowsSection(
      t('printouts.followUps'),
      inDueOrder(sources.followUps).map(each => followUpItem(each, sources)),
    ),
    rowsSection(
      t('printouts.careTeam'),
      [
        ...sources.doctors.map(({ name, specialty, phone }) => ({
          title: name,
          lines: [joinParts([specialty, phone])],
        })),
        ...numberRows(plan, numbersOf(plan, []).team),
      ],
      true,
    ),
  ]
  const allergies = sources.plans.length > 0 && { [t('team.field.allergies')]: describeAllergies(plan) }

  return {
    title: t('printouts.treatmentSummary'),
    owner: plan.patientName,
    subtitle: t('printouts.asOf', { day: formatDay(today) }),
    sections: [
      { heading: t('printouts.patient'), layout: 'facts', items: factsOf(identityFacts(plan)) },
      rowsSection(t('team.field.diagnosis'), factsOf({ ...diagnosis, ...allergies })),
      ...sections,
    ],
    footnote: t('printouts.notARecord'),
  }
}

/** Gives the builder, so that the summary can be made in either language. Past medications come a frame later. */
export function useTreatmentSummary() {
  const reading = !useOnceShown()
  const sources = {
    ...useHistorySources(),
    carePlan: useSingle(carePlan),
    followUps: useAll(followUps),
    doctors: useAll(doctors),
  }
  const plans = sources.plans.filter(plan => !reading || plan.timeline !== undefined || !isStopped(plan, sources.today))
  return { build: () => treatmentSummary({ ...sources, plans }), reading }
}
