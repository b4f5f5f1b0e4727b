import { View } from 'react-native'
import { CORNER, SIZE, SPACE, themedStyles } from '@/shared/appearance'
import { useTextRoom, useToday } from '@/shared/device'
import { t, weekdaysInOrder } from '@/shared/i18n'
import { addDays, daysBetween, groupBy, numbersFrom, weekdayOf, type DayRange } from '@/shared/lib'
import { Note, Row, Touchable } from '@/shared/ui'
import type { AgendaItem } from '../model/agenda'
import { describeDay } from '../model/words'
import { DayFace, Dot, TreatmentSwatch, WeekdayName } from './DayFace'

interface MonthCalendarProps {
  month: DayRange
  items: readonly AgendaItem[]
  picked: string | undefined
  onPick(day: string): void
}

export function MonthCalendar({ month, items, picked, onPick }: MonthCalendarProps) {
  const styles = useStyles()
  const today = useToday()
  // Where seven full-size targets do not fit, the month is a picture and the list below it does the work.
  const tappable = useTextRoom().width >= 7 * SIZE.touch + 2 * SPACE.sm
  const week = weekdaysInOrder()
  const first = addDays(month.from, -week.indexOf(weekdayOf(month.from)))
  const byDay = groupBy(items, ({ day }) => day)

  const cellOf = (day: string) => {
    const ofDay = byDay.get(day) ?? []
    const face = day >= month.from && day <= month.to && <DayFace day={day} items={ofDay} isToday={day === today} />
    return face && tappable ? (
      <Touchable
        key={day}
        role='checkbox'
        aria-checked={day === picked}
        aria-label={describeDay(day, ofDay)}
        onPress={() => onPick(day)}
        style={[styles.cell, day === picked && styles.picked]}
      >
        {face}
      </Touchable>
    ) : (
      <View key={day} style={styles.cell}>
        {face}
      </View>
    )
  }

  return (
    <>
      <View testID='month' style={styles.grid}>
        <View aria-hidden style={styles.week}>
          {week.map(weekday => (
            <View key={weekday} style={styles.cell}>
              <WeekdayName weekday={weekday} />
            </View>
          ))}
        </View>
        {numbersFrom(0, Math.floor(daysBetween(first, month.to) / 7)).map(row => (
          <View key={row} style={styles.week}>
            {week.map((_, column) => cellOf(addDays(first, row * 7 + column)))}
          </View>
        ))}
      </View>
      <Row aria-hidden wrap gap='md' style={styles.legend}>
        <Row gap='xs'>
          <Dot hue='brand' />
          <Note>{t('appointments.appointment')}</Note>
        </Row>
        <Row gap='xs'>
          <TreatmentSwatch />
          <Note>{t('appointments.treatmentDay')}</Note>
        </Row>
        <Row gap='xs'>
          <Dot />
          <Note>{t('appointments.followUpDue')}</Note>
        </Row>
      </Row>
    </>
  )
}

const useStyles = themedStyles(palette => ({
  grid: { marginHorizontal: -SPACE.sm },
  week: { flexDirection: 'row' },
  cell: { flex: 1, paddingVertical: 3, borderWidth: 2, borderColor: 'transparent', borderRadius: CORNER.card },
  picked: { borderColor: palette.brand },
  legend: { justifyContent: 'center', rowGap: SPACE.xs },
}))
