/** A visit that may not be stored yet. Without `day`, it takes the day of the first word typed. */
interface VisitParams {
  id: string
  doctorId: string
  day?: string
}

export interface VisitRoutes {
  QuestionEdit: {
    id?: string
    guideId?: string
    medicationId?: string
    symptomTypeId?: string
    /** A built-in symptom, which may never have been logged. */
    symptomKey?: string
    doctorId?: string
    /** The visit that an answer is filed in. */
    visit?: VisitParams
  }
  SuggestedQuestions: { doctorId?: string } | undefined
  /** Without an id, that day's unfinished visit with the doctor, or else a new one. */
  VisitMode: Omit<VisitParams, 'id'> & { id?: string }
  VisitFinish: VisitParams
  PastVisit: { id: string }
  /** `withoutNext` is for a doctor added from an appointment's form, which would otherwise be booked twice. */
  DoctorEdit: { id?: string; withoutNext?: boolean }
  /** Without a session, the next one, or else the last. */
  Appointment: { id: string; sessionId?: number }
  AppointmentEdit: { id?: string; doctorId?: string; courseId?: string; followUpId?: string; day?: string }
  AppointmentMove: { id: string; sessionId: number }
  AppointmentMonth: { day?: string }
  CarePlan: undefined
  TreatmentEdit: { id?: string }
  FollowUpEdit: { id?: string }
}
