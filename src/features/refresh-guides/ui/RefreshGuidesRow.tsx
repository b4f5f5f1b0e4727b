import { ActivityIndicator } from 'react-native'
import { useGuideCounts } from '@/entities/guide'
import { settings } from '@/entities/settings'
import { usePalette } from '@/shared/appearance'
import { useDevice, useOnline, useToday } from '@/shared/device'
import { countOf, formatNearInstant, joinParts } from '@/shared/lib'
import { useSingle } from '@/shared/records'
import { ListRow, useToast } from '@/shared/ui'
import { useDownloadStatus, useGuideDownloads } from '../model/hooks'

export function RefreshGuidesRow() {
  const downloads = useGuideDownloads()
  const { index, downloading } = useDownloadStatus()
  const { total, outdated } = useGuideCounts()
  const { guidesLastRefreshed } = useSingle(settings)
  const { guides: service } = useDevice()
  const { brand } = usePalette()
  const online = useOnline()
  const today = useToday()
  const toast = useToast()
  const busy = index === 'fetching' || downloading

  const handlePress = async () => {
    if (await downloads.refreshAll()) {
      toast.show('The guides are up to date')
    }
  }

  const detail = joinParts(
    [
      guidesLastRefreshed ? `Last updated: ${formatNearInstant(guidesLastRefreshed, today)}` : 'Not updated yet',
      index === 'fetching' && 'Checking for changes',
      downloading && `${total - outdated} of ${total} downloaded`,
      !busy && outdated > 0 && `${countOf(outdated, 'guide')} still to download`,
      service ? !online && 'You are offline' : 'This copy of Fernway has no guide service',
    ],
    '. ',
  )

  return (
    <ListRow
      icon='refresh-cw'
      label='Refresh guides'
      detail={detail}
      aria-busy={busy}
      trailing={busy ? <ActivityIndicator aria-hidden color={brand} /> : null}
      onPress={handlePress}
    />
  )
}
