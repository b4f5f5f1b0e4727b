import { View } from 'react-native'
import { CORNER, SIZE, SPACE, themedStyles } from '@/shared/appearance'
import { useTextRoom } from '@/shared/device'
import { formatTime } from '@/shared/lib'
import { Icon, Text } from '@/shared/ui'

/** Filled while the dose is due and unmarked. */
export function TimeRing({ time, due }: { time: string | undefined; due: boolean }) {
  const styles = useStyles()
  const { cramped } = useTextRoom()
  const ink = due ? 'onFill' : 'brand'
  return (
    <View style={[styles.ring, due && styles.due, cramped && styles.alone]}>
      {time ? (
        <Text variant='label' color={ink} centered>
          {cramped ? formatTime(time) : formatTime(time).replace(/\s/, '\n')}
        </Text>
      ) : (
        <Icon name='pill' size={24} color={ink} />
      )}
    </View>
  )
}

const useStyles = themedStyles(palette => ({
  ring: {
    minWidth: SIZE.ring,
    minHeight: SIZE.ring,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.sm,
    borderWidth: 2,
    borderColor: palette.brand,
    borderRadius: CORNER.round,
  },
  due: { backgroundColor: palette.brand },
  alone: { alignSelf: 'flex-start' },
}))
