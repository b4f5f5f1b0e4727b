import { useState } from 'react'
import { reminderSettings, saveReminderSettings } from '@/entities/reminder'
import { t } from '@/shared/i18n'
import { joinParts } from '@/shared/lib'
import { useServices } from '@/shared/records'
import { useDialogs, useToast } from '@/shared/ui'
import { watchForTimedSave } from '../model/firstTimedSave'
import { useTurnOn } from './useTurnOn'

/** Gives a function that offers notifications, once, after the first timed medication or appointment is saved. */
export function useNotificationOffer() {
  const services = useServices()
  const { records, device } = services
  const { confirm } = useDialogs()
  const toast = useToast()
  const { ringsTwiceWarning, turnOn } = useTurnOn()
  const [wasTimedSaved] = useState(() => watchForTimedSave(services))

  async function accept() {
    const { allowed, exact } = await turnOn()
    if (allowed && exact) {
      toast.show(t('reminders.turnedOn'))
      return
    }
    const trouble = allowed ? 'inexact' : 'denied'
    const question = { title: t(`reminders.trouble.${trouble}`), message: t(`reminders.remedy.${trouble}`) }
    if (await confirm({ ...question, yes: t('common.openSettings'), no: t('common.notNow') })) {
      await device.notifications.openSettings(allowed ? 'exact' : 'allowed')
    }
  }

  return async function offerNotifications() {
    if (wasTimedSaved() && records.single(reminderSettings).notifies === undefined) {
      const accepted = await confirm({
        title: t('reminders.offerTitle'),
        message: joinParts([t('reminders.offerMessage'), ringsTwiceWarning()], '\n\n'),
        yes: t('reminders.turnOn'),
        no: t('common.notNow'),
      })
      await (accepted ? accept() : saveReminderSettings(records, { notifies: false }))
    }
  }
}
