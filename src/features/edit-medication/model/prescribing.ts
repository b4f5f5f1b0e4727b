import {
  dosesBetween,
  formatAmount,
  isSpacedOut,
  isStopped,
  linesOn,
  nextDoseDay,
  prescriptionOn,
  type Line,
  type Medication,
  type Plan,
  type Prescription,
} from '@/entities/medication'
import { addDays, dayOf, isoOf, sortBy } from '@/shared/lib'
import type { Dosing } from './rules'

/** When a new prescription takes over. */
export interface Takeover {
  from: string
  /** Its lines count their days from then, and not from where the old ones did. */
  countsAfresh: boolean
  /** It fills in a stretch of the past, and the changes made since still follow it. */
  keepsLater?: boolean
  reason?: string
}

const same = (one: unknown, other: unknown) => JSON.stringify(one) === JSON.stringify(other)

const timingOf = (lines: readonly Line[]) =>
  lines.map(({ days, start, end, doses }) => [days, start, end, doses.map(({ time }) => time)])

/** True when the day that the lines count from decides which days have doses. */
export function dependsOnOrigin(lines: readonly Line[]): boolean {
  return (
    !lines[0]?.start &&
    lines.some(
      ({ days, end }) =>
        ('every' in days && !(days.kind === 'interval' && days.every === 1)) ||
        end?.kind === 'days' ||
        end?.kind === 'times',
    )
  )
}

/** Spaced-out doses change with the next one. Counting from today would add a dose. */
export function usualTakeoverDay(plan: Plan, today: string, lastTaken = ''): string {
  const spacedOut = linesOn(plan, today).every(({ line }) => isSpacedOut(line))
  return (spacedOut ? nextDoseDay(plan, lastTaken >= today ? addDays(today, 1) : today) : undefined) ?? today
}

export function usualTakeover(plan: Plan, { lines: [first] }: Prescription, from: string): Takeover {
  const { from: since = '', lines } = prescriptionOn(plan, from)
  const ranOut = isStopped(plan, from) || since > from
  return { from, countsAfresh: ranOut || !same([lines[0]?.days, lines[0]?.end?.kind], [first?.days, first?.end?.kind]) }
}

/** The prescriptions that took over after a past day, up to today. */
export function changesSince({ medication }: Plan, day: string, today: string): Prescription[] {
  return medication.prescriptions.filter(({ from = '' }) => from > day && from <= today)
}

export function changesDoses(plan: Plan, { prescription, startDate, courseId }: Dosing, today: string): boolean {
  const { medication } = plan
  return !same(
    [prescriptionOn(plan, today).lines, medication.startDate, medication.courseId],
    [prescription.lines, startDate, courseId],
  )
}

/** Instructions such as "3 × 500 mg" that were left as they were while the amount changed. */
export function doubtfulInstructions(old: Prescription, edited: Prescription): string | undefined {
  const amountsOf = ({ lines }: Prescription) => [
    ...new Set(lines.flatMap(({ doses }) => doses.map(({ amount }) => formatAmount(amount)))),
  ]
  return old.instructions === edited.instructions && !same(amountsOf(old), amountsOf(edited))
    ? edited.instructions
    : undefined
}

/** A planned new amount takes on new days and times, or they would go back to the old ones on its day. */
function retimed(later: Prescription, old: Prescription, edited: Prescription): Prescription {
  if (!same(timingOf(later.lines), timingOf(old.lines)) || edited.lines.length !== later.lines.length) {
    return later
  }
  const lines = edited.lines.map((line, index) => {
    const planned = later.lines[index]?.doses ?? []
    return {
      ...line,
      doses: line.doses.map((dose, at) => ({ ...dose, amount: (planned[at] ?? planned[0] ?? dose).amount })),
    }
  })
  return { ...later, lines }
}

/** The medication with the form's dosing: in place of today's prescription, or with a takeover, after it. */
export function withDosing(
  plan: Plan,
  { prescription, ...fields }: Dosing,
  when: { today: string; takeover?: Takeover },
): Medication {
  const { medication } = plan
  const { today, takeover } = when
  const old = prescriptionOn(plan, takeover?.from ?? today)
  const movedStart = fields.startDate === medication.startDate ? undefined : fields.startDate
  const edited: Prescription = takeover
    ? {
        from: takeover.from,
        countsFrom: takeover.countsAfresh ? takeover.from : (movedStart ?? old.countsFrom),
        ...prescription,
        reason: takeover.reason,
      }
    : { ...old, ...prescription }
  const replaced = takeover && !takeover.keepsLater ? changesSince(plan, takeover.from, today) : []
  const formerCourseId = takeover && fields.courseId !== medication.courseId ? medication.courseId : undefined
  const others = medication.prescriptions
    .filter(other => other.from !== edited.from && !replaced.includes(other))
    .map(other => {
      const { from = '' } = other
      if (from < (edited.from ?? '')) {
        return formerCourseId ? { ...other, formerCourseId: other.formerCourseId ?? formerCourseId } : other
      }
      return from > today ? retimed(other, old, edited) : other
    })
  const prescriptions = sortBy([...others, edited], ({ from = '' }) => from) as Medication['prescriptions']
  const keptStart = fields.courseId === medication.courseId ? medication.startDate : plan.startDay
  return { ...medication, ...fields, ...(takeover && { startDate: keptStart }), prescriptions }
}

export function newMedication(id: string, { prescription, ...fields }: Dosing, now: number): Medication {
  return {
    id,
    name: '',
    ...fields,
    prescriptions: [prescription],
    pauses: [],
    delays: [],
    photoUris: [],
    addedOn: dayOf(now),
    createdAt: isoOf(now),
  }
}

const DAYS_CHECKED = 1100

/** The first two doses that different lines give at the same moment, or on the same day with no times. */
export function firstClash(plan: Plan, from: string) {
  const doses = plan.lines.length > 1 ? dosesBetween(plan, { from, to: addDays(from, DAYS_CHECKED) }) : []
  const index = doses.findIndex(({ day, time, line }, at) => {
    const next = doses[at + 1]
    return next?.day === day && next.time === time && next.line !== line
  })
  const [one, other] = [doses[index], doses[index + 1]]
  return one && other && ([one, other] as const)
}
