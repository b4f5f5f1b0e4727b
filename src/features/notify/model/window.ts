import { reminderSettings } from '@/entities/reminder'
import type { LocalNotification } from '@/shared/device'
import { t } from '@/shared/i18n'
import { MINUTE, sortBy } from '@/shared/lib'
import type { Services } from '@/shared/records'
import type { Occasion } from './occasions'
import { firstIdOf, notificationOf, sequelId, topicOf } from './topic'
import { wantedOccasions } from './wanted'

/** For the last notification, a snooze and a test. */
const KEPT_FREE = 3

/** A snooze is known from the phone's own list, so it needs no storage. It takes the place of the repeat. */
function withSequels(occasions: Occasion[], existing: readonly LocalNotification[], repeatAfter: number | undefined) {
  const times = new Map(existing.map(({ id, at }) => [id, at]))
  const sequels = occasions
    .filter(({ id }) => id.startsWith('doses/'))
    .flatMap((first): Occasion[] => {
      const snoozedUntil = times.get(sequelId(first.id, 'snoozed'))
      if (snoozedUntil) {
        return [{ ...first, id: sequelId(first.id, 'snoozed'), at: snoozedUntil }]
      }
      return repeatAfter ? [{ ...first, id: sequelId(first.id, 'again'), at: first.at + repeatAfter * MINUTE }] : []
    })
  return sortBy([...occasions, ...sequels], ({ at }) => at)
}

/** It rings in place of the first reminder that found no room, so that reminders never end in silence. */
const lastOne = (at: number) =>
  notificationOf('last', at, {
    topic: { kind: 'last' },
    title: t('reminders.lastTitle'),
    body: t('reminders.lastBody'),
  })

interface FillOptions {
  /** Without permission nothing can be added, but what is wrong still goes. */
  allowed: boolean
  /** Sets even those that the phone lists already. Android lists alarms that a forced stop has taken away. */
  afresh: boolean
}

/** Makes the phone's notifications equal to the plan, as far ahead as its limit allows. */
export async function fillWindow(services: Services, { allowed, afresh }: FillOptions) {
  const { records, device } = services
  const { notifications, clock } = device
  const room = notifications.limit - KEPT_FREE
  const existing = [...(await notifications.pending()), ...(await notifications.shown())]
  const { occasions, unseenFrom } = await wantedOccasions(services, room)
  const { details, repeatAfter } = records.single(reminderSettings)
  const now = clock.now()

  const coming = withSequels(occasions, existing, repeatAfter).filter(({ at }) => at > now)
  const endsAt = coming[room]?.at ?? unseenFrom
  const wanted = [
    ...coming.slice(0, room).map(({ id, at, word }) => notificationOf(id, at, word(details))),
    ...(endsAt ? [lastOne(endsAt)] : []),
  ]

  /** One that is due may be on show, or held back by Android. It stays while it is true. */
  function stays(notification: LocalNotification): boolean {
    const { id, at, data } = notification
    const topic = topicOf(notification)
    if (topic.kind === 'test' || (topic.kind === 'doses' && topic.notLogged)) {
      return true
    }
    const first = occasions.find(occasion => occasion.id === firstIdOf(id))
    return at > now ? wanted.some(each => each.id === id) : data === JSON.stringify(first?.word(details).topic)
  }

  const staleIds = existing.filter(notification => !stays(notification)).map(({ id }) => id)
  const inPlace = new Set(
    existing.filter(({ id }) => !afresh && !staleIds.includes(id)).map(each => JSON.stringify(each)),
  )
  const missing = allowed ? wanted.filter(each => !inPlace.has(JSON.stringify(each))) : []
  await notifications.cancel(staleIds)
  if (missing.length > 0) {
    await notifications.schedule(missing)
  }
  return { coming: coming.filter(({ id }) => id !== sequelId(id, 'again')), endsAt }
}
