import { createQueue, type Queue } from '@/shared/lib/queue'
import type { Records } from '@/shared/records'

const queues = new WeakMap<Records, Queue>()

/** No offer is made while the user is in the middle of another matter of reminders, which may well settle it. */
export function inDialogTurn<T>(records: Records, talk: () => Promise<T>): Promise<T> {
  const queue = queues.get(records) ?? createQueue()
  queues.set(records, queue)
  return queue(talk)
}
