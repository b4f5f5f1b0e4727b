import { useDevice } from '@/shared/device'
import { t } from '@/shared/i18n'
import { Banner, Button } from '@/shared/ui'
import { useNotifier, useNotifierState } from '../model/notifier'

/** Why reminders that are on may not ring, with the way to mend it. `silenceOnly` leaves out mere lateness. */
export function AccessBanner({ silenceOnly }: { silenceOnly?: boolean }) {
  const { notifications } = useDevice()
  const { refresh } = useNotifier()
  const trouble = useNotifierState(state => (silenceOnly && state.trouble === 'inexact' ? undefined : state.trouble))

  const handleMend = async () => {
    if (trouble === 'inexact') {
      await notifications.openSettings('exact')
    } else if (!(await notifications.requestAccess()).allowed) {
      await notifications.openSettings('allowed')
    }
    await refresh()
  }

  return trouble ? (
    <Banner
      urgent
      tone={trouble === 'inexact' ? 'warning' : 'danger'}
      icon={trouble === 'inexact' ? 'clock' : 'bell-off'}
      title={t(`reminders.trouble.${trouble}`)}
      message={t(`reminders.remedy.${trouble}`)}
    >
      <Button label={t(trouble === 'failed' ? 'common.retry' : 'common.openSettings')} onPress={handleMend} />
    </Banner>
  ) : null
}
