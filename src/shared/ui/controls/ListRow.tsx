import type { ReactNode } from 'react'
import { SPACE, themedStyles } from '@/shared/appearance'
import { joinParts } from '@/shared/lib'
import { Icon, type IconName } from '../basics/Icon'
import { Note } from '../basics/Note'
import { Stack } from '../basics/Stack'
import { Text } from '../basics/Text'
import { Touchable, type TouchableProps } from '../basics/Touchable'

interface ListRowProps extends TouchableProps {
  label: string
  detail?: string
  icon?: IconName
  danger?: boolean
  /** In place of the chevron. */
  trailing?: ReactNode
}

/** A ruled row of a settings list, a menu or a picker. */
export function ListRow({
  label,
  detail,
  icon,
  danger,
  trailing = <Icon name='chevron-right' color='quiet' />,
  ...rest
}: ListRowProps) {
  const styles = useStyles()
  return (
    <Touchable aria-label={joinParts([label, detail], ', ')} {...rest} style={styles.row}>
      {icon && <Icon name={icon} color={danger ? 'danger' : 'brand'} />}
      <Stack gap='xs' grow>
        <Text variant='strong' color={danger ? 'danger' : 'text'}>
          {label}
        </Text>
        <Note>{detail}</Note>
      </Stack>
      {trailing}
    </Touchable>
  )
}

const useStyles = themedStyles(palette => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingVertical: SPACE.md,
    borderBottomWidth: 1,
    borderColor: palette.rule,
  },
}))
