import type { ReactNode } from 'react'
import { ScrollView } from 'react-native'
import { SPACE } from '@/shared/appearance'
import { usePageStyle } from './usePageStyle'

export function Page({ children }: { children: ReactNode }) {
  const pageStyle = usePageStyle()
  return (
    <ScrollView contentContainerStyle={[pageStyle, { gap: SPACE.md }]} keyboardShouldPersistTaps='handled'>
      {children}
    </ScrollView>
  )
}
