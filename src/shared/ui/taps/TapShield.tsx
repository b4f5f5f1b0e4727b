import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'
import { DOUBLE_TAP_REACH, useLastTap } from './lastTap'

const REACH = DOUBLE_TAP_REACH + 1

/** Lies over the place of the last tap, so that a second one reaches nothing: no slider, link, field or backdrop. */
export function TapShield() {
  const [frame, setFrame] = useState<View | null>(null)
  const spot = useStore(useLastTap().store, state => state.spot)
  const origin = spot && frame?.getBoundingClientRect()
  return (
    <View ref={setFrame} aria-hidden collapsable={false} style={styles.frame}>
      {spot && origin && (
        <View
          onStartShouldSetResponder={() => true}
          style={[styles.shield, { left: spot.x - origin.x - REACH, top: spot.y - origin.y - REACH }]}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, overflow: 'hidden', pointerEvents: 'box-none' },
  shield: { position: 'absolute', width: 2 * REACH, height: 2 * REACH },
})
