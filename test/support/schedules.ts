import { doseLog, doseRows, dosesBetween, recountFromLast } from '@/entities/medication'
import { instantAt, joinParts, stampAt } from '@/shared/lib'
import { planFor } from './actions'

/** A medication's planned doses, as "03-01 08:00". */
export const dosesOf = (services, id, range) =>
  dosesBetween(planFor(services, id), range).map(({ day, time }) => joinParts([day.slice(5), time], ' '))

export const rowsOf = async (services, id, range) =>
  doseRows(planFor(services, id), await services.records.read(doseLog), range)

/** Logs the planned doses of some days as taken: on time, or all at `at`. */
export function takeDoses(services, id, { at, most = Infinity, ...range }) {
  return services.records.change(change => {
    for (const row of doseRows(planFor(services, id), [], range).slice(0, most)) {
      const taken = stampAt(at ?? instantAt(row.day, row.slot.time ?? '09:00'))
      change.put(doseLog, { id: row.id, medicationId: id, day: row.day, answers: row.slot, amount: row.amount, taken })
    }
    return recountFromLast(change, id)
  })
}
