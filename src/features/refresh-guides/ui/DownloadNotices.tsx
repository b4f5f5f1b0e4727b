import { useGuideCounts } from '@/entities/guide'
import { settings } from '@/entities/settings'
import { useNow, useOnline } from '@/shared/device'
import { DAY, dayOf, formatDay } from '@/shared/lib'
import { useSingle } from '@/shared/records'
import { Banner, Detail, Progress } from '@/shared/ui'
import { useDownloadStatus } from '../model/hooks'

const STALE_AFTER_MS = 7 * DAY

/** How far the first download has come, and whether an offline list is old. Later refreshes show nothing here. */
export function DownloadNotices() {
  const { guidesLastRefreshed } = useSingle(settings)
  const { total, missing } = useGuideCounts()
  const { downloading, storageFull } = useDownloadStatus()
  const online = useOnline()
  const now = useNow()
  const saved = `${total - missing} of ${total}`
  const outlook = storageFull ? 'The phone’s storage may be full.' : 'Fernway will try the rest again later.'

  return (
    <>
      {!online && guidesLastRefreshed && now - Date.parse(guidesLastRefreshed) > STALE_AFTER_MS && (
        <Banner
          icon='wifi-off'
          title='Guides may be out of date'
          message={`You are offline. They were last updated on ${formatDay(dayOf(guidesLastRefreshed))}.`}
        />
      )}
      {missing > 0 &&
        (downloading ? (
          <Progress label={`Saving for offline reading: ${saved}`} share={1 - missing / total} />
        ) : (
          <Detail icon='download-cloud'>{`${saved} saved for offline reading. ${outlook}`}</Detail>
        ))}
    </>
  )
}
