import { useMemo } from 'react'
import { countEntries, counterName, counters, countSeries, describeTimes, type CountEntry } from '@/entities/count'
import { CountToday } from '@/features/log-count'
import { describeEntry, type ChartSource } from '@/shared/chart'
import { t } from '@/shared/i18n'
import { dayOf } from '@/shared/lib'
import { useRecord } from '@/shared/records'
import type { ScreenProps } from '@/shared/routes'
import { Chart } from './Chart'

export function CountChartScreen({ route, navigation }: ScreenProps<'CountChart'>) {
  const { counterId } = route.params
  const counter = useRecord(counters, counterId)

  const source = useMemo<ChartSource<CountEntry> | undefined>(
    () =>
      counter && {
        name: counterName(counter),
        hue: 'violet',
        log: countEntries,
        parentId: counter.id,
        seriesOf: countSeries,
        describe: entry => describeEntry(entry, describeTimes(entry.times)),
        describePoint: ({ at, value }) => ({ day: dayOf(at), reading: describeTimes(value) }),
        onOpen: ({ id }) => navigation.navigate('CountEdit', { counterId: counter.id, id }),
      },
    [navigation, counter],
  )

  return (
    <Chart
      source={source}
      onEdit={() => navigation.navigate('CounterEdit', { id: counterId })}
      lead={counter && <CountToday counter={counter} />}
      addLabel={t('chart.addEntry')}
      onAdd={() => navigation.navigate('CountEdit', { counterId })}
    />
  )
}
