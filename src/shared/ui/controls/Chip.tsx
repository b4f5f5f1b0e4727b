import { SIZE, SPACE, themedStyles } from '@/shared/appearance'
import { Icon, type IconName } from '../basics/Icon'
import { Text } from '../basics/Text'
import { Touchable, type TouchableProps } from '../basics/Touchable'

interface ChipProps extends TouchableProps {
  label: string
  icon?: IconName
  /** Makes the chip a checkbox. */
  checked?: boolean
}

export function Chip({ label, icon, checked, ...rest }: ChipProps) {
  const styles = useStyles()
  const shownIcon = checked ? 'check' : icon
  return (
    <Touchable
      role={checked === undefined ? 'button' : 'checkbox'}
      aria-checked={checked}
      aria-label={label}
      {...rest}
      style={[styles.chip, checked && styles.checked]}
    >
      {shownIcon && <Icon name={shownIcon} size={18} color={checked ? 'onFill' : 'brand'} />}
      <Text variant='strong' color={checked ? 'onFill' : 'text'}>
        {label}
      </Text>
    </Touchable>
  )
}

const useStyles = themedStyles(palette => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: SPACE.sm,
    maxWidth: '100%',
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderWidth: 1,
    borderColor: palette.outline,
    borderRadius: SIZE.touch / 2,
  },
  checked: { backgroundColor: palette.brand, borderColor: palette.brand },
}))
