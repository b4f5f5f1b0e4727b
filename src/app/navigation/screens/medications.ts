import { CourseScreen } from '@/screens/Course'
import { CourseChangeScreen } from '@/screens/CourseChange'
import { CourseEditScreen } from '@/screens/CourseEdit'
import { MedicationScreen } from '@/screens/Medication'
import { MedicationChangeScreen } from '@/screens/MedicationChange'
import { MedicationEditScreen } from '@/screens/MedicationEdit'
import type { ScreenTable } from './table'

export const MEDICATION_SCREENS = {
  Medication: [MedicationScreen, 'medications.medication'],
  MedicationEdit: [MedicationEditScreen],
  MedicationChange: [MedicationChangeScreen, 'medications.pauseOrChange'],
  Course: [CourseScreen, 'courses.course'],
  CourseEdit: [CourseEditScreen],
  CourseChange: [CourseChangeScreen],
} satisfies Partial<ScreenTable>
