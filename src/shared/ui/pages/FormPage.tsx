import { useEffect, useRef, useState, type ReactNode } from 'react'
import { View } from 'react-native'
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller'
import { SPACE } from '@/shared/appearance'
import { FaultyFields } from '../fields/FieldFrame'
import { usePageStyle } from './usePageStyle'

interface FormPageProps {
  children: ReactNode
  /** Each time this grows, the page scrolls to its first field with an error. */
  failedChecks?: number
}

/** A page whose focused field stays above the keyboard. */
export function FormPage({ children, failedChecks = 0 }: FormPageProps) {
  const pageStyle = usePageStyle()
  const scroller = useRef<KeyboardAwareScrollViewRef>(null)
  const content = useRef<View>(null)
  const [faultyFields] = useState(() => new Set<View>())

  useEffect(() => {
    const page = content.current
    let highest = Infinity
    if (page && failedChecks > 0) {
      faultyFields.forEach(field =>
        field.measureLayout(page, (_, top) => {
          highest = Math.min(highest, top)
          scroller.current?.scrollTo({ y: highest, animated: false })
        }),
      )
    }
  }, [failedChecks, faultyFields])

  return (
    <KeyboardAwareScrollView
      ref={scroller}
      bottomOffset={SPACE.xxl}
      contentContainerStyle={pageStyle}
      keyboardShouldPersistTaps='handled'
    >
      <View ref={content} collapsable={false} style={{ gap: SPACE.md }}>
        <FaultyFields value={faultyFields}>{children}</FaultyFields>
      </View>
    </KeyboardAwareScrollView>
  )
}
