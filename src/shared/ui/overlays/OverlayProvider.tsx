import { useEffect, useState, type ReactNode } from 'react'
import { Modal, Platform, StyleSheet } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { useStore } from 'zustand'
import { createLastTap, LastTapContext } from '../taps/lastTap'
import { TapShield } from '../taps/TapShield'
import { createLayers, LayerContext, useLayers, type Layer } from './layers'
import { createToasts, ToastContext, useToast, useToastLife } from './toasts'

/** Each modal holds the next, since iOS presents only one from any one parent. */
function LayerModal({ layer, above }: { layer: Layer; above: Layer[] }) {
  const { label, content, visible, close, onGone } = layer

  useEffect(() => {
    // Only iOS reports that a modal has left, and only iOS needs the wait.
    if (!visible && Platform.OS !== 'ios') {
      onGone()
    }
  }, [visible, onGone])

  return (
    <Modal
      aria-label={label}
      aria-hidden={above.length > 0}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      visible={visible}
      onRequestClose={close}
      onDismiss={onGone}
    >
      <GestureHandlerRootView style={styles.fill}>{content}</GestureHandlerRootView>
      <TapShield />
      <Layers layers={above} />
    </Modal>
  )
}

function Layers({ layers: [layer, ...above] }: { layers: Layer[] }) {
  return layer ? <LayerModal key={layer.id} layer={layer} above={above} /> : null
}

function Overlays() {
  useToastLife(useToast())
  return <Layers layers={useStore(useLayers().store, state => state.layers)} />
}

export function OverlayProvider({ children }: { children: ReactNode }) {
  const [toasts] = useState(createToasts)
  const [layers] = useState(createLayers)
  const [lastTap] = useState(createLastTap)
  return (
    <ToastContext value={toasts}>
      <LayerContext value={layers}>
        <LastTapContext value={lastTap}>
          {children}
          <TapShield />
          <Overlays />
        </LastTapContext>
      </LayerContext>
    </ToastContext>
  )
}

const styles = StyleSheet.create({ fill: { flex: 1 } })
