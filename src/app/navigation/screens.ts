import type { ComponentType } from 'react'
import { BackupScreen } from '@/screens/Backup'
import { CallTeamScreen } from '@/screens/CallTeam'
import { CarePlanScreen } from '@/screens/CarePlan'
import { CarePlanEditScreen } from '@/screens/CarePlanEdit'
import { CheckInScreen } from '@/screens/CheckIn'
import { DoctorEditScreen } from '@/screens/DoctorEdit'
import { EraseAllScreen } from '@/screens/EraseAll'
import { FollowUpEditScreen } from '@/screens/FollowUpEdit'
import { GuideDetailScreen } from '@/screens/GuideDetail'
import { MeasurementChartScreen } from '@/screens/MeasurementChart'
import { MeasurementEditScreen } from '@/screens/MeasurementEdit'
import { MedicationChangeScreen } from '@/screens/MedicationChange'
import { MedicationEditScreen } from '@/screens/MedicationEdit'
import { MedicationHistoryScreen } from '@/screens/MedicationHistory'
import { PastVisitScreen } from '@/screens/PastVisit'
import { QuestionEditScreen } from '@/screens/QuestionEdit'
import { RestoreScreen } from '@/screens/Restore'
import { SettingsScreen } from '@/screens/Settings'
import { SuggestedQuestionsScreen } from '@/screens/SuggestedQuestions'
import { SymptomChartScreen } from '@/screens/SymptomChart'
import { SymptomEntryEditScreen } from '@/screens/SymptomEntryEdit'
import { SymptomRenameScreen } from '@/screens/SymptomRename'
import { TeamEditScreen } from '@/screens/TeamEdit'
import { TreatmentEditScreen } from '@/screens/TreatmentEdit'
import { TreatmentSummaryScreen } from '@/screens/TreatmentSummary'
import { VisitFinishScreen } from '@/screens/VisitFinish'
import { VisitModeScreen } from '@/screens/VisitMode'
import { VisitSheetScreen } from '@/screens/VisitSheet'
import type { ScreenProps, StackParams } from '@/shared/routes'

type Covering = Exclude<keyof StackParams, 'Welcome' | 'Tabs'>

/** The screens that cover the tabs. One with no title sets its own. */
export const SCREENS: { [Name in Covering]: [screen: ComponentType<ScreenProps<Name>>, title?: string] } = {
  GuideDetail: [GuideDetailScreen, 'Guide'],
  QuestionEdit: [QuestionEditScreen],
  SuggestedQuestions: [SuggestedQuestionsScreen, 'Suggested questions'],
  VisitSheet: [VisitSheetScreen, 'Visit sheet'],
  VisitMode: [VisitModeScreen, 'Visit'],
  VisitFinish: [VisitFinishScreen, 'Finish visit'],
  PastVisit: [PastVisitScreen, 'Past visit'],
  MedicationEdit: [MedicationEditScreen],
  MedicationChange: [MedicationChangeScreen, 'Pause or change'],
  MedicationHistory: [MedicationHistoryScreen, 'History'],
  CheckIn: [CheckInScreen, 'Check in'],
  SymptomEntryEdit: [SymptomEntryEditScreen],
  SymptomChart: [SymptomChartScreen],
  SymptomRename: [SymptomRenameScreen, 'Rename symptom'],
  MeasurementEdit: [MeasurementEditScreen],
  MeasurementChart: [MeasurementChartScreen],
  DoctorEdit: [DoctorEditScreen],
  CallTeam: [CallTeamScreen, 'Call my team'],
  TeamEdit: [TeamEditScreen, 'My team’s details'],
  CarePlan: [CarePlanScreen, 'My care plan'],
  CarePlanEdit: [CarePlanEditScreen, 'Diagnosis and goals'],
  TreatmentEdit: [TreatmentEditScreen],
  FollowUpEdit: [FollowUpEditScreen],
  TreatmentSummary: [TreatmentSummaryScreen, 'Treatment summary'],
  Settings: [SettingsScreen, 'Settings'],
  Backup: [BackupScreen, 'Back up'],
  Restore: [RestoreScreen, 'Restore'],
  EraseAll: [EraseAllScreen, 'Delete all my data'],
}
