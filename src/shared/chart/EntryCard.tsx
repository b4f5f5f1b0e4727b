import { memo } from 'react'
import { formatTime, timeOf } from '@/shared/lib'
import { Icon, Note, RecordCard, Text } from '@/shared/ui'
import type { Charted } from './ChartExplorer'

interface EntryCardProps {
  entry: Charted
  reading: string
  onOpen(entry: Charted): void
}

export const EntryCard = memo(function EntryCard({ entry, reading, onOpen }: EntryCardProps) {
  return (
    <RecordCard testID='entry' trailing={<Icon name='edit-2' color='quiet' />} onPress={() => onOpen(entry)}>
      <Text variant='strong'>{`${formatTime(timeOf(entry.recordedAt))} · ${reading}`}</Text>
      <Note numberOfLines={3}>{entry.notes}</Note>
    </RecordCard>
  )
})
