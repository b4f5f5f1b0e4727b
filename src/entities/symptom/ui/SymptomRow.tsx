import { memo } from 'react'
import { TREND_LENGTH, TrendCard, useChartAhead } from '@/shared/chart'
import { useToday } from '@/shared/device'
import { stampOf, useLatest } from '@/shared/entries'
import { formatStamp } from '@/shared/lib'
import { useRouter } from '@/shared/routes'
import { symptomName } from '../model/names'
import { describeSeverity, SEVERITY_SCALE, severityPoints } from '../model/severity'
import { symptomEntries, type SymptomType } from '../model/symptom'

/** The latest severity and the trend. Opens the chart. */
export const SymptomRow = memo(function SymptomRow({ type }: { type: SymptomType }) {
  const router = useRouter()
  const today = useToday()
  const entries = useLatest(symptomEntries, { parentIds: [type.id], newest: TREND_LENGTH })
  const latest = entries?.at(-1)
  useChartAhead(symptomEntries, latest?.symptomTypeId)

  return (
    <TrendCard
      testID='symptom'
      name={symptomName(type)}
      hue='brand'
      loading={!entries}
      latest={latest && { reading: describeSeverity(latest), when: formatStamp(stampOf(latest), today) }}
      series={{ points: severityPoints(entries ?? []), scale: SEVERITY_SCALE }}
      onPress={() => router.navigate('SymptomChart', { symptomTypeId: type.id })}
    />
  )
})
