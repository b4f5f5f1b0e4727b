export interface TeamRoutes {
  CallTeam: undefined
  TeamEdit: undefined
  EmergencyCard: undefined
  EmergencyCardEdit: undefined
  CarePlanEdit: undefined
  VisitSheet: { doctorId?: string } | undefined
  TreatmentSummary: undefined
  DoseChart: undefined
}
