type Measure = 'temperature' | 'weight'

export interface SymptomRoutes {
  CheckIn: undefined
  SymptomEntryEdit: { id?: string; symptomTypeId?: string }
  SymptomChart: { symptomTypeId: string }
  SymptomRename: { id: string }
  MeasurementEdit: { measure: Measure; id?: string }
  MeasurementChart: { measure: Measure }
}
