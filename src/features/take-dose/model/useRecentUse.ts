import { doseLog, linesOn, type Plan } from '@/entities/medication'
import { addDays, countOf, DAY, dayOf, formatNearInstant, instantAt, isoOf } from '@/shared/lib'
import { useLog } from '@/shared/records'

/** When a medication with no set days was last taken, and how often lately, in words. */
export function useRecentUse(plan: Plan, now: number) {
  const { id } = plan
  const days = linesOn(plan, dayOf(now))[0]?.line.days
  const today = dayOf(now)
  const weekStart = addDays(today, -6)
  const lastDay = useLog(doseLog, { parentIds: [id], newest: 1 })?.[0]?.day ?? today
  const marks = useLog(doseLog, { parentIds: [id], from: lastDay < weekStart ? lastDay : weekStart })
  const taken = (marks ?? []).flatMap(({ taken: stamp }) => stamp?.at ?? []).sort()
  const last = taken.at(-1)
  const since = (instant: number) => taken.filter(takenAt => takenAt >= isoOf(instant)).length

  // A rolling week: a calendar week would show Sunday's weekly dose as untaken on Monday.
  const count =
    days?.kind === 'perWeek'
      ? `${since(instantAt(weekStart))} of ${days.count} taken in the last 7 days`
      : `${countOf(since(now - DAY), 'dose')} in the last 24 hours`

  // Blank lines hold the card's height while the marks are read.
  const lastTaken = last ? `Last taken: ${formatNearInstant(last, today)}` : 'No dose logged yet'
  return marks ? { last: lastTaken, count } : { last: ' ', count: ' ' }
}
