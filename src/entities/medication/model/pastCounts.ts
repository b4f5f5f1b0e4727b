import { addDays, groupBy } from '@/shared/lib'
import type { Medication } from './medication'
import type { Plan } from './plan'
import { dosesBetween } from './schedule'

const daysAndTimes = ({ lines }: Plan) =>
  JSON.stringify(lines.map(({ slots }) => slots.map(({ time, runs }) => [time, runs])))

/** The edited medication, such that no day before today has more unmarked doses than it had. */
export function withPastKept(before: Plan, after: Plan, today: string): Medication {
  const { medication } = after
  if (daysAndTimes(before) === daysAndTimes(after)) {
    return medication
  }
  const past = { from: '1900-01-01', to: addDays(today, -1) }
  const [had, has] = [before, after].map(plan => groupBy(dosesBetween(plan, past), ({ day }) => day))
  const pastCounts: NonNullable<Medication['pastCounts']> = []
  let open: (typeof pastCounts)[number] | undefined

  for (const [day, now] of has ?? []) {
    const then = had?.get(day) ?? []
    const limit = before.medication.pastCounts?.find(({ from, to }) => from <= day && day <= to)?.doses
    const doses = Math.min(limit ?? Infinity, then.length, now.length)
    if (open?.doses === doses) {
      open.to = day
    } else if (limit !== undefined || now.some(({ time }, index) => !then[index] || then[index].time !== time)) {
      open = { from: day, to: day, doses }
      pastCounts.push(open)
    } else {
      open = undefined
    }
  }
  return { ...medication, pastCounts: pastCounts.length > 0 ? pastCounts : undefined }
}
