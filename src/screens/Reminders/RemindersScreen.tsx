import { CurrentList, LeftoverBanner, OutdatedList, TimeZoneBanner } from '@/features/calendar-link'
import { AccessBanner, ComingUp, NotificationOptions, NotificationSwitch } from '@/features/notify'
import { Page } from '@/shared/ui'
import { Untimed } from './Untimed'

export function RemindersScreen() {
  return (
    <Page>
      <NotificationSwitch />
      <AccessBanner />
      <TimeZoneBanner />
      <LeftoverBanner />
      <OutdatedList />
      <ComingUp />
      <Untimed />
      <NotificationOptions />
      <CurrentList />
    </Page>
  )
}
