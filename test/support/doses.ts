import { doseLog, doseRows } from '@/entities/medication'
import { asTaken, extraRow, logAsTaken, saveDoses } from '@/features/take-dose'
import { dayOf, stampAt } from '@/shared/lib'
import { enterMedication, planFor, start } from './actions'
import { createTestDevice } from './testDevice'

export const TWICE = { often: 'twiceADay', times: ['08:00', '20:00'] }

/** A phone with one medication, "drug", entered on 1 March. Times are local, as `2027-03-01T08:00`. */
export async function withDrug(line, fields = {}) {
  const services = await start(createTestDevice('2027-03-01T06:00'))
  await enterMedication(services, 'drug', { line, ...fields })
  const plan = () => planFor(services, 'drug')
  const logs = () => services.records.readLog(doseLog, {})
  const rows = async (from, to = from) => doseRows(plan(), await logs(), { from, to })
  return {
    ...services,
    plan,
    logs,
    rows,
    /** Moves the clock, and ticks a planned dose of that day or of another. */
    async tick(time, index = 0, day = dayOf(time)) {
      services.device.clock.set(time)
      return logAsTaken(services, [(await rows(day)).filter(({ slot }) => slot)[index]])
    },
    /** An extra or as-needed dose, not yet saved. */
    extra(time, amount) {
      const row = extraRow(plan(), dayOf(time))
      return asTaken(row, { amount: amount ?? row.amount, taken: stampAt(time) })
    },
    save: (...edits) => saveDoses(services, edits),
  }
}

export const mg = value => ({ value, unit: 'mg' })
