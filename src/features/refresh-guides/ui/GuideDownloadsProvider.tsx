import { useEffect, useState, type ReactNode } from 'react'
import { useDevice, useForeground, useOnline } from '@/shared/device'
import { useRecords } from '@/shared/records'
import { GuideDownloads } from '../model/guideDownloads'
import { GuideDownloadsContext } from '../model/hooks'

/** Catches up when the app opens, returns to the front, or finds a connection. */
export function GuideDownloadsProvider({ children }: { children: ReactNode }) {
  const records = useRecords()
  const device = useDevice()
  const online = useOnline()
  const [downloads] = useState(() => new GuideDownloads(records, device))

  useForeground(() => downloads.catchUp())
  useEffect(() => {
    downloads.catchUp()
  }, [downloads, online])

  return <GuideDownloadsContext value={downloads}>{children}</GuideDownloadsContext>
}
