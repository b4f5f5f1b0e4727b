import { useMemo } from 'react'
import { addDays, sortBy, type DayRange } from '@/shared/lib'
import { cycleOf, isStopped, useMedications, type Medication } from './medication'
import { amountOn, cycleStart, dosesBetween } from './schedule'
import { describeChange, formatAmount } from './words'

interface Milestone {
  day: string
  text: string
}

const within = (milestones: Milestone[], { from, to }: DayRange) =>
  sortBy(milestones, ({ day }) => day).filter(({ day }) => day >= from && day <= to)

/** The start, changes and stop that fall in a range, oldest first. */
export function milestonesOf(medication: Medication, range: DayRange): Milestone[] {
  const { startDate, stopDate, changes } = medication
  const on = (day: string | undefined, text: string) => (day ? [{ day, text }] : [])
  const changed = changes.flatMap(change => {
    if (change.kind === 'pause') {
      return [...on(change.from, 'paused'), ...on(change.until, 'resumed')]
    }
    const before =
      change.kind === 'dose' ? ` (was ${formatAmount(amountOn(medication, addDays(change.from, -1)))})` : ''
    return on(change.from, describeChange(change, medication) + before)
  })
  const beforeStop = changed.filter(({ day }) => !isStopped(medication, day))
  return within([...on(startDate, 'started'), ...beforeStop, ...on(stopDate, 'stopped')], range)
}

function cycleStartsOf(medication: Medication, range: DayRange): Milestone[] {
  const rhythm = cycleOf(medication)
  // A cycle that starts in the range may have its first dose after it.
  const doses = rhythm ? dosesBetween(medication, { ...range, to: addDays(range.to, rhythm.length) }) : []
  return [...new Set(doses.map(({ cycle }) => cycle))].map(cycle => ({
    day: cycleStart(medication, cycle),
    text: `cycle ${cycle} began`,
  }))
}

/** The medication layer of a chart. */
export function useMilestoneLayer() {
  const all = useMedications()
  return useMemo(
    () => ({
      label: 'Show medication changes',
      hint: 'Dashed lines mark these dates. They do not show what caused a change.',
      available: all.length > 0,
      within: (range: DayRange) =>
        within(
          all.flatMap(medication =>
            [...milestonesOf(medication, range), ...cycleStartsOf(medication, range)].map(({ day, text }) => ({
              day,
              text: `${medication.name}: ${text}`,
            })),
          ),
          range,
        ),
    }),
    [all],
  )
}
