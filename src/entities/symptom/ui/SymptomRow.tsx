import { memo } from 'react'
import { TREND_LENGTH, TrendLine, useChartAhead } from '@/shared/chart'
import { useToday } from '@/shared/device'
import { stampOf, useLatest } from '@/shared/entries'
import { t } from '@/shared/i18n'
import { formatStamp } from '@/shared/lib'
import { useRouter } from '@/shared/routes'
import { Note, RecordCard, Text } from '@/shared/ui'
import { symptomName } from '../model/names'
import { describeSeverity, SEVERITY_SCALE, severityPoints } from '../model/severity'
import { symptomEntries, type SymptomType } from '../model/symptom'

/** The latest severity and the trend. Opens the chart. */
export const SymptomRow = memo(function SymptomRow({ type }: { type: SymptomType }) {
  const router = useRouter()
  const today = useToday()
  const entries = useLatest(symptomEntries, { parentIds: [type.id], newest: TREND_LENGTH })
  const latest = entries?.at(-1)
  const withoutEntry = entries ? t('chart.noEntriesYet') : ' '
  useChartAhead(symptomEntries, latest?.symptomTypeId)

  return (
    <RecordCard
      testID='symptom'
      trailing={<TrendLine series={{ points: severityPoints(entries ?? []), scale: SEVERITY_SCALE }} />}
      onPress={() => router.navigate('SymptomChart', { symptomTypeId: type.id })}
    >
      <Text variant='strong'>{symptomName(type)}</Text>
      {entries?.length !== 0 && (
        <Text variant='heading' color='brand'>
          {latest ? describeSeverity(latest) : ' '}
        </Text>
      )}
      <Note>{latest ? formatStamp(stampOf(latest), today) : withoutEntry}</Note>
    </RecordCard>
  )
})
