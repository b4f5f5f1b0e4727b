import { useDevice, type PhoneCalendar } from '@/shared/device'
import { useDialogs } from '@/shared/ui'

export const calendarOptions = (calendars: readonly PhoneCalendar[]) =>
  calendars.map(({ id, title, account }) => ({ value: id, label: title, detail: account }))

/** Asks for permission and gives the writable calendars. When there are none, it has told the user why. */
export function useCalendarAccess() {
  const { calendar, system } = useDevice()
  const { confirm, tell } = useDialogs()

  return async (): Promise<PhoneCalendar[]> => {
    if ((await calendar.requestAccess()) === 'denied') {
      const wantsSettings = await confirm({
        title: 'Calendar access is off',
        message:
          'Nothing was added to your calendar. To allow it, give Fernway calendar permission in your phone’s settings.',
        yes: 'Open settings',
        no: 'Not now',
      })
      await (wantsSettings && system.openSettings())
      return []
    }
    const calendars = await calendar.listCalendars()
    if (calendars.length === 0) {
      await tell('No calendar to add to', 'Set up a calendar in your phone’s calendar app, then try again.')
    }
    return calendars
  }
}
