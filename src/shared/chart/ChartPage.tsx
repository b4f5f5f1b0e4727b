import { useMemo, useState, type ReactNode } from 'react'
import { dayOf, formatNearDay, groupBy, instantAt, instantsOf, type DayRange } from '@/shared/lib'
import { Card, EmptyState, ListPage, Loading, Segments, Tiles } from '@/shared/ui'
import { ChartExplorer, type Charted } from './ChartExplorer'
import { ChartMarks, useChartMarks, type MarkLayer } from './ChartMarks'
import { EntryCard } from './EntryCard'
import { describeFigures, type Series } from './series'
import { RANGES, type useChartRange } from './useChartRange'

const ENTRIES_AT_A_TIME = 60

interface ChartPageProps<T> {
  name: string
  range: ReturnType<typeof useChartRange>
  /** Oldest first, with one point each. Nothing while they are being read. */
  entries: readonly T[] | undefined
  series: Series
  layer: MarkLayer
  describe(entry: T): string
  onOpen(entry: Charted): void
  /** Controls between the chart and the list. */
  children?: ReactNode
}

/** Range buttons, figures, a chart, and the entries by day. */
export function ChartPage<T extends Charted>(props: ChartPageProps<T>) {
  const { name, range, entries, series, layer, describe, onOpen, children } = props
  const { today } = range
  const lastDay = dayOf(entries?.at(-1)?.recordedAt ?? 0)
  const from = dayOf(range.from ?? entries?.[0]?.recordedAt ?? instantAt(today))
  const days: DayRange = useMemo(() => ({ from, to: lastDay > today ? lastDay : today }), [from, lastDay, today])
  const marks = useChartMarks(layer, days)

  const data = useMemo(() => {
    const span = instantsOf(days)
    return { ...series, from: Date.parse(span.from), to: Date.parse(span.to) }
  }, [series, days])

  const [listed, setListed] = useState(ENTRIES_AT_A_TIME)
  const groups = useMemo(
    () =>
      [...groupBy((entries ?? []).slice(-listed).reverse(), entry => dayOf(entry.recordedAt))].map(([day, items]) => ({
        title: formatNearDay(day, today),
        items,
      })),
    [entries, listed, today],
  )

  const label = `${name} chart. ${describeFigures(series)}.`
  const header = (
    <>
      <Segments label='Range' options={RANGES} value={range.days} onChange={range.setDays} />
      {!entries && <Loading label='Reading entries' />}
      {entries?.length === 0 && (
        <Card>
          <EmptyState icon='activity' title='No entries in this range' />
        </Card>
      )}
      {entries && entries.length > 0 && (
        <>
          <Tiles tiles={series.figures} />
          <ChartExplorer {...{ entries, data, label, describe, onOpen }} marks={marks.instants} />
          <ChartMarks layer={layer} marks={marks} />
        </>
      )}
      {children}
    </>
  )

  return (
    <ListPage
      header={header}
      groups={groups}
      firstRows={3}
      onEndReached={() => entries && listed < entries.length && setListed(listed + ENTRIES_AT_A_TIME)}
      renderItem={entry => <EntryCard entry={entry} reading={describe(entry)} onOpen={onOpen} />}
    />
  )
}
