import { CheckInScreen } from '@/screens/CheckIn'
import { MeasurementChartScreen } from '@/screens/MeasurementChart'
import { MeasurementEditScreen } from '@/screens/MeasurementEdit'
import { SymptomChartScreen } from '@/screens/SymptomChart'
import { SymptomEntryEditScreen } from '@/screens/SymptomEntryEdit'
import { SymptomRenameScreen } from '@/screens/SymptomRename'
import type { ScreenTable } from './table'

export const SYMPTOM_SCREENS = {
  CheckIn: [CheckInScreen, 'symptoms.checkIn'],
  SymptomEntryEdit: [SymptomEntryEditScreen],
  SymptomChart: [SymptomChartScreen],
  SymptomRename: [SymptomRenameScreen, 'symptoms.rename'],
  MeasurementEdit: [MeasurementEditScreen],
  MeasurementChart: [MeasurementChartScreen],
} satisfies Partial<ScreenTable>
