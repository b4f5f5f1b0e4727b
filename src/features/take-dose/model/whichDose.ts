import { doseLog, doseRows, type DoseRow } from '@/entities/medication'
import { doseZoneOf } from '@/entities/reminder'
import { addDays, daysBetween, instantAt, sortBy, stampAt, stampDay, type Stamp } from '@/shared/lib'
import type { Records, Services } from '@/shared/records'
import { wallClockIn } from '@/shared/zones'
import { hasInfrequentDoses, isInfrequent } from './infrequent'
import { extraRow, logAsTaken } from './saveDoses'
import { hoursLate } from './takenTime'

/** In hours. Further from its dose than these, a time is questioned. */
const EARLY_SAME_DAY = 12
const EARLY_DAY_BEFORE = 2
const LATE_NEXT_DAY = 6

const NEAR_DAYS = 3
const POSSIBLE_DAYS = 14

function isMuchNearer(other: DoseRow, row: DoseRow, taken: Stamp): boolean {
  const distance = Math.abs(hoursLate(row, taken))
  return Boolean(other.slot?.time) && distance > 1 && Math.abs(hoursLate(other, taken)) * 3 <= distance
}

/** True for a tick at the hour of another dose that is still unmarked, such as this morning's or last night's. */
export async function mayBeStray(records: Records, row: DoseRow, taken: Stamp): Promise<boolean> {
  const range = { from: addDays(row.day, -1), to: row.day }
  const rows = doseRows(row.plan, await records.readLog(doseLog, { parentIds: [row.plan.id], ...range }), range)
  return rows.some(other => !other.logged && isMuchNearer(other, row, taken))
}

function isFar(row: DoseRow, taken: Stamp, others: readonly DoseRow[]): boolean {
  const [day, late] = [stampDay(taken), hoursLate(row, taken)]
  if (isInfrequent(row) && day > row.day) {
    return doseRows(row.plan, [], { from: addDays(row.day, 1), to: day }).length > 0
  }
  if (others.some(other => isMuchNearer(other, row, taken))) {
    return true
  }
  return day === row.day ? late < -EARLY_SAME_DAY : late < -EARLY_DAY_BEFORE || late > LATE_NEXT_DAY
}

/**
 * The doses that a time could belong to, when it lies far from the row's own: another planned dose, an extra one, or
 * the row after all. Just the row when there is no doubt.
 */
export async function dosesMeant(records: Records, row: DoseRow, taken: Stamp): Promise<DoseRow[]> {
  const { plan } = row
  if (!row.slot && (row.logged ?? !hasInfrequentDoses(plan))) {
    return [row]
  }
  const day = stampDay(taken)
  const range = { from: addDays(day, -NEAR_DAYS), to: addDays(day, NEAR_DAYS) }
  const distance = (other: DoseRow) => Math.abs(hoursLate(other, taken))
  const around = doseRows(plan, await records.readLog(doseLog, { parentIds: [plan.id], ...range }), range)
  const others = sortBy(
    around.filter(({ id, slot }) => slot && id !== row.id),
    distance,
  )
  // A weekly dose taken a day early must not come up again tomorrow, unless the user says that it was extra.
  const waiting = others.filter(other => !other.logged && isInfrequent(other)).slice(0, 1)
  if (!row.slot) {
    return [...waiting, row]
  }
  if (!isFar(row, taken, others)) {
    return [row]
  }
  const nearest = others.filter(other => distance(other) <= Math.min(LATE_NEXT_DAY, ...others.map(distance)))
  const possible = Math.abs(daysBetween(row.day, day)) <= POSSIBLE_DAYS || (isInfrequent(row) && day > row.day)
  return [...(nearest.length > 0 ? nearest : waiting), extraRow(plan, day), ...(possible ? [row] : [])]
}

/** Logs doses where nobody can be asked, as from a notification. False, with none logged, if any is in doubt. */
export async function logIfClear(services: Services, rows: readonly DoseRow[]): Promise<boolean> {
  // By the clock that the doses ring by, which for a traveller may be the one at home.
  const { day, time } = wallClockIn(doseZoneOf(services), services.device.clock.now())
  const taken = stampAt(instantAt(day, time))
  const meant = await Promise.all(rows.map(row => dosesMeant(services.records, row, taken)))
  const clear = meant.every(([first], index) => first === rows[index])
  if (clear) {
    await logAsTaken(services, rows)
  }
  return clear
}
