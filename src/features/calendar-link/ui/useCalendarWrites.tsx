import { calendarLinks } from '@/entities/calendar-event'
import { isStopped, putMedication, untimedLines } from '@/entities/medication'
import { settings } from '@/entities/settings'
import type { PhoneCalendar } from '@/shared/device'
import { dayOf } from '@/shared/lib'
import { useServices } from '@/shared/records'
import { useDialogs, useToast } from '@/shared/ui'
import { unlink, writeEvents, type Placement } from '../model/events'
import { startOf, subjectOf, type Subject } from '../model/subjects'
import { CalendarSheet, type SheetAnswer } from './CalendarSheet'
import { useCalendarAccess } from './useCalendarAccess'

export function useCalendarWrites() {
  const services = useServices()
  const { records, device } = services
  const { present, tell } = useDialogs()
  const toast = useToast()
  const gainAccess = useCalendarAccess()

  const today = () => dayOf(device.clock.now())
  const subjectsOf = (ids: readonly string[]) => ids.flatMap(id => subjectOf(services, id) ?? [])
  const writtenOf = ({ id }: Subject) => records.get(calendarLinks, id)?.written

  function suggest(subject: Subject, calendars: PhoneCalendar[]): Placement {
    const { calendarId, calendarDetails = false } = records.single(settings)
    const written = writtenOf(subject)
    const listed = calendars.map(({ id }) => id)
    return {
      calendarId: [written?.calendarId, calendarId, ...listed].find(id => id && listed.includes(id)) ?? '',
      details: written?.details ?? calendarDetails,
      startsAt: startOf(subject, written, today()),
    }
  }

  /** Shows what will be written and where, then writes it. */
  async function add(ids: readonly string[], calendars: PhoneCalendar[]) {
    const [first, ...others] = subjectsOf(ids)
    const answer =
      first &&
      (await present<SheetAnswer>('Add to calendar', close => (
        <CalendarSheet
          subjects={[first, ...others]}
          calendars={calendars}
          suggested={suggest(first, calendars)}
          onClose={close}
        />
      )))
    if (!first || !answer) {
      return
    }
    const { schedule, ...placement } = answer
    await records.change(change => {
      change.patchSingle(settings, { calendarId: placement.calendarId, calendarDetails: placement.details })
      return schedule && putMedication(services, change, schedule)
    })
    for (const subject of subjectsOf(ids)) {
      const { startsAt } = others.length > 0 ? suggest(subject, calendars) : placement
      await writeEvents(services, subject, { ...placement, startsAt })
    }
    toast.show('Added to your calendar')
  }

  /** Writes the events again as they were last chosen, asking only for what is missing. */
  async function update(ids: readonly string[], movedTo?: string) {
    const calendars = await gainAccess()
    for (const subject of calendars.length > 0 ? subjectsOf(ids) : []) {
      const { scheduled } = subject
      const placement = suggest(subject, calendars)
      const needsTimes = scheduled && untimedLines(scheduled, today()).length > 0 && !isStopped(scheduled, today())
      if (needsTimes || placement.calendarId !== writtenOf(subject)?.calendarId) {
        await add([subject.id], calendars)
      } else {
        await writeEvents(services, subject, { ...placement, startsAt: movedTo ?? placement.startsAt })
        toast.show('Calendar updated')
      }
    }
  }

  async function remove(ids: readonly string[]) {
    await device.calendar.requestAccess()
    if (await unlink(services, ids)) {
      toast.show('Removed from your calendar')
    } else {
      await tell(
        'Still in your calendar',
        'Fernway could not change the calendar, and will try again each time it opens. Check its calendar permission, or delete the event in your calendar app.',
      )
    }
  }

  return { gainAccess, add, update, remove }
}
