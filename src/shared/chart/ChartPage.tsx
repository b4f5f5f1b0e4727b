import { useMemo, useState, type ReactNode } from 'react'
import { useDevice } from '@/shared/device'
import { t } from '@/shared/i18n'
import { dayOf, formatNearDay, groupBy } from '@/shared/lib'
import type { Stored } from '@/shared/records'
import { Card, EmptyState, ListPage, Loading, Note, PickerField, Segments, Tiles } from '@/shared/ui'
import type { Cycle } from './byCycle'
import { ChartEvents, useChartEvents, type EventLayer } from './ChartEvents'
import { ChartExplorer } from './ChartExplorer'
import { CycleView } from './CycleView'
import { EntryCard } from './EntryCard'
import { chartByDate, describeFigures } from './series'
import type { ChartSource } from './source'
import { DAY_RANGES, useChartRange, useOlderMonths } from './useChartRange'

const LISTED_AT_A_TIME = 30
const NOTHING: readonly never[] = []

export interface ChartPageProps<T extends Stored> {
  source: ChartSource<T>
  layer: EventLayer
  /** Those that have begun, the one to show first. */
  courses: readonly { id: string; name: string; cycles: readonly Cycle[] }[]
  /** Above the range buttons. */
  lead?: ReactNode
  /** Controls between the chart and the list. */
  children?: ReactNode
}

/** Range buttons, figures, a chart, and the records by day. One dated in the future is listed, but not drawn. */
export function ChartPage<T extends Stored>({ source, layer, courses, lead, children }: ChartPageProps<T>) {
  const { name, hue, datedByDay = false, describePoint } = source
  const { clock } = useDevice()
  const [courseId, setCourseId] = useState<string>()
  const course = courses.find(({ id }) => id === courseId) ?? courses[0]
  const cycles = course?.cycles ?? NOTHING
  const { range, setRange, firstDay, today, found } = useChartRange(source, cycles)
  const { past = NOTHING, future = NOTHING }: Partial<Record<'past' | 'future', readonly T[]>> = found ?? {}
  useOlderMonths(source)

  const drawn = useMemo(() => (source.isDrawn ? past.filter(source.isDrawn) : past), [source, past])
  const series = useMemo(() => source.seriesOf(drawn, clock.now()), [source, drawn, clock])
  const from = firstDay ?? dayOf(series.points[0]?.at ?? clock.now())
  const days = useMemo(() => ({ from, to: today }), [from, today])
  const data = useMemo(() => chartByDate(series, days), [series, days])
  const events = useChartEvents(layer, days)

  const [listed, setListed] = useState(LISTED_AT_A_TIME)
  const groups = useMemo(() => {
    const byDay = groupBy(past.slice(-listed).reverse(), record => (datedByDay ? '' : source.describe(record).day))
    return [
      { title: t('chart.inFuture'), items: future },
      ...[...byDay].map(([day, items]) => ({ title: day ? formatNearDay(day, today) : t('chart.entries'), items })),
    ]
  }, [source, past, future, listed, today, datedByDay])

  const ranges = [
    ...DAY_RANGES.map(count => ({ value: count, label: t('chart.days', { count }) })),
    { value: 'all' as const, label: t('chart.all') },
    ...(course ? [{ value: 'cycles' as const, label: t('chart.byCycle') }] : []),
  ]

  function describe(index: number) {
    const [point, record] = [series.points[index], drawn[index]]
    return describePoint ? point && describePoint(point) : record && source.describe(record)
  }

  const byDate =
    drawn.length > 0 ? (
      <>
        <Tiles tiles={series.figures} />
        <ChartExplorer
          key={range}
          {...{ data, hue, describe }}
          label={t('chart.spoken', { name, figures: describeFigures(series) })}
          events={events.lines}
          onOpen={describePoint ? undefined : index => drawn[index] && source.onOpen(drawn[index])}
        />
      </>
    ) : (
      <Card>
        <EmptyState icon='activity' title={t('chart.noEntries')} />
      </Card>
    )

  const header = (
    <>
      {lead}
      <Segments<typeof range> label={t('chart.range')} options={ranges} value={range} onChange={setRange} />
      {range === 'cycles' && courses.length > 1 && (
        <PickerField
          label={t('courses.course')}
          options={courses.map(({ id, name: label }) => ({ value: id, label }))}
          value={course?.id}
          onChange={setCourseId}
        />
      )}
      {!found && <Loading label={t('chart.reading')} />}
      {found && (range === 'cycles' ? <CycleView {...{ name, hue, series, cycles }} /> : byDate)}
      {children}
      <Note>{past.length > drawn.length && t('chart.otherUnit', { count: past.length - drawn.length })}</Note>
      {range !== 'cycles' && drawn.length > 0 && <ChartEvents layer={layer} events={events} />}
      <Note color='warning'>{future.length > 0 && t('chart.futureHint', { count: future.length })}</Note>
    </>
  )

  return (
    <ListPage
      header={header}
      groups={groups}
      firstRows={3}
      onEndReached={() => listed < past.length && setListed(listed + LISTED_AT_A_TIME)}
      renderItem={record => <EntryCard {...{ source, record }} dated={datedByDay || future.includes(record)} />}
    />
  )
}
