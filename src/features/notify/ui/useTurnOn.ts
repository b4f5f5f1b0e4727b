import { calendarLinks, mayHaveEvents } from '@/entities/calendar-event'
import { allPlans, nextDoseDay } from '@/entities/medication'
import { saveReminderSettings } from '@/entities/reminder'
import { t } from '@/shared/i18n'
import { dayOf, listInWords } from '@/shared/lib'
import { useServices } from '@/shared/records'

export function useTurnOn() {
  const { records, device } = useServices()

  return {
    /** To be said before notifications go on, when the calendar rings for some doses already. */
    ringsTwiceWarning() {
      const names = allPlans(records).flatMap(plan => {
        const link = records.get(calendarLinks, plan.id)
        const rings = link && mayHaveEvents(link) && nextDoseDay(plan, dayOf(device.clock.now()))
        return rings && !plan.medication.atClinic ? plan.medication.name : []
      })
      return names.length > 0 ? t('reminders.ringsTwice', { names: listInWords(names) }) : undefined
    },

    async turnOn() {
      const access = await device.notifications.requestAccess()
      await saveReminderSettings(records, { notifies: true })
      return access
    },
  }
}
