import { appointments } from '@/entities/appointment'
import { courses } from '@/entities/course'
import { doseLog, loosePhotos, medications } from '@/entities/medication'
import { medicationDrafts } from '@/features/edit-medication'

export const MEDICATION_KINDS = [courses, appointments, medications, doseLog, loosePhotos, medicationDrafts]
