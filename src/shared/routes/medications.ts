export interface MedicationRoutes {
  Medication: { id: string }
  MedicationEdit: { id?: string; courseId?: string }
  MedicationChange: { id: string }
  Course: { id: string }
  CourseEdit: { id?: string; afterCourseId?: string }
  CourseChange: { id: string; kind: 'delay' | 'hold' | 'resume' | 'finish' }
}
