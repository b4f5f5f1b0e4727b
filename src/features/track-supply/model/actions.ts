import type { Plan } from '@/entities/medication'
import { readDosesUsed, supplies, usedSince, type Supply } from '@/entities/supply'
import { DAY, isoOf } from '@/shared/lib'
import type { Services } from '@/shared/records'

/** A refill settles doses older than this into the count, so that years of them are never read. */
const OPEN_TO_CORRECTION = 30 * DAY

/** Without a count, the one that is running goes on. */
export type SupplyForm = Pick<Supply, 'unit' | 'strength' | 'noticeDays' | 'noticeCount'> & { count?: number }

export function saveSupply({ records, device }: Services, id: string, { count, ...fields }: SupplyForm) {
  return records.change(change =>
    count === undefined
      ? change.patch(supplies, id, fields)
      : change.put(supplies, { ...change.get(supplies, id), ...fields, id, count, since: isoOf(device.clock.now()) }),
  )
}

export async function refill({ records, device }: Services, plan: Plan, added: number) {
  const logs = await readDosesUsed(records, plan)
  return records.change(change => {
    const supply = change.get(supplies, plan.id)
    if (!supply) {
      return undefined
    }
    const left = Math.max(0, supply.count - usedSince(supply, logs))
    const since = isoOf(Math.max(Date.parse(supply.since), device.clock.now() - OPEN_TO_CORRECTION))
    const count = left + added + usedSince({ ...supply, since }, logs)
    return change.put(supplies, { ...supply, count, since, lastRefill: added })
  })
}

export function stopCounting({ records }: Services, supply: Supply) {
  return records.remove(supplies, supply)
}
