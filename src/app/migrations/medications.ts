import type * as z from 'zod'
import { COURSE_LIMITS, type Course } from '@/entities/course'
import type { Amount, Line } from '@/entities/medication'
import { addDays, dayOf, groupBy } from '@/shared/lib'
import type { Migration } from '@/shared/records'
import { loggedDosesOf } from './doses'
import { amountOf, oldDoseMark, oldMedication, scheduleOf, timesOf, type OldMedication } from './formatOneMedication'

const firstDayOf = ({ startDate, createdAt }: OldMedication) => startDate ?? dayOf(createdAt)

const delaysOf = ({ changes }: OldMedication) => changes.filter(change => change.kind === 'delay')

/** Format 1 typed the cycle on each medication. Those that agree on every date become one course. */
function cyclesOf(medication: OldMedication) {
  const days = scheduleOf(medication)?.days
  const delays = delaysOf(medication).map(({ cycle, days: count }) => ({ cycle, cycleDay: 1, days: count }))
  return days?.kind === 'cycle'
    ? { startDate: firstDayOf(medication), cycleLength: days.length, cycleCount: days.cycles, delays }
    : undefined
}

function courseOf(members: OldMedication[]): Course[] {
  const [first] = members
  const cycles = first && cyclesOf(first)
  const stops = members.map(({ stopDate }) => stopDate as string | undefined).sort()
  const lastStop = stops.at(-1)
  if (!cycles) {
    return []
  }
  const planned =
    cycles.cycleCount && cycles.delays.reduce((sum, { days }) => sum + days, cycles.cycleCount * cycles.cycleLength)
  // Once all its medications are stopped, the course must not go on counting cycles.
  const cutShort = lastStop && (!planned || lastStop < addDays(cycles.startDate, planned))
  const name = [...new Set(members.map(member => member.name))].join(' + ').slice(0, COURSE_LIMITS.name)
  return [
    {
      id: `course:${first.id}`,
      name,
      ...cycles,
      holds: [],
      finished: cutShort ? { on: lastStop } : undefined,
      createdAt: first.createdAt,
    },
  ]
}

function daysOf(medication: OldMedication): Line['days'] {
  const { period, timesPerPeriod } = medication.frequency
  const days = scheduleOf(medication)?.days
  if (days) {
    return days.kind === 'cycle' ? { kind: 'cycle', cycleDays: days.doseDays } : days
  }
  const byPeriod: Record<typeof period, Line['days']> = {
    day: { kind: 'interval', every: 1 },
    week: { kind: 'perWeek', count: timesPerPeriod },
    as_needed: { kind: 'asNeeded' },
  }
  return byPeriod[period]
}

function medicationOf(old: OldMedication, courseId: string | undefined) {
  const { doseAmount, doseUnit, otherUnit, frequency, schedule, changes, ...kept } = old
  const days = daysOf(old)
  const linesOf = (amount: Amount) => [{ days, doses: timesOf(old).map(time => ({ time, amount })) }]
  const newDoses = changes.filter(change => change.kind === 'dose')
  return {
    ...kept,
    courseId,
    prescriptions: [
      { lines: linesOf(amountOf(old)) },
      ...newDoses.map(change => ({ from: change.from, lines: linesOf(amountOf(change)) })),
    ],
    pauses: changes.filter(change => change.kind === 'pause').map(({ from, until }) => ({ from, until })),
    delays:
      days.kind === 'interval'
        ? delaysOf(old).map(delay => ({
            due: addDays(firstDayOf(old), (delay.cycle - 1) * days.every),
            days: delay.days,
          }))
        : [],
    addedOn: dayOf(old.createdAt),
  }
}

/** What is not understood is passed on as it is, and so is kept as a damaged record. */
function sorted<T>(schema: z.ZodType<T>, records: unknown[] = []) {
  const read = records.map(record => schema.safeParse(record).data)
  return { sound: read.filter(record => record !== undefined), others: records.filter((_, index) => !read[index]) }
}

export const medicationsToPrescriptions: Migration = {
  reads: ['medications', 'doseMarks'],
  run(old) {
    const medications = sorted(oldMedication, old.medications)
    const marks = sorted(oldDoseMark, old.doseMarks)
    const marksOf = groupBy(marks.sound, ({ medicationId }) => medicationId)
    const known = new Set(medications.sound.map(({ id }) => id))
    const groups = [...groupBy(medications.sound, medication => JSON.stringify(cyclesOf(medication))).values()]
    const courseIds = new Map(groups.flatMap(members => members.map(member => [member, courseOf(members)[0]?.id])))
    return {
      courses: groups.flatMap(courseOf),
      medications: [
        ...medications.sound.map(medication => medicationOf(medication, courseIds.get(medication))),
        ...medications.others,
      ],
      doses: [
        ...medications.sound.flatMap(medication => loggedDosesOf(medication, marksOf.get(medication.id) ?? [])),
        ...marks.sound.filter(({ medicationId }) => !known.has(medicationId)),
        ...marks.others,
      ],
    }
  },
}
