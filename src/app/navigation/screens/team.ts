import { CallTeamScreen } from '@/screens/CallTeam'
import { CarePlanEditScreen } from '@/screens/CarePlanEdit'
import { DoseChartScreen } from '@/screens/DoseChart'
import { EmergencyCardScreen } from '@/screens/EmergencyCard'
import { EmergencyCardEditScreen } from '@/screens/EmergencyCardEdit'
import { TeamEditScreen } from '@/screens/TeamEdit'
import { TreatmentSummaryScreen } from '@/screens/TreatmentSummary'
import { VisitSheetScreen } from '@/screens/VisitSheet'
import type { ScreenTable } from './table'

export const TEAM_SCREENS = {
  CallTeam: [CallTeamScreen, 'shell.callTeam'],
  TeamEdit: [TeamEditScreen, 'team.details'],
  EmergencyCard: [EmergencyCardScreen, 'team.emergencyCard'],
  EmergencyCardEdit: [EmergencyCardEditScreen, 'team.editCard'],
  DoseChart: [DoseChartScreen, 'doseChart.title'],
  CarePlanEdit: [CarePlanEditScreen, 'team.diagnosisAndGoals'],
  VisitSheet: [VisitSheetScreen, 'printouts.visitSheet'],
  TreatmentSummary: [TreatmentSummaryScreen, 'printouts.treatmentSummary'],
} satisfies Partial<ScreenTable>
