import { useIsFocused, useRoute } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { SIZE, SPACE } from '@/shared/appearance'
import { ToastBar } from '@/shared/ui'

/** Shows notices over the screen in front, clear of the tab bar, the add button, a guide's toolbar and the home bar. */
export function WithToast({ inTab, children }: { inTab?: boolean; children: ReactNode }) {
  const focused = useIsFocused()
  const toolbar = useRoute().name === 'GuideDetail' ? SIZE.touch + SPACE.md : 0
  const bottom = useSafeAreaInsets().bottom + toolbar
  return (
    <>
      {children}
      {focused && (inTab ? <ToastBar bottom={0} right={SIZE.addButton + SPACE.md} /> : <ToastBar bottom={bottom} />)}
    </>
  )
}
