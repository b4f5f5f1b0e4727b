import * as z from 'zod'
import { amountSchema, medications } from '@/entities/medication/@x/supply'
import { stored } from '@/shared/lib'
import { defineKind } from '@/shared/records'

export const SUPPLY_UNITS = ['tablet', 'capsule', 'mL', 'dose'] as const

export const SUPPLY_LIMITS = { count: 100_000, noticeDays: 90 } as const

/** What is left is never stored: it is `count`, less the doses taken after `since`. So it follows every correction. */
const schema = z.object({
  /** Its medication's id. */
  id: stored.id,
  unit: z.enum(SUPPLY_UNITS),
  /** What one tablet, capsule or mL holds, where doses are written in another unit. */
  strength: amountSchema.optional(),
  count: z.number().min(0),
  since: stored.instant,
  /** The refill notice comes so many days before it runs out, or with no set days, when so many are left. */
  noticeDays: z.int().min(0).max(SUPPLY_LIMITS.noticeDays).optional(),
  noticeCount: z.number().min(0).optional(),
  lastRefill: z.number().positive().optional(),
})

export type Supply = z.infer<typeof schema>

export const supplies = defineKind<Supply>({
  key: 'supplies',
  label: 'doses.supplyRecords',
  scope: 'personal',
  version: 1,
  schema,
  parentKey: medications.key,
  parentOf: ({ id }) => id,
  partOf: ({ id }) => id,
})
