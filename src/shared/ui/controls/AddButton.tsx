import { StyleSheet } from 'react-native'
import { SHADOW, SIZE } from '@/shared/appearance'
import type { Action } from '../basics/Touchable'
import { IconButton } from './IconButton'

export function AddButton({ label, onPress }: { label: string; onPress: Action }) {
  return <IconButton icon='plus' look='filled' label={label} onPress={onPress} style={styles.floating} />
}

const styles = StyleSheet.create({
  floating: {
    position: 'absolute',
    right: 20,
    bottom: 20,
    width: SIZE.addButton,
    height: SIZE.addButton,
    boxShadow: SHADOW.floating,
  },
})
