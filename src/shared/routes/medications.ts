export interface MedicationRoutes {
  MedicationEdit: { id?: string }
  MedicationChange: { id: string }
}
