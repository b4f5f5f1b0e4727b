import { useState } from 'react'
import type { CalendarLink } from '@/entities/calendar-event'
import { t } from '@/shared/i18n'
import { joinParts } from '@/shared/lib'
import { useServices } from '@/shared/records'
import { useDialogs, useToast } from '@/shared/ui'
import { itemOf } from '../model/items'
import { createOffers } from '../model/offers'
import { useCalendarWrites } from './useCalendarWrites'

const MOST_NAMES = 5

/** Gives a function that offers each calendar change that has not been offered yet. */
export function useCalendarOffers() {
  const services = useServices()
  const [offers] = useState(() => createOffers(services))
  const { ask, explainFailure } = useDialogs()
  const toast = useToast()
  const { update, remove } = useCalendarWrites()

  function withNames(message: string, links: readonly CalendarLink[]) {
    const names = links.slice(0, MOST_NAMES).map(({ id }) => itemOf(services, id)?.name)
    const more = links.length > MOST_NAMES && t('calendar.andMore', { count: links.length - MOST_NAMES })
    return joinParts([message, t('calendar.changed', { names: joinParts([...names, more]) })], '\n')
  }

  function askAbout(state: 'deleted' | 'outdated' | 'waiting', links: readonly CalendarLink[]) {
    const [no, count] = [t('common.notNow'), links.length]
    const removal = { value: remove, label: t('calendar.remove') }
    switch (state) {
      case 'deleted':
        return ask({ title: t('calendar.removeTitle'), message: t('calendar.removeMessage'), no }, [removal])
      case 'outdated':
        return ask({ title: t('calendar.updateTitle'), message: withNames(t('calendar.updateMessage'), links), no }, [
          { value: update, label: t('calendar.update') },
          removal,
        ])
      case 'waiting':
        return ask({ title: t('calendar.addAgainTitle'), message: t('calendar.addAgainMessage', { count }), no }, [
          { value: update, label: t('calendar.addReminders') },
        ])
    }
  }

  return async function makeOffers() {
    await offers.reviveUndone().catch(() => undefined)
    for (const state of ['deleted', 'outdated', 'waiting'] as const) {
      const links = offers.due(state)
      const ids = links.map(({ id }) => id)
      const notice = toast.store.getState().toast
      const action = links.length > 0 ? await askAbout(state, links) : undefined
      // The record's own change is saved by now, so a fault in the calendar must not read as a failed save.
      await action?.(ids).catch(explainFailure(t('calendar.outOfDate')))
      await offers.putOff(state, ids)
      if (action === remove) {
        offers.noteRemoved(links)
      }
      // The offer came between the user and the Undo of their change.
      if (links.length > 0 && notice?.undo) {
        toast.show(notice.message, notice.undo)
      }
    }
  }
}
