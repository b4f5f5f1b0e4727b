import * as z from 'zod'
import { amountOn, amountValues, cycleOf, DOSE_UNITS, writeCycleDays, type Medication } from '@/entities/medication'

/** The form as typed. It has a schema because a draft of it is stored. */
export const valuesSchema = z.object({
  name: z.string(),
  doseAmount: z.string(),
  doseUnit: z.enum(DOSE_UNITS),
  otherUnit: z.string(),
  period: z.enum(['day', 'week', 'as_needed']),
  timesPerPeriod: z.string(),
  doctorId: z.string().optional(),
  startDate: z.string().optional(),
  stopDate: z.string().optional(),
  notes: z.string(),
  photoUris: z.array(z.string()),
  /** An unset time is empty text. */
  times: z.array(z.string()),
  pattern: z.enum(['plain', 'weekdays', 'interval', 'cycle']),
  weekdays: z.array(z.number()),
  every: z.string(),
  cycleLength: z.string(),
  doseDays: z.string(),
  cycles: z.string(),
})

export type MedicationValues = z.infer<typeof valuesSchema>

/** The form shows the dose that applies today. */
export function medicationValues(medication: Medication | undefined, today: string): MedicationValues {
  const days = medication?.schedule?.days
  const cycle = medication && cycleOf(medication)
  return {
    name: medication?.name ?? '',
    ...amountValues(medication && amountOn(medication, today)),
    period: medication?.frequency.period ?? 'day',
    timesPerPeriod: String(medication?.frequency.timesPerPeriod ?? 1),
    doctorId: medication?.doctorId,
    startDate: medication?.startDate,
    stopDate: medication?.stopDate,
    notes: medication?.notes ?? '',
    photoUris: medication?.photoUris ?? [],
    times: medication?.schedule?.times ?? [],
    pattern: days?.kind ?? 'plain',
    weekdays: days?.kind === 'weekdays' ? days.weekdays : [],
    every: days?.kind === 'interval' ? String(days.every) : '',
    cycleLength: String(cycle?.length ?? ''),
    doseDays: writeCycleDays(cycle?.doseDays ?? []).join(', '),
    cycles: String(cycle?.cycles ?? ''),
  }
}

export const countsFromStart = ({ pattern }: Pick<MedicationValues, 'pattern'>) =>
  pattern === 'interval' || pattern === 'cycle'

/** Intervals and cycles count doses by the day, so a weekly count must not turn into a daily one. */
export function withPattern(values: MedicationValues, pattern: MedicationValues['pattern']): Partial<MedicationValues> {
  return values.period === 'week' && countsFromStart({ pattern })
    ? { pattern, period: 'day', timesPerPeriod: '1' }
    : { pattern }
}
