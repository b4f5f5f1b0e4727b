import { useMemo, useState } from 'react'
import { t } from '@/shared/i18n'
import { daysBetween, formatDay, groupBy, instantAt, type DayRange } from '@/shared/lib'
import { Button, Fact, Note, SwitchRow } from '@/shared/ui'
import { thinned } from './geometry'

const FIRST_LISTED = 6
const MOST_LINES = 8

/** Days on which a chart can show an upright line. */
export interface EventLayer {
  label: string
  /** What the lines mean, and do not mean. */
  hint: string
  available: boolean
  /** Oldest first. */
  within(days: DayRange): readonly { day: string; text: string }[]
}

export function useChartEvents(layer: EventLayer, days: DayRange) {
  const [shown, setShown] = useState(false)
  return useMemo(() => {
    const byDay = groupBy(shown ? layer.within(days) : [], ({ day }) => day)
    const all = [...byDay.keys()].reverse()
    const gap = all.length > MOST_LINES ? (daysBetween(days.from, days.to) + 1) / MOST_LINES : 0
    const lines = thinned(all, day => daysBetween(day, days.to), gap).map(day => instantAt(day))
    return { shown, setShown, newestFirst: [...byDay].reverse(), lines }
  }, [shown, layer, days])
}

/** The switch for the layer, and its events in words. */
export function ChartEvents({ layer, events }: { layer: EventLayer; events: ReturnType<typeof useChartEvents> }) {
  const [listed, setListed] = useState(FIRST_LISTED)
  const { shown, setShown, newestFirst, lines } = events
  const hint = newestFirst.length > 0 ? layer.hint : t('chart.noEvents')
  return layer.available ? (
    <>
      <SwitchRow label={layer.label} hint={shown ? hint : undefined} value={shown} onChange={setShown} />
      <Note>{lines.length < newestFirst.length && t('chart.eventsThinned')}</Note>
      {newestFirst.slice(0, listed).map(([day, ofDay]) => (
        <Fact key={day} label={formatDay(day)}>
          {ofDay.map(({ text }) => text).join('\n')}
        </Fact>
      ))}
      {newestFirst.length > listed && (
        <Button look='plain' label={t('chart.listEarlier')} onPress={() => setListed(listed * 3)} />
      )}
    </>
  ) : null
}
