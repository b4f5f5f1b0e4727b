import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native'
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack'

export type TabParams = Record<'Guides' | 'Questions' | 'Medications' | 'Symptoms' | 'Doctors', undefined>

type Measure = 'temperature' | 'weight'

/** Routes carry ids, never what the user typed. An edit screen whose id names no record creates one. */
export type StackParams = {
  Welcome: undefined
  Tabs: NavigatorScreenParams<TabParams> | undefined
  GuideDetail: { guideId: string }
  QuestionEdit: { id?: string; guideId?: string; medicationId?: string; symptomTypeId?: string; doctorId?: string }
  SuggestedQuestions: undefined
  VisitSheet: { doctorId: string }
  VisitMode: { doctorId: string }
  VisitFinish: { doctorId: string }
  PastVisit: { id: string }
  MedicationEdit: { id?: string }
  MedicationChange: { id: string }
  MedicationHistory: { id: string }
  CheckIn: undefined
  SymptomEntryEdit: { id?: string; symptomTypeId?: string }
  SymptomChart: { symptomTypeId: string }
  SymptomRename: { id: string }
  MeasurementEdit: { measure: Measure; id?: string }
  MeasurementChart: { measure: Measure }
  DoctorEdit: { id?: string }
  CallTeam: undefined
  TeamEdit: undefined
  CarePlan: undefined
  CarePlanEdit: undefined
  TreatmentEdit: { id?: string }
  FollowUpEdit: { id?: string }
  TreatmentSummary: undefined
  Settings: undefined
  Backup: undefined
  Restore: undefined
  EraseAll: undefined
}

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>

export function useRouter() {
  return useNavigation<NativeStackNavigationProp<StackParams>>()
}
