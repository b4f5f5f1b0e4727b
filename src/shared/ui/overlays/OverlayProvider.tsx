import { useEffect, useState, type ReactNode } from 'react'
import { Modal, Platform, StyleSheet, View, type ViewStyle } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { useStore } from 'zustand'
import { usePalette } from '@/shared/appearance'
import { t } from '@/shared/i18n'
import { createLastTap, LastTapContext } from '../taps/lastTap'
import { TapShield } from '../taps/TapShield'
import { CoveredContext, createLayers, LayerContext, type Layer } from './layers'
import { createToasts, ToastContext, useToast, useToastLife } from './toasts'

interface OverlaysProps {
  /** Shown in place of the screen and of every sheet and dialog, all of which stay as they are beneath it. */
  cover?: ReactNode
  children: ReactNode
}

/**
 * The screen or one modal, with the modals above it: each holds the next, since iOS presents only one from any one
 * parent. A cover is drawn inside the topmost, since iOS could not present it while the camera or a share sheet is up.
 */
function Surface({ cover, children, above: [next, ...further] }: OverlaysProps & { above: Layer[] }) {
  const { page } = usePalette()
  return (
    <>
      <View collapsable={false} aria-hidden={Boolean(cover)} style={[styles.fill, Boolean(cover) && styles.covered]}>
        <CoveredContext value={Boolean(cover)}>{children}</CoveredContext>
      </View>
      {cover ? (
        <View style={[StyleSheet.absoluteFill, { backgroundColor: page }]}>
          {!next && <Overlays>{cover}</Overlays>}
        </View>
      ) : null}
      <TapShield />
      {next && <LayerModal key={next.id} layer={next} above={further} cover={cover} />}
    </>
  )
}

function LayerModal({ layer, above, cover }: { layer: Layer; above: Layer[]; cover: ReactNode }) {
  const { label, content, visible, close, onGone } = layer

  useEffect(() => {
    // Only iOS reports that a modal has left, and only iOS needs the wait.
    if (!visible && Platform.OS !== 'ios') {
      onGone()
    }
  }, [visible, onGone])

  return (
    <Modal
      aria-label={cover ? t('lock.lockedTitle') : label}
      aria-hidden={above.length > 0}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      visible={visible}
      onRequestClose={() => !cover && close()}
      onDismiss={onGone}
    >
      <Surface cover={cover} above={above}>
        <GestureHandlerRootView style={styles.fill}>{content}</GestureHandlerRootView>
      </Surface>
    </Modal>
  )
}

function ToastLife() {
  useToastLife(useToast())
  return null
}

function Overlays({ cover, children }: OverlaysProps) {
  const [toasts] = useState(createToasts)
  const [layers] = useState(createLayers)
  const above = useStore(layers.store, state => state.layers)
  return (
    <ToastContext value={toasts}>
      <LayerContext value={layers}>
        <Surface cover={cover} above={above}>
          {children}
        </Surface>
        {!cover && <ToastLife />}
      </LayerContext>
    </ToastContext>
  )
}

export function OverlayProvider(props: OverlaysProps) {
  const [lastTap] = useState(createLastTap)
  return (
    <LastTapContext value={lastTap}>
      <Overlays {...props} />
    </LastTapContext>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // `display: none` would lose scroll positions. `visibility` keeps a keyboard's focus out, where it is known.
  covered: { opacity: 0, pointerEvents: 'none', visibility: 'hidden' } as ViewStyle,
})
