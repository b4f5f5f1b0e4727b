export type * from './archive'
export type * from './calendar'
export { DeviceContext, useDevice } from './device'
export type { ClockPort, Device, GuideService, LocalePort, NetworkPort, SystemPort } from './device'
export type * from './documents'
export {
  useForeground,
  useNow,
  useOnline,
  useTextRoom,
  useTimeZone,
  useToday,
  watchClock,
  watchForeground,
} from './hooks'
export type * from './lock'
export type * from './notifications'
export type * from './photos'
export * from './storage'
export { systemClock } from './systemClock'
export type * from './views'
