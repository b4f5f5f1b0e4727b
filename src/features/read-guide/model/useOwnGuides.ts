import { useMemo } from 'react'
import { carePlan } from '@/entities/care-plan'
import { guidePins, useGuideList, type Guide, type SectionKey } from '@/entities/guide'
import { fold, sortBy } from '@/shared/lib'
import { useAll, useSingle } from '@/shared/records'

export interface OwnGuide extends Guide {
  /** Set on a pinned guide. */
  lastRead?: SectionKey
}

/** The care plan's guide, and then the pinned ones. */
export function useOwnGuides(): OwnGuide[] {
  const { byId } = useGuideList()
  const { guideId } = useSingle(carePlan)
  const pins = useAll(guidePins)
  return useMemo(() => {
    const ofPlan = byId.get(guideId ?? '') ?? []
    const pinned = pins.flatMap(({ id, section }) => {
      const guide = byId.get(id)
      return guide ? { ...guide, lastRead: section } : []
    })
    const all = [ofPlan, sortBy(pinned, ({ title }) => fold(title))].flat()
    return [...new Map(all.map(guide => [guide.id, guide])).values()]
  }, [byId, guideId, pins])
}
