import * as z from 'zod'
import { LANGUAGES, type Language } from '@/shared/i18n'
import { stored } from '@/shared/lib'
import { defineKind, defineSingle, type RecordKind } from '@/shared/records'

export const SECTION_KEYS = ['overview', 'treatment', 'side_effects', 'cost', 'living'] as const

export type SectionKey = (typeof SECTION_KEYS)[number]

/** The list is read at every launch, and every guide in it is downloaded. */
export const MOST_GUIDES = 1000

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
  /** `unlisted` when the latest index left it out, and `withdrawn` once the service has also said that it is gone. */
  absence: z.enum(['unlisted', 'withdrawn']).optional(),
  /** The text that was last asked for is over the limit. */
  tooLarge: z.boolean().optional(),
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

/** A guide in the language that the app shows it in. */
export interface Guide extends GuideSummary {
  language: Language
}

/** With the time in its key, the list of keys alone tells which guides a refresh has yet to fetch. */
export function copyNameOf({ id, fetchedAt }: Pick<GuideText, 'id' | 'fetchedAt'>): string {
  return `${id}/${fetchedAt}`
}

const CACHED = { label: 'guides.records', scope: 'cache' } as const
const INDEX = { ...CACHED, version: 2, schema: summarySchema, upgrades: { 1: (record: unknown) => record } }
const TEXTS = { ...CACHED, version: 1, schema: textSchema, lazy: true, partOf: copyNameOf }

const englishIndex = defineKind({ key: 'guideIndex', ...INDEX })
const englishTexts = defineKind<GuideText>({ key: 'guides', ...TEXTS })
const spanishIndex = defineKind({ key: 'guideIndexEs', ...INDEX })
const spanishTexts = defineKind<GuideText>({ key: 'guidesEs', ...TEXTS })

/** Each language has its own service, list and texts. */
export const guideIndex = { en: englishIndex, es: spanishIndex }
export const guideTexts = { en: englishTexts, es: spanishTexts }

export const guideServices = defineKind({
  key: 'guideServices',
  ...CACHED,
  version: 1,
  schema: z.object({
    id: z.enum(LANGUAGES),
    /** When its index last arrived. */
    listedAt: stored.instant.optional(),
    /** It asked to be left alone until then. */
    waitUntil: stored.instant.optional(),
  }),
})

/** A pin has its guide's id, and the section last read. */
export const guidePins = defineKind({
  key: 'guidePins',
  label: 'guides.pinRecords',
  scope: 'personal',
  version: 1,
  schema: z.object({ id: stored.id, section: z.enum(SECTION_KEYS) }),
})

/** The Start here card, above the guides. */
export const startCard = defineSingle({
  key: 'startCard',
  label: 'shell.settingsRecords',
  scope: 'device',
  version: 1,
  schema: z.object({ id: z.literal('start'), dismissed: z.boolean() }),
  initial: { id: 'start', dismissed: false },
})

export const guideKinds: RecordKind[] = [
  englishIndex,
  englishTexts,
  spanishIndex,
  spanishTexts,
  guideServices,
  guidePins,
  startCard,
]
