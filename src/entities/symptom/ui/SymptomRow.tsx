import { TrendLine, useChartAhead } from '@/shared/chart'
import { useToday } from '@/shared/device'
import { formatNearInstant } from '@/shared/lib'
import { useLog } from '@/shared/records'
import { useRouter } from '@/shared/routes'
import { Note, RecordCard, Text } from '@/shared/ui'
import { describeSeverity, SEVERITY_SCALE, severityPoints, TREND_LENGTH } from '../model/severity'
import { symptomEntries, type SymptomType } from '../model/symptom'

/** The latest severity and the trend. Opens the chart. */
export function SymptomRow({ type }: { type: SymptomType }) {
  const router = useRouter()
  const today = useToday()
  const entries = useLog(symptomEntries, { parentIds: [type.id], newest: TREND_LENGTH })
  const latest = entries?.at(-1)
  const withoutEntry = entries ? 'No entries yet' : ' '
  useChartAhead(symptomEntries, latest?.symptomTypeId)

  return (
    <RecordCard
      testID='symptom'
      trailing={<TrendLine points={severityPoints(entries ?? [])} scale={SEVERITY_SCALE} />}
      onPress={() => router.navigate('SymptomChart', { symptomTypeId: type.id })}
    >
      <Text variant='strong'>{type.name}</Text>
      {entries?.length !== 0 && (
        <Text variant='heading' color='brand'>
          {latest ? describeSeverity(latest) : ' '}
        </Text>
      )}
      <Note>{latest ? formatNearInstant(latest.recordedAt, today) : withoutEntry}</Note>
    </RecordCard>
  )
}
