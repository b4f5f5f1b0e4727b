import { MedicationHistoryScreen } from '@/screens/MedicationHistory'
import type { ScreenTable } from './table'

export const DOSE_SCREENS = {
  MedicationHistory: [MedicationHistoryScreen, 'doses.history'],
} satisfies Partial<ScreenTable>
