export const LIGHT = {
  page: '#FFFFFF',
  card: '#FFFFFF',
  field: '#FAFAFA',
  bar: '#FFFFFF',
  text: '#1A1A1A',
  quiet: '#666666',
  label: '#6D6D6D',
  brand: '#307B41',
  danger: '#C62828',
  warning: '#9E5E00',
  onFill: '#FFFFFF',
  brandTint: '#EFF6F0',
  warningTint: '#FFF3E0',
  dangerTint: '#FFEBEE',
  outline: '#8A8A8A',
  rule: '#E0E0E0',
  backdrop: '#00000080',
}

export type Palette = typeof LIGHT
export type ColorName = keyof Palette
export type Tone = 'brand' | 'warning' | 'danger'

export const DARK: Palette = {
  page: '#1A1A1A',
  card: '#2A2A2A',
  field: '#2A2A2A',
  bar: '#121212',
  text: '#FFFFFF',
  quiet: '#B0B0B0',
  label: '#9E9E9E',
  brand: '#4CAF50',
  danger: '#FF6B6B',
  warning: '#FF9800',
  onFill: '#1A1A1A',
  brandTint: '#1F2C22',
  warningTint: '#312717',
  dangerTint: '#352121',
  outline: '#737373',
  rule: '#3D3D3D',
  backdrop: '#000000B3',
}
