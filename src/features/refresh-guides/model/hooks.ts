import { createContext } from 'react'
import { useStore } from 'zustand'
import { useLanguage, type Language } from '@/shared/i18n'
import { useProvided } from '@/shared/lib'
import type { GuideDownloads } from './guideDownloads'

export const GuideDownloadsContext = createContext<GuideDownloads | undefined>(undefined)

export function useGuideDownloads(): GuideDownloads {
  return useProvided(GuideDownloadsContext)
}

export function useLanguageStatus(language: Language) {
  const { indexStatus, texts } = useGuideDownloads().languages[language]
  const { fetching: listing, setback: listSetback } = useStore(indexStatus)
  const downloading = useStore(texts.status, ({ pending }) => pending.length > 0)
  const textSetback = useStore(texts.status, ({ setback }) => setback)
  return { listing, listSetback, downloading, textSetback }
}

/** Of English and the app's language together. */
export function useDownloadStatus() {
  const english = useLanguageStatus('en')
  const own = useLanguageStatus(useLanguage())
  return {
    listing: english.listing || own.listing,
    downloading: english.downloading || own.downloading,
    listSetback: english.listSetback ?? own.listSetback,
    textSetback: english.textSetback ?? own.textSetback,
  }
}
