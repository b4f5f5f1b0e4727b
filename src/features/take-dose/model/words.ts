import type { DoseRow } from '@/entities/medication'
import { dayOf, formatDay, formatTime, timeOf } from '@/shared/lib'

/** "08:00", or "Dose 1 of 2" where there are no times. */
export function describeSlot({ slot: dose }: DoseRow): string | undefined {
  const count = dose?.of ?? 0
  const numbered = dose && count > 1 ? `Dose ${dose.number} of ${count}` : undefined
  return dose?.time ? formatTime(dose.time) : numbered
}

export function describeMark({ logged: mark, day }: DoseRow): string {
  if (!mark?.taken?.at) {
    return mark ? 'Skipped' : 'Not marked'
  }
  const takenOn = dayOf(mark.taken.at)
  return `Taken ${formatTime(timeOf(mark.taken.at))}${takenOn === day ? '' : ` on ${formatDay(takenOn)}`}`
}
