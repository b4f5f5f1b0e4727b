import { CANCER_TYPES } from './cancerTypes'
import { GENERAL_SECTIONS, SAMPLE_MARK, WRITTEN_SECTIONS } from './sampleSections'

const REVIEWED_AT = '2026-05-01'

export const SAMPLE_INDEX = CANCER_TYPES.map(type => ({
  ...type,
  summary: `${type.summary} (Sample)`,
  reviewedAt: REVIEWED_AT,
  webUrl: `https://example.org/${type.id}`,
}))

export function sampleGuide(id: string) {
  const type = CANCER_TYPES.find(each => each.id === id)
  if (!type) {
    return undefined
  }
  const texts = { ...GENERAL_SECTIONS, ...WRITTEN_SECTIONS[id] }
  texts.overview = `<p>${type.summary}</p>${texts.overview}`
  const sections = Object.entries(texts).map(([key, html]) => ({ key, html: SAMPLE_MARK + html }))
  return { id, reviewedAt: REVIEWED_AT, sections }
}
