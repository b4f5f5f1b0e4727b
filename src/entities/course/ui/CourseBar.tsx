import { View } from 'react-native'
import { CORNER, SPACE, themedStyles } from '@/shared/appearance'
import { numbersFrom } from '@/shared/lib'
import { cyclesCompleted, placeOn } from '../model/progress'
import type { Timeline } from '../model/timeline'

const MOST_SEGMENTS = 24

/** A segment for each cycle, filled up to today. A course with no end, or very many cycles, shows the present one. */
export function CourseBar({ timeline, today }: { timeline: Timeline; today: string }) {
  const styles = useStyles()
  const { cycleCount = Infinity } = timeline.course
  const place = placeOn(timeline, today)
  const done = place ? place.cycle - 1 + place.day / place.days : cyclesCompleted(timeline, today)
  const shown = cycleCount <= MOST_SEGMENTS ? numbersFrom(1, cycleCount) : [Math.max(1, Math.ceil(done))]
  return (
    <View aria-hidden style={styles.bar}>
      {shown.map(cycle => (
        <View key={cycle} style={styles.track}>
          <View style={[styles.done, { width: `${Math.max(0, Math.min(1, done - cycle + 1)) * 100}%` }]} />
        </View>
      ))}
    </View>
  )
}

const useStyles = themedStyles(palette => ({
  bar: { flexDirection: 'row', gap: 3 },
  track: { flex: 1, overflow: 'hidden', borderRadius: CORNER.tag, backgroundColor: palette.rule },
  done: { height: SPACE.sm, backgroundColor: palette.brand },
}))
