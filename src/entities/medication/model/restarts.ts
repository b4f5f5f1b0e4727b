import { dayNumberOf, sortBy, stampDay } from '@/shared/lib'
import type { Change } from '@/shared/records'
import { doseLog } from './doseLog'
import { medications } from './medication'

/** Call in any change to a medication's logged doses or lines, so that a patch counts from the last one taken. */
export async function recountFromLast(change: Change, medicationId: string) {
  const counted = (change.get(medications, medicationId)?.prescriptions ?? [])
    .flatMap(({ lines }) => lines)
    .flatMap(({ days }) => ('fromLast' in days && days.fromLast ? days : []))
  if (counted.length === 0) {
    return
  }
  const taken = (await change.readAll(doseLog, medicationId)).flatMap(logged =>
    logged.taken ? { after: logged.day, taken: stampDay(logged.taken) } : [],
  )
  // One taken on its day, and in step with the one before, moves nothing and need not be kept.
  const restarts = sortBy(taken, ({ after }) => after).filter((restart, index, all) => {
    const gap = dayNumberOf(restart.taken) - dayNumberOf(all[index - 1]?.taken ?? '')
    return restart.after !== restart.taken || counted.some(({ kind, every }) => kind === 'months' || gap % every !== 0)
  })
  change.patch(medications, medicationId, { restarts })
}
