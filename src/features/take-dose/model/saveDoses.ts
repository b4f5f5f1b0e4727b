import {
  doseLog,
  linesOn,
  prescriptionOn,
  recountFromLast,
  unscheduledLineOn,
  type Amount,
  type DoseRow,
  type LoggedDose,
  type Plan,
} from '@/entities/medication'
import { newId, stampAt, stampDay, type Stamp } from '@/shared/lib'
import type { Change, Services } from '@/shared/records'

/** A logged dose as it was and as it is to be. Either may be missing. */
interface DoseEdit {
  before?: LoggedDose
  after?: LoggedDose
}

/** What was taken, and when. */
interface Intake {
  amount: Amount
  taken: Stamp
}

/** A row for a dose that no schedule asked for. It answers no planned dose. */
export function extraRow(plan: Plan, day: string): DoseRow {
  const line = (unscheduledLineOn(plan, day) ?? linesOn(plan, day)[0])?.line ?? prescriptionOn(plan, day).lines[0]
  return { id: newId(), plan, day, slot: undefined, amount: line?.doses[0]?.amount as Amount }
}

const recordOf = ({ id, plan, day, slot, amount, logged }: DoseRow): LoggedDose =>
  logged ?? { id, medicationId: plan.id, day, answers: slot, amount }

export function asTaken(row: DoseRow, { amount, taken }: Intake) {
  return { before: row.logged, after: { ...recordOf(row), day: row.slot ? row.day : stampDay(taken), amount, taken } }
}

export function asSkipped(row: DoseRow): DoseEdit {
  return { before: row.logged, after: { ...recordOf(row), taken: undefined } }
}

export const asUnmarked = ({ logged }: DoseRow): DoseEdit => ({ before: logged })

async function apply(change: Change, edits: readonly DoseEdit[]) {
  for (const { before, after } of edits) {
    if (after) {
      change.put(doseLog, after)
    } else if (before) {
      change.remove(doseLog, before)
    }
  }
  for (const id of new Set(edits.flatMap(({ before, after }) => (after ?? before)?.medicationId ?? []))) {
    await recountFromLast(change, id)
  }
}

function undoOf({ records }: Services, edits: readonly DoseEdit[]) {
  const reversed = edits.map(({ before, after }) => ({ before: after, after: before }))
  return () => records.change(change => apply(change, reversed))
}

/** Saves the edits as one change, and gives the way to undo them all. */
export async function saveDoses(services: Services, edits: readonly DoseEdit[]) {
  await services.records.change(change => apply(change, edits))
  return undoOf(services, edits)
}

/** False for a dose that is answered, and for a range, whose amount only the user knows. */
export const needsOnlyATick = ({ logged, amount }: DoseRow) => !logged && !amount.upTo

/** Logs those of the rows that need only a tick. An answer given since the rows were drawn stands. */
export async function logAsTaken(services: Services, rows: readonly DoseRow[], at = services.device.clock.now()) {
  const editOf = (row: DoseRow) => asTaken(row, { amount: row.amount, taken: stampAt(at) })
  const logged = await services.records.change(async change => {
    const open = rows.filter(row => needsOnlyATick(row) && !change.get(doseLog, row.id))
    await apply(change, open.map(editOf))
    return open
  })
  return { logged, undo: undoOf(services, logged.map(editOf)) }
}
