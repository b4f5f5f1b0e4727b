import { createContext } from 'react'
import { useStore } from 'zustand'
import { useProvided } from '@/shared/lib'
import type { GuideDownloads } from './guideDownloads'

export const GuideDownloadsContext = createContext<GuideDownloads | undefined>(undefined)

export function useGuideDownloads(): GuideDownloads {
  return useProvided(GuideDownloadsContext)
}

export function useDownloadStatus() {
  const { indexStatus, texts } = useGuideDownloads()
  const index = useStore(indexStatus)
  const downloading = useStore(texts.status, ({ pending }) => pending.length > 0)
  const textsUnsaved = useStore(texts.status, ({ storageFull }) => storageFull)
  return { index, downloading, storageFull: textsUnsaved || index === 'storageFull' }
}
