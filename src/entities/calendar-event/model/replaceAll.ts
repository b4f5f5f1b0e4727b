import type { Change, RecordKind, Services, Stored } from '@/shared/records'
import { calendarLinks, isLeftover, mayHaveEvents, type CalendarLink } from './calendarLink'
import { calendarWishes } from './calendarWish'
import { inCalendarTurn, removeEventsOf, searchEverywhere, UNREAD_RECORDS, withUnreadSpelledOut } from './ownEvents'

/** Events of this phone's records that no link knows of. Other marks may be a relative's, in a shared calendar. */
async function unlinkedEvents({ records, device }: Services): Promise<CalendarLink[]> {
  const marked = (await device.calendar.hasAccess()) ? await searchEverywhere(device) : []
  return [...marked]
    .filter(([id]) => !records.get(calendarLinks, id) && records.kinds.some(kind => records.get(kind, id)))
    .map(([id, eventIds]) => ({ id, eventIds }))
}

/** For Delete all, before the wipe. Never rejects. Gives a bare link for each record whose events may remain. */
export async function withdrawReminders(services: Services): Promise<CalendarLink[]> {
  const { records, device } = services
  const unread = records.status.getState().damage.some(({ key }) => key === '*' || key.startsWith(calendarLinks.key))
  await device.notifications.cancelAll().catch(() => undefined)
  if (unread || records.all(calendarLinks).some(mayHaveEvents)) {
    await device.calendar.requestAccess().catch(() => undefined)
  }
  return inCalendarTurn(async () => {
    const links = records.all(calendarLinks)
    const more = unread ? [{ id: UNREAD_RECORDS, eventIds: [] }] : await unlinkedEvents(services).catch(() => [])
    return removeEventsOf(device, await withUnreadSpelledOut(device, [...links, ...more], links))
  })
}

/** For Restore, in its change, once the backup's records are in. `restored` is the backup as it was read. */
export function carryRemindersOver(change: Change, restored: readonly { kind: RecordKind; records: Stored[] }[]) {
  const onPhone = new Map(change.all(calendarLinks).map(link => [link.id, link]))
  // This phone's events wait to be removed, unless their record comes back below.
  change.clear(calendarLinks)
  for (const { id, eventIds } of [...onPhone.values()].filter(mayHaveEvents)) {
    change.put(calendarLinks, { id, eventIds })
  }

  for (const { kind, records } of restored.filter(held => held.kind.deviceFields?.includes('calendarEventId'))) {
    for (const record of records) {
      const { id } = record
      const link = onPhone.get(id)
      const wish = change.get(calendarWishes, id)
      // In format 1, an event's id was the only sign that a record was in the calendar.
      if (wish || (link && !isLeftover(link)) || ('calendarEventId' in record && record.calendarEventId)) {
        const written = link?.written && { ...link.written, ...(wish?.chosen?.startsAt && wish.chosen) }
        const held = link ?? { id, eventIds: [], events: [] }
        change.put(calendarLinks, { ...held, kindKey: kind.key, written, declined: undefined })
      }
    }
  }
}
