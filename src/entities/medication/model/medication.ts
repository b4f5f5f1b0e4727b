import * as z from 'zod'
import { stored } from '@/shared/lib'
import { photoPath } from '@/shared/photos'
import { defineKind } from '@/shared/records'
import { PRESCRIPTION_LIMITS, prescriptionSchema } from './prescription'

export const MEDICATION_LIMITS = { ...PRESCRIPTION_LIMITS, name: 100, purpose: 200, notes: 2000, photos: 4 } as const

const reason = stored.text(MEDICATION_LIMITS.reason).optional()

const schema = z.object({
  id: stored.id,
  name: stored.text(MEDICATION_LIMITS.name),
  /** In date order. */
  prescriptions: z.tuple([prescriptionSchema], prescriptionSchema),
  courseId: stored.id.optional(),
  /** `until` is the first day back on the medication. */
  pauses: z.array(z.object({ from: stored.day, until: stored.day.optional(), reason })),
  /** For spaced-out doses: the one first planned for `due`, and those after it, come so many days later. */
  delays: z.array(z.object({ due: stored.day, days: z.int().min(1), reason })),
  /** For a line that counts from the last one, as the dose log gives it: doses after `after` count from `taken`. */
  restarts: z.array(z.object({ after: stored.day, taken: stored.day })).optional(),
  /** Past days that a correction gave more doses, with how many each had at the time. Only those can be unmarked. */
  pastCounts: z.array(z.object({ from: stored.day, to: stored.day, doses: z.int().min(0) })).optional(),
  purpose: stored.text(MEDICATION_LIMITS.purpose).optional(),
  cancerTreatment: z.boolean().optional(),
  atClinic: z.boolean().optional(),
  doctorId: stored.id.optional(),
  startDate: stored.day.optional(),
  /** The first day without the medication. */
  stopDate: stored.day.optional(),
  notes: stored.text(MEDICATION_LIMITS.notes).optional(),
  photoUris: z.array(photoPath).max(MEDICATION_LIMITS.photos),
  calendarEventId: z.string().optional(),
  /** The day where it was added. With no start date or course, its doses begin then. */
  addedOn: stored.day,
  createdAt: stored.instant,
})

export type Medication = z.infer<typeof schema>

/** The days of its lines that are placed by cycle day. */
export const cycleDaysOf = ({ prescriptions }: Medication) =>
  prescriptions.flatMap(({ lines }) => lines.flatMap(({ days }) => (days.kind === 'cycle' ? days : [])))

export function isOrWasInCourse({ courseId, prescriptions }: Medication, id: string): boolean {
  return courseId === id || prescriptions.some(({ formerCourseId }) => formerCourseId === id)
}

export const medications = defineKind({
  key: 'medications',
  label: 'medications.records',
  scope: 'personal',
  version: 2,
  schema,
  links: { doctorId: 'doctors', courseId: 'courses' },
  photosOf: ({ photoUris }) => photoUris,
  deviceFields: ['calendarEventId'],
})
