import { CountChartScreen, MeasurementChartScreen, ResultChartScreen, SymptomChartScreen } from '@/screens/Chart'
import { CheckInScreen } from '@/screens/CheckIn'
import { CountEditScreen } from '@/screens/CountEdit'
import { CounterEditScreen } from '@/screens/CounterEdit'
import { MeasurementEditScreen } from '@/screens/MeasurementEdit'
import { ReportEditScreen } from '@/screens/ReportEdit'
import { ResultTableScreen } from '@/screens/ResultTable'
import { SymptomEntryEditScreen } from '@/screens/SymptomEntryEdit'
import { SymptomRenameScreen } from '@/screens/SymptomRename'
import { TestEditScreen } from '@/screens/TestEdit'
import type { ScreenTable } from './table'

export const SYMPTOM_SCREENS = {
  CheckIn: [CheckInScreen, 'symptoms.checkIn'],
  SymptomEntryEdit: [SymptomEntryEditScreen],
  SymptomChart: [SymptomChartScreen],
  SymptomRename: [SymptomRenameScreen, 'symptoms.rename'],
  MeasurementEdit: [MeasurementEditScreen],
  MeasurementChart: [MeasurementChartScreen],
  ReportEdit: [ReportEditScreen],
  ResultChart: [ResultChartScreen],
  ResultTable: [ResultTableScreen, 'results.byDate'],
  TestEdit: [TestEditScreen],
  CounterEdit: [CounterEditScreen],
  CountEdit: [CountEditScreen],
  CountChart: [CountChartScreen],
} satisfies Partial<ScreenTable>
