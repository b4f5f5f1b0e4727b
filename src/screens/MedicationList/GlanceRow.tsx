import { StyleSheet, View, type ViewProps } from 'react-native'
import { SPACE, type Hue, type Tone } from '@/shared/appearance'
import { useTextRoom } from '@/shared/device'
import { Disc, Icon, Note, Row, Text, Touchable, type Action, type IconName } from '@/shared/ui'

interface GlanceRowProps extends Pick<ViewProps, 'style' | 'testID'> {
  icon: IconName
  hue: Hue | Tone
  title: string
  detail: string | undefined
  /** The start of a longer text, which the row opens. */
  more?: string
  /** For two side by side. */
  narrow?: boolean
  onPress: Action
}

/** As low as a dose's row, so that the day's doses stay in view below. */
export function GlanceRow({ icon, hue, title, detail, more, narrow, onPress, ...frame }: GlanceRowProps) {
  const roomy = !useTextRoom().cramped && !narrow
  return (
    <View {...frame}>
      <Touchable style={styles.row} onPress={onPress}>
        {roomy && <Disc icon={icon} hue={hue} size={SPACE.xl} />}
        <View style={styles.words}>
          <Row>
            {narrow && <Icon name={icon} color={hue} size={16} />}
            <Text variant='strong'>{title}</Text>
          </Row>
          <Note>{detail}</Note>
          <Note color='text' numberOfLines={2}>
            {more}
          </Note>
        </View>
        {roomy && <Icon name='chevron-right' color='quiet' />}
      </Touchable>
    </View>
  )
}

const styles = StyleSheet.create({
  row: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm + SPACE.xs,
    paddingHorizontal: SPACE.sm + SPACE.xs,
    paddingVertical: SPACE.xs + 2,
  },
  words: { flex: 1 },
})
