const { AppState, NativeModules } = require('react-native')
const { calendarModule } = require('./doubles/calendar')
const { documentPickerModule, printModule, shareModule } = require('./doubles/documents')
const { fileModule, installApp, uninstallApp } = require('./doubles/files')
const { localeModule } = require('./doubles/locale')
const { lockModule } = require('./doubles/lock')
const { notificationModule } = require('./doubles/notifications')
const { phone, resetPhone } = require('./doubles/phone')
const { imageManipulatorModule, imagePickerModule, permissionsModule } = require('./doubles/photos')
const { systemModules } = require('./doubles/system')
const { zipModule } = require('./doubles/zip')

// Only the native halves are replaced, so each library's own JavaScript runs.
const nativeModules = {
  ...systemModules,
  ImagePicker: imagePickerModule,
  NotifeeApiModule: notificationModule,
  RNCalendarEvents: calendarModule,
  RNDocumentPicker: documentPickerModule,
  RNFSManager: fileModule,
  RNLocalize: localeModule,
  RNPermissions: permissionsModule,
  RNShare: shareModule,
  RNZipArchive: zipModule,
}
for (const [name, module] of Object.entries(nativeModules)) {
  const value = { addListener() {}, removeListeners() {}, getConstants: () => ({}), ...module }
  Object.defineProperty(NativeModules, name, { configurable: true, value })
}
Object.assign(globalThis.expo.modules, {
  ExpoImageManipulator: imageManipulatorModule,
  ExpoLocalAuthentication: lockModule,
  ExpoPrint: printModule,
})
globalThis.expo.reloadAppAsync = () => phone.reloads++

// Without it, the random source takes Jest for a remote debugger and skips its native module.
globalThis.nativeCallSyncHook = () => undefined

// Node has these and Hermes does not, so code that leans on one fails here as it would on a phone.
delete globalThis.crypto
delete Array.prototype.toSorted
delete Object.groupBy
for (const name of ['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter']) {
  Reflect.deleteProperty(Intl, name)
}

AppState.addEventListener = (_, listener) => {
  phone.appStateListeners.add(listener)
  return { remove: () => phone.appStateListeners.delete(listener) }
}

// The phone's clock ticks for as long as the app runs, which here is one test.
const ticks = []
const { setInterval: startTicking } = globalThis
globalThis.setInterval = (...args) => {
  ticks.push(startTicking(...args))
  return ticks.at(-1)
}
afterEach(() => ticks.splice(0).forEach(timer => clearInterval(timer)))

beforeEach(() => {
  AppState.currentState = 'active'
  resetPhone()
  installApp()
})
afterEach(() => expect(phone.crashes).toEqual([]))
afterAll(uninstallApp)
