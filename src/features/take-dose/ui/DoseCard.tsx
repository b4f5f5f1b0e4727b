import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { countDoses, type DoseRow } from '@/entities/medication'
import { useDoseClock } from '@/entities/reminder'
import { SPACE, usePalette } from '@/shared/appearance'
import { useTextRoom } from '@/shared/device'
import { dayOf } from '@/shared/lib'
import { Card, useOnceShown } from '@/shared/ui'
import { DoseLine } from './DoseLine'

const SIDE_WIDTH = 76
const FIRST_FRAME = 8

function standingOf(row: DoseRow, now: number) {
  if (row.day < dayOf(now)) {
    return 'past'
  }
  return countDoses([row], now).unmarked > 0 ? 'due' : 'later'
}

function colorOf(rows: readonly DoseRow[], now: number) {
  if (rows.some(row => standingOf(row, now) === 'due')) {
    return 'warning'
  }
  return rows.every(({ logged }) => logged?.taken) ? 'brand' : 'slate'
}

interface DoseCardProps {
  rows: readonly DoseRow[]
  now: number
  /** For doses of several medications. */
  named?: boolean
  /** What the doses share, a time or a day, in the colour of how they stand. */
  renderSide(color: ReturnType<typeof colorOf>): ReactNode
}

export function DoseCard({ rows, named = false, renderSide, ...given }: DoseCardProps) {
  const now = useDoseClock(given.now)
  const palette = usePalette()
  const { cramped, fontScale } = useTextRoom()
  const drawn = useOnceShown(rows.length > FIRST_FRAME) ? Infinity : FIRST_FRAME
  const color = colorOf(rows, now)
  const side = cramped ? styles.above : [styles.beside, { width: SIDE_WIDTH * fontScale }]
  return (
    <Card flush testID='doses'>
      <View style={!cramped && styles.row}>
        <View style={[side, { backgroundColor: palette[`${color}Tint`] }]}>{renderSide(color)}</View>
        <View style={!cramped && styles.lines}>
          {rows.slice(0, drawn).map((row, index) => (
            <DoseLine key={row.id} row={row} standing={standingOf(row, now)} named={named} ruled={index > 0} />
          ))}
        </View>
      </View>
    </Card>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  lines: { flex: 1 },
  beside: { alignItems: 'center', paddingTop: 5 },
  above: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.sm,
    paddingHorizontal: SPACE.sm + SPACE.xs,
    paddingVertical: SPACE.xs,
  },
})
