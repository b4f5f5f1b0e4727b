import { useMemo } from 'react'
import {
  describeSeverity,
  severitySeries,
  symptomEntries,
  symptomName,
  symptomTypes,
  type SymptomEntry,
} from '@/entities/symptom'
import { describeEntry, type ChartSource } from '@/shared/chart'
import { t } from '@/shared/i18n'
import { useRecord } from '@/shared/records'
import type { ScreenProps } from '@/shared/routes'
import { Chart } from './Chart'
import { useSymptomMenu } from './useSymptomMenu'

export function SymptomChartScreen({ route, navigation }: ScreenProps<'SymptomChart'>) {
  const { symptomTypeId } = route.params
  const type = useRecord(symptomTypes, symptomTypeId)
  const openMenu = useSymptomMenu()
  const source = useMemo<ChartSource<SymptomEntry> | undefined>(
    () =>
      type && {
        name: symptomName(type),
        hue: 'brand',
        log: symptomEntries,
        parentId: type.id,
        seriesOf: severitySeries,
        describe: entry => describeEntry(entry, describeSeverity(entry)),
        onOpen: ({ id }) => navigation.navigate('SymptomEntryEdit', { id }),
      },
    [navigation, type],
  )

  return (
    <Chart
      source={source}
      editLabel={t('symptoms.edit')}
      onEdit={() => type && openMenu(type)}
      addLabel={t('chart.addEntry')}
      onAdd={() => navigation.navigate('SymptomEntryEdit', { symptomTypeId })}
    />
  )
}
