import { memo } from 'react'
import { formatDay, joinParts } from '@/shared/lib'
import type { Stored } from '@/shared/records'
import { Icon, Note, RecordCard, Text } from '@/shared/ui'
import type { ChartSource } from './source'

interface EntryCardProps {
  source: ChartSource<Stored>
  record: Stored
  /** For a card that is not under its day's heading. */
  dated: boolean
}

export const EntryCard = memo(function EntryCard({ source, record, dated }: EntryCardProps) {
  const { day, time, reading, notes } = source.describe(record)
  return (
    <RecordCard testID='entry' trailing={<Icon name='edit-2' color='quiet' />} onPress={() => source.onOpen(record)}>
      <Text variant='strong'>{joinParts([dated && formatDay(day), time, reading])}</Text>
      <Note numberOfLines={3}>{notes}</Note>
    </RecordCard>
  )
})
