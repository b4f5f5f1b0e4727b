import type { Change, RecordKind, Services, Stored } from '@/shared/records'
import { calendarLinks, type CalendarLink } from './calendarLink'
import { removeEventsOf } from './ownEvents'

/** For Delete all, before the wipe. Never rejects. Gives a bare link for each record whose events may remain. */
export async function withdrawReminders({ records, device }: Services): Promise<CalendarLink[]> {
  const links = records.all(calendarLinks)
  if (links.length > 0) {
    await device.calendar.requestAccess().catch(() => undefined)
  }
  return removeEventsOf(device, links)
}

/** For Restore, in its change, once the backup's records are in. `restored` is the backup as it was read. */
export function carryRemindersOver(change: Change, restored: readonly { kind: RecordKind; records: Stored[] }[]) {
  change.all(calendarLinks).forEach(({ id, eventIds }) => change.put(calendarLinks, { id, eventIds }))
  for (const { kind, records } of restored) {
    for (const record of records) {
      const link = change.get(calendarLinks, record.id)
      if (link || 'calendarEventId' in record) {
        change.put(calendarLinks, { id: record.id, kindKey: kind.key, eventIds: link?.eventIds ?? [] })
      }
    }
  }
}
