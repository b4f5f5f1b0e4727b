import { useIsFocused, useRoute } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { SIZE, SPACE } from '@/shared/appearance'
import { ToastBar } from '@/shared/ui'

/** Shows notices over the screen in front, clear of the tab bar, the add button, a guide's toolbar and the home bar. */
export function WithToast({ inTab, children }: { inTab?: boolean; children: ReactNode }) {
  const focused = useIsFocused()
  const { name } = useRoute()
  const { bottom } = useSafeAreaInsets()
  const toolbar = name === 'GuideDetail' ? SIZE.touch + SPACE.md : 0
  const addButton = inTab || name.endsWith('Chart') ? SIZE.addButton + SPACE.md : 0
  return (
    <>
      {children}
      {focused && <ToastBar bottom={inTab ? 0 : bottom + toolbar} right={addButton} />}
    </>
  )
}
