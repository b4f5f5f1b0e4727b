import { doseRows, type DoseRow, type LoggedDose, type Plan } from '@/entities/medication'
import { addDays, dayOf, groupBy, stampDay, timeOf } from '@/shared/lib'
import { inViewFrom, isInfrequent } from './infrequent'
import { isCurrent } from './takenTime'

const EVENING = '16:00'
const NOON = '12:00'

/** A day's only dose, with no time, may well be a morning pill. */
function wasEvening({ slot }: DoseRow): boolean {
  return slot?.time ? slot.time >= EVENING : slot !== undefined && slot.of > 1 && slot.number === slot.of
}

/** Today's doses, and those before them that still wait for an answer or were taken today. */
export function dosesToShow(plans: readonly Plan[], logs: readonly LoggedDose[], now: number) {
  const today = dayOf(now)
  const yesterday = addDays(today, -1)
  const logsOf = groupBy(logs, ({ medicationId }) => medicationId)

  const rows = plans.flatMap(plan => {
    const waitsFrom = inViewFrom(plan, today) ?? today
    const waits = (row: DoseRow) =>
      isInfrequent(row)
        ? row.day >= waitsFrom
        : row.day === yesterday &&
          plan.medication.addedOn < today &&
          (wasEvening(row) ? timeOf(now) < NOON : row.slot?.of === 1 && isCurrent(row, now))
    const range = { from: waitsFrom < yesterday ? waitsFrom : yesterday, to: today }
    return doseRows(plan, logsOf.get(plan.id) ?? [], range).filter(row => {
      const { day, logged } = row
      return day === today || (logged ? logged.taken && stampDay(logged.taken) === today : waits(row))
    })
  })

  const isLastNight = (row: DoseRow) => row.day === yesterday && wasEvening(row) && !isInfrequent(row)
  return {
    earlier: rows.filter(row => row.day < today && !isLastNight(row)),
    lastNight: rows.filter(isLastNight),
    today: rows.filter(({ day }) => day === today),
  }
}
