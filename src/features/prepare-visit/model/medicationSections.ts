import {
  countDoses,
  describeDosing,
  describeProgress,
  doseRows,
  isStopped,
  milestonesOf,
  statusOn,
  type DoseRow,
  type LoggedDose,
  type Plan,
} from '@/entities/medication'
import { t } from '@/shared/i18n'
import { dayOf, formatDay, groupBy, isoOf, joinParts, type DayRange } from '@/shared/lib'
import { describeDated, rowsSection, type DocumentItem, type DocumentSection } from '@/shared/printing'

export interface MedicationSources {
  range: DayRange
  now: number
  plans: readonly Plan[]
  /** Those of the range, oldest first. */
  doses: readonly LoggedDose[]
}

/** Doses that answer no planned one: as needed, or extra. */
function describeUse(rows: readonly DoseRow[]): string | undefined {
  const days = [...groupBy(rows, ({ day }) => day)]
  const most = Math.max(...days.map(([, doses]) => doses.length))
  return days.length > 1
    ? t('printouts.use', { doses: rows.length, days: days.length, most })
    : days.map(([day]) => t('printouts.useOnOneDay', { count: rows.length, day: formatDay(day) }))[0]
}

function describeDoses(rows: readonly DoseRow[], now: number): string {
  const counts = countDoses(
    rows.filter(({ slot }) => slot),
    now,
  )
  const use = describeUse(rows.filter(({ slot, logged }) => !slot && logged?.taken && logged.taken.at <= isoOf(now)))
  return counts.taken + counts.skipped + counts.unmarked > 0
    ? joinParts([t('printouts.doseCounts', counts), use && t('printouts.besides', { use })])
    : (use ?? '')
}

/** What was taken or due in the period, at the dose that it had then. */
export function medicationSections({ range, now, plans, doses }: MedicationSources): DocumentSection[] {
  const today = dayOf(now)
  const isCurrent = range.to === today
  const byMedication = groupBy(doses, ({ medicationId }) => medicationId)
  const all = plans.map(plan => {
    const rows = doseRows(plan, byMedication.get(plan.id) ?? [], range)
    // A dose from before the medication was entered could not have been marked.
    const markable = rows.filter(({ logged, day }) => logged ?? day >= plan.medication.addedOn)
    const earlier =
      markable.length < rows.length && t('printouts.enteredOn', { day: formatDay(plan.medication.addedOn) })
    return { plan, summary: joinParts([describeDoses(markable, now), earlier]) }
  })

  function itemOf({ plan, summary }: (typeof all)[number]): DocumentItem {
    // Up to today, so that an earlier period's dose is not read as the present one.
    const milestones = milestonesOf(plan, { from: range.from, to: today })
    const dated = (isStart: boolean) =>
      milestones.flatMap(each => ((each.kind === 'start') === isStart ? describeDated(each, today) : []))
    const progress = isCurrent && !isStopped(plan, today) && describeProgress(plan, today)
    return {
      title: plan.medication.name,
      lines: [
        joinParts([describeDosing(plan, range.to), progress]),
        joinParts([summary, ...dated(true)]),
        ...dated(false),
      ],
    }
  }
  const idle = all.filter(({ plan, summary }) => !summary && ['inUse', 'paused'].includes(statusOn(plan, today)))

  return [
    rowsSection(t('printouts.medications'), all.filter(({ summary }) => summary).map(itemOf)),
    rowsSection(t('printouts.notTaken'), isCurrent ? idle.map(itemOf) : []),
  ]
}
