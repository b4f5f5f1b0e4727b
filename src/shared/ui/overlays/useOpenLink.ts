import { useDevice } from '@/shared/device'
import { t } from '@/shared/i18n'
import { dialUrlOf } from '@/shared/lib'
import { useDialogs } from './useDialogs'

/** Hands a web address or a phone number to the system, and says so when it cannot take it. */
export function useOpenLink() {
  const { system } = useDevice()
  const { tell } = useDialogs()
  return {
    async openWebPage(url: string) {
      if (!/^https?:\/\//i.test(url) || !(await system.openUrl(url))) {
        await tell(t('common.pageNotOpened'), t('common.tryAddress', { url }))
      }
    },
    async dial(number: string) {
      const url = dialUrlOf(number)
      if (!url || !(await system.openUrl(url))) {
        await tell(t('common.callNotStarted'), t('common.dialYourself', { number }))
      }
    },
  }
}
