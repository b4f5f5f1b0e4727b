import { calendarLinks, isLeftover } from '@/entities/calendar-event'
import { countOf, dayOf, formatInstant } from '@/shared/lib'
import { useServices } from '@/shared/records'
import { useDialogs } from '@/shared/ui'
import { liesAhead } from '../model/linkState'
import { subjectOf } from '../model/subjects'
import { useCalendarWrites } from './useCalendarWrites'

/** Offers to bring the calendar in line after a change. Each asks only when the records have events. */
export function useCalendar() {
  const services = useServices()
  const { records, device } = services
  const { ask, confirm, explainFailure } = useDialogs()
  const { gainAccess, add, update, remove } = useCalendarWrites()

  const linkedIds = () => records.all(calendarLinks).flatMap(link => (isLeftover(link) ? [] : [link.id]))

  const isAhead = (id: string) => {
    const subject = subjectOf(services, id)
    return subject !== undefined && liesAhead(subject, dayOf(device.clock.now()))
  }

  const mayHaveEvents = (id: string) => {
    const link = records.get(calendarLinks, id)
    return !link?.basis || link.eventIds.length > 0
  }

  // The record's own change is saved by now, so a fault in the calendar must not read as a failed save.
  const offer = async (ids: readonly string[], run: (linked: string[]) => Promise<unknown>) => {
    const wanted = new Set(ids)
    const linked = linkedIds().filter(id => wanted.has(id) && (mayHaveEvents(id) || isAhead(id)))
    await (linked.length > 0 && run(linked).catch(explainFailure('The calendar is out of date')))
  }

  return {
    offerUpdate: (ids: readonly string[]) =>
      offer(ids, async linked => {
        const action = await ask(
          { title: 'Update your calendar too?', message: 'It does not have this change yet.', no: 'Not now' },
          [
            { value: update, label: 'Update calendar' },
            { value: remove, label: 'Remove from calendar' },
          ],
        )
        await action?.(linked)
      }),

    offerRemoval: (ids: readonly string[]) =>
      offer(ids, async linked => {
        const agreed = await confirm({
          title: 'Remove it from your calendar too?',
          message: 'Otherwise its events and reminders stay there.',
          yes: 'Remove from calendar',
          no: 'Keep in calendar',
        })
        await (agreed && remove(linked))
      }),

    offerMove: (ids: readonly string[], to: string) =>
      offer(ids, async linked => {
        const agreed = await confirm({
          title: 'Move your questions in the calendar?',
          message: `${countOf(linked.length, 'open question')} can move to ${formatInstant(to)}.`,
          yes: 'Move events',
          no: 'Not now',
        })
        await (agreed && update(linked, to))
      }),

    /** After a restore, for the records that had events and still have something ahead. */
    offerAgain() {
      const ids = linkedIds().filter(isAhead)
      return offer(ids, async () => {
        const agreed = await confirm({
          title: 'Add your reminders again?',
          message: `${countOf(ids.length, 'item')} had calendar reminders. Any earlier copies are removed, so nothing rings twice.`,
          yes: 'Add reminders',
          no: 'Not now',
        })
        const calendars = agreed ? await gainAccess() : []
        await (calendars.length > 0 && add(ids, calendars))
      })
    },
  }
}
