import { randomBytes } from 'node:crypto'
import { DeviceEventEmitter } from 'react-native'
import { unpatched } from './patches'
import { bridged, IOS, phone } from './phone'

const ANDROID_ROW_LIMIT = 2 * 1024 * 1024

/** Android tries twice. */
function openDatabase() {
  const failures = IOS ? 0 : Math.min(2, phone.failedOpenings)
  phone.failedOpenings -= failures
  if (failures > 0 && unpatched.deletesDatabase()) {
    phone.values.clear()
  }
  return failures < 2
}

const storageModule = {
  getAllKeys: respond =>
    openDatabase() ? respond(null, [...phone.values.keys()]) : respond({ message: 'Database Error' }),
  multiGet([key], respond) {
    const value = phone.values.get(key) ?? null
    const tooBig = !IOS && Buffer.byteLength(value ?? '') > ANDROID_ROW_LIMIT
    return tooBig ? respond({ message: 'Row too big to fit into CursorWindow' }) : respond(null, [[key, value]])
  },
  multiSet([[key, value]], respond) {
    if (phone.storageFails) {
      return respond(
        IOS
          ? [{ message: 'Failed to write value.Error Domain=NSCocoaErrorDomain Code=513' }]
          : { message: 'disk I/O error' },
      )
    }
    if (phone.diskFull) {
      return respond(
        IOS
          ? [{ message: 'Failed to write value.Error Domain=NSCocoaErrorDomain Code=640' }]
          : { message: 'database or disk is full' },
      )
    }
    phone.values.set(key, value)
    respond(null)
  },
  multiRemove([key], respond) {
    phone.values.delete(key)
    respond(null)
  },
}

// Only Android says whether the internet can be reached. On iOS the library goes and asks Google.
const networkState = () => ({
  type: phone.connected ? 'wifi' : 'none',
  isConnected: phone.connected,
  ...(!IOS && { isInternetReachable: phone.connected }),
})

export function setConnected(connected) {
  phone.connected = connected
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', networkState())
}

const dateDialogModule = bridged({
  open: () =>
    phone.pickedTime ? { action: 'dateSetAction', timestamp: phone.pickedTime } : { action: 'dismissedAction' },
})

export const systemModules = {
  RNBootSplash: bridged({ hide: () => (phone.launchScreenShown = false) }),
  RNCAsyncStorage: storageModule,
  RNCDatePicker: dateDialogModule,
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
  RNCNetInfo: bridged({ configure() {}, getCurrentState: networkState }),
  RNCTimePicker: dateDialogModule,
  RNCWebViewModule: { shouldStartLoadWithLockIdentifier: jest.fn() },
  RNGetRandomValues: { getRandomBase64: length => randomBytes(length).toString('base64') },
}
