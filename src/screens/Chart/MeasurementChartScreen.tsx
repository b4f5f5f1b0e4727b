import { useMemo } from 'react'
import {
  convert,
  formatReading,
  measurements,
  measurementSeries,
  measureName,
  MEASURES,
  unitOptions,
  useLastUnit,
  type Measurement,
} from '@/entities/measurement'
import { describeEntry, useChartUnit, type ChartSource } from '@/shared/chart'
import { t } from '@/shared/i18n'
import type { ScreenProps } from '@/shared/routes'
import { Segments } from '@/shared/ui'
import { Chart } from './Chart'
import { withEntered } from './withEntered'

export function MeasurementChartScreen({ route, navigation }: ScreenProps<'MeasurementChart'>) {
  const { measure } = route.params
  const { units } = MEASURES[measure]
  const [unit, setUnit] = useChartUnit(measure, units, useLastUnit(measure))
  const source = useMemo<ChartSource<Measurement>>(
    () => ({
      name: measureName(measure),
      hue: 'blue',
      log: measurements,
      parentId: measure,
      isDrawn: entry => convert(entry, unit).unit === unit,
      seriesOf: (entries, now) => measurementSeries(entries, unit, now),
      describe: entry => describeEntry(entry, withEntered(formatReading(convert(entry, unit)), formatReading(entry))),
      onOpen: ({ id }) => navigation.navigate('MeasurementEdit', { measure, id }),
    }),
    [navigation, measure, unit],
  )

  return (
    <Chart
      source={source}
      addLabel={t(`measurements.log.${measure}`)}
      onAdd={() => navigation.navigate('MeasurementEdit', { measure })}
    >
      {units.length > 1 && (
        <Segments label={t('chart.showIn')} options={unitOptions(measure)} value={unit} onChange={setUnit} />
      )}
    </Chart>
  )
}
