import { DeviceEventEmitter } from 'react-native'
import { bridged, IOS, refuse } from './phone'

const [PRESS, ACTION_PRESS, DELIVERED] = [1, 2, 3]

/** How the system and its user answer, and what it holds. */
export const notificationCentre = {}

beforeEach(() =>
  Object.assign(notificationCentre, {
    allowed: true,
    answer: true,
    exact: true,
    channelBlocked: false,
    channels: new Map(),
    categories: [],
    pending: new Map(),
    shown: new Map(),
    openedSettings: [],
  }),
)

const centre = notificationCentre

const settings = () => ({
  authorizationStatus: Number(centre.allowed),
  ...(IOS ? { ios: {} } : { android: { alarm: Number(centre.exact) } }),
})

// iOS has a channel of its own for events that come while the app is not in front.
const emit = event => DeviceEventEmitter.emit(`app.notifee.notification-event${IOS ? '-background' : ''}`, event)

const fromHtml = html =>
  html
    .replace(/\s+/g, ' ')
    .replaceAll('<br>', '\n')
    .replace(/<[^>]*>/g, '')
    .replace(/&(#?\w+);/g, (_, name) => ({ amp: '&', lt: '<', gt: '>' })[name] ?? String.fromCharCode(name.slice(1)))

/** What the user sees of it. Android reads its texts as HTML, and iOS takes its buttons from a declared set. */
export function asSeen({ title, body, ios, android }) {
  const buttons = IOS ? centre.categories.find(({ id }) => id === ios.categoryId)?.actions : android.actions
  const read = IOS ? String : fromHtml
  return { title: read(title), body: read(body), buttons: (buttons ?? []).map(button => button.title) }
}

function show(notification) {
  if (centre.allowed && (IOS || centre.channels.has(notification.android.channelId))) {
    centre.shown.set(notification.id, { id: notification.id, notification })
  }
}

export function ringDue(now) {
  for (const [id, { notification, trigger }] of centre.pending) {
    if (trigger.timestamp <= now) {
      centre.pending.delete(id)
      show(notification)
      if (!IOS) {
        emit({ type: DELIVERED, detail: { notification } })
      }
    }
  }
}

export function press(id, button = 'default') {
  const { notification } = centre.shown.get(id)
  centre.shown.delete(id)
  emit({ type: button === 'default' ? PRESS : ACTION_PRESS, detail: { notification, pressAction: { id: button } } })
}

const forget = id => [centre.pending, centre.shown].forEach(list => list.delete(id))

export const notificationModule = {
  getConstants: () => ({ ANDROID_API_LEVEL: 35 }),
  ...bridged({
    getNotificationSettings: settings,
    requestPermission() {
      centre.allowed = centre.answer
      return settings()
    },
    isChannelBlocked: () => centre.channelBlocked,
    openNotificationSettings: () => centre.openedSettings.push('notifications'),
    openAlarmPermissionSettings: () => centre.openedSettings.push('alarms'),
    createChannel: channel => centre.channels.set(channel.id, channel),
    setNotificationCategories: categories => (centre.categories = categories),
    displayNotification: show,
    createTriggerNotification(notification, trigger) {
      if (centre.pending.has(notification.id) || centre.pending.size < (IOS ? 64 : 50)) {
        centre.pending.set(notification.id, { notification, trigger })
      } else if (!IOS) {
        refuse('Too many alarms')
      }
    },
    getTriggerNotifications: () => [...centre.pending.values()].reverse(),
    getDisplayedNotifications: () => [...centre.shown.values()],
    cancelNotification: forget,
    cancelTriggerNotification: id => centre.pending.delete(id),
    cancelAllNotificationsWithIds: (ids, type) =>
      ids.forEach(id => (type === 0 ? forget(id) : centre.pending.delete(id))),
    cancelAllNotifications: () => [centre.pending, centre.shown].forEach(list => list.clear()),
  }),
}
