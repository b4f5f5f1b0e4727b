export { builtInNames } from './builtInNames'
export { dayOfEntry, ENTRY_NOTES_LIMIT, entryFields, happenedBy, stamped, stampOf, type Entry } from './entry'
export { entryRules, entryValues, type EntryValues } from './entryForm'
export { useLatest } from './useLatest'
