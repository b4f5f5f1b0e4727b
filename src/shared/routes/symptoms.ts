type Measure = 'temperature' | 'weight' | 'bloodPressure' | 'pulse' | 'oxygen' | 'glucose'

export interface SymptomRoutes {
  CheckIn: undefined
  /** `symptomKey` names a built-in symptom, which the user need not have logged before. */
  SymptomEntryEdit: { id?: string; symptomTypeId?: string; symptomKey?: string }
  SymptomChart: { symptomTypeId: string }
  SymptomRename: { id: string }
  MeasurementEdit: { measure: Measure; id?: string }
  MeasurementChart: { measure: Measure }
  ReportEdit: { id?: string }
  ResultChart: { testId: string }
  ResultTable: undefined
  TestEdit: { id?: string }
  CounterEdit: { id?: string }
  CountEdit: { counterId: string; id?: string }
  CountChart: { counterId: string }
}
