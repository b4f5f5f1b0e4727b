import { useToday } from '@/shared/device'
import { formatNearInstant } from '@/shared/lib'
import { useLog } from '@/shared/records'
import { useRouter } from '@/shared/routes'
import { Disc, IconButton, Note, RecordCard, Text } from '@/shared/ui'
import { measurements } from '../model/measurement'
import { formatReading, MEASURES, type Measure } from '../model/units'

export function MeasurementRow({ measure }: { measure: Measure }) {
  const router = useRouter()
  const today = useToday()
  const entries = useLog(measurements, { parentIds: [measure], newest: 1 })
  const latest = entries?.[0]
  const { name, icon } = MEASURES[measure]
  const withoutEntry = entries ? 'No entries yet' : ' '
  const handleAdd = () => router.navigate('MeasurementEdit', { measure })

  return (
    <RecordCard
      leading={<Disc icon={icon} />}
      control={<IconButton icon='plus' look='outlined' label={`Log ${measure}`} onPress={handleAdd} />}
      onPress={entries?.length === 0 ? handleAdd : () => router.navigate('MeasurementChart', { measure })}
    >
      <Text variant='strong'>{name}</Text>
      {latest && <Text variant='heading'>{formatReading(latest)}</Text>}
      <Note>{latest ? formatNearInstant(latest.recordedAt, today) : withoutEntry}</Note>
    </RecordCard>
  )
}
