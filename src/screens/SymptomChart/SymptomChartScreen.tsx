import { useCallback, useLayoutEffect, useMemo } from 'react'
import { useMilestoneLayer } from '@/entities/medication'
import { describeSeverity, severitySeries, symptomEntries, symptomTypes, type SymptomEntry } from '@/entities/symptom'
import { ChartPage, useChartRange } from '@/shared/chart'
import { useLog, useRecord } from '@/shared/records'
import type { ScreenProps } from '@/shared/routes'
import { AddButton } from '@/shared/ui'
import { SymptomMenu } from './SymptomMenu'

export function SymptomChartScreen({ route, navigation }: ScreenProps<'SymptomChart'>) {
  const { symptomTypeId } = route.params
  const type = useRecord(symptomTypes, symptomTypeId)
  const range = useChartRange()
  const entries = useLog(symptomEntries, { parentIds: [symptomTypeId], from: range.from })
  const series = useMemo(() => severitySeries(entries ?? []), [entries])
  const handleOpen = useCallback(
    ({ id }: { id: string }) => navigation.navigate('SymptomEntryEdit', { id }),
    [navigation],
  )

  useLayoutEffect(() => {
    if (type) {
      navigation.setOptions({ title: type.name, headerRight: () => <SymptomMenu type={type} /> })
    }
  }, [navigation, type])

  return (
    <>
      <ChartPage<SymptomEntry>
        name={type?.name ?? ''}
        range={range}
        entries={entries}
        series={series}
        layer={useMilestoneLayer()}
        describe={describeSeverity}
        onOpen={handleOpen}
      />
      <AddButton label='Add entry' onPress={() => navigation.navigate('SymptomEntryEdit', { symptomTypeId })} />
    </>
  )
}
