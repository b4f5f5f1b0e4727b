import { View } from 'react-native'
import { APPOINTMENT_KINDS, APPOINTMENT_LOOKS, type Appointment } from '@/entities/appointment'
import { CORNER, SPACE, themedStyles, usePalette } from '@/shared/appearance'
import { t } from '@/shared/i18n'
import { Icon, Text, Touchable, type FieldProps } from '@/shared/ui'

/** Each kind in the colour and icon that its cards will have. */
export function KindField({ value, onChange }: Omit<FieldProps<Appointment['kind']>, 'label'>) {
  const [styles, palette] = [useStyles(), usePalette()]
  return (
    <View role='radiogroup' aria-label={t('appointments.kindField')} style={styles.group}>
      {APPOINTMENT_KINDS.map(kind => {
        const { icon, hue } = APPOINTMENT_LOOKS[kind]
        const label = t(`appointments.kind.${kind}`)
        const checked = kind === value
        return (
          <Touchable
            key={kind}
            role='radio'
            aria-label={label}
            aria-checked={checked}
            onPress={() => onChange(kind)}
            style={[styles.tile, checked && { backgroundColor: palette[hue], borderColor: palette[hue] }]}
          >
            <Icon name={icon} color={checked ? 'onFill' : hue} />
            <Text variant='label' color={checked ? 'onFill' : 'text'} centered>
              {label}
            </Text>
          </Touchable>
        )
      })}
    </View>
  )
}

const useStyles = themedStyles(palette => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    minWidth: '22%',
    maxWidth: '100%',
    padding: SPACE.sm,
    borderWidth: 1,
    borderColor: palette.outline,
    borderRadius: CORNER.control,
  },
}))
