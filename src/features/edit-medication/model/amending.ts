import * as z from 'zod'
import {
  canBeDelayed,
  dosesBetween,
  linesOn,
  MEDICATION_LIMITS,
  planOf,
  type Medication,
  type Plan,
} from '@/entities/medication'
import { t } from '@/shared/i18n'
import { addDays, formatDay, sortBy, typed } from '@/shared/lib'

const DOSES_OFFERED = 8
const DAYS_BACK = 14

export type Amendment = 'pause' | 'resume' | 'delay' | 'stop'

/** The pause that is on now, or else the next one. */
function pauseToEnd({ pauses }: Medication, today: string) {
  return sortBy(pauses, ({ from }) => from).find(({ until }) => !until || until > today)
}

/** The doses that can be put off, each with the day that it was first planned for. One that was taken cannot. */
export function dosesToDelay(plan: Plan, today: string, lastTaken = '') {
  const { medication, context } = plan
  if (!linesOn(plan, today).some(({ line }) => canBeDelayed(line))) {
    return []
  }
  const range = { from: addDays(today, -DAYS_BACK), to: addDays(today, MEDICATION_LIMITS.days * 2) }
  const days = new Set(
    dosesBetween(plan, range).flatMap(({ day, line }) => (canBeDelayed(line) && day > lastTaken ? day : [])),
  )
  const undelayed = planOf({ ...medication, delays: [], pauses: [] }, context)
  const planned = [
    ...new Set(dosesBetween(undelayed, { ...range, from: plan.startDay ?? today }).map(({ day }) => day)),
  ]
  const origin = linesOn(plan, today)[0]?.prescription.countsFrom ?? ''
  const delayOf = (due: string) =>
    medication.delays.reduce((sum, delay) => (delay.due >= origin && delay.due <= due ? sum + delay.days : sum), 0)
  return planned
    .map(due => ({ due, day: addDays(due, delayOf(due)) }))
    .filter(({ day }) => days.has(day))
    .slice(0, DOSES_OFFERED)
}

export function amendmentsFor(plan: Plan, today: string, lastTaken?: string): Amendment[] {
  const pause = pauseToEnd(plan.medication, today)
  const offered: [Amendment, unknown][] = [
    ['pause', !pause || pause.from > today],
    ['resume', pause],
    ['delay', dosesToDelay(plan, today, lastTaken).length],
  ]
  return offered.flatMap(([amendment, applies]) => (applies ? amendment : []))
}

export interface AmendmentValues {
  from: string
  until: string | undefined
  due: string | undefined
  days: string
  reason: string
}

/** Ends every pause that covers the day. */
function resumed(medication: Medication, day: string, today: string): Medication {
  const ending = pauseToEnd(medication, today)
  const pauses = medication.pauses.flatMap(pause => {
    const ends = pause === ending || (pause.from <= day && (!pause.until || pause.until > day))
    return ends ? [{ ...pause, until: day }].filter(({ from }) => from < day) : pause
  })
  return { ...medication, pauses }
}

/** Gives the amended medication. */
export function amendmentRules(
  kind: Amendment,
  plan: Plan,
  { values, today }: { values: AmendmentValues; today: string },
): z.ZodType<Medication> {
  const { medication } = plan
  const { from, until, due = '' } = values
  const fields = z.object({ reason: typed.optionalText(MEDICATION_LIMITS.reason) })
  switch (kind) {
    case 'pause':
      return fields
        .extend({ until: typed.optionalDayFrom(addDays(from, 1), t('medications.resumeTooSoon')) })
        .transform(({ reason }) => ({ ...medication, pauses: [...medication.pauses, { from, until, reason }] }))
    case 'resume': {
      const began = pauseToEnd(medication, today)?.from ?? from
      return z
        .object({ from: typed.optionalDayFrom(began, t('medications.pauseBegins', { day: formatDay(began) })) })
        .transform(() => resumed(medication, from, today))
    }
    case 'delay':
      return fields
        .extend({ days: typed.wholeNumber(1, MEDICATION_LIMITS.days) })
        .transform(({ days, reason }) => ({ ...medication, delays: [...medication.delays, { due, days, reason }] }))
    case 'stop':
      return z
        .object({ from: typed.optionalDayFrom(medication.startDate, t('medications.stopBeforeStart')) })
        .transform(() => ({ ...medication, stopDate: from }))
  }
}
