import { StyleSheet, View } from 'react-native'
import { usePalette } from '@/shared/appearance'

/** The dimmed page behind a layer. Screen readers use the layer's own close control. */
export function Backdrop({ onPress }: { onPress?(): void }) {
  const { backdrop } = usePalette()
  return (
    <View
      aria-hidden
      onStartShouldSetResponder={() => true}
      onResponderRelease={() => onPress?.()}
      style={[StyleSheet.absoluteFill, { backgroundColor: backdrop }]}
    />
  )
}
