import type { DoseRow } from '@/entities/medication'
import { groupBy, sortBy } from '@/shared/lib'

/** Doses that are taken together. */
export interface DoseGroup {
  id: string
  rows: [DoseRow, ...DoseRow[]]
}

/** With no times, a day's first doses go together, then its second ones. The clinic's never go with those at home. */
function keyOf({ day, slot, plan }: DoseRow): string {
  const turn = slot?.time ?? (slot ? `n${String(slot.number).padStart(3, '0')}` : 'x')
  return `${day} ${turn} ${Number(Boolean(slot && plan.medication.atClinic))}`
}

/** In time order, then those with no time, then extra doses. */
export function doseGroups(rows: readonly DoseRow[]): DoseGroup[] {
  return sortBy([...groupBy(rows, keyOf)], ([id]) => id).map(([id, own]) => ({ id, rows: own as DoseGroup['rows'] }))
}
