import * as z from 'zod'
import { photoPath } from '@/shared/photos'
import { stored } from '@/shared/lib'

export const BACKUP_FORMAT = 2

/** Entries are numbered, since a zip's entry names can be read without the passphrase. The first lists the rest. */
export const MANIFEST_ENTRY = '1'

export const BACKUP_LIMITS = { bytes: 2 ** 31, entryBytes: 2 ** 24, textBytes: 2 ** 21, entries: 20_000 } as const

/** Real records pack to a fiftieth of their size at best. A file that swells far beyond that would freeze the app. */
export const SWELLING_LIMIT = { times: 250, fromBytes: 2 ** 22 } as const

export const manifestHead = z.object({ app: z.literal('fernway'), format: z.int().positive() })

// Counted before any item is looked at.
const entryList = z.custom<unknown[]>(list => Array.isArray(list) && list.length <= BACKUP_LIMITS.entries)

export const manifestSchema = manifestHead.extend({
  madeAt: stored.instant,
  /** Set when damaged records or missing photos were left out. */
  incomplete: z.boolean().optional(),
  pages: entryList.pipe(z.array(z.object({ entry: z.string(), kind: z.string() }))),
  photos: entryList.pipe(z.array(z.object({ entry: z.string(), path: photoPath }))),
})

export type Manifest = z.infer<typeof manifestSchema>
