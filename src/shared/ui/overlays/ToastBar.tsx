import { useEffect } from 'react'
import { View } from 'react-native'
import { useStore } from 'zustand'
import { CORNER, SIZE, SPACE, themedStyles } from '@/shared/appearance'
import { useTextRoom } from '@/shared/device'
import { t } from '@/shared/i18n'
import { Icon } from '../basics/Icon'
import { Row } from '../basics/Stack'
import { Text } from '../basics/Text'
import { Button } from '../controls/Button'
import { useToast, type Toast } from './toasts'

/** Narrower than this, Undo and the add button leave no room for both the icon and a whole word. */
const ROOM_FOR_ICON = 360

function ToastCard({ message, failed, undo }: Toast) {
  const styles = useStyles()
  const { width, fontScale, cramped } = useTextRoom()
  const { show, hide } = useToast()

  return (
    <View style={[styles.card, failed && styles.failed, !cramped && styles.row]}>
      <Row grow={!cramped} role={failed ? 'alert' : 'status'} style={styles.words}>
        {width / fontScale >= ROOM_FOR_ICON && (
          <Icon name={failed ? 'alert-circle' : 'check-circle'} color={failed ? 'danger' : 'brand'} />
        )}
        <Text variant='label'>{message}</Text>
      </Row>
      {undo && (
        <Button look='plain' label={t('common.undo')} onPress={() => undo().then(() => show(t('common.undone')))} />
      )}
      {failed && <Button look='plain' tone='danger' label={t('common.ok')} onPress={hide} />}
    </View>
  )
}

/** The current notice, in a strip of its own, with room left below it and at its right. */
export function ToastBar({ below, beside }: { below: number; beside: number }) {
  const styles = useStyles()
  const { store, hide } = useToast()
  const toast = useStore(store, state => state.toast)

  // A notice follows the user to the screen that its own action leads to, and no further.
  useEffect(() => (store.getState().fresh ? undefined : hide()), [store, hide])

  return toast ? (
    <View style={[styles.strip, { paddingBottom: SPACE.md + below, paddingRight: SPACE.md + beside }]}>
      <ToastCard {...toast} />
    </View>
  ) : null
}

const useStyles = themedStyles(palette => ({
  strip: { paddingTop: SPACE.sm, paddingLeft: SPACE.md },
  card: { borderWidth: 2, borderColor: palette.brand, borderRadius: CORNER.card, backgroundColor: palette.brandTint },
  row: { flexDirection: 'row', alignItems: 'center' },
  failed: { borderColor: palette.danger, backgroundColor: palette.dangerTint },
  words: { minHeight: SIZE.field, paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm },
}))
