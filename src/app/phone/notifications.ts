import { Linking, Platform } from 'react-native'
import notifee, {
  AlarmType,
  AndroidCategory,
  AndroidImportance,
  AndroidNotificationSetting,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
  type NotificationSettings,
} from 'react-native-notify-kit'
import type { LocalNotification, NotificationAction, NotificationPort } from '@/shared/device'
import { t } from '@/shared/i18n'
import { escapeHtml, sortBy } from '@/shared/lib'

const IOS = Platform.OS === 'ios'
const CHANNEL = 'reminders'
/** The library refuses a trigger that is not in the future by the time it looks. */
const SHORTEST_WAIT_MS = 1000
/** iOS knows buttons only as sets that were declared beforehand. */
const BUTTON_SETS: NotificationAction[][] = [['snooze'], ['taken', 'snooze']]

const labelOf = (action: NotificationAction) => t(`reminders.action.${action}`)

/** Android reads every text as HTML. */
const asText = (text: string) => (IOS ? text : escapeHtml(text).replaceAll('\n', '<br>'))

function toNative(notification: LocalNotification): Notification {
  const { id, title, body, actions } = notification
  return {
    id,
    title: asText(title),
    body: asText(body),
    data: { fernway: JSON.stringify(notification) },
    ios: { sound: 'default', ...(actions.length > 0 && { categoryId: actions.join() }) },
    android: {
      channelId: CHANNEL,
      category: AndroidCategory.REMINDER,
      smallIcon: 'ic_notification',
      showTimestamp: true,
      style: { type: AndroidStyle.BIGTEXT, text: asText(body) },
      pressAction: { id: 'default' },
      actions: actions.map(action => ({ title: labelOf(action), pressAction: { id: action } })),
    },
  }
}

function fromNative(found: readonly { notification?: Notification }[]): LocalNotification[] {
  const texts = found.map(({ notification }) => notification?.data?.fernway)
  const ours = texts.flatMap(text => (typeof text === 'string' ? (JSON.parse(text) as LocalNotification) : []))
  return sortBy(ours, ({ at }) => at)
}

async function accessOf({ authorizationStatus, android }: NotificationSettings) {
  return {
    allowed: authorizationStatus === AuthorizationStatus.AUTHORIZED && !(await notifee.isChannelBlocked(CHANNEL)),
    exact: android.alarm !== AndroidNotificationSetting.DISABLED,
  }
}

/** Done before each batch, so that the names follow the app's language. */
function declareChannelAndButtons() {
  return IOS
    ? notifee.setNotificationCategories(
        BUTTON_SETS.map(set => ({ id: set.join(), actions: set.map(id => ({ id, title: labelOf(id) })) })),
      )
    : notifee.createChannel({
        id: CHANNEL,
        name: t('reminders.title'),
        importance: AndroidImportance.HIGH,
        sound: 'default',
      })
}

export function createNotifications(): NotificationPort {
  return {
    limit: IOS ? 64 : 50,
    access: async () => accessOf(await notifee.getNotificationSettings()),
    requestAccess: async () => accessOf(await notifee.requestPermission({ badge: false, carPlay: false })),

    openSettings(part) {
      if (IOS) {
        return Linking.openSettings()
      }
      return part === 'exact' ? notifee.openAlarmPermissionSettings() : notifee.openNotificationSettings()
    },

    pending: async () => fromNative(await notifee.getTriggerNotifications()),
    shown: async () => fromNative(await notifee.getDisplayedNotifications()),

    async schedule(notifications) {
      await declareChannelAndButtons()
      for (const notification of notifications) {
        if (notification.at < Date.now() + SHORTEST_WAIT_MS) {
          await notifee.cancelTriggerNotification(notification.id)
          await notifee.displayNotification(toNative(notification))
        } else {
          await notifee.createTriggerNotification(toNative(notification), {
            type: TriggerType.TIMESTAMP,
            timestamp: notification.at,
            alarmManager: { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE },
          })
        }
      }
    },

    async cancel(ids) {
      await Promise.all(ids.map(id => notifee.cancelNotification(id)))
    },

    cancelAll: () => notifee.cancelAllNotifications(),

    listen({ onAnswer, onWake }) {
      async function handle({ type, detail }: Event) {
        const [notification] = fromNative([detail])
        if (notification && (type === EventType.PRESS || type === EventType.ACTION_PRESS)) {
          const action = notification.actions.find(id => id === detail.pressAction?.id) ?? 'open'
          await onAnswer({ action, notification })
        } else if (type === EventType.DELIVERED || type === EventType.DISMISSED) {
          await onWake()
        }
      }
      notifee.onBackgroundEvent(handle)
      notifee.onForegroundEvent(handle)
    },
  }
}
