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
import { DOUBLE_TAP_MS, useToast } from '../overlays/toasts'

export type Action = () => unknown

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  /** While its promise is pending further taps are ignored, and a rejection is shown to the user. */
  onPress(event: GestureResponderEvent): unknown
  /** For a control that saves at once and stays in place: a trembling double tap counts as one. */
  steady?: boolean
  style?: StyleProp<ViewStyle>
}

export function Touchable({ onPress, steady, style, disabled, ...rest }: TouchableProps) {
  const toast = useToast()
  const busy = useRef(false)

  const handlePress = async (event: GestureResponderEvent) => {
    if (busy.current) {
      return
    }
    busy.current = true
    try {
      await onPress(event)
      await (steady && new Promise(resolve => setTimeout(resolve, DOUBLE_TAP_MS)))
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
