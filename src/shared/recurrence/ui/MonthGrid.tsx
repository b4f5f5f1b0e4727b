import { useState } from 'react'
import { Text as NativeText, View } from 'react-native'
import { themedStyles, TYPE, TYPEFACE } from '@/shared/appearance'
import { useTextRoom } from '@/shared/device'
import { t, weekdaysInOrder } from '@/shared/i18n'
import {
  addMonths,
  capitalised,
  formatDay,
  formatWeekday,
  listInWords,
  monthAround,
  numbersFrom,
  weekdayOf,
  type DayRange,
} from '@/shared/lib'
import { Note, Stepper, Text } from '@/shared/ui'
import { writeNumbers } from '../numberLists'

const LARGEST_SCALE = 1.3
const CELL = 34

const dateOf = (day: string) => Number(day.slice(8))

interface MonthGridProps {
  /** A day of the month to show first. */
  opening: string
  daysIn(month: DayRange): readonly string[]
  /** The filled days in words. `days` is empty when there are none. */
  describe(words: { month: string; days: string }): string
}

/** A month with some days filled, to check a schedule against. */
export function MonthGrid({ opening, daysIn, describe }: MonthGridProps) {
  const styles = useStyles()
  const [month, setMonth] = useState(() => monthAround(opening))
  const filled = [...new Set(daysIn(month).map(dateOf))]
  const name = formatDay(month.from, 'month')
  const week = weekdaysInOrder()
  // Seven columns cannot grow with the text, so the line below says the same at full size.
  const size = { fontSize: TYPE.label.fontSize * Math.min(useTextRoom().fontScale, LARGEST_SCALE), lineHeight: CELL }

  const cells = [
    ...week.map(weekday => capitalised(formatWeekday(weekday)).slice(0, 2)),
    ...week.slice(0, week.indexOf(weekdayOf(month.from))).map(() => ''),
    ...numbersFrom(1, dateOf(month.to)),
  ]

  return (
    <>
      <Stepper
        previous={t('dates.previousMonth')}
        next={t('dates.nextMonth')}
        onStep={by => setMonth(monthAround(addMonths(month.from, by)))}
      >
        <Text variant='strong' centered>
          {capitalised(name)}
        </Text>
      </Stepper>
      <View aria-hidden>
        {numbersFrom(0, Math.ceil(cells.length / 7) - 1).map(row => (
          <View key={row} style={styles.week}>
            {week.map((_, column) => {
              const cell = cells[row * 7 + column]
              return (
                <NativeText
                  key={column}
                  allowFontScaling={false}
                  style={[styles.day, filled.includes(Number(cell)) && styles.filled, size]}
                >
                  {cell}
                </NativeText>
              )
            })}
          </View>
        ))}
      </View>
      <Note aria-live='polite'>{describe({ month: name, days: listInWords(writeNumbers(filled)) })}</Note>
    </>
  )
}

const useStyles = themedStyles(palette => ({
  week: { flexDirection: 'row', justifyContent: 'space-around', paddingVertical: 2 },
  day: {
    overflow: 'hidden',
    width: CELL,
    height: CELL,
    borderRadius: CELL / 2,
    fontFamily: TYPEFACE,
    fontWeight: TYPE.label.fontWeight,
    textAlign: 'center',
    color: palette.quiet,
  },
  filled: { backgroundColor: palette.brand, color: palette.onFill },
}))
