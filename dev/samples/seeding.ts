import { dayNumberOf, dayOf, dayOfNumber, instantAt, isoOf, MINUTE } from '@/shared/lib'
import type { Change } from '@/shared/records'

export function createSeeding(change: Change, now: number, seed: number) {
  let state = seed * 7919
  let lastId = 0
  const today = dayNumberOf(dayOf(now))

  /** From 0 up to 1, the same for the same seed. */
  const random = () => (state = (state * 48271) % 2147483647) / 2147483647
  /** Days from today. */
  const day = (offset: number) => dayOfNumber(today + offset)
  const around = (date: string, time: string) => instantAt(date, time) + Math.floor(random() * 25) * MINUTE

  return {
    change,
    now,
    random,
    day,
    around,
    at: (offset: number, time: string) => isoOf(instantAt(day(offset), time)),
    near: (offset: number, time: string) => isoOf(around(day(offset), time)),
    /** As long as a real id, so that stored sizes are true to life. */
    id: () => `sample${String(++lastId).padStart(15, '0')}`,
    pick: (list: readonly string[]) => list[Math.floor(random() * list.length)] ?? '',
    /** Evenly over years that end a week ago. */
    spread(years: number, perYear: number, add: (offset: number, index: number) => unknown) {
      const [span, count] = [years * 365, Math.round(perYear * years)]
      for (let index = 0; index < count; index++) {
        add(Math.floor((index / count) * span) - span - 6, index)
      }
    },
  }
}

export type Seeding = ReturnType<typeof createSeeding>
