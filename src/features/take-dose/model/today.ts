import { doseRows, type LoggedDose, type DoseRow, type Plan } from '@/entities/medication'
import { addDays, dayOf, sortBy, timeOf } from '@/shared/lib'

const EVENING = '16:00'
const NOON = '12:00'

const inTimeOrder = (rows: DoseRow[]) => sortBy(rows, ({ slot: dose }) => dose?.time ?? 'untimed')

function wasEvening({ slot: dose }: DoseRow): boolean {
  return dose?.time ? dose.time >= EVENING : dose?.number === dose?.of
}

/** Today's doses, and until noon those of last night that are unmarked or were taken after midnight. */
export function dosesToShow(medications: readonly Plan[], marks: readonly LoggedDose[], now: number) {
  const today = dayOf(now)
  const range = { from: addDays(today, -1), to: today }
  const rows = medications.flatMap(medication => doseRows(medication, marks, range))
  const lingers = (row: DoseRow) =>
    row.logged
      ? row.logged.taken?.at !== undefined && dayOf(row.logged.taken?.at) === today
      : timeOf(now) < NOON && wasEvening(row) && dayOf(row.plan.medication.createdAt) < today

  return {
    lastNight: inTimeOrder(rows.filter(row => row.day < today && lingers(row))),
    today: inTimeOrder(rows.filter(({ day }) => day === today)),
  }
}
