import { StyleSheet, View } from 'react-native'
import { SPACE } from '@/shared/appearance'
import { Segment } from './Segments'

interface SegmentGridProps<T> {
  label: string
  options: readonly { value: T; label: string; spoken: string }[]
  columns: number
  chosen: readonly T[]
  /** Several may be chosen at once. */
  multiple?: boolean
  onPress(value: T): unknown
}

export function SegmentGrid<T>({ label, options, columns, chosen, multiple, onPress }: SegmentGridProps<T>) {
  return (
    <View role={multiple ? 'group' : 'radiogroup'} aria-label={label} style={styles.grid}>
      {options.map(option => (
        <View key={option.label} style={[styles.cell, { width: `${Math.floor(1000 / columns) / 10}%` }]}>
          <Segment
            role={multiple ? 'checkbox' : 'radio'}
            aria-label={option.spoken}
            label={option.label}
            checked={chosen.includes(option.value)}
            onPress={() => onPress(option.value)}
            style={styles.segment}
          />
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACE.xs },
  cell: { padding: SPACE.xs },
  segment: { minHeight: 52 },
})
