import { memo } from 'react'
import { TrendCard } from '@/shared/chart'
import { useToday } from '@/shared/device'
import { formatNearDay } from '@/shared/lib'
import { useLog } from '@/shared/records'
import { useRouter } from '@/shared/routes'
import { testName, type LabTest } from '../model/labTest'
import { labResults } from '../model/result'
import { lineUnits, resultSeries } from '../model/series'
import { formatResult } from '../model/words'

/** Results lie weeks apart, so each further one is another month to read. */
const TREND_LENGTH = 6

/** The latest result and the trend. Opens the chart. */
export const TestRow = memo(function TestRow({ test }: { test: LabTest }) {
  const router = useRouter()
  const today = useToday()
  const results = useLog(labResults, { parentIds: [test.id], to: today, newest: TREND_LENGTH })
  const latest = results?.at(-1)
  const [unit] = lineUnits(test, results ?? [])

  return (
    <TrendCard
      testID='test'
      name={testName(test)}
      hue='teal'
      loading={!results}
      latest={latest && { reading: formatResult(latest), when: formatNearDay(latest.day, today, 'date') }}
      series={resultSeries({ ...test, range: undefined }, results ?? [], { unit, today })}
      onPress={() => router.navigate('ResultChart', { testId: test.id })}
    />
  )
})
