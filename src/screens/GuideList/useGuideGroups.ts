import { useMemo } from 'react'
import { guidePins, useGuideSearch, type GuideSummary } from '@/entities/guide'
import { countOf, fold, groupBy } from '@/shared/lib'
import { useAll } from '@/shared/records'
import { useAnnouncement, type ListGroup } from '@/shared/ui'
import type { ListedGuide } from './GuideCard'

const letterOf = ({ title }: GuideSummary) => /^[a-z]/.exec(fold(title))?.[0].toUpperCase() ?? '#'

/** The matches of a search, or else the pinned guides and then all of them by letter. */
export function useGuideGroups(guides: GuideSummary[], query: string): ListGroup<ListedGuide>[] {
  const pins = useAll(guidePins)
  const matches = useGuideSearch(query)
  const found = countOf(matches.length, 'guide')
  useAnnouncement(query && `${found} found`)

  const browsing = useMemo(() => {
    const pinned = guides.flatMap(guide => {
      const pin = pins.find(({ id }) => id === guide.id)
      return pin ? { ...guide, lastRead: pin.section } : []
    })
    const letters = [...groupBy(guides, letterOf)].map(([title, items]) => ({ title, items }))
    return [{ title: 'My guides', items: pinned }, ...letters]
  }, [guides, pins])

  const title = matches[0]?.approximate ? 'Closest matches' : 'Matches'
  return query ? [{ title, aside: found, items: matches }] : browsing
}
