import { useDevice } from '@/shared/device'
import { t } from '@/shared/i18n'
import { dayOf, formatDay } from '@/shared/lib'
import { useDialogs } from '@/shared/ui'

/** A date that has passed is often a slip of the year or month. Gives false when the user wants to change it. */
export function usePastDateCheck() {
  const { clock } = useDevice()
  const { confirm } = useDialogs()
  return async (day: string | undefined) =>
    !day ||
    day >= dayOf(clock.now()) ||
    (await confirm({
      title: t('appointments.pastTitle'),
      message: t('appointments.pastMessage', { day: formatDay(day, 'long') }),
      yes: t('appointments.keepPastDate'),
      no: t('appointments.changeDate'),
    }))
}
