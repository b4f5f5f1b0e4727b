import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native'
import { TYPE, TYPEFACE, usePalette, type ColorName } from '@/shared/appearance'
import { leftToRight } from '@/shared/i18n'

interface TextProps extends NativeTextProps {
  variant?: keyof typeof TYPE
  color?: ColorName
  centered?: boolean
}

export function Text({ variant = 'body', color = 'text', centered, style, children, ...rest }: TextProps) {
  const palette = usePalette()
  return (
    <NativeText
      {...rest}
      style={[styles.base, styles[variant], centered && styles.centered, { color: palette[color] }, style]}
    >
      {typeof children === 'string' ? leftToRight(children) : children}
    </NativeText>
  )
}

const styles = StyleSheet.create({
  ...TYPE,
  base: { fontFamily: TYPEFACE, flexShrink: 1, minWidth: 0, maxWidth: '100%' },
  centered: { textAlign: 'center' },
})
