import { useEffect, useMemo, useState } from 'react'
import { useStore } from 'zustand'
import { fold, sortBy } from '@/shared/lib'
import { useAll, useRecord, useRecords } from '@/shared/records'
import { searchGuides, type GuideMatch } from '../search/guideSearch'
import { copyNamesOf, missingGuides, outdatedGuides, readGuideText } from './cache'
import { guideIndex, guideTexts, type GuideSummary, type GuideText } from './guide'

/** In alphabetical order. */
export function useGuideSummaries(): GuideSummary[] {
  const guides = useAll(guideIndex)
  return useMemo(() => sortBy(guides, ({ title }) => fold(title)), [guides])
}

export function useGuideTitle(id: string | undefined): string | undefined {
  return useRecord(guideIndex, id)?.title
}

/** The best match comes first. An empty query has none. */
export function useGuideSearch(query: string): GuideMatch[] {
  const guides = useAll(guideIndex)
  return useMemo(() => searchGuides(guides, query), [guides, query])
}

export function useGuideCounts() {
  const records = useRecords()
  const total = useAll(guideIndex).length
  useStore(records.storeOf(guideTexts), state => state.writes)
  return { total, missing: missingGuides(records).length, outdated: outdatedGuides(records).length }
}

/** A guide's saved text, kept current. The old text stays while a newer copy is read. */
export function useGuideText(guideId: string): GuideText | 'reading' | 'absent' {
  const records = useRecords()
  const [found, setFound] = useState<{ guideId: string; text?: GuideText }>()
  // A damaged copy is mended under the same name, so without a text every write is worth another look.
  const version = useStore(records.storeOf(guideTexts), ({ writes }) =>
    found && !found.text ? (records.get(guideTexts, guideId) ?? writes) : copyNamesOf(records, guideId).join(),
  )

  useEffect(() => {
    let wanted = true
    readGuideText(records, guideId).then(text => wanted && setFound({ guideId, text }))
    return () => {
      wanted = false
    }
  }, [records, guideId, version])

  return found?.guideId === guideId ? (found.text ?? 'absent') : 'reading'
}
