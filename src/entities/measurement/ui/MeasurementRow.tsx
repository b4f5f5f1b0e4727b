import { useChartAhead } from '@/shared/chart'
import { useToday } from '@/shared/device'
import { formatNearInstant } from '@/shared/lib'
import { useRouter } from '@/shared/routes'
import { Disc, Note, RecordCard, Text } from '@/shared/ui'
import { measurements, type Measurement } from '../model/measurement'
import { formatReading, MEASURES } from '../model/units'

/** The latest reading. Opens the chart. */
export function MeasurementRow({ latest }: { latest: Measurement }) {
  const router = useRouter()
  const today = useToday()
  const { measure, recordedAt } = latest
  useChartAhead(measurements, measure)
  return (
    <RecordCard
      trailing={<Disc icon={MEASURES[measure].icon} />}
      onPress={() => router.navigate('MeasurementChart', { measure })}
    >
      <Text variant='strong'>{MEASURES[measure].name}</Text>
      <Text variant='heading'>{formatReading(latest)}</Text>
      <Note>{formatNearInstant(recordedAt, today)}</Note>
    </RecordCard>
  )
}
