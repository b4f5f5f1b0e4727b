import { useMemo } from 'react'
import {
  chartUnitsOf,
  convertResult,
  formatResult,
  labResults,
  labTests,
  resultSeries,
  testName,
  type LabResult,
} from '@/entities/result'
import { useChartUnit, type ChartSource } from '@/shared/chart'
import { t } from '@/shared/i18n'
import { dayOf } from '@/shared/lib'
import { useLog, useRecord } from '@/shared/records'
import type { ScreenProps } from '@/shared/routes'
import { Segments } from '@/shared/ui'
import { Chart } from './Chart'
import { withEntered } from './withEntered'

export function ResultChartScreen({ route, navigation }: ScreenProps<'ResultChart'>) {
  const { testId } = route.params
  const test = useRecord(labTests, testId)
  const results = useLog(labResults, { parentIds: [testId] })
  const units = useMemo(() => (test ? chartUnitsOf(test, results ?? []).map(each => each ?? '') : []), [test, results])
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
