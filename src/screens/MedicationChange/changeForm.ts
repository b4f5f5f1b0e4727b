import * as z from 'zod'
import {
  amountOn,
  amountRules,
  amountValues,
  companionsOf,
  cycleStart,
  cyclesToDelay,
  MEDICATION_LIMITS,
  pauseToEnd,
  resumed,
  withChange,
  type Medication,
} from '@/entities/medication'
import { dayOf, formatDay, isoOf, typed } from '@/shared/lib'
import type { Option } from '@/shared/ui'

type Kind = 'pause' | 'resume' | 'delay' | 'dose'

export function kindsFor(medication: Medication, today: string): [Option<Kind>, ...Option<Kind>[]] {
  const delay: Option<Kind>[] = cyclesToDelay(medication, today).length > 0 ? [{ value: 'delay', label: 'Delay' }] : []
  return [
    pauseToEnd(medication, today) ? { value: 'resume', label: 'Resume' } : { value: 'pause', label: 'Pause' },
    ...delay,
    { value: 'dose', label: 'New dose' },
  ]
}

export function changeValues(medication: Medication, today: string) {
  const cycles = cyclesToDelay(medication, today)
  return {
    ...amountValues(amountOn(medication, today)),
    doseAmount: '',
    from: today,
    until: undefined as string | undefined,
    cycle: (cycles.find(({ start }) => start >= today) ?? cycles[0])?.cycle ?? 1,
    days: '',
    /** The user's answers for other medications on the cycle, by id. */
    together: {} as Record<string, boolean>,
  }
}

export type ChangeValues = ReturnType<typeof changeValues>

/** One whose cycle starts on the very same day is delayed too, unless the user says otherwise. */
export function companionsFor(medication: Medication, all: readonly Medication[], { cycle, together }: ChangeValues) {
  const start = cycleStart(medication, cycle)
  return companionsOf(medication, all, start).map(other => ({
    ...other,
    chosen: together[other.medication.id] ?? other.start === start,
  }))
}

interface Context {
  values: ChangeValues
  now: number
  kind: Kind
  medication: Medication
  all: readonly Medication[]
}

interface Outcome {
  from: string
  /** This medication first. */
  changed: [Medication, ...Medication[]]
}

export function changeRules({ values, now, kind, medication, all }: Context): z.ZodType<Outcome> {
  const { from, until } = values
  const madeAt = isoOf(now)
  const alone = (changed: Medication): Outcome => ({ from, changed: [changed] })

  switch (kind) {
    case 'pause':
      return z
        .object({
          until: z
            .string()
            .optional()
            .refine(day => !day || day > from, 'Choose a day after the pause begins.'),
        })
        .transform(() => alone(withChange(medication, { kind, from, until, madeAt })))
    case 'resume': {
      const began = pauseToEnd(medication, dayOf(now))?.from ?? from
      return z
        .object({ from: typed.optionalDayFrom(began, `The pause only begins on ${formatDay(began)}.`) })
        .transform(() => alone(resumed(medication, from, dayOf(now))))
    }
    case 'dose':
      return amountRules(values).transform(amount => alone(withChange(medication, { kind, from, madeAt, ...amount })))
    case 'delay':
      return z.object({ days: typed.wholeNumber(1, MEDICATION_LIMITS.days) }).transform(({ days }): Outcome => {
        const delayed = (each: Medication, cycle: number) =>
          withChange(each, { kind, cycle, days, from: cycleStart(each, cycle), madeAt })
        const others = companionsFor(medication, all, values).filter(({ chosen }) => chosen)
        const own = delayed(medication, values.cycle)
        return {
          from: cycleStart(own, values.cycle),
          changed: [own, ...others.map(other => delayed(other.medication, other.cycle))],
        }
      })
  }
}
