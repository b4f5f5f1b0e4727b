import { useEffect } from 'react'
import { View } from 'react-native'
import { KeyboardStickyView } from 'react-native-keyboard-controller'
import { useStore } from 'zustand'
import { CORNER, SHADOW, SIZE, SPACE, themedStyles } from '@/shared/appearance'
import { useTextRoom } from '@/shared/device'
import { Icon } from '../basics/Icon'
import { Row } from '../basics/Stack'
import { Text } from '../basics/Text'
import { Button } from '../controls/Button'
import { useToast, type Toast } from './toasts'

function ToastCard({ message, failed, undo }: Toast) {
  const styles = useStyles()
  const { cramped } = useTextRoom()
  const { store, show, hide } = useToast()
  const settled = useStore(store, state => state.settled)

  return (
    <View style={[styles.card, failed && styles.failed, !cramped && styles.row]}>
      <Row grow={!cramped} role={failed ? 'alert' : 'status'} style={styles.words}>
        <Icon name={failed ? 'alert-circle' : 'check-circle'} color={failed ? 'danger' : 'brand'} />
        <Text variant='label'>{message}</Text>
      </Row>
      {undo && (
        <Button look='plain' label='Undo' disabled={!settled} onPress={() => undo().then(() => show('Undone'))} />
      )}
      {failed && <Button look='plain' tone='danger' label='OK' onPress={hide} />}
    </View>
  )
}

/** Shows the current notice, `bottom` above the foot of its parent and `right` in from its edge. */
export function ToastBar({ bottom, right = 0 }: { bottom: number; right?: number }) {
  const styles = useStyles()
  const { store, hide } = useToast()
  const toast = useStore(store, state => state.toast)

  // A notice follows the user to the screen that its own action leads to, and no further.
  useEffect(() => (store.getState().settled ? hide() : undefined), [store, hide])

  return toast ? (
    <KeyboardStickyView pointerEvents='box-none' style={[styles.holder, { bottom, right }]}>
      <ToastCard {...toast} />
    </KeyboardStickyView>
  ) : null
}

const useStyles = themedStyles(palette => ({
  holder: { position: 'absolute', left: 0, padding: SPACE.md },
  card: {
    borderWidth: 2,
    borderColor: palette.brand,
    borderRadius: CORNER.card,
    backgroundColor: palette.brandTint,
    boxShadow: SHADOW.hero,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  failed: { borderColor: palette.danger, backgroundColor: palette.dangerTint },
  words: { minHeight: SIZE.field, paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm },
}))
