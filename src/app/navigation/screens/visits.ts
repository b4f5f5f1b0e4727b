import { AppointmentScreen } from '@/screens/Appointment'
import { AppointmentEditScreen } from '@/screens/AppointmentEdit'
import { AppointmentMonthScreen } from '@/screens/AppointmentMonth'
import { AppointmentMoveScreen } from '@/screens/AppointmentMove'
import { CarePlanScreen } from '@/screens/CarePlan'
import { DoctorEditScreen } from '@/screens/DoctorEdit'
import { FollowUpEditScreen } from '@/screens/FollowUpEdit'
import { PastVisitScreen } from '@/screens/PastVisit'
import { QuestionEditScreen } from '@/screens/QuestionEdit'
import { SuggestedQuestionsScreen } from '@/screens/SuggestedQuestions'
import { TreatmentEditScreen } from '@/screens/TreatmentEdit'
import { VisitFinishScreen } from '@/screens/VisitFinish'
import { VisitModeScreen } from '@/screens/VisitMode'
import type { ScreenTable } from './table'

export const VISIT_SCREENS = {
  QuestionEdit: [QuestionEditScreen],
  SuggestedQuestions: [SuggestedQuestionsScreen, 'questions.suggested'],
  VisitMode: [VisitModeScreen, 'visits.visit'],
  VisitFinish: [VisitFinishScreen, 'visits.finish'],
  PastVisit: [PastVisitScreen, 'visits.past'],
  DoctorEdit: [DoctorEditScreen],
  Appointment: [AppointmentScreen, 'appointments.appointment'],
  AppointmentEdit: [AppointmentEditScreen],
  AppointmentMove: [AppointmentMoveScreen, 'appointments.moveTitle'],
  AppointmentMonth: [AppointmentMonthScreen, 'appointments.month'],
  CarePlan: [CarePlanScreen, 'carePlan.title'],
  TreatmentEdit: [TreatmentEditScreen],
  FollowUpEdit: [FollowUpEditScreen],
} satisfies Partial<ScreenTable>
