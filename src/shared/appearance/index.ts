export { FERN } from './fern'
export { DARK, LIGHT, type ColorName, type Hue, type Palette, type Tone } from './palettes'
export { PaletteContext, themedStyles, usePalette } from './theme'
export { CORNER, FADE, SHADOW, SIZE, SPACE, TYPE, TYPEFACE } from './tokens'
