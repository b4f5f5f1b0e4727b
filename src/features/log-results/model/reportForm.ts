import * as z from 'zod'
import {
  isSameUnit,
  readResult,
  resultToText,
  usualUnits,
  type LabReport,
  type LabResult,
  type LabTest,
  type ResultValue,
} from '@/entities/result'
import { ENTRY_NOTES_LIMIT } from '@/shared/entries'
import { t } from '@/shared/i18n'
import { dayOf, stored, typed } from '@/shared/lib'
import { photoPath } from '@/shared/photos'

export const REPORT_PHOTOS = 4

export const reportValuesSchema = z.object({
  /** Nothing until the user picks a day. It then means the day of saving. */
  day: stored.day.optional(),
  /** These two are by test. An empty unit is none, and a missing one is the test's own. */
  texts: z.record(z.string(), z.string()),
  units: z.record(z.string(), z.string()),
  notes: z.string(),
  photoUris: z.array(photoPath),
})

export type ReportValues = z.infer<typeof reportValuesSchema>

export interface ReportForm extends Omit<LabReport, 'id'> {
  results: { test: LabTest; value: ResultValue }[]
}

export function reportValues(report: LabReport | undefined, results: readonly LabResult[]): ReportValues {
  const numbers = results.filter(({ digits }) => digits)
  return {
    day: report?.day,
    texts: Object.fromEntries(results.map(result => [result.testId, resultToText(result)])),
    units: Object.fromEntries(numbers.map(({ testId, unit = '' }) => [testId, unit])),
    notes: report?.notes ?? '',
    photoUris: report?.photoUris ?? [],
  }
}

function valueOf(text: string | undefined, unit: string | undefined): ResultValue | undefined {
  const read = text ? readResult(text, unit) : undefined
  return read && 'value' in read ? read.value : undefined
}

/** The unit of a test's field: one typed after the number, or else the picked one, or else the test's own. */
export function unitFor({ texts, units }: ReportValues, test: LabTest): string | undefined {
  const picked = (units[test.id] ?? test.unit) || undefined
  return valueOf(texts[test.id], picked)?.unit ?? picked
}

/** Picking a unit takes a typed one out of the text, so that the field never shows two. */
export function withPickedUnit({ texts, units }: ReportValues, testId: string, unit: string | undefined) {
  const { [testId]: former, ...others } = units
  const value = valueOf(texts[testId], former)
  return {
    texts: value ? { ...texts, [testId]: resultToText(value) } : texts,
    units: unit ? { ...others, [testId]: unit } : others,
  }
}

function readField(values: ReportValues, test: LabTest): { value?: ResultValue; problem?: string } {
  const text = values.texts[test.id]?.trim()
  const read: ReturnType<typeof readField> = text ? readResult(text, unitFor(values, test)) : {}
  const [unit, usual] = [read.value?.unit, usualUnits(test)]
  if (!read.value?.digits || usual.length === 0) {
    return read
  }
  if (!unit) {
    return { problem: t('results.chooseUnit') }
  }
  // A report gives neutrophils twice, and "45%" is not the count.
  const fits = [...usual, values.units[test.id] ?? test.unit].some(known => isSameUnit(known, unit))
  return fits ? read : { problem: t('results.otherUnit', { unit, usual: usual[0] ?? '' }) }
}

export function reportRules(tests: readonly LabTest[], { values, now }: { values: ReportValues; now: number }) {
  const isBlank = values.photoUris.length === 0 && tests.every(({ id }) => !values.texts[id]?.trim())
  return z
    .object({
      day: typed.optionalPastDay(now),
      texts: z.unknown().transform((_, context) =>
        tests.flatMap(test => {
          const { value, problem } = readField(values, test)
          if (problem) {
            context.addIssue({ code: 'custom', message: problem, path: [test.id] })
          }
          return value ? { test, value } : []
        }),
      ),
      notes: typed.optionalText(ENTRY_NOTES_LIMIT),
      photoUris: z.array(z.string()).refine(() => !isBlank, t('results.blankReport')),
    })
    .transform(({ day = dayOf(now), texts: results, ...fields }): ReportForm => ({ ...fields, day, results }))
}
