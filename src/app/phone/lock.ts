import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication'
import type { LockPort } from '@/shared/device'
import { setFlag } from './flags'

export const lock: LockPort = {
  // `isEnrolledAsync` counts only faces and fingerprints, and would shut out a phone with just a passcode.
  isAvailable: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,

  confirm: async ({ prompt, cancel }) =>
    (await authenticateAsync({ promptMessage: prompt, cancelLabel: cancel, requireConfirmation: false })).success,

  // MainActivity.kt looks for this flag.
  hideFromSwitcher: hidden => setFlag('hidden-in-switcher', hidden),
}
