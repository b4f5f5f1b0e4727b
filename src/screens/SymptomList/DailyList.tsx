import type { ReactElement, ReactNode } from 'react'
import { counters } from '@/entities/count'
import { MEASURE_KEYS, MeasurementRow, measurements } from '@/entities/measurement'
import { SymptomRow, useSymptomTypes } from '@/entities/symptom'
import { CountCard } from '@/features/log-count'
import { t } from '@/shared/i18n'
import { useAll, useFromKind, useRecords } from '@/shared/records'
import { useRouter } from '@/shared/routes'
import { TabList, type Action } from '@/shared/ui'
import { LogButtons } from './LogButtons'
import { NamelessEntries, useNamelessIds } from './NamelessEntries'

interface DailyListProps {
  top: ReactNode
  /** With results, the tab is not empty even when this list is. */
  hasResults: boolean
  onAddResults: Action
}

/** Counts, symptoms and measurements. */
export function DailyList({ top, hasResults, onAddResults }: DailyListProps) {
  const router = useRouter()
  const records = useRecords()
  const types = useSymptomTypes()
  const allCounters = useAll(counters)
  const namelessIds = useNamelessIds()
  const measured = useFromKind(measurements, () => records.parentIds(measurements).join())

  const symptomRows = (current: boolean) =>
    types.flatMap(type => (type.inCheckIn === current ? { id: type.id, card: <SymptomRow type={type} /> } : []))
  const countRows = (current: boolean) =>
    allCounters.flatMap(each => (each.followed === current ? { id: each.id, card: <CountCard counter={each} /> } : []))
  const measureRows = MEASURE_KEYS.flatMap(id =>
    measured.includes(id) ? { id, card: <MeasurementRow measure={id} /> } : [],
  )

  const [current, past] = [symptomRows(true), symptomRows(false)]
  const groups = [
    { title: t('counts.title'), items: countRows(true) },
    { title: t('symptoms.mine'), aside: current.length, items: current },
    { title: t('measurements.title'), items: measureRows },
    { title: t('symptoms.past'), aside: past.length, items: past },
    { title: t('counts.past'), items: countRows(false) },
  ]
  const empty = !hasResults && namelessIds.length === 0 && groups.every(({ items }) => items.length === 0)

  return (
    <TabList<{ id: string; card: ReactElement }>
      addLabel={t('symptoms.add')}
      onAdd={() => router.navigate('SymptomEntryEdit', {})}
      prompt={{
        when: empty,
        icon: 'activity',
        title: t('symptoms.prompt'),
        more: <LogButtons quiet onAddResults={onAddResults} />,
      }}
      header={
        <>
          {top}
          {namelessIds.length > 0 && <NamelessEntries ids={namelessIds} />}
          <LogButtons onAddResults={onAddResults} />
        </>
      }
      groups={groups}
      firstRows={6}
      renderItem={({ card }) => card}
    />
  )
}
