import type { LoggedDose } from '@/entities/medication'
import { dayOf, groupBy, sortBy, timeOf } from '@/shared/lib'
import { amountOf, timesOf, type OldDoseMark, type OldMedication } from './formatOneMedication'

const minutesOf = (time = '00:00') => Number(time.slice(0, 2)) * 60 + Number(time.slice(3))

/** Format 1 worked the amount out. A dose taken in the morning kept the old one when it changed that afternoon. */
function amountWhen(medication: OldMedication, { day, takenAt }: OldDoseMark) {
  const applied = medication.changes
    .filter(change => change.kind === 'dose')
    .findLast(
      ({ from, madeAt }) => from <= day && !(takenAt && from === day && madeAt > takenAt && dayOf(madeAt) === day),
    )
  return amountOf(applied ?? medication)
}

function dosesOfDay(medication: OldMedication, marks: readonly OldDoseMark[]): LoggedDose[] {
  const times = timesOf(medication)
  const exactly = (slot: string) => times.findIndex((time, index) => [time, String(index + 1)].includes(slot)) + 1
  const claimed = new Set(marks.map(({ slot }) => (slot ? exactly(slot) : 0)))

  // A mark made before the times were edited was shown on the nearest free dose.
  function nearest(time: string | undefined) {
    const free = times.map((_, index) => index + 1).filter(number => !claimed.has(number))
    const [number = Math.max(times.length, ...claimed) + 1] = sortBy(free, each =>
      Math.abs(minutesOf(times[each - 1]) - minutesOf(time)),
    )
    claimed.add(number)
    return number
  }

  return marks.map(mark => {
    const { id, medicationId, day, slot, takenAt } = mark
    const time = slot?.includes(':') ? slot : undefined
    const number = slot && (exactly(slot) || nearest(time ?? (takenAt && timeOf(takenAt))))
    return {
      id,
      medicationId,
      day,
      answers: number ? { number, of: Math.max(number, times.length), time } : undefined,
      amount: amountWhen(medication, mark),
      taken: takenAt ? { at: takenAt } : undefined,
    }
  })
}

export function loggedDosesOf(medication: OldMedication, marks: readonly OldDoseMark[]): LoggedDose[] {
  return [...groupBy(marks, ({ day }) => day).values()].flatMap(ofDay => dosesOfDay(medication, ofDay))
}
