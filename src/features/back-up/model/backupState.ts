import * as z from 'zod'
import { isoOf, stored } from '@/shared/lib'
import { defineSingle, type Services } from '@/shared/records'

export const backupState = defineSingle({
  key: 'backupState',
  label: 'backup.stateRecords',
  scope: 'device',
  version: 1,
  schema: z.object({
    id: z.literal('backup'),
    lastSavedAt: stored.instant.optional(),
    /** The time of the oldest change that no backup holds. */
    unbackedSince: stored.instant.optional(),
  }),
  initial: { id: 'backup' },
})

export function watchForUnbackedRecords({ records, device }: Services) {
  return records.status.subscribe(({ edits }, before) => {
    if (edits > before.edits && !records.single(backupState).unbackedSince) {
      const unbackedSince = isoOf(device.clock.now())
      records.change(change => change.patchSingle(backupState, { unbackedSince })).catch(() => undefined)
    }
  })
}
