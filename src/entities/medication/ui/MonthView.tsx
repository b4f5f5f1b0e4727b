import { useState } from 'react'
import { View } from 'react-native'
import { CORNER, themedStyles, TYPE } from '@/shared/appearance'
import { useTextRoom } from '@/shared/device'
import { t, weekdaysInOrder } from '@/shared/i18n'
import { addMonths, formatDay, listInWords, monthAround, numbersFrom, weekdayOf } from '@/shared/lib'
import { Note, Stepper, Text } from '@/shared/ui'
import { writeCycleDays } from '../model/cycleDays'
import type { Regimen } from '../model/medication'
import { dosesBetween } from '../model/schedule'
import { WEEKDAY_NAMES } from '../model/words'

const LARGEST_SCALE = 1.3

const dateOf = (day: string) => Number(day.slice(8))

export function MonthView({ regimen, opening }: { regimen: Regimen; opening: string }) {
  const styles = useStyles()
  const [month, setMonth] = useState(() => monthAround(opening))
  const marked = [...new Set(dosesBetween(regimen, month).map(({ day }) => dateOf(day)))]
  const name = formatDay(month.from, 'month')
  // Seven columns cannot grow with the text, so the line below says the same at full size.
  const fontSize = TYPE.label.fontSize * Math.min(useTextRoom().fontScale, LARGEST_SCALE)

  const cell = (key: string | number, text: string | number, filled = false) => (
    <View key={key} style={styles.cell}>
      <View style={[styles.day, filled && styles.filled]}>
        <Text
          variant='label'
          color={filled ? 'onFill' : 'quiet'}
          allowFontScaling={false}
          style={{ fontSize, lineHeight: 24 }}
        >
          {text}
        </Text>
      </View>
    </View>
  )

  return (
    <>
      <Stepper
        previous={t('dates.previousMonth')}
        next={t('dates.nextMonth')}
        onStep={by => setMonth(monthAround(addMonths(month.from, by)))}
      >
        <Text variant='strong' centered>
          {name}
        </Text>
      </Stepper>
      <View aria-hidden style={styles.grid}>
        {weekdaysInOrder().map(weekday => cell(`name${weekday}`, WEEKDAY_NAMES[weekday - 1]?.slice(0, 2) ?? ''))}
        {weekdaysInOrder()
          .slice(0, weekdaysInOrder().indexOf(weekdayOf(month.from)))
          .map(weekday => cell(`blank${weekday}`, ''))}
        {numbersFrom(1, dateOf(month.to)).map(date => cell(date, date, marked.includes(date)))}
      </View>
      <Note aria-live='polite'>
        {marked.length > 0
          ? `Days with doses in ${name}: ${listInWords(writeCycleDays(marked))}.`
          : `No doses in ${name}.`}
      </Note>
    </>
  )
}

const useStyles = themedStyles(palette => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: '14.28%', alignItems: 'center', paddingVertical: 2 },
  day: { width: 34, height: 34, alignItems: 'center', justifyContent: 'center', borderRadius: CORNER.round },
  filled: { backgroundColor: palette.brand },
}))
