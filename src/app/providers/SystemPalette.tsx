import type { ReactNode } from 'react'
import { StatusBar, useColorScheme, View } from 'react-native'
import { DARK, LIGHT, PaletteContext } from '@/shared/appearance'

export function SystemPalette({ children }: { children: ReactNode }) {
  const dark = useColorScheme() === 'dark'
  const palette = dark ? DARK : LIGHT
  return (
    <PaletteContext value={palette}>
      <StatusBar barStyle={dark ? 'light-content' : 'dark-content'} />
      <View style={{ flex: 1, backgroundColor: palette.page }}>{children}</View>
    </PaletteContext>
  )
}
