import { Platform } from 'react-native'

export const IOS = Platform.OS === 'ios'

/** What the doubles share. A test sets how the phone and its user answer, then reads what happened. */
export const phone = {}

export function resetPhone() {
  Object.assign(phone, {
    appStateListeners: new Set(),
    crashes: [],
    reloads: 0,
    launchScreenShown: true,
    connected: true,
    diskFull: false,
    /** The disk fills part-way through a zip. */
    nearlyFull: false,
    storageFails: false,
    /** How many of the next tries to open the database throw. */
    failedOpenings: 0,
    screenLock: 'face',
    heldByOwner: true,
    values: new Map(),
    notBackedUp: new Set(),
    pickedTime: undefined,

    calendarAccess: 'authorized',
    calendarAnswer: 'authorized',
    calendarThrows: false,
    calendars: [
      { id: '1', title: 'Holidays', source: 'Subscribed', allowsModifications: false },
      { id: '2', title: 'Home', source: 'home@example.org', allowsModifications: true },
      { id: '3', title: 'Work', source: 'work@example.org', allowsModifications: true },
    ],
    events: [],
    lastEventId: 0,

    cameraAnswer: 'granted',
    cameraAllowed: false,
    hasCamera: true,
    chosenPhotos: [{ width: 4000, height: 3000, place: 'home' }],
    heldImages: 0,

    /** `done` or `cancelled`, for print, share and save dialogs. A save may also be `unwritable`. */
    dialogOutcome: 'done',
    printed: [],
    shared: [],
    savedFiles: [],
    filesDuringDialog: [],
    chosenFile: undefined,
    tellsFileSize: true,
  })
}

export function returnToApp() {
  for (const state of ['background', 'active']) {
    phone.appStateListeners.forEach(listener => listener(state))
  }
}

export function refuse(code, message = code) {
  throw Object.assign(new Error(message), { code })
}

/** An uncaught native exception. It fails the test even if JavaScript catches the rejection. */
export function crash(reason) {
  phone.crashes.push(reason)
  refuse(reason)
}

/** Methods that answer with promises. As on the way to native code, their arguments lose what is undefined. */
export function bridged(methods) {
  const call = (method, args) => Promise.resolve().then(() => method(...JSON.parse(JSON.stringify(args))))
  return Object.fromEntries(Object.entries(methods).map(([name, method]) => [name, (...args) => call(method, args)]))
}
