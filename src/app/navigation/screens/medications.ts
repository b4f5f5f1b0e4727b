import { MedicationChangeScreen } from '@/screens/MedicationChange'
import { MedicationEditScreen } from '@/screens/MedicationEdit'
import type { ScreenTable } from './table'

export const MEDICATION_SCREENS = {
  MedicationEdit: [MedicationEditScreen],
  MedicationChange: [MedicationChangeScreen, 'medications.pauseOrChange'],
} satisfies Partial<ScreenTable>
