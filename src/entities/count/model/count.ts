import * as z from 'zod'
import { builtInNames, entryFields } from '@/shared/entries'
import { t } from '@/shared/i18n'
import { stored } from '@/shared/lib'
import { defineKind, defineLog } from '@/shared/records'
import { COUNT_WORDS } from './countVocabulary'

export const COUNT_LIMITS = { name: 60, times: 99 } as const

export const counterNames = builtInNames(COUNT_WORDS, key => t(`counts.name.${key}`))

/** The one way to show what is being counted. */
export const counterName = counterNames.nameOf

const counterSchema = z.object({
  id: stored.id,
  name: stored.text(COUNT_LIMITS.name),
  builtIn: z.enum(counterNames.keys).optional(),
  /** Has its button on the Symptoms tab. */
  followed: z.boolean(),
  createdAt: stored.instant,
})

const entrySchema = z.object({
  ...entryFields,
  counterId: stored.id,
  /** 1 for a tap. 0 says that there had been none that day, which a day without entries does not. */
  times: z.int().min(0).max(COUNT_LIMITS.times),
})

export type Counter = z.infer<typeof counterSchema>
export type CountEntry = z.infer<typeof entrySchema>

export const counters = defineKind({
  key: 'counters',
  label: 'counts.counterRecords',
  scope: 'personal',
  version: 2,
  schema: counterSchema,
})

export const countEntries = defineLog<CountEntry>({
  key: 'countEntries',
  label: 'counts.records',
  scope: 'personal',
  version: 2,
  schema: entrySchema,
  parentKey: counters.key,
  parentOf: ({ counterId }) => counterId,
  timeOf: ({ recordedAt }) => recordedAt,
})
