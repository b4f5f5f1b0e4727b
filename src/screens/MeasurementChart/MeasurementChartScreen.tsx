import { useCallback, useLayoutEffect, useMemo, useState } from 'react'
import {
  convert,
  formatReading,
  measurements,
  measurementSeries,
  MEASURES,
  unitOptions,
  usualUnit,
  type Measurement,
  type Unit,
} from '@/entities/measurement'
import { useMilestoneLayer } from '@/entities/medication'
import { ChartPage, useChartRange } from '@/shared/chart'
import { useLog } from '@/shared/records'
import type { ScreenProps } from '@/shared/routes'
import { AddButton, Segments } from '@/shared/ui'

export function MeasurementChartScreen({ route, navigation }: ScreenProps<'MeasurementChart'>) {
  const { measure } = route.params
  const { name } = MEASURES[measure]
  const range = useChartRange()
  const entries = useLog(measurements, { parentIds: [measure], from: range.from })
  const [chosenUnit, setUnit] = useState<Unit>()
  const unit = chosenUnit ?? entries?.at(-1)?.unit ?? usualUnit(measure)
  const series = useMemo(() => measurementSeries(entries ?? [], unit), [entries, unit])
  const handleOpen = useCallback(
    ({ id }: { id: string }) => navigation.navigate('MeasurementEdit', { measure, id }),
    [navigation, measure],
  )

  useLayoutEffect(() => navigation.setOptions({ title: name }), [navigation, name])

  const describe = (entry: Measurement) =>
    entry.unit === unit
      ? formatReading(entry)
      : `${formatReading(convert(entry, unit))} (entered as ${formatReading(entry)})`

  return (
    <>
      <ChartPage {...{ name, range, entries, series, describe }} layer={useMilestoneLayer()} onOpen={handleOpen}>
        <Segments label='Show in' options={unitOptions(measure)} value={unit} onChange={setUnit} />
      </ChartPage>
      <AddButton label={`Log ${measure}`} onPress={() => navigation.navigate('MeasurementEdit', { measure })} />
    </>
  )
}
