export interface DoseRoutes {
  MedicationHistory: { id: string }
}
