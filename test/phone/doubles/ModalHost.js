import { createElement, useEffect } from 'react'

/** The native view under React Native's `Modal`. On iOS it stays mounted while hidden, and reports when it has left. */
export function ModalHost(props) {
  const { visible, onDismiss } = props
  useEffect(() => {
    if (!visible) {
      onDismiss()
    }
  }, [visible, onDismiss])
  return createElement('RCTModalHostView', props)
}
