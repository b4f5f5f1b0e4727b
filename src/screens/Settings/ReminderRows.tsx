import { reminderSettings } from '@/entities/reminder'
import { CalendarChoiceRow, LeftoverBanner, useCalendarNeedsCare } from '@/features/calendar-link'
import { useNotifierState } from '@/features/notify'
import { t } from '@/shared/i18n'
import { useSingle } from '@/shared/records'
import { useRouter } from '@/shared/routes'
import { Icon, ListRow } from '@/shared/ui'

export function ReminderRows() {
  const router = useRouter()
  const { notifies } = useSingle(reminderSettings)
  const troubled = useNotifierState(({ trouble }) => trouble !== undefined)
  const needsCare = useCalendarNeedsCare() || troubled
  const standing = notifies ? 'reminders.areOn' : 'reminders.areOff'
  return (
    <>
      <LeftoverBanner />
      <ListRow
        icon='bell'
        label={t('reminders.title')}
        detail={t(needsCare ? 'reminders.needCare' : standing)}
        trailing={needsCare ? <Icon name='alert-circle' color='warning' /> : undefined}
        onPress={() => router.navigate('Reminders')}
      />
      <CalendarChoiceRow />
    </>
  )
}
