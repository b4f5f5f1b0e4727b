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
import { useAnnouncement } from './useAnnouncement'

const READ_MS = 4000
const UNDO_MS = 12_000

function ToastCard({ message, failed, undo }: Toast) {
  const styles = useStyles()
  const { cramped } = useTextRoom()
  const { show, hide } = useToast()
  useAnnouncement(message)

  useEffect(() => {
    // A failure stays until it is acknowledged.
    const timer = failed ? undefined : setTimeout(hide, undo ? UNDO_MS : READ_MS)
    return () => clearTimeout(timer)
  }, [failed, undo, hide])

  return (
    <View style={[styles.card, failed && styles.failed, !cramped && styles.row]}>
      <Row grow={!cramped} role={failed ? 'alert' : 'status'} style={styles.words}>
        <Icon name={failed ? 'alert-circle' : 'check-circle'} color={failed ? 'danger' : 'brand'} />
        <Text variant='label'>{message}</Text>
      </Row>
      {undo && <Button look='plain' label='Undo' onPress={() => undo().then(() => show('Undone'))} />}
      {failed && <Button look='plain' tone='danger' label='OK' onPress={hide} />}
    </View>
  )
}

/** Shows the current notice, `bottom` above the foot of its parent and `right` in from its edge. */
export function ToastBar({ bottom, right = 0 }: { bottom: number; right?: number }) {
  const styles = useStyles()
  const toast = useStore(useToast().store, state => state.toast)
  return toast ? (
    <KeyboardStickyView pointerEvents='box-none' style={[styles.holder, { bottom, right }]}>
      <ToastCard key={toast.id} {...toast} />
    </KeyboardStickyView>
  ) : null
}

const useStyles = themedStyles(palette => ({
  holder: { position: 'absolute', left: 0, padding: SPACE.md },
  card: {
    pointerEvents: 'box-none',
    borderWidth: 2,
    borderColor: palette.brand,
    borderRadius: CORNER.card,
    backgroundColor: palette.brandTint,
    boxShadow: SHADOW.hero,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  failed: { borderColor: palette.danger, backgroundColor: palette.dangerTint },
  words: { pointerEvents: 'none', minHeight: SIZE.field, paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm },
}))
