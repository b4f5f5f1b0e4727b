export interface TeamRoutes {
  CallTeam: undefined
  TeamEdit: undefined
  CarePlanEdit: undefined
  VisitSheet: { doctorId: string }
  TreatmentSummary: undefined
}
