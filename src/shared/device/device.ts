import { createContext, type ComponentType } from 'react'
import type { Region } from '@/shared/i18n'
import { useProvided } from '@/shared/lib'
import type { ArchivePort } from './archive'
import type { CalendarPort } from './calendar'
import type { DocumentPort } from './documents'
import type { LockPort } from './lock'
import type { NotificationPort } from './notifications'
import type { PhotoPort } from './photos'
import type { StoragePort } from './storage'
import type { DatePickerPort, HtmlViewProps } from './views'

export interface NetworkPort {
  /** True while the state is unknown, so that a request is tried. */
  isOnline(): boolean
  subscribe(onChange: () => void): () => void
}

/** Replies come as the service sent them; the caller validates. A failed request rejects. */
export interface GuideService {
  fetchIndex(): Promise<unknown>
  fetchGuide(id: string): Promise<unknown>
}

export interface ClockPort {
  now(): number
  /** An IANA name, such as Europe/Berlin. */
  timeZone(): string
}

export interface LocalePort {
  /** The user's languages, such as "es", the preferred one first. */
  languages(): string[]
  region(): Region
}

export interface SystemPort {
  /** False when no app on the phone can open the address. */
  openUrl(url: string): Promise<boolean>
  openSettings(): Promise<void>
  hideLaunchScreen(): Promise<void>
  /** How much the system enlarges text. */
  fontScale(): number
}

/** All that the app needs from the phone. An entry point hands it in. */
export interface Device {
  storage: StoragePort
  calendar: CalendarPort
  photos: PhotoPort
  network: NetworkPort
  /** Absent in a build that has no guide service address. */
  guides: GuideService | undefined
  /** The optional second service, with guides in Spanish. */
  guidesEs: GuideService | undefined
  notifications: NotificationPort
  lock: LockPort
  locale: LocalePort
  documents: DocumentPort
  archive: ArchivePort
  clock: ClockPort
  system: SystemPort
  datePicker: DatePickerPort
  HtmlView: ComponentType<HtmlViewProps>
}

export const DeviceContext = createContext<Device | undefined>(undefined)

export function useDevice(): Device {
  return useProvided(DeviceContext)
}
