import { CORNER, themedStyles, type ColorName } from '@/shared/appearance'
import { Icon, type IconName } from '../basics/Icon'
import { Touchable, type TouchableProps } from '../basics/Touchable'

interface IconButtonProps extends TouchableProps {
  icon: IconName
  label: string
  color?: ColorName
  look?: 'plain' | 'hollow' | 'outlined' | 'filled'
}

export function IconButton({ icon, label, color = 'brand', look = 'plain', style, ...rest }: IconButtonProps) {
  const styles = useStyles()
  return (
    <Touchable aria-label={label} {...rest} style={[styles.plain, styles[look], style]}>
      <Icon name={icon} size={24} color={look === 'filled' ? 'onFill' : color} />
    </Touchable>
  )
}

const useStyles = themedStyles(palette => ({
  plain: { alignItems: 'center', borderRadius: CORNER.round },
  hollow: { borderWidth: 2, borderStyle: 'dashed', borderColor: palette.outline },
  outlined: { borderWidth: 2, borderColor: palette.brand },
  filled: { backgroundColor: palette.brand },
}))
