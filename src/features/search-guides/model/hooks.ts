import { useEffect, useMemo } from 'react'
import { useStore } from 'zustand'
import { searchPassages, useGuideList } from '@/entities/guide'
import { useLanguage } from '@/shared/i18n'
import { useServices, type Records } from '@/shared/records'
import { PassageLibrary } from './passageLibrary'

/** Shorter than this, someone is still typing the first word. */
const SHORTEST_QUERY = 3

const libraries = new WeakMap<Records, PassageLibrary>()

function usePassageLibrary(): PassageLibrary {
  const { records, device } = useServices()
  const library = libraries.get(records) ?? new PassageLibrary(records, device.storage)
  libraries.set(records, library)
  return library
}

/** Keeps the search index current in the background. */
export function usePassageIndexing() {
  const library = usePassageLibrary()
  const language = useLanguage()
  useEffect(() => library.watch(), [library, language])
}

/** The index is read at the first letter typed. */
export function usePassageSearch(query: string, ownIds: ReadonlySet<string>) {
  const library = usePassageLibrary()
  const language = useLanguage()
  const { byId: guidesById } = useGuideList()
  const { indexes, share, unreadable } = useStore(library.progress)
  const isTyping = query !== ''

  useEffect(() => {
    if (isTyping) {
      library.open()
    }
  }, [library, language, isTyping])

  const passages = useMemo(
    () => (query.length < SHORTEST_QUERY ? [] : searchPassages(query, { indexes, guidesById, ownIds })),
    [query, indexes, guidesById, ownIds],
  )
  return { passages, share, unreadable }
}
