import { doseMarks, loosePhotos, medications } from '@/entities/medication'
import { medicationDrafts } from '@/features/edit-medication'

export const MEDICATION_KINDS = [medications, doseMarks, loosePhotos, medicationDrafts]
