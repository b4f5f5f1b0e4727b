import { amountOn, doseMarks, type DoseMark, type DoseRow, type Medication } from '@/entities/medication'
import { dayOf, newId } from '@/shared/lib'
import type { Change, Records } from '@/shared/records'

export type Outcome = { takenAt: string } | 'skipped' | 'unmarked'

/** A row for a dose that no schedule asked for. */
export function unscheduledRow(medication: Medication, day: string): DoseRow {
  return { id: newId(), medication, day, amount: amountOn(medication, day) }
}

function replace(change: Change, before: DoseMark | undefined, after: DoseMark | undefined) {
  if (after) {
    change.put(doseMarks, after)
  } else if (before) {
    change.remove(doseMarks, before)
  }
}

/** Saves what happened to a dose, and gives the way to undo it. */
export async function markDose(records: Records, { id, medication, day, dose, mark }: DoseRow, outcome: Outcome) {
  const slot = mark ? mark.slot : dose?.slot
  const takenAt = typeof outcome === 'object' ? outcome.takenAt : undefined
  const countsFor = slot || !takenAt ? day : dayOf(takenAt)
  const next = outcome === 'unmarked' ? undefined : { id, medicationId: medication.id, day: countsFor, slot, takenAt }

  await records.change(change => replace(change, mark, next))
  return () => records.change(change => replace(change, next, mark))
}
