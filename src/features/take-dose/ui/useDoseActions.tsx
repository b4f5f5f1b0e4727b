import type { DoseRow } from '@/entities/medication'
import { isoOf } from '@/shared/lib'
import { useServices } from '@/shared/records'
import { useDialogs, useToast } from '@/shared/ui'
import { markDose, type Outcome } from '../model/markDose'
import { DoseSheet } from './DoseSheet'

const NOTICES = { taken: 'Marked as taken', skipped: 'Marked as skipped', unmarked: 'No longer marked' }

export function useDoseActions() {
  const { records, device } = useServices()
  const { present } = useDialogs()
  const toast = useToast()

  async function save(row: DoseRow, outcome: Outcome) {
    const undo = await markDose(records, row, outcome)
    toast.show(NOTICES[typeof outcome === 'object' ? 'taken' : outcome], undo)
  }

  return {
    takeNow: (row: DoseRow) => save(row, { takenAt: isoOf(device.clock.now()) }),
    async open(row: DoseRow) {
      const outcome = await present<Outcome>(row.plan.medication.name, close => <DoseSheet row={row} onClose={close} />)
      await (outcome && save(row, outcome))
    },
  }
}
