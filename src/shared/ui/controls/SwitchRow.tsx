import { View } from 'react-native'
import { CORNER, SPACE, themedStyles } from '@/shared/appearance'
import { useTextRoom } from '@/shared/device'
import { Icon } from '../basics/Icon'
import { Note } from '../basics/Note'
import { Stack } from '../basics/Stack'
import { Text } from '../basics/Text'
import { Touchable } from '../basics/Touchable'

interface SwitchRowProps {
  label: string
  hint?: string
  value: boolean
  onChange(value: boolean): unknown
}

/** The whole row is the switch, so there is nothing small to aim at. */
export function SwitchRow({ label, hint, value, onChange }: SwitchRowProps) {
  const styles = useStyles()
  const { cramped } = useTextRoom()
  return (
    <Touchable
      role='switch'
      aria-checked={value}
      aria-label={label}
      accessibilityHint={hint}
      onPress={() => onChange(!value)}
      style={cramped ? styles.stacked : styles.row}
    >
      <Stack gap='xs' grow={!cramped}>
        <Text variant='strong'>{label}</Text>
        <Note>{hint}</Note>
      </Stack>
      <View style={[styles.track, value && styles.on]}>
        <View style={styles.thumb}>{value && <Icon name='check' size={16} />}</View>
      </View>
    </Touchable>
  )
}

const useStyles = themedStyles(palette => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  stacked: { gap: SPACE.sm },
  track: { width: 52, padding: SPACE.xs, borderRadius: CORNER.round, backgroundColor: palette.outline },
  on: { alignItems: 'flex-end', backgroundColor: palette.brand },
  thumb: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER.round,
    backgroundColor: palette.page,
  },
}))
