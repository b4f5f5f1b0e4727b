import { StyleSheet, View, type ViewProps } from 'react-native'
import { SPACE } from '@/shared/appearance'

interface StackProps extends ViewProps {
  gap?: keyof typeof SPACE
  /** Takes the room that its siblings leave. */
  grow?: boolean
}

export function Stack({ gap = 'md', grow, style, ...rest }: StackProps) {
  return <View {...rest} style={[{ gap: SPACE[gap] }, grow && styles.grow, style]} />
}

export function Row({ gap = 'sm', wrap, style, ...rest }: StackProps & { wrap?: boolean }) {
  return <Stack {...rest} gap={gap} style={[styles.row, wrap && styles.wrap, style]} />
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  wrap: { flexWrap: 'wrap' },
})
