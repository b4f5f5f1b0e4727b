export type { Change } from './change'
export { RecordsContext, useAll, useLog, useRecord, useRecords, useServices, useSingle, type Services } from './hooks'
export { defineKind, defineLog, defineSingle } from './kinds'
export type { LogKind, RecordKind, Stored } from './kinds'

export { decodePage, encodePages } from './pages'
export { Records, type Damage } from './records'
