import * as z from 'zod'
import {
  labReports,
  labResults,
  labTests,
  rangeToText,
  readRange,
  RESULT_LIMITS,
  testName,
  testNames,
  usualUnits,
  type LabTest,
} from '@/entities/result'
import { t } from '@/shared/i18n'
import { isoOf, newId, typed } from '@/shared/lib'
import type { Records, Services } from '@/shared/records'

export function testValues(test: LabTest | undefined) {
  return {
    name: test ? testName(test) : '',
    unit: test?.unit ?? '',
    range: rangeToText(test?.range),
    followed: test?.followed ?? true,
  }
}

type TestValues = ReturnType<typeof testValues>

/** A range keeps the unit that it was copied in, until the range itself is typed again. */
export function rangeUnitOf({ range, unit }: TestValues, saved: LabTest | undefined): string | undefined {
  return (range === rangeToText(saved?.range) && saved?.range?.unit) || unit.trim() || undefined
}

export function testRules(all: readonly LabTest[], id: string, values: TestValues) {
  const others = all.filter(test => test.id !== id)
  const rangeUnit = rangeUnitOf(
    values,
    all.find(test => test.id === id),
  )
  return z.object({
    name: typed
      .text(RESULT_LIMITS.name, t('results.chooseTest'))
      .refine(name => !testNames.find(others, name), t('results.alreadyThere')),
    unit: typed.optionalText(RESULT_LIMITS.unit),
    range: typed
      .read<LabTest['range']>(text => (text.trim() ? readRange(text) : {}))
      .transform(range => range && { ...range, unit: rangeUnit }),
    followed: z.boolean(),
  })
}

export function saveTest({ records, device }: Services, id: string, form: z.infer<ReturnType<typeof testRules>>) {
  return records.change(change => {
    const createdAt = change.get(labTests, id)?.createdAt ?? isoOf(device.clock.now())
    return change.put(labTests, { id, ...form, ...testNames.named(form.name), createdAt })
  })
}

/** Gives a common test, or one that was put away, a field in the report form. A unit is never guessed among several. */
export function followTest({ records, device }: Services, name: string) {
  return records.change(change => {
    const named = testNames.named(name)
    const [unit, another] = usualUnits(named)
    const fresh = { id: newId(), ...named, unit: another ? undefined : unit, createdAt: isoOf(device.clock.now()) }
    return change.put(labTests, { ...(testNames.find(change.all(labTests), name) ?? fresh), followed: true })
  })
}

/** Its results go with it, and so does any report that held nothing else. */
export function deleteTest(records: Records, test: LabTest) {
  return records.change(async change => {
    const others = (await change.readAll(labResults)).filter(({ testId }) => testId !== test.id)
    const stillUsed = new Set(others.map(({ reportId }) => reportId))
    change
      .all(labReports)
      .filter(({ id, notes, photoUris }) => !stillUsed.has(id) && !notes && photoUris.length === 0)
      .forEach(report => change.remove(labReports, report))
    change.remove(labTests, test)
  })
}
