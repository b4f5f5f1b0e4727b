import * as z from 'zod'
import {
  amountRules,
  dosesPerDay,
  MEDICATION_LIMITS,
  readCycleDays,
  timesProblem,
  weekdaysProblem,
  withCorrectedDose,
  type Medication,
  type Regimen,
  type Schedule,
} from '@/entities/medication'
import { dayOf, isoOf, typed } from '@/shared/lib'
import { countsFromStart, type MedicationValues } from './values'

const { days: MOST_DAYS } = MEDICATION_LIMITS
const doseCount = typed.wholeNumber(1, MEDICATION_LIMITS.timesPerPeriod)
const dayCount = typed.wholeNumber(2, MOST_DAYS)

const frequencyOf = ({ period, timesPerPeriod }: MedicationValues) => ({
  period,
  timesPerPeriod: period === 'as_needed' ? 1 : (doseCount.safeParse(timesPerPeriod).data ?? 1),
})

/** One time, set or not, for each dose of a day. */
export function timeSlotsOf(values: MedicationValues): string[] {
  const { pattern, weekdays, times } = values
  const count = dosesPerDay(frequencyOf(values), pattern === 'weekdays' ? { kind: pattern, weekdays } : undefined)
  return Array.from({ length: count }, (_, index) => times[index] ?? '')
}

/** Fields that the form is not showing are not checked. */
function regimenFields(values: MedicationValues) {
  const scheduled = values.period !== 'as_needed'
  const uses = (pattern: MedicationValues['pattern']) => scheduled && values.pattern === pattern
  const counted = scheduled && countsFromStart(values)
  const slots = timeSlotsOf(values)
  const times = scheduled && slots.some(Boolean) ? slots : []
  const cycleLength = dayCount.safeParse(values.cycleLength).data ?? MOST_DAYS

  return amountRules(values).extend({
    period: z
      .string()
      .refine(
        period => !(counted && period === 'week'),
        'This schedule counts doses by the day. Choose Per day, or change the schedule.',
      ),
    timesPerPeriod: typed.when(scheduled, doseCount),
    startDate: z
      .string()
      .optional()
      .refine(day => day || !counted, 'Choose a start date. The schedule counts its days from it.'),
    stopDate: typed.optionalDayFrom(values.startDate, 'The stop date cannot be before the start date.'),
    times: typed.read(() => ({ problem: timesProblem(times), value: [...times].sort() })),
    weekdays: typed.when(
      uses('weekdays'),
      typed.read(() => ({ problem: weekdaysProblem(frequencyOf(values), values.weekdays), value: values.weekdays })),
    ),
    every: typed.when(uses('interval'), dayCount),
    cycleLength: typed.when(uses('cycle'), dayCount),
    doseDays: typed.when(
      uses('cycle'),
      typed.read(() => readCycleDays(values.doseDays, cycleLength)),
    ),
    cycles: typed.when(uses('cycle') && values.cycles.trim() !== '', typed.wholeNumber(1, MEDICATION_LIMITS.cycles)),
  })
}

type RegimenFields = z.infer<ReturnType<typeof regimenFields>>

function daysOf({ weekdays, every, cycleLength, doseDays, cycles }: RegimenFields): Schedule['days'] {
  if (cycleLength && doseDays) {
    return { kind: 'cycle', length: cycleLength, doseDays, cycles }
  }
  return every ? { kind: 'interval', every } : weekdays && { kind: 'weekdays', weekdays }
}

function dosingOf(fields: RegimenFields, values: MedicationValues) {
  const { doseAmount, doseUnit, otherUnit, startDate, stopDate, times } = fields
  const days = daysOf(fields)
  return {
    amount: { doseAmount, doseUnit, otherUnit },
    frequency: frequencyOf(values),
    schedule: days || times.length > 0 ? { times, days } : undefined,
    startDate,
    stopDate,
  }
}

export function medicationRules({ values }: { values: MedicationValues }) {
  return regimenFields(values)
    .extend({
      name: typed.text(MEDICATION_LIMITS.name, 'Enter the medication’s name.'),
      notes: typed.optionalText(MEDICATION_LIMITS.notes),
    })
    .transform(({ name, notes, ...fields }) => ({
      name,
      notes,
      doctorId: values.doctorId,
      photoUris: values.photoUris,
      dosing: dosingOf(fields, values),
    }))
}

export type MedicationForm = z.infer<ReturnType<typeof medicationRules>>

/** The form's dosing laid over the medication's dated changes. */
export function regimenOf(
  { amount, ...timing }: MedicationForm['dosing'],
  before: Medication | undefined,
  now: number,
): Regimen {
  const doses = withCorrectedDose(before ?? { ...amount, changes: [] }, amount, dayOf(now))
  return { ...timing, ...doses, createdAt: before?.createdAt ?? isoOf(now) }
}

/** What the form would save. Nothing while its dose or schedule has an error. */
export function previewOf(values: MedicationValues, before: Medication | undefined, now: number): Regimen | undefined {
  const fields = regimenFields(values).safeParse(values).data
  return fields && regimenOf(dosingOf(fields, values), before, now)
}
