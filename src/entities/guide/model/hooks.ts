import { useEffect, useMemo, useState } from 'react'
import { useStore } from 'zustand'
import { shallow } from 'zustand/shallow'
import { useLanguage } from '@/shared/i18n'
import { useAll, useRecords } from '@/shared/records'
import { searchGuides, type GuideMatch } from '../search/guideSearch'
import { canDownload, copyNamesOf, missingGuides, outdatedGuides, readGuideText, type GuideRef } from './cache'
import { guideIndex, guideTexts, type GuideText } from './guide'
import { guideLanguages, listGuides, type GuideList } from './guideList'

/** Every row that names a guide asks for the list, so they share one. */
let latest: { from: unknown[]; list: GuideList } | undefined

export function useGuideList(): GuideList {
  const en = useAll(guideIndex.en)
  const es = useAll(guideIndex.es)
  const language = useLanguage()
  const from = [en, es, language]
  if (!latest || !shallow(latest.from, from)) {
    latest = { from, list: listGuides({ en, es }, language) }
  }
  return latest.list
}

export function useGuideTitle(id: string | undefined): string | undefined {
  return useGuideList().byId.get(id ?? '')?.title
}

/** The best match comes first. An empty query has none. */
export function useGuideSearch(query: string): GuideMatch[] {
  const { guides } = useGuideList()
  return useMemo(() => searchGuides(guides, query), [guides, query])
}

/** Of the guides that can be downloaded, in every language that is shown. */
export function useGuideCounts() {
  const records = useRecords()
  const languages = guideLanguages(useLanguage())
  const indexes = { en: useAll(guideIndex.en), es: useAll(guideIndex.es) }
  useStore(records.storeOf(guideTexts.en), state => state.writes)
  useStore(records.storeOf(guideTexts.es), state => state.writes)
  const all = languages.flatMap(language => indexes[language])
  return {
    total: all.filter(canDownload).length,
    missing: languages.flatMap(language => missingGuides(records, language)).length,
    outdated: languages.flatMap(language => outdatedGuides(records, language)).length,
    tooLarge: all.filter(guide => guide.tooLarge).length,
  }
}

/** A guide's saved text, kept current. The old text stays while a newer copy is read. */
export function useGuideText({ id, language }: GuideRef): GuideText | 'reading' | 'absent' {
  const records = useRecords()
  const kind = guideTexts[language]
  const [found, setFound] = useState<GuideRef & { text?: GuideText }>()
  // A damaged copy is mended under the same name, so without a text every write is worth another look.
  const version = useStore(records.storeOf(kind), ({ writes }) =>
    found && !found.text ? (records.get(kind, id) ?? writes) : copyNamesOf(records, { id, language }).join(),
  )

  useEffect(() => {
    let wanted = true
    readGuideText(records, { id, language }).then(text => wanted && setFound({ id, language, text }))
    return () => {
      wanted = false
    }
  }, [records, id, language, version])

  return found?.id === id && found.language === language ? (found.text ?? 'absent') : 'reading'
}
