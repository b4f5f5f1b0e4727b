import { ActivityIndicator, StyleSheet } from 'react-native'
import { CORNER, SPACE, usePalette, type Tone } from '@/shared/appearance'
import { Icon, type IconName } from '../basics/Icon'
import { Text } from '../basics/Text'
import { Touchable, type TouchableProps } from '../basics/Touchable'

interface ButtonProps extends TouchableProps {
  label: string
  icon?: IconName
  look?: 'filled' | 'outlined' | 'plain'
  tone?: Tone
  busy?: boolean
  /** For the one action that a screen exists for. */
  large?: boolean
}

export function Button({ label, icon, look = 'filled', tone = 'brand', busy, large, style, ...rest }: ButtonProps) {
  const palette = usePalette()
  const ink = look === 'filled' ? 'onFill' : tone
  const colors = {
    backgroundColor: look === 'filled' ? palette[tone] : 'transparent',
    borderColor: look === 'plain' ? 'transparent' : palette[tone],
  }
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      {...rest}
      style={[styles.button, large && styles.large, colors, style]}
    >
      {busy ? <ActivityIndicator aria-hidden color={palette[ink]} /> : icon && <Icon name={icon} color={ink} />}
      <Text variant={large ? 'heading' : 'strong'} color={ink} centered>
        {label}
      </Text>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    maxWidth: '100%',
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderWidth: 1,
    borderRadius: CORNER.control,
  },
  large: { paddingVertical: SPACE.md },
})
