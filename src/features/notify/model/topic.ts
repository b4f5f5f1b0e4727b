import type { DoseRow } from '@/entities/medication'
import type { LocalNotification } from '@/shared/device'

/** What a notification is about. It travels inside the notification, so an answer needs nothing else. */
export type Topic =
  | { kind: 'doses'; day: string; time: string; named?: string[]; notLogged?: 'planChanged' | 'notSaved' | 'unclear' }
  | { kind: 'appointment'; id: string; sessionId: number; day: string; time?: string }
  | { kind: 'refill'; id: string }
  | { kind: 'checkIn' | 'last' | 'test' }

export const topicOf = ({ data }: LocalNotification) => JSON.parse(data) as Topic

/** A dose as a notification names it. When this changes, the notification no longer speaks of the same dose. */
export const namedAs = ({ id, plan, amount }: DoseRow) => JSON.stringify([id, plan.medication.name, amount])

/** The id of the notification that a repeat or a snooze follows. */
export const firstIdOf = (id: string) => id.replace(/\|.*/, '')

export const sequelId = (id: string, sequel: 'again' | 'snoozed' | 'notLogged') => `${firstIdOf(id)}|${sequel}`

export interface Wording extends Pick<LocalNotification, 'title' | 'body'> {
  topic: Topic
  actions?: LocalNotification['actions']
}

export function notificationOf(id: string, at: number, { topic, title, body, actions = [] }: Wording) {
  return { id, at, title, body, actions, data: JSON.stringify(topic) } satisfies LocalNotification
}
