import { View } from 'react-native'
import { untimedLines, usePlans } from '@/entities/medication'
import { reminderSettings } from '@/entities/reminder'
import { useToday } from '@/shared/device'
import { t } from '@/shared/i18n'
import { useSingle } from '@/shared/records'
import { useRouter } from '@/shared/routes'
import { ListRow, Section } from '@/shared/ui'

/** Medications that cannot ring, so that nobody counts on a reminder that will not come. */
export function Untimed() {
  const router = useRouter()
  const today = useToday()
  const { notifies } = useSingle(reminderSettings)
  const untimed = usePlans().filter(plan => !plan.medication.atClinic && untimedLines(plan, today).length > 0)

  return notifies && untimed.length > 0 ? (
    <Section title={t('reminders.untimed')}>
      <View>
        {untimed.map(({ id, medication }) => (
          <ListRow
            key={id}
            icon='bell-off'
            label={medication.name}
            detail={t('reminders.untimedHint')}
            onPress={() => router.navigate('MedicationEdit', { id })}
          />
        ))}
      </View>
    </Section>
  ) : null
}
