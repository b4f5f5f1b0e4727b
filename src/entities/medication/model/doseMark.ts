import * as z from 'zod'
import { dayOf, groupBy, sortBy, stored, timeOf, type DayRange } from '@/shared/lib'
import { defineLog } from '@/shared/records'
import { medications, type Amount, type Medication } from './medication'
import { amountOn, dosesBetween, type Dose } from './schedule'

const schema = z.object({
  id: stored.id,
  medicationId: stored.id,
  /** The day that the dose counts for, which after midnight is not the day it was taken. */
  day: stored.day,
  /** The scheduled dose's slot when it was marked. An unscheduled dose has none. */
  slot: stored.text(5).optional(),
  /** Without it the dose was skipped. */
  takenAt: stored.instant.optional(),
})

export type DoseMark = z.infer<typeof schema>

export const doseMarks = defineLog<DoseMark>({
  key: 'doseMarks',
  label: 'medications.doseRecords',
  scope: 'personal',
  version: 1,
  schema,
  parentKey: medications.key,
  parentOf: mark => mark.medicationId,
  timeOf: mark => mark.day,
})

/** A scheduled dose with any mark, or a mark with no scheduled dose. */
export interface DoseRow {
  /** Its mark's id, now or once it is marked. The same dose always gets the same one. */
  id: string
  medication: Medication
  day: string
  amount: Amount
  dose?: Dose
  mark?: DoseMark
}

const minutesOf = (time = '00:00') => Number(time.slice(0, 2)) * 60 + Number(time.slice(3))

/** After the times are edited a mark goes to the nearest free dose, so that a dose taken never shows as due again. */
function pair(doses: readonly Dose[], marks: readonly DoseMark[]): { dose?: Dose; mark?: DoseMark }[] {
  const pairs = doses.map(dose => ({ dose, mark: marks.find(({ slot }) => slot === dose.slot) }))
  const spare = marks
    .filter(mark => !pairs.some(paired => paired.mark === mark))
    .filter(mark => {
      const time = mark.slot?.includes(':') ? mark.slot : mark.takenAt && timeOf(mark.takenAt)
      const free = pairs.filter(paired => !paired.mark)
      const [nearest] = sortBy(free, ({ dose }) => Math.abs(minutesOf(dose.time) - minutesOf(time)))
      return !(nearest && Object.assign(nearest, { mark }))
    })
  return [...pairs, ...sortBy(spare, ({ takenAt = '' }) => takenAt).map(mark => ({ mark }))]
}

/** A dose taken this morning keeps its amount when a new one is entered this afternoon. */
function amountTaken(medication: Medication, day: string, takenAt: string): Amount {
  const changes = medication.changes.filter(
    ({ from, madeAt }) => from !== day || madeAt <= takenAt || dayOf(madeAt) !== day,
  )
  return amountOn({ ...medication, changes }, day)
}

/** A medication's doses and marks in a range of days, oldest first. */
export function doseRows(medication: Medication, marks: readonly DoseMark[], range: DayRange): DoseRow[] {
  const own = marks.filter(
    ({ medicationId, day }) => medicationId === medication.id && day >= range.from && day <= range.to,
  )
  const marksByDay = groupBy(own, ({ day }) => day)
  const dosesByDay = groupBy(dosesBetween(medication, range), ({ day }) => day)

  return [...new Set([...dosesByDay.keys(), ...marksByDay.keys()])].sort().flatMap(day =>
    pair(dosesByDay.get(day) ?? [], marksByDay.get(day) ?? []).map(({ dose, mark }) => ({
      id: mark?.id ?? `${medication.id}:${day}:${dose?.slot}`,
      medication,
      day,
      amount: mark?.takenAt ? amountTaken(medication, day, mark.takenAt) : (dose?.amount ?? amountOn(medication, day)),
      dose,
      mark,
    })),
  )
}

/** A dose counts as unmarked once its time has come, or with no time, once its day is over. */
export function countDoses(rows: readonly DoseRow[], now: number) {
  const moment = `${dayOf(now)} ${timeOf(now)}`
  return {
    taken: rows.filter(({ mark }) => mark?.takenAt).length,
    skipped: rows.filter(({ mark }) => mark && !mark.takenAt).length,
    unmarked: rows.filter(({ mark, day, dose }) => !mark && `${day} ${dose?.time ?? '24:00'}` <= moment).length,
  }
}
