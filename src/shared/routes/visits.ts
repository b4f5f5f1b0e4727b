export interface VisitRoutes {
  QuestionEdit: { id?: string; guideId?: string; medicationId?: string; symptomTypeId?: string; doctorId?: string }
  SuggestedQuestions: undefined
  VisitMode: { doctorId: string }
  VisitFinish: { doctorId: string }
  PastVisit: { id: string }
  DoctorEdit: { id?: string }
  /** Without a session, the next one, or else the last. */
  Appointment: { id: string; sessionId?: number }
  AppointmentEdit: { id?: string; doctorId?: string; courseId?: string; followUpId?: string; day?: string }
  AppointmentMonth: { day?: string }
  CarePlan: undefined
  TreatmentEdit: { id?: string }
  FollowUpEdit: { id?: string }
}
