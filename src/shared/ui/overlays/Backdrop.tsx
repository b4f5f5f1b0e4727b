import { StyleSheet, View, type GestureResponderEvent } from 'react-native'
import { usePalette } from '@/shared/appearance'
import { useLastTap } from '../taps/lastTap'

/** The dimmed page behind a layer. Screen readers use the layer's own close control. */
export function Backdrop({ onPress }: { onPress?(): void }) {
  const { backdrop } = usePalette()
  const lastTap = useLastTap()

  const handleRelease = (event: GestureResponderEvent) => {
    if (onPress && !lastTap.isRepeatedBy(event)) {
      lastTap.note(event)
      onPress()
    }
  }

  return (
    <View
      aria-hidden
      onStartShouldSetResponder={() => true}
      onResponderRelease={handleRelease}
      style={[StyleSheet.absoluteFill, { backgroundColor: backdrop }]}
    />
  )
}
