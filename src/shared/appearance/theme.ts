import { createContext, use } from 'react'
import { StyleSheet } from 'react-native'
import { LIGHT, type Palette } from './palettes'

export const PaletteContext = createContext(LIGHT)

export function usePalette(): Palette {
  return use(PaletteContext)
}

/** Makes a hook that gives a style sheet in the current palette. Each sheet is built once. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(build: (palette: Palette) => T): () => T {
  const sheets = new Map<Palette, T>()
  return function useStyles() {
    const palette = usePalette()
    const sheet = sheets.get(palette) ?? StyleSheet.create(build(palette))
    sheets.set(palette, sheet)
    return sheet
  }
}
