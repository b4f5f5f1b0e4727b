import { memo } from 'react'
import { TREND_LENGTH, TrendCard, useChartAhead } from '@/shared/chart'
import { useNow } from '@/shared/device'
import { stampOf, useLatest } from '@/shared/entries'
import { dayOf, formatStamp } from '@/shared/lib'
import { useRouter } from '@/shared/routes'
import { measurements } from '../model/measurement'
import { measurementSeries } from '../model/series'
import { formatReading, measureName, usualUnit, type Measure } from '../model/units'

/** The latest reading and the trend. Opens the chart. */
export const MeasurementRow = memo(function MeasurementRow({ measure }: { measure: Measure }) {
  const router = useRouter()
  const now = useNow()
  const entries = useLatest(measurements, { parentIds: [measure], newest: TREND_LENGTH })
  const latest = entries?.at(-1)
  useChartAhead(measurements, measure)

  return (
    <TrendCard
      testID='measure'
      name={measureName(measure)}
      hue='blue'
      loading={!entries}
      latest={latest && { reading: formatReading(latest), when: formatStamp(stampOf(latest), dayOf(now)) }}
      series={measurementSeries(entries ?? [], latest?.unit ?? usualUnit(measure), now)}
      onPress={() => router.navigate('MeasurementChart', { measure })}
    />
  )
})
