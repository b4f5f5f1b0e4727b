import { doseLog, linesOn, type Amount, type DoseRow, type LoggedDose, type Plan } from '@/entities/medication'
import { dayOf, newId, stampAt } from '@/shared/lib'
import type { Change, Records } from '@/shared/records'

export type Outcome = { takenAt: string } | 'skipped' | 'unmarked'

/** A row for a dose that no schedule asked for. */
export function unscheduledRow(medication: Plan, day: string): DoseRow {
  return {
    id: newId(),
    plan: medication,
    day,
    slot: undefined,
    amount: linesOn(medication, day)[0]?.slots[0]?.amount as Amount,
  }
}

function replace(change: Change, before: LoggedDose | undefined, after: LoggedDose | undefined) {
  if (after) {
    change.put(doseLog, after)
  } else if (before) {
    change.remove(doseLog, before)
  }
}

/** Saves what happened to a dose, and gives the way to undo it. */
export async function markDose(
  records: Records,
  { id, amount, plan: medication, day, slot: dose, logged: mark }: DoseRow,
  outcome: Outcome,
) {
  const slot = dose
  const takenAt = typeof outcome === 'object' ? outcome.takenAt : undefined
  const countsFor = slot || !takenAt ? day : dayOf(takenAt)
  const next =
    outcome === 'unmarked'
      ? undefined
      : {
          id,
          medicationId: medication.id,
          day: countsFor,
          answers: slot,
          amount,
          taken: takenAt ? stampAt(takenAt) : undefined,
        }

  await records.change(change => replace(change, mark, next))
  return () => records.change(change => replace(change, next, mark))
}
