import { fold, sortBy } from '@/shared/lib'
import type { GuideSummary } from '../model/guide'

export interface GuideMatch extends GuideSummary {
  /** The other name that matched, when the title did not. */
  synonym?: string
}

export function searchGuides(guides: readonly GuideSummary[], query: string): GuideMatch[] {
  const words = fold(query).split(' ').filter(Boolean)
  const holdsAll = (name: string) => words.length > 0 && words.every(word => fold(name).includes(word))
  const matches = guides.flatMap<GuideMatch>(guide => {
    const name = [guide.title, ...guide.synonyms].find(holdsAll)
    return name ? { ...guide, synonym: name === guide.title ? undefined : name } : []
  })
  return sortBy(matches, ({ title, synonym }) => (synonym ?? title).length)
}
