import { bridged, IOS, phone } from './phone'

/** expo-local-authentication. A refusal resolves, and "enrolled" leaves out a passcode. */
export const lockModule = bridged({
  isEnrolledAsync: () => phone.screenLock === 'face',
  getEnrolledLevelAsync: () => ({ none: 0, passcode: 1, face: 3 })[phone.screenLock],
  authenticateAsync({ disableDeviceFallback }) {
    if (phone.screenLock === 'none' || (disableDeviceFallback && phone.screenLock === 'passcode')) {
      return { success: false, error: IOS && phone.screenLock === 'none' ? 'passcode_not_set' : 'not_enrolled' }
    }
    return phone.heldByOwner ? { success: true } : { success: false, error: 'user_cancel' }
  },
})
