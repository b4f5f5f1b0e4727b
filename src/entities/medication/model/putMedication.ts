import { dayOf } from '@/shared/lib'
import type { Change, Records, Services } from '@/shared/records'
import { doseLog } from './doseLog'
import { medications, type Medication } from './medication'
import { withPastKept } from './pastCounts'
import { allPlans, planContextOf, planOf } from './plan'
import { recountFromLast } from './restarts'

export function hasLoggedDoses(records: Records, medicationId: string): boolean {
  return records.parentIds(doseLog).includes(medicationId)
}

/** The way to save any edit of a schedule: no past day gains an unmarked dose. */
export async function putMedication(
  { records, device }: Services,
  change: Change,
  edited: Medication,
): Promise<Medication> {
  const before = hasLoggedDoses(records, edited.id) && change.get(medications, edited.id)
  change.put(medications, edited)
  await recountFromLast(change, edited.id)
  const after = change.get(medications, edited.id) ?? edited
  const context = planContextOf(records)
  return before
    ? change.put(medications, withPastKept(planOf(before, context), planOf(after, context), dayOf(device.clock.now())))
    : after
}

/** The same promise for a change that moved a course or an appointment. Call it after those edits. */
export function keepPastDoses({ records, device }: Services, change: Change) {
  const context = planContextOf(change)
  const logged = new Set(records.parentIds(doseLog))
  for (const before of allPlans(records).filter(({ id }) => logged.has(id))) {
    const kept = withPastKept(before, planOf(before.medication, context), dayOf(device.clock.now()))
    if (kept !== before.medication) {
      change.patch(medications, before.id, { pastCounts: kept.pastCounts })
    }
  }
}
