import * as z from 'zod'
import type { Course } from '@/entities/course'
import { MEDICATION_LIMITS, sameUnit, type Prescription } from '@/entities/medication'
import { t } from '@/shared/i18n'
import { typed } from '@/shared/lib'
import { amountRule, lineRules, unitOf } from './lineRules'
import { BLANK_LINE, fieldsOf, type LineValues } from './lineValues'
import type { MedicationValues } from './values'

const MOST_AS_NEEDED = 96

export function needsCourse({ often, start, end }: LineValues): boolean {
  return often === 'cycle' || (fieldsOf(often).span && (start === 'cycleDay' || end === 'afterLastCycle'))
}

/** Which days have doses depends on the first, so that is never guessed. */
function needsStartDate({ courseId, lines: [first = BLANK_LINE] }: MedicationValues): boolean {
  const spacedOut =
    fieldsOf(first.often).spacedOut ||
    first.often === 'oneTime' ||
    (first.often === 'hours' && 24 % Number(first.every) > 0)
  return spacedOut && !courseId && first.start === 'withPrevious'
}

function dosingFields(values: MedicationValues, courses: readonly Course[]) {
  const { lines, courseId } = values
  const course = courses.find(({ id }) => id === courseId)
  const asNeeded = lines.find(({ often }) => often === 'asNeeded')
  const unit = unitOf(asNeeded ?? BLANK_LINE)
  const limit = <T>(text: string, rule: z.ZodType<T>) => typed.when(asNeeded !== undefined && text.trim() !== '', rule)
  const rules = lines.map((line, index) => lineRules(line, course, lines[index + 1]))
  return z.object({
    courseId: z
      .string()
      .optional()
      .refine(() => course ?? !lines.some(needsCourse), t('schedule.chooseCourse')),
    lines: z.tuple(rules as [(typeof rules)[number]]),
    instructions: typed.optionalText(MEDICATION_LIMITS.instructions),
    hoursApart: limit(values.hoursApart, typed.positiveNumber(MEDICATION_LIMITS.hours, '')),
    mostDoses: limit(values.mostDoses, typed.wholeNumber(1, MOST_AS_NEEDED)),
    mostAmount: limit(
      values.mostAmount,
      amountRule(unit).pipe(
        z.custom(
          amount => sameUnit(amount as typeof unit, unit) && !('upTo' in (amount as object)),
          t('medications.limitUnit'),
        ),
      ),
    ) as z.ZodType<NonNullable<Prescription['limits']>['mostAmount']>,
    stopDate: typed.optionalDayFrom(values.startDate, t('medications.stopBeforeStart')),
  })
}

function dosingOf(fields: z.infer<ReturnType<typeof dosingFields>>, { startDate }: MedicationValues) {
  const { courseId, stopDate, lines, instructions, hoursApart, mostDoses, mostAmount } = fields
  const limits = (hoursApart ?? mostDoses ?? mostAmount) ? { hoursApart, mostDoses, mostAmount } : undefined
  const prescription: Prescription = { lines, instructions, limits }
  return { courseId, startDate, stopDate, prescription }
}

/** The fields that decide a medication's doses. */
export type Dosing = ReturnType<typeof dosingOf>

const everyKey = (values: unknown) => ({ courseId: undefined, startDate: undefined, ...(values as object) })

export function dosingRules(values: MedicationValues, courses: readonly Course[]) {
  return z.preprocess(everyKey, dosingFields(values, courses)).transform(fields => dosingOf(fields, values))
}

export function medicationRules(values: MedicationValues, courses: readonly Course[], hasOrigin = false) {
  const { doctorId, photoUris, cancerTreatment, atClinic } = values
  const fields = dosingFields(values, courses).extend({
    name: typed.text(MEDICATION_LIMITS.name, t('medications.enterName')),
    purpose: typed.optionalText(MEDICATION_LIMITS.purpose),
    notes: typed.optionalText(MEDICATION_LIMITS.notes),
    startDate: z
      .string()
      .optional()
      .refine(day => day ?? (hasOrigin || !needsStartDate(values)), t('medications.chooseStart')),
  })
  return z.preprocess(everyKey, fields).transform(({ name, purpose, notes, ...dosing }) => ({
    details: {
      name,
      purpose,
      notes,
      doctorId,
      photoUris,
      cancerTreatment: cancerTreatment || undefined,
      atClinic: atClinic || undefined,
    },
    dosing: dosingOf(dosing, values),
  }))
}

export type MedicationForm = z.infer<ReturnType<typeof medicationRules>>
