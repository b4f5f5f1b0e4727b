import * as z from 'zod'
import { APPOINTMENT_LIMITS, keptSessions, WORKING_DAYS, type Appointment } from '@/entities/appointment'
import type { Timeline } from '@/entities/course'
import { t } from '@/shared/i18n'
import { formatDay, typed } from '@/shared/lib'
import { readCycleDays, readCycles, RECURRENCE_LIMITS, type Cycles } from '@/shared/recurrence'
import { adjusted, bookedAfresh, pastOf } from './dates'
import { fieldsOf, type AppointmentValues } from './values'

/** The appointment and the form's values as they were when it opened. */
export interface Opened {
  before: Appointment | undefined
  initial: AppointmentValues
}

export type AppointmentFields = Omit<Appointment, 'id' | 'createdAt'>

interface Context extends Opened {
  values: AppointmentValues
  timelines: readonly Timeline[]
  now: number
}

const MOST_APART = { days: RECURRENCE_LIMITS.days, weeks: 52, months: RECURRENCE_LIMITS.months }

const RULE_FIELDS = [
  'day',
  'often',
  'weekdays',
  'every',
  'courseId',
  'inCycle',
  'daysBefore',
  'cycleDays',
  'cycles',
] as const

/** False once no session is left to come, since an edit never rewrites one that has passed. */
export const hasDatesToEdit = ({ before, initial }: Opened) => !before || initial.day !== undefined

function typedFields(context: Context, cycles: Cycles | undefined) {
  const { values, initial, before, now } = context
  const asks = (field: keyof ReturnType<typeof fieldsOf>) => hasDatesToEdit(context) && fieldsOf(values)[field]
  const { held, firstFree } = pastOf(before, now)
  const { length = RECURRENCE_LIMITS.days, count = Infinity } = cycles ?? {}
  const firstDay = z
    .string(t('appointments.chooseDate'))
    .refine(
      day => held === 0 || day === initial.day || day >= firstFree,
      t('courses.notBefore', { day: formatDay(firstFree) }),
    )

  return z.object({
    name: typed.optionalText(APPOINTMENT_LIMITS.line),
    day: typed.when(asks('day'), firstDay),
    weekdays: typed.when(asks('weekdays'), z.array(z.number()).min(1, t('schedule.chooseWeekday'))),
    every: typed.when(asks('every'), typed.wholeNumber(1, MOST_APART[values.often as keyof typeof MOST_APART] ?? 1)),
    count: typed.when(
      asks('count'),
      typed.wholeNumber(values.count === initial.count ? 1 : held + 1, APPOINTMENT_LIMITS.sessions),
    ),
    courseId: typed.when(asks('course'), z.string(t('schedule.chooseCourse'))),
    daysBefore: typed.when(asks('daysBefore'), typed.wholeNumber(1, length)),
    cycleDays: typed.when(
      asks('cycleDays'),
      typed.read(text => readCycleDays(text, length)),
    ),
    cycles: typed.when(
      asks('course'),
      typed.read(text => readCycles(text, count)),
    ),
    location: typed.optionalText(APPOINTMENT_LIMITS.line),
    preparation: typed.optionalText(APPOINTMENT_LIMITS.notes),
    notes: typed.optionalText(APPOINTMENT_LIMITS.notes),
  })
}

function repeatOf({ often }: AppointmentValues, clean: z.infer<ReturnType<typeof typedFields>>): Appointment['repeat'] {
  const { weekdays = WORKING_DAYS, every = 1, daysBefore = 1, cycleDays = [-daysBefore], cycles } = clean
  switch (often) {
    case 'workingDays':
    case 'weekdays':
      return { kind: 'weekdays', weekdays }
    case 'days':
      return { kind: 'interval', every }
    case 'weekly':
    case 'weeks':
      return { kind: 'interval', every: 7 * every }
    case 'months':
      return { kind: 'months', every }
    case 'course':
      return { kind: 'cycle', cycleDays, ...cycles }
    default:
      return undefined
  }
}

export function appointmentRules(context: Context): z.ZodType<AppointmentFields> {
  const { values, initial, before, timelines, now } = context
  const cycles = timelines.find(({ course }) => course.id === values.courseId)?.cycles

  return typedFields(context, cycles).transform((clean, issues) => {
    const { name, location, preparation, notes, day, count, courseId = initial.courseId } = clean
    const sameRule =
      before &&
      (values.often === 'listed' || RULE_FIELDS.every(field => String(values[field]) === String(initial[field])))
    const repeat = sameRule ? before.repeat : repeatOf(values, clean)
    const timing = { repeat, cycles, day, count, time: values.time }
    const sessions = sameRule
      ? adjusted(before, timing, { time: initial.time, now })
      : bookedAfresh(before, timing, now)

    const kept = keptSessions({ sessions }).length
    const path = [repeat?.kind === 'cycle' ? 'courseId' : 'count']
    if (!sameRule && kept === pastOf(before, now).held) {
      issues.addIssue({ code: 'custom', path, message: t('appointments.noDatesAhead') })
    } else if (!sameRule && kept > APPOINTMENT_LIMITS.sessions) {
      issues.addIssue({
        code: 'custom',
        path,
        message: t('appointments.tooMany', { most: APPOINTMENT_LIMITS.sessions }),
      })
    }
    return {
      kind: values.kind,
      name,
      sessions,
      repeat,
      courseId,
      doctorId: values.doctorId,
      location,
      preparation,
      notes,
    }
  })
}
