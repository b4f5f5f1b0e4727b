import { useMemo } from 'react'
import { useStore } from 'zustand'
import { useShallow } from 'zustand/react/shallow'
import {
  chartUnitsOf,
  convertResult,
  formatResult,
  labResults,
  labTests,
  resultSeries,
  testName,
  unitsUsed,
  type LabResult,
} from '@/entities/result'
import { useChartUnit, type ChartSource } from '@/shared/chart'
import { t } from '@/shared/i18n'
import { dayOf } from '@/shared/lib'
import { useRecord, useRecords } from '@/shared/records'
import type { ScreenProps } from '@/shared/routes'
import { Segments } from '@/shared/ui'
import { Chart } from './Chart'
import { withEntered } from './withEntered'

export function ResultChartScreen({ route, navigation }: ScreenProps<'ResultChart'>) {
  const { testId } = route.params
  const test = useRecord(labTests, testId)
  const records = useRecords()
  // Among the results read so far, which include all that the chart shows.
  const used = useStore(
    records.storeOf(labResults),
    useShallow(() => unitsUsed(records.all(labResults).filter(result => result.testId === testId))),
  )
  const units = useMemo(() => (test ? chartUnitsOf(test, used).map(each => each ?? '') : []), [test, used])
  const [shownIn, setShownIn] = useChartUnit(testId, units, units[0] ?? '')
  const unit = shownIn || undefined

  const source = useMemo<ChartSource<LabResult> | undefined>(
    () =>
      test && {
        name: testName(test),
        hue: 'teal',
        log: labResults,
        parentId: test.id,
        datedByDay: true,
        isDrawn: result => convertResult(test, result, unit) !== undefined,
        seriesOf: (drawn, now) => resultSeries(test, drawn, { unit, today: dayOf(now) }),
        describe: result => ({
          day: result.day,
          reading: withEntered(formatResult(convertResult(test, result, unit) ?? result), formatResult(result)),
          notes: result.flag && t('results.flagged', { flag: result.flag }),
        }),
        onOpen: ({ reportId }) => navigation.navigate('ReportEdit', { id: reportId }),
      },
    [navigation, test, unit],
  )

  return (
    <Chart
      source={source}
      onEdit={() => navigation.navigate('TestEdit', { id: testId })}
      addLabel={t('results.add')}
      onAdd={() => navigation.navigate('ReportEdit', {})}
    >
      {units.length > 1 && (
        <Segments
          label={t('chart.showIn')}
          options={units.map(value => ({ value, label: value || t('results.noUnit') }))}
          value={shownIn}
          onChange={setShownIn}
        />
      )}
    </Chart>
  )
}
