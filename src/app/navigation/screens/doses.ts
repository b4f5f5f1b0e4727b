import { DoseEditScreen } from '@/screens/DoseEdit'
import { MedicationHistoryScreen } from '@/screens/MedicationHistory'
import { AllMedicationsScreen, AsNeededScreen } from '@/screens/MedicationList'
import { RefillScreen } from '@/screens/Refill'
import { SupplyEditScreen } from '@/screens/SupplyEdit'
import type { ScreenTable } from './table'

export const DOSE_SCREENS = {
  AllMedications: [AllMedicationsScreen, 'doses.allMedications'],
  AsNeeded: [AsNeededScreen, 'doses.asNeeded'],
  MedicationHistory: [MedicationHistoryScreen, 'doses.history'],
  DoseEdit: [DoseEditScreen, 'doses.amountTaken'],
  SupplyEdit: [SupplyEditScreen, 'doses.supply'],
  Refill: [RefillScreen, 'doses.refill'],
} satisfies Partial<ScreenTable>
