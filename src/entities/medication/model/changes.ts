import { dayNumberOf, daysBetween, numbersFrom, sortBy } from '@/shared/lib'
import { isStopped, type Amount, type Medication, type MedicationChange, type Regimen } from './medication'
import { canBeDelayed, cycleStart, rhythmOf } from './schedule'

const CYCLES_OFFERED = 8

export function withChange<T extends Regimen>(regimen: T, change: MedicationChange): T {
  const replaces = (other: MedicationChange) =>
    change.kind === 'dose' && other.kind === 'dose' && other.from === change.from
  return {
    ...regimen,
    changes: sortBy([...regimen.changes.filter(other => !replaces(other)), change], ({ from }) => from),
  }
}

/** Corrects the dose that applies today, and leaves earlier and later doses as they are. */
export function withCorrectedDose(
  { changes, ...first }: Amount & Pick<Regimen, 'changes'>,
  amount: Amount,
  today: string,
): Amount & Pick<Regimen, 'changes'> {
  const current = changes.findLast(({ kind, from }) => kind === 'dose' && from <= today)
  const { doseAmount, doseUnit, otherUnit } = current ? first : amount
  return {
    doseAmount,
    doseUnit,
    otherUnit,
    changes: changes.map(change => (change === current ? { ...change, ...amount } : change)),
  }
}

/** The pause that is on now, or else the next one. */
export function pauseToEnd({ changes }: Regimen, today: string) {
  return changes.filter(change => change.kind === 'pause').find(({ until }) => !until || until > today)
}

/** Started, and neither paused nor stopped. */
export function isInUse(regimen: Regimen, today: string): boolean {
  const pause = pauseToEnd(regimen, today)
  return (regimen.startDate ?? today) <= today && !isStopped(regimen, today) && !(pause && pause.from <= today)
}

/** Ends every pause that covers the day. */
export function resumed<T extends Regimen>(regimen: T, day: string, today: string): T {
  const ending = pauseToEnd(regimen, today)
  const ends = (change: MedicationChange) =>
    change === ending || (change.kind === 'pause' && change.from <= day && (!change.until || change.until > day))
  const changes = regimen.changes
    .filter(change => !ends(change) || change.from < day)
    .map(change => (ends(change) ? { ...change, until: day } : change))
  return { ...regimen, changes }
}

/** The cycle under way on a day, and those after it. */
export function cyclesToDelay(regimen: Regimen, day: string): { cycle: number; start: string }[] {
  const rhythm = rhythmOf(regimen)
  if (!rhythm || !canBeDelayed(regimen)) {
    return []
  }
  let current = Math.max(1, Math.floor((dayNumberOf(day) - rhythm.origin) / rhythm.length) + 1)
  while (current > 1 && cycleStart(regimen, current) > day) {
    current--
  }
  return numbersFrom(current, current + CYCLES_OFFERED - 1)
    .map(cycle => ({ cycle, start: cycleStart(regimen, cycle) }))
    .filter(({ cycle, start }) => cycle <= (rhythm.cycles ?? Infinity) && !isStopped(regimen, start))
}

/** Other medications on a cycle of the same length, each with its cycle that starts nearest to `start`. */
export function companionsOf(medication: Medication, all: readonly Medication[], start: string) {
  const length = rhythmOf(medication)?.length ?? 0
  const distance = (other: { start: string }) => Math.abs(daysBetween(start, other.start))
  return all
    .filter(other => other.id !== medication.id && !isStopped(other, start) && rhythmOf(other)?.length === length)
    .flatMap(other =>
      sortBy(cyclesToDelay(other, start), distance)
        .slice(0, 1)
        .filter(nearest => distance(nearest) < length)
        .map(nearest => ({ medication: other, ...nearest })),
    )
}
