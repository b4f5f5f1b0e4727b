import type {
  ClockPort,
  LocalNotification,
  NotificationAnswer,
  NotificationListener,
  NotificationPort,
} from '@/shared/device'
import { sortBy } from '@/shared/lib'
import type { Shelf } from './shelf'
import type { Switches } from './switches'

/** Android's, the lower of the two. */
const LIMIT = 50

export function createNotifications(shelf: Shelf<string>, switches: Switches, clock: ClockPort) {
  let listener: NotificationListener | undefined
  const position = () => switches.getState().notifications
  const access = () => Promise.resolve({ allowed: position() !== 'denied', exact: position() !== 'inexact' })

  async function all(): Promise<LocalNotification[]> {
    const texts = await Promise.all((await shelf.keys()).map(id => shelf.get(id)))
    const found = texts.flatMap(text => (text ? (JSON.parse(text) as LocalNotification) : []))
    return sortBy(found, ({ at }) => at)
  }

  const port: NotificationPort = {
    limit: LIMIT,
    access,
    requestAccess: access,
    openSettings: () => Promise.resolve(switches.setState({ notifications: 'allowed' })),
    pending: async () => (await all()).filter(({ at }) => at > clock.now()),
    shown: async () => (position() === 'denied' ? [] : (await all()).filter(({ at }) => at <= clock.now())),
    async schedule(notifications) {
      if (new Set([...(await port.pending()), ...notifications].map(({ id }) => id)).size > LIMIT) {
        throw new Error('Too many pending notifications')
      }
      await Promise.all(notifications.map(each => shelf.set(each.id, JSON.stringify(each))))
    },
    async cancel(ids) {
      await Promise.all(ids.map(id => shelf.delete(id)))
    },
    cancelAll: async () => port.cancel(await shelf.keys()),
    listen(next) {
      listener = next
    },
  }

  return {
    ...port,
    /** What the user does with one that is on show. */
    async answer(answer: NotificationAnswer) {
      await shelf.delete(answer.notification.id)
      await listener?.onAnswer(answer)
    },
  }
}
