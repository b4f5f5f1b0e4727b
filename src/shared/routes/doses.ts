import type { Stamp } from '@/shared/lib'

export interface DoseRoutes {
  AllMedications: undefined
  AsNeeded: undefined
  MedicationHistory: { id: string }
  /** `id` is a dose row's. One that names no row of that day makes an extra dose. */
  DoseEdit: { medicationId: string; day: string; id: string; when?: Stamp | 'now' }
  SupplyEdit: { id: string }
  Refill: { id: string }
}
