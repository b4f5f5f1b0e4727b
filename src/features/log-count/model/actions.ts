import * as z from 'zod'
import { COUNT_LIMITS, countEntries, counterNames, counters, type CountEntry, type Counter } from '@/entities/count'
import { entryRules, stamped, type EntryValues } from '@/shared/entries'
import { t } from '@/shared/i18n'
import { isoOf, newId, stampAt, typed } from '@/shared/lib'
import type { Records, Services } from '@/shared/records'

export function counterRules(others: readonly Counter[]) {
  return z.object({
    name: typed
      .text(COUNT_LIMITS.name, t('counts.chooseName'))
      .refine(name => !counterNames.find(others, name), t('counts.alreadyCounted')),
    followed: z.boolean(),
  })
}

export function saveCounter({ records, device }: Services, id: string, form: Pick<Counter, 'name' | 'followed'>) {
  return records.change(change => {
    const createdAt = change.get(counters, id)?.createdAt ?? isoOf(device.clock.now())
    return change.put(counters, { id, ...counterNames.named(form.name), followed: form.followed, createdAt })
  })
}

export const deleteCounter = (records: Records, counter: Counter) => records.remove(counters, counter)

export function countRules(context: { values: EntryValues; now: number }, saved: CountEntry | undefined) {
  return z
    .object({ times: typed.wholeNumber(0, COUNT_LIMITS.times), ...entryRules(context, saved) })
    .transform(({ when, ...fields }) => ({ ...fields, ...stamped(when) }))
}

export const saveCount = (records: Records, entry: CountEntry) =>
  records.change(change => change.put(countEntries, entry))

/** Logs one, or none, as of now. Gives the way to undo it. */
export async function countNow({ records, device }: Services, counterId: string, times: 0 | 1) {
  const entry = await saveCount(records, { id: newId(), counterId, times, ...stamped(stampAt(device.clock.now())) })
  return () => records.remove(countEntries, entry)
}
