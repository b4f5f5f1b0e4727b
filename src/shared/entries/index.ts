export { builtInNames } from './builtInNames'
export { dayOfEntry, ENTRY_NOTES_LIMIT, entryFields, happenedBy, stamped, stampOf, type Entry } from './entry'
export { useLatest } from './useLatest'
