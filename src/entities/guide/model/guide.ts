import * as z from 'zod'
import { stored } from '@/shared/lib'
import { defineKind, type RecordKind } from '@/shared/records'

export const SECTION_KEYS = ['overview', 'treatment', 'side_effects', 'cost', 'living'] as const

export type SectionKey = (typeof SECTION_KEYS)[number]

export const SECTION_NAMES: Record<SectionKey, string> = {
  overview: 'Overview',
  treatment: 'Treatment',
  side_effects: 'Side effects',
  cost: 'Cost of care',
  living: 'Living with cancer',
}

export const webAddress = stored.text(2000).regex(/^https?:\/\/\S+$/i)

export const summarySchema = z.object({
  id: stored.id,
  title: stored.text(300),
  synonyms: z.array(z.string()),
  summary: z.string(),
  reviewedAt: stored.day.optional(),
  webUrl: webAddress.optional(),
  /** When a refresh last asked for this guide's text. Guides share it, so it never shows which was opened first. */
  fetchedAt: stored.instant,
})

export const sectionSchema = z.object({ key: z.enum(SECTION_KEYS), html: z.string().regex(/\S/) })

const textSchema = z.object({
  id: stored.id,
  /** Each has its own date, since one that a reply leaves out is kept from the copy before. */
  sections: z.array(sectionSchema.extend({ reviewedAt: stored.day.optional() })),
  fetchedAt: stored.instant,
})

export type GuideSummary = z.infer<typeof summarySchema>
export type GuideText = z.infer<typeof textSchema>

/** With the time in its key, the list of keys alone tells which guides a refresh has yet to fetch. */
export function copyNameOf({ id, fetchedAt }: Pick<GuideText, 'id' | 'fetchedAt'>): string {
  return `${id}/${fetchedAt}`
}

export const guideIndex = defineKind({
  key: 'guideIndex',
  label: 'guides.records',
  scope: 'cache',
  version: 1,
  schema: summarySchema,
})

export const guideTexts = defineKind<GuideText>({
  key: 'guides',
  label: 'guides.records',
  scope: 'cache',
  version: 1,
  schema: textSchema,
  lazy: true,
  partOf: copyNameOf,
})

/** A pin has its guide's id, and the section last read. */
export const guidePins = defineKind({
  key: 'guidePins',
  label: 'guides.pinRecords',
  scope: 'personal',
  version: 1,
  schema: z.object({ id: stored.id, section: z.enum(SECTION_KEYS) }),
})

export const guideKinds: RecordKind[] = [guideIndex, guideTexts, guidePins]
