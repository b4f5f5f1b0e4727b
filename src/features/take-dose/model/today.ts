import { doseRows, dosesPerDay, type DoseMark, type DoseRow, type Medication } from '@/entities/medication'
import { addDays, dayOf, sortBy, timeOf } from '@/shared/lib'

const EVENING = '16:00'
const NOON = '12:00'

const inTimeOrder = (rows: DoseRow[]) => sortBy(rows, ({ dose }) => dose?.time ?? 'untimed')

function wasEvening({ dose, medication: { frequency, schedule } }: DoseRow): boolean {
  return dose?.time ? dose.time >= EVENING : dose?.slot === String(dosesPerDay(frequency, schedule?.days))
}

/** Today's doses, and until noon those of last night that are unmarked or were taken after midnight. */
export function dosesToShow(medications: readonly Medication[], marks: readonly DoseMark[], now: number) {
  const today = dayOf(now)
  const range = { from: addDays(today, -1), to: today }
  const rows = medications.flatMap(medication => doseRows(medication, marks, range))
  const lingers = (row: DoseRow) =>
    row.mark
      ? row.mark.takenAt !== undefined && dayOf(row.mark.takenAt) === today
      : timeOf(now) < NOON && wasEvening(row) && dayOf(row.medication.createdAt) < today

  return {
    lastNight: inTimeOrder(rows.filter(row => row.day < today && lingers(row))),
    today: inTimeOrder(rows.filter(({ day }) => day === today)),
  }
}
