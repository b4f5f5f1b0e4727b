import { dosesBetween, doseMarks, type Medication } from '@/entities/medication'
import { dayNumberOf, dayOf, dayOfNumber, isoOf, MINUTE, type DayRange } from '@/shared/lib'
import type { Change } from '@/shared/records'

export function createSeeding(change: Change, now: number, seed: number) {
  let state = seed * 7919
  let lastId = 0
  const today = dayNumberOf(dayOf(now))

  /** From 0 up to 1, the same for the same seed. */
  const random = () => (state = (state * 48271) % 2147483647) / 2147483647
  /** Days from today. */
  const day = (offset: number) => dayOfNumber(today + offset)
  const around = (date: string, time: string) =>
    new Date(`${date}T${time}`).getTime() + Math.floor(random() * 25) * MINUTE

  return {
    change,
    now,
    random,
    day,
    at: (offset: number, time: string) => isoOf(new Date(`${day(offset)}T${time}`)),
    near: (offset: number, time: string) => isoOf(around(day(offset), time)),
    /** As long as a real id, so that stored sizes are true to life. */
    id: () => `sample${String(++lastId).padStart(15, '0')}`,

    /** Ticks most doses of a range, skips a few, and leaves a few unmarked. */
    markDoses(medication: Medication, range: DayRange) {
      for (const { day: date, slot, time = '08:00' } of dosesBetween(medication, range)) {
        const takenAt = around(date, time)
        const luck = date >= day(-1) ? 1 : random()
        if (luck > 0.05 && takenAt <= now) {
          const mark = { id: `${medication.id}:${date}:${slot}`, medicationId: medication.id, day: date, slot }
          change.put(doseMarks, luck > 0.08 ? { ...mark, takenAt: isoOf(takenAt) } : mark)
        }
      }
    },
  }
}

export type Seeding = ReturnType<typeof createSeeding>
