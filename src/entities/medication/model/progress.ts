import { daysBetween, formatDay, joinParts } from '@/shared/lib'
import { pauseToEnd } from './changes'
import { cycleOf, isStopped, type Regimen } from './medication'
import { dosesBetween, lastDoseDay, nextDoseDay, rhythmOf } from './schedule'

const DAYS_WITHOUT_YEAR = 180

/** Where the user is in the schedule today. Nothing when there is nothing to add to the dose and frequency. */
export function describeProgress(regimen: Regimen, today: string): string | undefined {
  const { startDate, stopDate } = regimen
  const named = (day: string) => formatDay(day, daysBetween(today, day) > DAYS_WITHOUT_YEAR ? 'full' : 'long')
  const pause = pauseToEnd(regimen, today)

  if (stopDate && isStopped(regimen, today)) {
    return `Stopped ${formatDay(stopDate)}`
  }
  if (pause && pause.from <= today) {
    return pause.until ? `Paused. Resumes ${named(pause.until)}` : 'Paused'
  }

  const next = nextDoseDay(regimen, today)
  if (startDate && startDate > today) {
    return `Starts ${named(next ?? startDate)}`
  }
  if (!rhythmOf(regimen)) {
    return undefined
  }

  const inCycles = cycleOf(regimen) !== undefined
  const [dose] = dosesBetween(regimen, { from: today, to: today })
  if (dose) {
    return inCycles ? `Cycle ${dose.cycle}, day ${dose.cycleDay}` : undefined
  }
  const last = lastDoseDay(regimen, today)
  return next
    ? joinParts([inCycles && 'Rest days', `Next dose ${named(next)}`], '. ')
    : joinParts(['No more doses scheduled', last && `The last was ${formatDay(last)}`], '. ')
}
