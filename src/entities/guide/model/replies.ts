import * as z from 'zod'
import { stored, tidy } from '@/shared/lib'
import { SECTION_KEYS, sectionSchema, summarySchema, webAddress, type GuideText } from './guide'

/** A list without the items that fail their schema. */
const soundItemsOf = <T>(schema: z.ZodType<T>) =>
  z
    .array(z.unknown())
    .catch([])
    .transform(items => items.flatMap(item => schema.safeParse(item).data ?? []))

const line = z.string().transform(tidy)

/** A day, or the day with which an instant begins. */
const reviewedAt = z
  .string()
  .transform(text => text.slice(0, 10))
  .pipe(stored.day)
  .optional()
  .catch(undefined)

const listingSchema = z.object({
  id: stored.id,
  title: line.pipe(summarySchema.shape.title),
  synonyms: soundItemsOf(line.pipe(summarySchema.shape.title)),
  summary: line.pipe(stored.text(2000)).catch(''),
  reviewedAt,
  webUrl: webAddress.optional().catch(undefined),
})

const indexReply = soundItemsOf(listingSchema)
const guideReply = z.object({ id: z.string().optional(), reviewedAt, sections: soundItemsOf(sectionSchema) })

export type Listing = z.infer<typeof listingSchema>

/** The sound entries of an index. Any other reply has none. */
export function readIndexReply(reply: unknown): Listing[] {
  return indexReply.parse(reply)
}

/** The sound sections of the guide that was asked for. Any other reply has none. */
export function readGuideReply(reply: unknown, asked: Listing): GuideText['sections'] {
  const guide = guideReply.safeParse(reply).data
  if (!guide || (guide.id ?? asked.id) !== asked.id) {
    return []
  }
  return SECTION_KEYS.flatMap(key => {
    const html = guide.sections.flatMap(section => (section.key === key ? section.html : [])).join('\n')
    return html ? { key, html, reviewedAt: guide.reviewedAt ?? asked.reviewedAt } : []
  })
}
