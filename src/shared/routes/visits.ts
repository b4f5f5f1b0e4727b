export interface VisitRoutes {
  QuestionEdit: { id?: string; guideId?: string; medicationId?: string; symptomTypeId?: string; doctorId?: string }
  SuggestedQuestions: undefined
  VisitMode: { doctorId: string }
  VisitFinish: { doctorId: string }
  PastVisit: { id: string }
  DoctorEdit: { id?: string }
  CarePlan: undefined
  TreatmentEdit: { id?: string }
  FollowUpEdit: { id?: string }
}
