import { dosesPerDay, type DoseRow } from '@/entities/medication'
import { dayOf, formatDay, formatTime, timeOf } from '@/shared/lib'

/** "08:00", or "Dose 1 of 2" where there are no times. */
export function describeSlot({ dose, medication: { frequency, schedule } }: DoseRow): string | undefined {
  const count = dosesPerDay(frequency, schedule?.days)
  const numbered = dose && count > 1 ? `Dose ${dose.slot} of ${count}` : undefined
  return dose?.time ? formatTime(dose.time) : numbered
}

export function describeMark({ mark, day }: DoseRow): string {
  if (!mark?.takenAt) {
    return mark ? 'Skipped' : 'Not marked'
  }
  const takenOn = dayOf(mark.takenAt)
  return `Taken ${formatTime(timeOf(mark.takenAt))}${takenOn === day ? '' : ` on ${formatDay(takenOn)}`}`
}
