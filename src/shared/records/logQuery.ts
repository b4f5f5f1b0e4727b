import { sortBy } from '@/shared/lib'
import type { Collection } from './collection'
import { monthOf, type LogKind, type Stored } from './kinds'
import type { Part } from './part'

export interface LogQuery {
  /** Without it, every parent's records. */
  parentIds?: readonly string[]
  /** Both ends count, in the form of the log's own times: stored instants, or days. */
  from?: string
  to?: string
  /** Only this many of each parent's newest records. */
  newest?: number
}

interface Answer<T> {
  /** Oldest first; records of the same time in the order they were added. */
  records: T[]
  /** Parts to read before the answer is whole. */
  unread: string[]
}

const orderedParts = new WeakMap<Part, readonly Stored[]>()

/** A part never changes, so its order is worked out once. */
function inTimeOrder<T extends Stored>(log: LogKind<T>, part: Part<T>): readonly T[] {
  if (!orderedParts.has(part)) {
    const times = part.records.map(log.timeOf)
    const ordered = times.every((time, index) => (times[index - 1] ?? '') <= time)
    orderedParts.set(part, ordered ? part.records : sortBy(part.records, log.timeOf))
  }
  return orderedParts.get(part) as readonly T[]
}

// Many times quicker than `flat`.
const joined = <T>(lists: (readonly T[])[]) => ([] as T[]).concat(...lists)

/** Answers from memory, newest month first, so that a short query touches few parts. */
export function answerLogQuery<T extends Stored>(
  log: LogKind<T>,
  collection: Collection<T>,
  query: LogQuery,
): Answer<T> {
  const { from = '', to = '9999-99', newest = Infinity } = query
  const parentIds = query.parentIds ?? collection.parentIds()
  const unread: string[] = []
  const isWanted = (record: T) => log.timeOf(record) >= from && log.timeOf(record) <= to

  const byParent = parentIds.map(parentId => {
    const months: (readonly T[])[] = []
    let count = 0
    for (const partKey of collection.partKeys(parentId).reverse()) {
      const month = partKey.slice(-7)
      const part = collection.part(partKey)
      if (count >= newest || month < monthOf(from)) {
        break
      }
      if (month <= monthOf(to) && part) {
        const whollyInside = month > monthOf(from) && month < monthOf(to)
        months.unshift(whollyInside ? inTimeOrder(log, part) : inTimeOrder(log, part).filter(isWanted))
        count += months[0]?.length ?? 0
      } else if (month <= monthOf(to)) {
        unread.push(partKey)
        // This month may hold enough; look before reading further back.
        count += query.newest ?? 0
      }
    }
    return joined(months).slice(-newest)
  })
  const records = joined(byParent)
  return { records: parentIds.length > 1 ? sortBy(records, log.timeOf) : records, unread }
}
