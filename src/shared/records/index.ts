export type { Change } from './change'
export type { Damage } from './database'
export {
  RecordsContext,
  useAll,
  useFromKind,
  useLog,
  useRecord,
  useRecords,
  useServices,
  useSingle,
  type Services,
} from './hooks'
export { defineKind, defineLog, defineSingle } from './kinds'
export type { LogKind, RecordKind, Stored } from './kinds'
export { runMigrations, type Migration, type RawRecords } from './migration'
export { decodeRecords, encodePages, parsePage, type RawPage } from './pages'
export { Records } from './records'
export type { OnProgress } from './journal'
export { createRedraws, RedrawsContext } from './redraws'
