import { readFileSync } from 'node:fs'

const has = (path, pattern) => pattern.test(readFileSync(`node_modules/${path}`, 'utf8'))

const CALENDAR_JAVA = 'react-native-calendar-events/android/src/main/java/com/calendarevents/RNCalendarEvents.java'
const STORAGE_JAVA =
  '@react-native-async-storage/async-storage/android/src/main/java/com/reactnativecommunity/asyncstorage'
const WEB_VIEW_JAVA =
  'react-native-webview/android/src/main/java/com/reactnativecommunity/webview/RNCWebViewClient.java'

/** Faults that only a patch can mend. A double has each for as long as the installed native source does. */
export const unpatched = {
  listsHiddenCalendars: () => !has(CALENDAR_JAVA, /Calendars\.VISIBLE \+ " = 1"/),
  leaksCursors: () => has(CALENDAR_JAVA, /serializeAttendeeCalendar\(cursor\);\s+cursor\.close/),
  threadsCatchNothing: () => has(CALENDAR_JAVA, /run\(\) \{\s+Writable\w+ \w+ = findEvent/),
  forgetsGrant: () => !has('react-native-calendar-events/ios/RNCalendarEvents.m', /grantedSinceLaunch = YES/),
  deletesDatabase: () => has(`${STORAGE_JAVA}/ReactDatabaseSupplier.java`, /tries > 0\) \{\s+deleteDatabase/),
  loadsUnansweredLink: () => has(WEB_VIEW_JAVA, /removeLock\(lockIdentifier\);\s+return false/),
}
