import { calendarLinks } from '@/entities/calendar-event'
import { putMedication } from '@/entities/medication'
import { settings } from '@/entities/settings'
import type { PhoneCalendar } from '@/shared/device'
import { t } from '@/shared/i18n'
import { addDays, dayOf, instantAt, isoOf } from '@/shared/lib'
import { useServices } from '@/shared/records'
import { useDialogs, useToast } from '@/shared/ui'
import { itemOf, MORNING, type CalendarItem } from '../model/items'
import { stillRings } from '../model/linkState'
import { placementToKeep } from '../model/offers'
import { startOf } from '../model/wantedEvents'
import { removeEvents, writeEvents } from '../model/writeEvents'
import { CalendarSheet, type SheetAnswer } from './CalendarSheet'
import { useCalendarAccess } from './useCalendarAccess'

export function useCalendarWrites() {
  const services = useServices()
  const { records, device } = services
  const { present, tell } = useDialogs()
  const toast = useToast()
  const gainAccess = useCalendarAccess()

  function suggest(item: CalendarItem, calendars: PhoneCalendar[]): SheetAnswer {
    const now = device.clock.now()
    const { calendarId, calendarDetails = false } = records.single(settings)
    const written = records.get(calendarLinks, item.id)?.written
    const listed = calendars.map(({ id }) => id)
    const kept = startOf(services, item)
    return {
      calendarId: [written?.calendarId, calendarId, ...listed].find(id => id && listed.includes(id)) ?? '',
      details: written?.details ?? calendarDetails,
      startsAt: kept && (item.ownTime || kept > isoOf(now)) ? kept : isoOf(instantAt(addDays(dayOf(now), 1), MORNING)),
    }
  }

  /** Shows what will be written and where, then writes it. */
  async function add(ids: readonly string[], calendars: PhoneCalendar[]) {
    const items = calendars.length > 0 ? ids.flatMap(id => itemOf(services, id) ?? []) : []
    const [first] = items
    const answer =
      first &&
      (await present<SheetAnswer>(t('calendar.add'), close => (
        <CalendarSheet items={items} calendars={calendars} suggested={suggest(first, calendars)} onClose={close} />
      )))
    if (!answer) {
      return
    }
    const { timed, ...placement } = answer
    await records.change(change => {
      change.patchSingle(settings, { calendarId: placement.calendarId, calendarDetails: placement.details })
      return timed && putMedication(services, change, timed)
    })
    for (const item of items) {
      const { startsAt } = items.length > 1 ? suggest(item, calendars) : placement
      await writeEvents(services, item.id, { ...placement, startsAt })
    }
    toast.show(t('calendar.added'))
  }

  /** Writes the events again as they were last chosen, asking only for what is missing. */
  async function update(ids: readonly string[]) {
    const links = ids.flatMap(id => records.get(calendarLinks, id) ?? [])
    const calendars = await gainAccess({ stillRings: links.some(link => stillRings(link, device.clock.now())) })
    for (const { id } of calendars.length > 0 ? links.filter(({ written }) => written) : []) {
      const placement = placementToKeep(services, id)
      if (placement && calendars.some(calendar => calendar.id === placement.calendarId)) {
        await writeEvents(services, id, placement)
        toast.show(t('calendar.updated'))
      } else {
        await add([id], calendars)
      }
    }
    const newHere = links.flatMap(({ id, written }) => (written ? [] : id))
    await add(newHere, calendars)
  }

  async function remove(ids: readonly string[]) {
    await device.calendar.requestAccess()
    if (await removeEvents(services, ids)) {
      toast.show(t('calendar.removed'))
    } else {
      await tell(t('calendar.notRemovedTitle'), t('calendar.notRemovedMessage'))
    }
  }

  return { gainAccess, add, update, remove }
}
