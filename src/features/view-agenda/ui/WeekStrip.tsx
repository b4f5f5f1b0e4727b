import { View } from 'react-native'
import { CORNER, SPACE, themedStyles } from '@/shared/appearance'
import { t } from '@/shared/i18n'
import { addDays, numbersFrom, weekdayOf } from '@/shared/lib'
import { Icon, Row, Text, Touchable, type Action } from '@/shared/ui'
import type { AgendaItem } from '../model/agenda'
import { DayFace, WeekdayName } from './DayFace'

/** Today and the six days after it. Seven targets would be too small for a thumb, so the strip is one. */
export function WeekStrip({ today, items, onPress }: { today: string; items: readonly AgendaItem[]; onPress: Action }) {
  const styles = useStyles()
  const days = numbersFrom(0, 6).map(offset => addDays(today, offset))
  return (
    <Touchable testID='week-strip' aria-label={t('appointments.seeMonth')} onPress={onPress} style={styles.strip}>
      <View aria-hidden style={styles.week}>
        {days.map(day => (
          <View key={day} style={styles.day}>
            <WeekdayName weekday={weekdayOf(day)} />
            <DayFace day={day} items={items.filter(item => item.day === day)} isToday={day === today} />
          </View>
        ))}
      </View>
      <Row gap='xs' style={styles.link}>
        <Text variant='label' color='brand'>
          {t('appointments.seeMonth')}
        </Text>
        <Icon name='chevron-right' size={16} />
      </Row>
    </Touchable>
  )
}

const useStyles = themedStyles(palette => ({
  strip: { borderWidth: 1, borderColor: palette.rule, borderRadius: CORNER.card, backgroundColor: palette.card },
  week: { flexDirection: 'row', paddingHorizontal: SPACE.xs, paddingVertical: SPACE.sm },
  day: { flex: 1, gap: SPACE.xs },
  link: { justifyContent: 'center', padding: SPACE.sm, borderTopWidth: 1, borderColor: palette.rule },
}))
