import type { DoseRow } from '@/entities/medication'
import { isUnreadable } from '@/entities/reminder'
import type { LocalNotification, NotificationAnswer } from '@/shared/device'
import { t } from '@/shared/i18n'
import { MINUTE } from '@/shared/lib'
import type { Services } from '@/shared/records'
import { firstIdOf, namedAs, notificationOf, sequelId, topicOf, type Topic } from './topic'
import { PLAN_KINDS, timedRows } from './wanted'

export const SNOOZE_MINUTES = 15

/** False when it logged nothing, because another dose may be meant. */
export type LogDoses = (services: Services, rows: readonly DoseRow[]) => Promise<boolean>

type DoseTopic = Extract<Topic, { kind: 'doses' }>

/** Logs exactly the doses that were named, or none. Says why when it is none. */
async function logNamed(services: Services, { day, time, named = [] }: DoseTopic, logDoses: LogDoses) {
  if (isUnreadable(services.records, PLAN_KINDS)) {
    return 'notSaved'
  }
  const rows = (await timedRows(services.records, { from: day, to: day })).filter(({ slot }) => slot?.time === time)
  const unanswered = rows.filter(({ logged }) => !logged)
  const asPlanned = rows.map(namedAs)
  if (!named.every(dose => asPlanned.includes(dose)) || !unanswered.every(row => named.includes(namedAs(row)))) {
    return 'planChanged'
  }
  return logDoses(services, unanswered).then(
    logged => (logged ? undefined : ('unclear' as const)),
    () => 'notSaved' as const,
  )
}

async function snooze({ device: { notifications, clock } }: Services, notification: LocalNotification) {
  const { id } = notification
  await notifications.cancel([firstIdOf(id), sequelId(id, 'again'), sequelId(id, 'snoozed')])
  await notifications.schedule([
    { ...notification, id: sequelId(id, 'snoozed'), at: clock.now() + SNOOZE_MINUTES * MINUTE },
  ])
}

/** Does what the user asked. Gives what the app should now show, if anything. */
export async function actOn(
  services: Services,
  { action, notification }: NotificationAnswer,
  logDoses: LogDoses,
): Promise<Topic | undefined> {
  const { notifications, clock } = services.device
  const topic = topicOf(notification)
  if (action === 'open' || topic.kind !== 'doses') {
    return topic
  }
  if (action === 'snooze') {
    await snooze(services, notification)
    return undefined
  }
  const notLogged = await logNamed(services, topic, logDoses)
  if (!notLogged) {
    return undefined
  }
  // Neither system lets an app come to the front by itself, so a new notification leads there.
  const toShow = { kind: 'doses', day: topic.day, time: topic.time, notLogged } as const
  const wording = { topic: toShow, title: t('reminders.notLogged'), body: t(`reminders.openBecause.${notLogged}`) }
  await notifications.schedule([notificationOf(sequelId(notification.id, 'notLogged'), clock.now(), wording)])
  return toShow
}
