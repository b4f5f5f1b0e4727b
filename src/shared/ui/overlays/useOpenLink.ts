import { useDevice } from '@/shared/device'
import { dialUrlOf } from '@/shared/lib'
import { useDialogs } from './useDialogs'

/** Hands a web address or a phone number to the system, and says so when it cannot take it. */
export function useOpenLink() {
  const { system } = useDevice()
  const { tell } = useDialogs()
  return {
    async openWebPage(url: string) {
      if (!/^https?:\/\//i.test(url) || !(await system.openUrl(url))) {
        await tell('Could not open the page', `Try this address in a browser: ${url}`)
      }
    },
    async dial(number: string) {
      const url = dialUrlOf(number)
      if (!url || !(await system.openUrl(url))) {
        await tell('The call did not start', `You can dial ${number} from any phone.`)
      }
    },
  }
}
