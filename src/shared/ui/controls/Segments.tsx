import { View } from 'react-native'
import { CORNER, SPACE, themedStyles } from '@/shared/appearance'
import { Text } from '../basics/Text'
import { Touchable, type TouchableProps } from '../basics/Touchable'

interface SegmentProps extends TouchableProps {
  label: string
  checked: boolean
}

export function Segment({ label, checked, style, ...rest }: SegmentProps) {
  const styles = useStyles()
  return (
    <Touchable
      role='radio'
      aria-label={label}
      aria-checked={checked}
      {...rest}
      style={[styles.segment, checked && styles.checked, style]}
    >
      <Text variant='strong' color={checked ? 'onFill' : 'text'} centered>
        {label}
      </Text>
    </Touchable>
  )
}

interface SegmentsProps<T> {
  label: string
  options: readonly { value: T; label: string }[]
  value: T | undefined
  onChange(value: T): unknown
}

export function Segments<T>({ label, options, value, onChange }: SegmentsProps<T>) {
  const styles = useStyles()
  return (
    <View role='radiogroup' aria-label={label} style={styles.group}>
      {options.map(option => (
        <Segment
          key={option.label}
          label={option.label}
          checked={option.value === value}
          onPress={() => onChange(option.value)}
          style={styles.share}
        />
      ))}
    </View>
  )
}

const useStyles = themedStyles(palette => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  share: { flexGrow: 1, maxWidth: '100%' },
  segment: { padding: SPACE.xs, borderWidth: 1, borderColor: palette.outline, borderRadius: CORNER.control },
  checked: { backgroundColor: palette.brand, borderColor: palette.brand },
}))
