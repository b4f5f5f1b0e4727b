import { useMemo, useState } from 'react'
import { formatDay, groupBy, instantAt, type DayRange } from '@/shared/lib'
import { Button, Fact, SwitchRow } from '@/shared/ui'

const FIRST_LISTED = 6

/** Days that the user may have marked on a chart. */
export interface MarkLayer {
  label: string
  /** What the lines mean, and do not mean. */
  hint: string
  available: boolean
  /** Oldest first. */
  within(days: DayRange): readonly { day: string; text: string }[]
}

export function useChartMarks(layer: MarkLayer, days: DayRange) {
  const [shown, setShown] = useState(false)
  return useMemo(() => {
    const byDay = [...groupBy(shown ? layer.within(days) : [], ({ day }) => day)].reverse()
    return { shown, setShown, byDay, instants: byDay.map(([day]) => instantAt(day)) }
  }, [shown, layer, days])
}

/** The switch for the layer, and its lines in words, newest first. */
export function ChartMarks({ layer, marks }: { layer: MarkLayer; marks: ReturnType<typeof useChartMarks> }) {
  const [listed, setListed] = useState(FIRST_LISTED)
  const { shown, setShown, byDay } = marks
  const hint = byDay.length > 0 ? layer.hint : 'None in this range.'
  return layer.available ? (
    <>
      <SwitchRow label={layer.label} hint={shown ? hint : undefined} value={shown} onChange={setShown} />
      {byDay.slice(0, listed).map(([day, events]) => (
        <Fact key={day} label={formatDay(day)}>
          {events.map(({ text }) => text).join('\n')}
        </Fact>
      ))}
      {byDay.length > listed && <Button look='plain' label='List earlier ones' onPress={() => setListed(listed * 3)} />}
    </>
  ) : null
}
