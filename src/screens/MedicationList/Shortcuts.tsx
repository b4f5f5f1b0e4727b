import { memo } from 'react'
import { StyleSheet } from 'react-native'
import { courses } from '@/entities/course'
import { symptomTypes } from '@/entities/symptom'
import { CORNER, SPACE, usePalette, type Hue } from '@/shared/appearance'
import { t } from '@/shared/i18n'
import { useAll } from '@/shared/records'
import { useRouter } from '@/shared/routes'
import { Columns, Icon, Text, Touchable, type IconName } from '@/shared/ui'

interface ShortcutProps {
  route: 'CheckIn' | 'AsNeeded' | 'AllMedications'
  icon: IconName
  hue: Hue
  label: string
}

function Shortcut({ route, icon, hue, label }: ShortcutProps) {
  const router = useRouter()
  const backgroundColor = usePalette()[`${hue}Tint`]
  return (
    <Touchable aria-label={label} style={[styles.tile, { backgroundColor }]} onPress={() => router.navigate(route)}>
      <Icon name={icon} size={18} color={hue} />
      <Text variant='label' color={hue}>
        {label}
      </Text>
    </Touchable>
  )
}

/** The check-in, and what a long day pushes out of view. Someone with one pill and no symptoms sees none of it. */
export const Shortcuts = memo(function Shortcuts({ long, asNeeded }: { long: boolean; asNeeded: boolean }) {
  const hasSymptoms = useAll(symptomTypes).length > 0
  const hasCourse = useAll(courses).length > 0
  return long || hasSymptoms || hasCourse ? (
    <Columns fitted>
      <Shortcut route='CheckIn' icon='activity' hue='blue' label={t('symptoms.checkIn')} />
      {long && asNeeded && <Shortcut route='AsNeeded' icon='plus-circle' hue='violet' label={t('doses.asNeeded')} />}
      {long && <Shortcut route='AllMedications' icon='list' hue='teal' label={t('doses.fullList')} />}
    </Columns>
  ) : null
})

const styles = StyleSheet.create({
  tile: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs + 2,
    paddingHorizontal: SPACE.sm,
    borderRadius: CORNER.card,
  },
})
