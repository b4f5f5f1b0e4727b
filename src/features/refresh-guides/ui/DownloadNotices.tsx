import { guideServices, useGuideCounts } from '@/entities/guide'
import { settings } from '@/entities/settings'
import { useNow, useOnline } from '@/shared/device'
import { t } from '@/shared/i18n'
import { DAY, dayOf, formatDay, joinParts } from '@/shared/lib'
import { useRecord, useSingle } from '@/shared/records'
import { Banner, Detail, Progress } from '@/shared/ui'
import { describeLastingSetback } from '../model/describeSetback'
import { useDownloadStatus } from '../model/hooks'

const STALE_AFTER_MS = 7 * DAY

/** How far the first download has come, and whether an offline list is old. Later refreshes show nothing here. */
export function DownloadNotices() {
  const listedAt = useRecord(guideServices, 'en')?.listedAt
  const { guidesLastRefreshed: updatedAt = listedAt } = useSingle(settings)
  const { total, missing } = useGuideCounts()
  const { downloading, textSetback } = useDownloadStatus()
  const online = useOnline()
  const now = useNow()
  const counts = { saved: total - missing, total }
  const outlook = describeLastingSetback(textSetback) ?? t('guides.restLater')

  return (
    <>
      {!online && updatedAt && now - Date.parse(updatedAt) > STALE_AFTER_MS && (
        <Banner
          icon='wifi-off'
          title={t('guides.staleTitle')}
          message={t('guides.stale', { day: formatDay(dayOf(updatedAt)) })}
        />
      )}
      {missing > 0 &&
        (downloading ? (
          <Progress label={t('guides.saving', counts)} share={1 - missing / total} />
        ) : (
          <Detail icon='download-cloud'>{joinParts([t('guides.partlySaved', counts), outlook], ' ')}</Detail>
        ))}
    </>
  )
}
