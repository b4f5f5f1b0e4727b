import * as z from 'zod'
import { stored, tidy } from '@/shared/lib'
import { MOST_GUIDES, SECTION_KEYS, sectionSchema, summarySchema, webAddress, type GuideText } from './guide'

/** A list without the items that fail their schema. */
const soundItemsOf = <T>(schema: z.ZodType<T>) =>
  z.array(z.unknown()).transform(items => items.flatMap(item => schema.safeParse(item).data ?? []))

const ifSound = <T>(schema: z.ZodType<T>) => schema.optional().catch(undefined)

const line = z.string().transform(tidy)

/** A day, or the day with which an instant begins. */
const reviewedAt = ifSound(line.transform(text => text.slice(0, 10)).pipe(stored.day))
const name = line.pipe(summarySchema.shape.title)

const listingSchema = z.object({
  id: stored.id,
  title: name,
  synonyms: ifSound(soundItemsOf(name)),
  summary: ifSound(line.pipe(stored.text(2000))),
  reviewedAt,
  webUrl: ifSound(webAddress),
})

const indexReply = soundItemsOf(listingSchema).catch([])
const guideReply = z.object({ id: z.string().optional(), reviewedAt, sections: soundItemsOf(sectionSchema) })

export type Listing = z.infer<typeof listingSchema>

/** The sound entries of an index. Any other reply has none. */
export function readIndexReply(reply: unknown): Listing[] | 'tooLarge' {
  return Array.isArray(reply) && reply.length > MOST_GUIDES ? 'tooLarge' : indexReply.parse(reply)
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
