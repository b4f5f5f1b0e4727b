import { StyleSheet, type LayoutChangeEvent } from 'react-native'
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated'
import { TYPE } from '@/shared/appearance'
import { Text } from '../basics/Text'
import { FIELD_PADDING } from './FieldFrame'

const RISE = { duration: 200 }
const RESTING = { drop: 11, scale: TYPE.strong.fontSize / TYPE.label.fontSize }

export const LABEL_TOP = 6

interface FloatingLabelProps {
  text: string
  raised: boolean
  faulty: boolean
  onLayout(event: LayoutChangeEvent): void
}

export function FloatingLabel({ text, raised, faulty, onLayout }: FloatingLabelProps) {
  const motion = useAnimatedStyle(() => ({
    transform: [
      { translateY: withTiming(raised ? 0 : RESTING.drop, RISE) },
      { scale: withTiming(raised ? 1 : RESTING.scale, RISE) },
    ],
  }))
  return (
    <Animated.View aria-hidden onLayout={onLayout} style={[styles.label, motion]}>
      <Text variant='label' color={faulty ? 'danger' : 'label'}>
        {text}
      </Text>
    </Animated.View>
  )
}

const styles = StyleSheet.create({
  // The width leaves room for the resting label, which is drawn larger.
  label: {
    position: 'absolute',
    top: LABEL_TOP,
    left: FIELD_PADDING,
    width: '80%',
    transformOrigin: 'left',
    pointerEvents: 'none',
  },
})
