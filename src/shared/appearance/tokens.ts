export const SPACE = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32, xxl: 48 } as const

export const CORNER = { tag: 4, control: 8, card: 12, sheet: 16, hero: 20, round: 999 } as const

export const SIZE = { touch: 48, field: 56, addButton: 56, disc: 48, ring: 60, readable: 640 } as const

export const FADE = { pressed: 0.7, disabled: 0.5 } as const

export const SHADOW = { hero: '0 4px 8px #00000026', floating: '0 4px 5px #0000004D' } as const

export const TYPEFACE = 'Roboto'

export const TYPE = {
  display: { fontSize: 28, lineHeight: 36, fontWeight: '700' },
  title: { fontSize: 24, lineHeight: 30, fontWeight: '700' },
  large: { fontSize: 22, lineHeight: 30, fontWeight: '500' },
  heading: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '500' },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '500' },
  small: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '500' },
} as const
