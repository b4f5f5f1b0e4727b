import { createContext, use, useLayoutEffect, useRef, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { CORNER, SIZE, SPACE, themedStyles } from '@/shared/appearance'
import { Icon } from '../basics/Icon'
import { Note } from '../basics/Note'
import { Row } from '../basics/Stack'
import { useAnnouncement } from '../overlays/useAnnouncement'

export interface FieldProps<T> {
  label: string
  value: T
  onChange(value: T): unknown
  hint?: string
  error?: string
}

/** The fields of a page that show an error, so that the page can scroll to them. */
export const FaultyFields = createContext(new Set<View>())

/** Puts a field's error, or else its hint, under it. */
export function FieldFrame({ hint, error, children }: { hint?: string; error?: string; children: ReactNode }) {
  const faultyFields = use(FaultyFields)
  const frame = useRef<View>(null)
  useAnnouncement(error)

  useLayoutEffect(() => {
    const view = frame.current
    if (!error || !view) {
      return undefined
    }
    faultyFields.add(view)
    return () => {
      faultyFields.delete(view)
    }
  }, [error, faultyFields])

  return (
    <View ref={frame} collapsable={false} style={styles.frame}>
      {children}
      {error ? (
        <Row role='alert' gap='xs' style={styles.inset}>
          <Icon name='alert-circle' size={16} color='danger' />
          <Note color='danger'>{error}</Note>
        </Row>
      ) : (
        <Note style={styles.inset}>{hint}</Note>
      )}
    </View>
  )
}

export const FIELD_PADDING = 12

export const useFieldBox = themedStyles(palette => ({
  box: {
    minHeight: SIZE.field,
    borderWidth: 1,
    borderColor: palette.outline,
    borderRadius: CORNER.control,
    backgroundColor: palette.field,
  },
  focused: { borderColor: palette.brand, boxShadow: `0 0 0 1px ${palette.brand}` },
  faulty: { borderColor: palette.danger, boxShadow: `0 0 0 1px ${palette.danger}` },
}))

const styles = StyleSheet.create({
  frame: { gap: SPACE.xs },
  inset: { paddingHorizontal: SPACE.xs },
})
