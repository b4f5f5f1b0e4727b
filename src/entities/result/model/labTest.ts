import * as z from 'zod'
import { builtInNames } from '@/shared/entries'
import { t } from '@/shared/i18n'
import { stored } from '@/shared/lib'
import { defineKind } from '@/shared/records'
import { TEST_WORDS } from './testVocabulary'

export const RESULT_LIMITS = { name: 60, unit: 20, words: 60, digits: 20 } as const

export type TestKey = keyof typeof TEST_WORDS

export const testNames = builtInNames(TEST_WORDS, key => t(`results.name.${key}`))

/** The one way to show a test's name. */
export const testName = testNames.nameOf

/** A number as text with a point, so that 0.0 and 0.0030 keep every digit. */
export const digits = z
  .string()
  .max(RESULT_LIMITS.digits)
  .regex(/^\d+(\.\d+)?$/)

export const unit = stored.text(RESULT_LIMITS.unit).optional()

const schema = z.object({
  id: stored.id,
  name: stored.text(RESULT_LIMITS.name),
  builtIn: z.enum(testNames.keys).optional(),
  /** Offered for the next result. Each result keeps its own. */
  unit,
  /** From the user's own report. Fernway knows no ranges. */
  range: z.object({ low: digits.optional(), high: digits.optional(), unit }).optional(),
  /** Has a field in the report form. */
  followed: z.boolean(),
  createdAt: stored.instant,
})

export type LabTest = z.infer<typeof schema>

export const labTests = defineKind({
  key: 'labTests',
  label: 'results.testRecords',
  scope: 'personal',
  version: 2,
  schema,
})
