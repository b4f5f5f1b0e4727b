import { StyleSheet, View, type ViewProps } from 'react-native'
import { SPACE, type Hue, type Tone } from '@/shared/appearance'
import { useTextRoom } from '@/shared/device'
import { Disc, Icon, Note, Text, Touchable, type Action, type IconName } from '@/shared/ui'

interface GlanceRowProps extends Pick<ViewProps, 'style' | 'testID'> {
  onPress: Action
  icon: IconName
  hue: Hue | Tone
  title: string
  detail: string | undefined
  /** The start of a longer text, which the row opens. */
  more?: string
}

/** As low as a dose's row, so that the day's doses stay in view below. */
export function GlanceRow({ icon, hue, title, detail, more, style, testID, onPress }: GlanceRowProps) {
  const { cramped } = useTextRoom()
  return (
    <View testID={testID} style={style}>
      <Touchable style={styles.row} onPress={onPress}>
        {!cramped && <Disc icon={icon} hue={hue} size={SPACE.xl} />}
        <View style={styles.words}>
          <Text variant='strong'>{title}</Text>
          <Note>{detail}</Note>
          <Note color='text' numberOfLines={2}>
            {more}
          </Note>
        </View>
        {!cramped && <Icon name='chevron-right' color='quiet' />}
      </Touchable>
    </View>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm + SPACE.xs,
    paddingHorizontal: SPACE.sm + SPACE.xs,
    paddingVertical: 3,
  },
  words: { flex: 1 },
})
