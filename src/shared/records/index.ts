export type { Change } from './change'
export {
  RecordsContext,
  useAll,
  useLog,
  useRecord,
  useRecords,
  useServices,
  useSingle,
  type Services,
} from './hooks'
export { defineKind, defineLog, defineSingle, monthOf } from './kinds'
export type { LogKind, RecordKind, SingleKind, Stored } from './kinds'
export type { LogQuery } from './logQuery'
export { decodePage, encodePages } from './pages'
export { Records, type Damage } from './records'
