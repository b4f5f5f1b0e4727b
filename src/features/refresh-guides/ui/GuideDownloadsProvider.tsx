import { useEffect, useState, type ReactNode } from 'react'
import { useDevice, useForeground, useOnline } from '@/shared/device'
import { useLanguage } from '@/shared/i18n'
import { useRecords } from '@/shared/records'
import { GuideDownloads } from '../model/guideDownloads'
import { GuideDownloadsContext, useDownloadStatus } from '../model/hooks'

/** So that a service that keeps asking for a second's pause is not asked every second. */
const AFTER_PAUSE_MS = 10_000

/** Catches up when the app opens, returns to the front, finds a connection or changes language, and after a pause. */
function CatchingUp({ downloads }: { downloads: GuideDownloads }) {
  const { clock } = useDevice()
  const online = useOnline()
  const language = useLanguage()
  const { listSetback, textSetback } = useDownloadStatus()
  const pausedUntil = [listSetback, textSetback].find(setback => setback?.cause === 'busy')?.until

  useForeground(() => downloads.catchUp())
  useEffect(() => {
    downloads.catchUp()
  }, [downloads, online, language])

  useEffect(() => {
    const timer = pausedUntil && setTimeout(() => downloads.catchUp(), pausedUntil - clock.now() + AFTER_PAUSE_MS)
    return () => clearTimeout(timer)
  }, [downloads, clock, pausedUntil])

  return null
}

export function GuideDownloadsProvider({ children }: { children: ReactNode }) {
  const records = useRecords()
  const device = useDevice()
  const [downloads] = useState(() => new GuideDownloads(records, device))
  return (
    <GuideDownloadsContext value={downloads}>
      <CatchingUp downloads={downloads} />
      {children}
    </GuideDownloadsContext>
  )
}
