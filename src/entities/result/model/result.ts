import * as z from 'zod'
import { ENTRY_NOTES_LIMIT } from '@/shared/entries'
import { stored } from '@/shared/lib'
import { photoPath } from '@/shared/photos'
import { defineKind, defineLog } from '@/shared/records'
import { digits, labTests, RESULT_LIMITS, unit } from './labTest'

const reportSchema = z.object({
  id: stored.id,
  day: stored.day,
  notes: stored.text(ENTRY_NOTES_LIMIT).optional(),
  photoUris: z.array(photoPath),
})

/** Kept as it was entered: a number, a number with a sign, or words. */
const resultSchema = z
  .object({
    id: stored.id,
    testId: stored.id,
    reportId: stored.id,
    day: stored.day,
    digits: digits.optional(),
    sign: z.enum(['<', '≤', '>', '≥']).optional(),
    words: stored.text(RESULT_LIMITS.words).optional(),
    unit,
    /** The laboratory's own letter or star. */
    flag: stored.text(RESULT_LIMITS.words).optional(),
  })
  .refine(result => (result.digits === undefined) !== (result.words === undefined))

export type LabReport = z.infer<typeof reportSchema>
export type LabResult = z.infer<typeof resultSchema>
export type ResultValue = Pick<LabResult, 'digits' | 'sign' | 'words' | 'unit' | 'flag'>

export const labReports = defineKind<LabReport>({
  key: 'labReports',
  label: 'results.reportRecords',
  scope: 'personal',
  version: 2,
  schema: reportSchema,
  photosOf: ({ photoUris }) => photoUris,
})

export const labResults = defineLog<LabResult>({
  key: 'labResults',
  label: 'results.records',
  scope: 'personal',
  version: 2,
  schema: resultSchema,
  parentKey: labTests.key,
  parentOf: ({ testId }) => testId,
  timeOf: ({ day }) => day,
})
