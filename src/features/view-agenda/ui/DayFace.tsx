import { Text as NativeText, View } from 'react-native'
import { APPOINTMENT_LOOKS } from '@/entities/appointment'
import { CORNER, themedStyles, TYPE, TYPEFACE, usePalette, type Hue } from '@/shared/appearance'
import { useTextRoom } from '@/shared/device'
import { capitalised, formatWeekday } from '@/shared/lib'
import type { AgendaItem } from '../model/agenda'

const LARGEST_SCALE = 1.3
const MOST_DOTS = 3
const FACE = 34
const DOT = 8

/** Seven columns cannot grow with the text, so the cards below say the same at full size. */
function useGridText() {
  return { fontSize: TYPE.label.fontSize * Math.min(useTextRoom().fontScale, LARGEST_SCALE) }
}

export function WeekdayName({ weekday }: { weekday: number }) {
  const styles = useStyles()
  return (
    <NativeText allowFontScaling={false} style={[styles.text, styles.weekday, useGridText()]}>
      {capitalised(formatWeekday(weekday)).slice(0, 2)}
    </NativeText>
  )
}

/** Filled in its kind's colour for an appointment, and hollow for a follow-up. */
export function Dot({ hue }: { hue?: Hue }) {
  const [styles, palette] = [useStyles(), usePalette()]
  return <View style={[styles.dot, hue ? { backgroundColor: palette[hue] } : styles.hollow]} />
}

export function TreatmentSwatch() {
  const styles = useStyles()
  return <View style={[styles.face, styles.treatment, styles.swatch]} />
}

interface DayFaceProps {
  day: string
  items: readonly AgendaItem[]
  isToday: boolean
}

/** A date, ringed on a treatment day, over a dot for each thing that falls on it. */
export function DayFace({ day, items, isToday }: DayFaceProps) {
  const styles = useStyles()
  const dots = items.flatMap(item => {
    if (item.type === 'booking') {
      const { appointment, session } = item.booking
      return session.cancelled ? [] : <Dot key={item.id} hue={APPOINTMENT_LOOKS[appointment.kind].hue} />
    }
    return item.type === 'followUp' ? <Dot key={item.id} /> : []
  })
  return (
    <View aria-hidden style={styles.day}>
      <View
        style={[
          styles.face,
          items.some(({ type }) => type === 'treatment') && styles.treatment,
          isToday && styles.today,
        ]}
      >
        <NativeText allowFontScaling={false} style={[styles.text, isToday && styles.onToday, useGridText()]}>
          {Number(day.slice(8))}
        </NativeText>
      </View>
      <View style={styles.dots}>{dots.slice(0, MOST_DOTS)}</View>
    </View>
  )
}

const useStyles = themedStyles(palette => ({
  day: { alignItems: 'center', gap: 2 },
  text: { fontFamily: TYPEFACE, fontWeight: TYPE.label.fontWeight, textAlign: 'center', color: palette.text },
  weekday: { color: palette.quiet },
  face: {
    width: FACE,
    height: FACE,
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: CORNER.round,
  },
  treatment: { borderColor: palette.teal, backgroundColor: palette.tealTint },
  swatch: { width: 2 * DOT, height: 2 * DOT },
  today: { backgroundColor: palette.brand },
  onToday: { color: palette.onFill },
  dots: { flexDirection: 'row', gap: 2, height: DOT },
  dot: { width: DOT, height: DOT, borderRadius: CORNER.round },
  hollow: { borderWidth: 2, borderColor: palette.text },
}))
