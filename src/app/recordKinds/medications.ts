import { appointments } from '@/entities/appointment'
import { courses } from '@/entities/course'
import { doseLog, medications } from '@/entities/medication'
import { medicationDrafts } from '@/features/edit-medication'
import { loosePhotos } from '@/shared/photos'

export const MEDICATION_KINDS = [courses, appointments, medications, doseLog, loosePhotos, medicationDrafts]
