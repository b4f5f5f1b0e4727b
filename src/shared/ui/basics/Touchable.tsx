import { useRef } from 'react'
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native'
import { FADE, SIZE } from '@/shared/appearance'
import { useToast } from '../overlays/toasts'
import { useLastTap } from '../taps/lastTap'

export type Action = () => unknown

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  /** While its promise is pending further taps are ignored, and a rejection is shown to the user. */
  onPress(event: GestureResponderEvent): unknown
  /** For a stepper, where every quick tap counts. Anywhere else, the second half of a double tap does nothing. */
  repeatable?: boolean
  style?: StyleProp<ViewStyle>
}

export function Touchable({ onPress, repeatable, style, disabled, ...rest }: TouchableProps) {
  const toast = useToast()
  const lastTap = useLastTap()
  const busy = useRef(false)

  const handlePress = async (event: GestureResponderEvent) => {
    if (busy.current || lastTap.isRepeatedBy(event)) {
      return
    }
    if (!repeatable) {
      lastTap.note(event)
    }
    busy.current = true
    try {
      await onPress(event)
    } catch (error) {
      toast.fail(error)
    } finally {
      busy.current = false
    }
  }

  return (
    <Pressable
      role='button'
      {...rest}
      disabled={disabled}
      onPress={handlePress}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
    />
  )
}

const styles = StyleSheet.create({
  target: { minHeight: SIZE.touch, minWidth: SIZE.touch, justifyContent: 'center' },
  pressed: { opacity: FADE.pressed },
  disabled: { opacity: FADE.disabled },
})
