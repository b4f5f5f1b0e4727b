import { lastDoseDay, statusOn, type DoseRow, type Plan } from '@/entities/medication'
import { addDays } from '@/shared/lib'
import { firstDays } from '@/shared/recurrence'

const DAYS_IN_VIEW = 30
const FEW_A_WEEK = 3

const noneInARow = (days: readonly number[]) => days.every(day => !days.includes(day + 1))

function hasDaysBetween({ line: { days, end }, slots }: Plan['lines'][number]): boolean {
  switch (days.kind) {
    case 'interval':
      return days.every > 1 || (end?.kind === 'times' && end.count === 1)
    case 'hours':
      return days.every > 24
    case 'weekdays':
      return days.weekdays.length <= FEW_A_WEEK
    case 'cycle':
      return noneInARow(days.cycleDays)
    case 'sessions':
      return noneInARow(firstDays(slots[0]?.runs ?? [], 7))
    default:
      return days.kind === 'months'
  }
}

function infrequentLines({ lines }: Plan) {
  return lines.filter(dated => {
    // Lines that share out the week, each with its own amount, make a daily medication.
    const weekdays = lines.flatMap(({ line: { days }, from, until }) =>
      days.kind === 'weekdays' && from < dated.until && dated.from < until ? days.weekdays : [],
    )
    return hasDaysBetween(dated) && new Set(weekdays).size < 7
  })
}

/** A patch, a weekly tablet or an infusion: the next one does not come tomorrow. */
export function isInfrequent({ plan, planned }: DoseRow): boolean {
  return infrequentLines(plan).some(({ line }) => line === planned?.line)
}

export const hasInfrequentDoses = (plan: Plan) => infrequentLines(plan).length > 0

/**
 * The first day whose unanswered infrequent doses are still shown: a month's worth, and the latest however old.
 * None is shown for a medication that was paused or cut short, since that could prompt a dose.
 */
export function inViewFrom(plan: Plan, today: string): string | undefined {
  const { medication, timeline, stopDay } = plan
  const status = statusOn(plan, today)
  const ranItsCourse = status === 'stopped' && stopDay !== medication.stopDate && !timeline?.course.finished
  if (!hasInfrequentDoses(plan) || !(status === 'inUse' || ranItsCourse)) {
    return undefined
  }
  const recent = [medication.addedOn, addDays(today, -DAYS_IN_VIEW)].sort()[1]
  return [recent, ranItsCourse ? undefined : lastDoseDay(plan, addDays(today, -1))].sort()[0]
}
