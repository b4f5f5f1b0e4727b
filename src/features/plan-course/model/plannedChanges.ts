import type { CourseMove } from '@/entities/appointment'
import type { Medication } from '@/entities/medication'
import { dayNumberOf, dayOfNumber, sortBy } from '@/shared/lib'
import { cycleOn, dayOfCycle } from '@/shared/recurrence'

/** A new dose, pause or stop planned for a cycle's first day belongs to that cycle, and moves with it. */
export function withChangesMoved(medication: Medication, { before, after, keepBefore }: CourseMove): Medication {
  function follow(day: string): string {
    const cycle = cycleOn(before, dayNumberOf(day))
    const startsCycle = cycle > 0 && dayOfCycle(before, cycle) === dayNumberOf(day)
    return startsCycle && day >= keepBefore ? dayOfNumber(dayOfCycle(after, cycle)) : day
  }
  const prescriptions = medication.prescriptions.map(each => ({
    ...each,
    from: each.from && follow(each.from),
    countsFrom: each.countsFrom && follow(each.countsFrom),
  }))
  return {
    ...medication,
    prescriptions: sortBy(prescriptions, ({ from = '' }) => from) as Medication['prescriptions'],
    pauses: medication.pauses.map(pause => {
      const [from, until] = [follow(pause.from), pause.until && follow(pause.until)]
      return until && until <= from ? pause : { ...pause, from, until }
    }),
    stopDate: medication.stopDate && follow(medication.stopDate),
  }
}
