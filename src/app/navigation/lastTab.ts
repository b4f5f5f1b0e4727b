import * as z from 'zod'
import { defineSingle, type Records } from '@/shared/records'
import { TABS, type TabParams } from '@/shared/routes'

/** The tab that the app reopens on. */
export const lastTab = defineSingle({
  key: 'lastTab',
  label: 'shell.settingsRecords',
  scope: 'device',
  version: 1,
  schema: z.object({ id: z.literal('tab'), name: z.enum(TABS) }),
  initial: { id: 'tab', name: 'Guides' },
})

export function rememberTab(records: Records, name: keyof TabParams) {
  if (records.single(lastTab).name !== name) {
    // Not worth a notice when storage is full.
    records.change(change => change.patchSingle(lastTab, { name })).catch(() => undefined)
  }
}
