import { memo, useState } from 'react'
import { View, type LayoutChangeEvent } from 'react-native'
import { formatAmount, isScheduled, type DoseRow } from '@/entities/medication'
import { CORNER, SIZE, SPACE, themedStyles } from '@/shared/appearance'
import { t } from '@/shared/i18n'
import { joinParts } from '@/shared/lib'
import { Icon, Note, Text, Touchable } from '@/shared/ui'
import { describeAnswer, describeSlot, instructionsOf } from '../model/words'
import { useDoseActions } from './useDoseActions'

const TICK = 32

/** "1 × 150 mg" is misread when it breaks across lines. */
const keptWhole = (text: string) => text.replace(/(?<=\d) (?=\D)|(?<=×) /g, '\u00a0')

interface DoseLineProps {
  row: DoseRow
  /** Where its time stands. Only `due` is a prompt: nothing says to take a dose of a past day. */
  standing: 'past' | 'due' | 'later'
  /** Leads with the medication's name. Otherwise with the dose's time. */
  named: boolean
  ruled: boolean
}

function Line({ row, standing, named, ruled }: DoseLineProps) {
  const styles = useStyles()
  const { tick, open } = useDoseActions()
  // A tick replaces the instructions. The row keeps its height, so that the next tick stays under the finger.
  const [minHeight, setMinHeight] = useState<number>()
  const { plan, amount, slot, logged } = row
  const { name } = plan.medication
  const dose = joinParts([name, describeSlot(row)], ' ')
  const title = named ? name : (describeSlot(row) ?? (!slot && isScheduled(plan) && t('doses.extra')))
  const due = !logged && standing === 'due'
  const status = due ? t('doses.due') : (logged ?? standing === 'past') && describeAnswer(row)
  const instructions = (named || standing !== 'past') && instructionsOf(row)
  const details = joinParts([named && !slot?.time && describeSlot(row), !logged && instructions])
  const tone = logged?.taken ? 'brand' : 'quiet'
  const handleLayout = ({ nativeEvent }: LayoutChangeEvent) => logged ?? setMinHeight(nativeEvent.layout.height)

  return (
    <View
      testID='dose'
      style={[styles.line, ruled && styles.ruled, logged && { minHeight }]}
      onLayout={instructions ? handleLayout : undefined}
    >
      <Touchable style={styles.words} onPress={() => open(row)}>
        <View style={styles.title}>
          {title && <Text variant='strong'>{title}</Text>}
          <Text>{formatAmount(amount)}</Text>
        </View>
        {Boolean(status || details) && (
          <Note>
            <Note variant='label' color={due ? 'warning' : tone}>
              {status}
            </Note>
            {status && details ? ' · ' : ''}
            {keptWhole(details)}
          </Note>
        )}
      </Touchable>
      <Touchable
        aria-label={logged ? t('doses.changeNamed', { dose }) : t('doses.markNamed', { dose })}
        style={styles.target}
        onPress={() => tick(row)}
      >
        <View style={[styles.tick, due && styles.due, logged && (logged.taken ? styles.taken : styles.skipped)]}>
          {logged && <Icon name={logged.taken ? 'check' : 'minus'} color={logged.taken ? 'onFill' : 'slate'} />}
        </View>
      </Touchable>
    </View>
  )
}

/** Rows are made afresh at every change, so they are compared by what they are made from. */
export const DoseLine = memo(
  Line,
  (before, after) =>
    before.row.plan === after.row.plan &&
    before.row.logged === after.row.logged &&
    before.standing === after.standing &&
    before.ruled === after.ruled,
)

const useStyles = themedStyles(palette => ({
  // The tick is spoken after its dose, but drawn at the left, where the round add button never covers it.
  line: { flexDirection: 'row-reverse', flexGrow: 1 },
  ruled: { borderTopWidth: 1, borderColor: palette.rule },
  words: { flex: 1, paddingRight: SPACE.xs, paddingVertical: 2 },
  title: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm },
  target: { alignItems: 'center', width: SIZE.touch + SPACE.xs },
  tick: {
    width: TICK,
    height: TICK,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: palette.outline,
    borderRadius: CORNER.round,
  },
  due: { borderColor: palette.warning },
  taken: { borderColor: palette.brand, backgroundColor: palette.brand },
  skipped: { borderColor: palette.slateTint, backgroundColor: palette.slateTint },
}))
