import { reminderSettings, saveReminderSettings } from '@/entities/reminder'
import { t } from '@/shared/i18n'
import { useRecords, useSingle } from '@/shared/records'
import { Button, Card, SwitchRow, useDialogs, useToast } from '@/shared/ui'
import { TEST_SECONDS, useNotifier, useNotifierState } from '../model/notifier'
import { useTurnOn } from './useTurnOn'

export function NotificationSwitch() {
  const records = useRecords()
  const { confirm } = useDialogs()
  const toast = useToast()
  const { sendTest } = useNotifier()
  const { ringsTwiceWarning, turnOn } = useTurnOn()
  const { notifies = false } = useSingle(reminderSettings)
  const rings = useNotifierState(({ trouble }) => notifies && trouble !== 'denied')

  const handleTurnOn = async () => {
    const message = ringsTwiceWarning()
    if (!message || (await confirm({ title: t('calendar.ringsTwiceTitle'), message, yes: t('reminders.turnOn') }))) {
      await turnOn()
    }
  }

  const handleTest = async () => {
    await sendTest()
    toast.show(t('reminders.testSent', { seconds: TEST_SECONDS }))
  }

  return (
    <Card accent={rings}>
      <SwitchRow
        label={t('reminders.fromFernway')}
        hint={t('reminders.fromFernwayHint')}
        value={notifies}
        onChange={on => (on ? handleTurnOn() : saveReminderSettings(records, { notifies: false }))}
      />
      {rings && <Button look='outlined' icon='bell' label={t('reminders.sendTest')} onPress={handleTest} />}
    </Card>
  )
}
