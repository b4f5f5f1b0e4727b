import * as z from 'zod'
import { useStore } from 'zustand'
import { defineSingle, useRecords, useSingle } from '@/shared/records'

export const appLock = defineSingle({
  key: 'appLock',
  label: 'shell.settingsRecords',
  scope: 'device',
  version: 1,
  schema: z.object({
    id: z.literal('lock'),
    on: z.boolean(),
    /** Whether the emergency card can be opened while the app is locked. */
    showsCard: z.boolean(),
  }),
  initial: { id: 'lock', on: false, showsCard: false },
})

/** A choice that cannot be read counts as on, so that damage never opens the app to others. */
export function useLockIsOn(): boolean {
  const unreadable = useStore(useRecords().status, ({ damage }) => damage.some(({ key }) => key === appLock.key))
  return useSingle(appLock).on || unreadable
}
