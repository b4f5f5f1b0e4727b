import type * as z from 'zod'
import type { LabelKey } from '@/shared/i18n'

export interface Stored {
  id: string
}

/** `personal` is backed up and erased, `device` is erased only, and `cache` is neither. */
type Scope = 'personal' | 'device' | 'cache'

interface Declaration<T> {
  /** The storage key, or the prefix of its keys. */
  key: string
  /** What the user calls these records, in lower case. */
  label: LabelKey
  scope: Scope
  version: number
  schema: z.ZodType<T>
  /** `upgrades[n]` turns one record of version n into one of version n + 1. */
  upgrades?: Record<number, (record: unknown) => unknown>
  /** Fields that hold an id, or ids, of the kind with the given key. Removing that record takes its id out. */
  links?: Record<string, string>
  /** Fields that mean nothing on another phone. */
  deviceFields?: string[]
  /** The photo files that a record needs. Only for a kind that is read at start-up. */
  photosOf?(record: T): readonly string[]
}

export interface RecordKind<T extends Stored = Stored> extends Declaration<T> {
  /** Read when a screen asks, not at start-up. */
  lazy?: boolean
  /** Names the part, a key of its own, that holds a record. Without it the kind has one key. */
  partOf?(record: T): string
  /** The kind whose removal removes these records. */
  parentKey?: string
  parentOf?(record: T): string
  /** True for a log record whose id is made from its parent and day, so that no other month need be searched for it. */
  idFixesPart?(record: T): boolean
}

export interface LogKind<T extends Stored = Stored> extends RecordKind<T> {
  parentOf(record: T): string
  /** A stored instant or day. */
  timeOf(record: T): string
}

export interface SingleKind<T extends Stored = Stored> extends RecordKind<T> {
  /** The value until one is saved. */
  initial: T
}

export function defineKind<T extends Stored>(kind: RecordKind<T>): RecordKind<T> {
  return kind
}

/** A kind that grows without end, kept by parent and month. */
export function defineLog<T extends Stored>(log: Omit<LogKind<T>, 'lazy' | 'partOf'>): LogKind<T> {
  return { ...log, lazy: true, partOf: record => `${log.parentOf(record)}/${monthOf(log.timeOf(record))}` }
}

/** A kind with exactly one record. */
export function defineSingle<T extends Stored>(single: Declaration<T> & { initial: NoInfer<T> }): SingleKind<T> {
  return single
}

export function monthOf(instantOrDay: string): string {
  return instantOrDay.slice(0, 7)
}

export function kindKeyOf(storageKey: string): string {
  return storageKey.split(/[/#]/, 1)[0] ?? ''
}

export function partKeyOf<T extends Stored>(kind: RecordKind<T>, record: T): string {
  return kind.partOf ? `${kind.key}/${kind.partOf(record)}` : kind.key
}
