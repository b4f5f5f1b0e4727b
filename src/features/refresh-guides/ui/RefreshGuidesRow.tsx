import { ActivityIndicator } from 'react-native'
import { useGuideCounts } from '@/entities/guide'
import { settings } from '@/entities/settings'
import { usePalette } from '@/shared/appearance'
import { useOnline, useToday } from '@/shared/device'
import { t } from '@/shared/i18n'
import { formatNearInstant, joinParts } from '@/shared/lib'
import { useSingle } from '@/shared/records'
import { ListRow, useToast } from '@/shared/ui'
import { describeLastingSetback } from '../model/describeSetback'
import { useDownloadStatus, useGuideDownloads } from '../model/hooks'

export function RefreshGuidesRow() {
  const downloads = useGuideDownloads()
  const { listing, downloading, listSetback, textSetback } = useDownloadStatus()
  const { total, outdated, tooLarge } = useGuideCounts()
  const { guidesLastRefreshed: updatedAt } = useSingle(settings)
  const { brand } = usePalette()
  const online = useOnline()
  const today = useToday()
  const toast = useToast()
  const busy = listing || downloading

  const handlePress = async () => {
    if (await downloads.refreshAll()) {
      toast.show(t('guides.upToDate'))
    }
  }

  const progress = [
    listing && t('guides.checking'),
    downloading && t('guides.downloaded', { saved: total - outdated, total }),
  ]
  const outcome = [
    online && listSetback && t('guides.checkUnfinished'),
    outdated > 0 && t('guides.stillToDownload', { count: outdated }),
    tooLarge > 0 && t('guides.tooLargeCount', { count: tooLarge }),
    describeLastingSetback(listSetback ?? textSetback),
    downloads.inUse().length > 0 ? !online && t('guides.offline') : t('guides.noServiceLine'),
  ]
  const updated = updatedAt
    ? t('guides.updated', { when: formatNearInstant(updatedAt, today) })
    : t('guides.notUpdated')

  return (
    <ListRow
      icon='refresh-cw'
      label={t('guides.refresh')}
      detail={joinParts([updated, ...(busy ? progress : outcome)], '\n')}
      aria-busy={busy}
      trailing={busy ? <ActivityIndicator aria-hidden color={brand} /> : null}
      onPress={handlePress}
    />
  )
}
