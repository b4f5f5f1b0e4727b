import * as z from 'zod'
import { dayOf, groupBy, sortBy, stampTime, stored, timeOf, type DayRange } from '@/shared/lib'
import { defineLog } from '@/shared/records'
import { amountSchema, type Amount } from './amount'
import { medications } from './medication'
import type { Plan } from './plan'
import { dosesBetween, type PlannedDose } from './schedule'

/** A fact. No edit of the medication or its course ever rewrites one. */
const schema = z.object({
  id: stored.id,
  medicationId: stored.id,
  /** The day of the dose that it answers, which after midnight is not the day it was taken. Otherwise that day. */
  day: stored.day,
  /** The planned dose, as it stood when this was logged. An extra or as-needed dose answers none. */
  answers: z.object({ number: z.int().min(1), of: z.int().min(1), time: stored.time.optional() }).optional(),
  amount: amountSchema,
  /** Without it the dose was skipped. */
  taken: z.object({ at: stored.instant, offset: stored.offset.optional() }).optional(),
})

export type LoggedDose = z.infer<typeof schema>

export const doseLog = defineLog<LoggedDose>({
  key: 'doses',
  label: 'medications.doseRecords',
  scope: 'personal',
  version: 2,
  schema,
  parentKey: medications.key,
  parentOf: logged => logged.medicationId,
  timeOf: logged => logged.day,
  idFixesPart: ({ id, medicationId, day }) => id.startsWith(`${medicationId}:${day}:`),
})

/** A planned dose with any answer, or a logged dose that the plan does not ask for. */
export interface DoseRow {
  /** Its logged dose's id, now or once it is logged. The same dose always gets the same one, so it is logged once. */
  id: string
  plan: Plan
  day: string
  /** These two are the logged dose's own, where there is one. One logged with no time takes any given since. */
  slot: LoggedDose['answers']
  amount: Amount
  planned?: PlannedDose
  logged?: LoggedDose
}

type Slot = NonNullable<LoggedDose['answers']>

/** An answer stays with its time. When the times were edited, it stays the first or second dose of its day. */
const MATCHES: ((answer: Slot, dose: PlannedDose) => boolean)[] = [
  (answer, dose) => answer.time === dose.time && answer.number === dose.number,
  (answer, dose) => answer.time !== undefined && answer.time === dose.time,
  (answer, dose) => answer.number === dose.number && (answer.of <= dose.of || !answer.time),
]

function rowsOfDay(plan: Plan, doses: readonly PlannedDose[], logs: readonly LoggedDose[]): DoseRow[] {
  const answered = new Map<LoggedDose, PlannedDose>()
  const open = new Set(doses)
  for (const matches of MATCHES) {
    for (const logged of logs) {
      const { answers } = logged
      const dose = answers && !answered.has(logged) && doses.find(each => open.has(each) && matches(answers, each))
      if (dose) {
        answered.set(logged, dose)
        open.delete(dose)
      }
    }
  }
  const day = doses[0]?.day ?? ''
  const asked = plan.medication.pastCounts?.find(({ from, to }) => from <= day && day <= to)?.doses ?? Infinity
  const unanswered = [...open].slice(0, Math.max(0, asked - logs.filter(({ answers }) => answers).length))

  const rows: DoseRow[] = [
    ...logs.map(logged => ({
      id: logged.id,
      plan,
      day: logged.day,
      slot: logged.answers && { ...logged.answers, time: logged.answers.time ?? answered.get(logged)?.time },
      amount: logged.amount,
      planned: answered.get(logged),
      logged,
    })),
    ...unanswered.map(planned => {
      const { number, of, time, amount } = planned
      return {
        id: [plan.id, day, number, ...(time ? [time] : [])].join(':'),
        plan,
        day,
        slot: { number, of, time },
        amount,
        planned,
      }
    }),
  ]
  return sortBy(rows, ({ slot, logged }) =>
    slot ? `${slot.time ?? ''} ${String(slot.number).padStart(3)}` : `${logged?.taken ? stampTime(logged.taken) : ''}+`,
  )
}

/** A medication's planned and logged doses in a range of days, oldest first. */
export function doseRows(plan: Plan, logs: readonly LoggedDose[], range: DayRange): DoseRow[] {
  const own = logs.filter(({ medicationId, day }) => medicationId === plan.id && day >= range.from && day <= range.to)
  const logsByDay = groupBy(own, ({ day }) => day)
  const dosesByDay = groupBy(dosesBetween(plan, range), ({ day }) => day)
  return [...new Set([...dosesByDay.keys(), ...logsByDay.keys()])]
    .sort()
    .flatMap(day => rowsOfDay(plan, dosesByDay.get(day) ?? [], logsByDay.get(day) ?? []))
}

/** A dose counts as unmarked once its time has come, or with no time, once its day is over. */
export function countDoses(rows: readonly DoseRow[], now: number) {
  const moment = `${dayOf(now)} ${timeOf(now)}`
  return {
    taken: rows.filter(({ logged }) => logged?.taken).length,
    skipped: rows.filter(({ logged }) => logged && !logged.taken).length,
    unmarked: rows.filter(({ logged, day, slot }) => !logged && `${day} ${slot?.time ?? '24:00'}` <= moment).length,
  }
}
