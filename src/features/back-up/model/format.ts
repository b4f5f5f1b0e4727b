import * as z from 'zod'
import { photoPath } from '@/entities/medication'
import { stored } from '@/shared/lib'

export const BACKUP_FORMAT = 2

/** Entries are numbered, since a zip's entry names can be read without the passphrase. The first lists the rest. */
export const MANIFEST_ENTRY = '1'

export const BACKUP_LIMITS = { bytes: 2 ** 31, entryBytes: 2 ** 24, entries: 20_000 } as const

export const manifestHead = z.object({ app: z.literal('fernway'), format: z.int().positive() })

export const manifestSchema = manifestHead.extend({
  madeAt: stored.instant,
  pages: z.array(z.object({ entry: z.string(), kind: z.string() })),
  photos: z.array(z.object({ entry: z.string(), path: photoPath })),
})

export type Manifest = z.infer<typeof manifestSchema>
