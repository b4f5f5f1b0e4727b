import { hasBegun, keptSessions, WORKING_DAYS, type Appointment } from '@/entities/appointment'
import { groupBy, sortBy } from '@/shared/lib'
import { writeCycles, writeNumbers } from '@/shared/recurrence'

export const REPEATS = ['once', 'workingDays', 'weekly', 'weekdays', 'days', 'weeks', 'months', 'course'] as const

export interface AppointmentValues {
  kind: Appointment['kind']
  name: string
  /** The first session that is still to come. */
  day: string | undefined
  time: string | undefined
  /** `listed` is a series that has lost its rule, as when its course was deleted. */
  often: (typeof REPEATS)[number] | 'listed'
  weekdays: number[]
  every: string
  /** Sessions that have passed are counted too. */
  count: string
  courseId: string | undefined
  inCycle: 'before' | 'on'
  daysBefore: string
  cycleDays: string
  cycles: string
  doctorId: string | undefined
  location: string
  preparation: string
  notes: string
}

const BLANK: AppointmentValues = {
  kind: 'visit',
  name: '',
  day: undefined,
  time: undefined,
  often: 'once',
  weekdays: [],
  every: '',
  count: '',
  courseId: undefined,
  inCycle: 'before',
  daysBefore: '',
  cycleDays: '',
  cycles: '',
  doctorId: undefined,
  location: '',
  preparation: '',
  notes: '',
}

export function blankAppointment({
  name = '',
  day,
  doctorId,
  courseId,
}: Partial<AppointmentValues>): AppointmentValues {
  return {
    ...BLANK,
    name,
    day,
    doctorId,
    courseId,
    kind: name ? 'other' : 'visit',
    often: courseId ? 'course' : 'once',
  }
}

function repeatValues({ repeat, sessions }: Appointment): Partial<AppointmentValues> {
  switch (repeat?.kind) {
    case 'weekdays':
      return {
        often: repeat.weekdays.join() === WORKING_DAYS.join() ? 'workingDays' : 'weekdays',
        weekdays: repeat.weekdays,
      }
    case 'interval':
      return repeat.every % 7 === 0
        ? { often: repeat.every === 7 ? 'weekly' : 'weeks', every: String(repeat.every / 7) }
        : { often: 'days', every: String(repeat.every) }
    case 'months':
      return { often: 'months', every: String(repeat.every) }
    case 'cycle': {
      const [first = 1, second] = repeat.cycleDays
      const place =
        first < 0 && !second
          ? { daysBefore: String(-first) }
          : { inCycle: 'on' as const, cycleDays: writeNumbers(repeat.cycleDays).join(', ') }
      return { often: 'course', ...place, cycles: writeCycles(repeat) }
    }
    default:
      return { often: sessions.length > 1 ? 'listed' : 'once' }
  }
}

export function appointmentValues(appointment: Appointment, now: number): AppointmentValues {
  const { kind, name = '', courseId, doctorId, location = '', preparation = '', notes = '' } = appointment
  const kept = keptSessions(appointment)
  const ahead = kept.filter(session => !hasBegun(session, now))
  const [atUsualTime] = sortBy([...groupBy(ahead, ({ time }) => time).values()], ({ length }) => -length)
  const dates = {
    day: ahead[0]?.day,
    time: atUsualTime?.[0]?.time,
    count: kept.length > 1 || appointment.repeat ? String(kept.length) : '',
  }
  return {
    ...BLANK,
    kind,
    name,
    courseId,
    doctorId,
    location,
    preparation,
    notes,
    ...dates,
    ...repeatValues(appointment),
  }
}

/** The fields that an answer to Repeats needs. */
export function fieldsOf({ often, inCycle }: AppointmentValues) {
  const course = often === 'course'
  return {
    day: !course && often !== 'listed',
    weekdays: often === 'weekdays',
    every: often === 'days' || often === 'weeks' || often === 'months',
    count: !course && often !== 'listed' && often !== 'once',
    course,
    daysBefore: course && inCycle === 'before',
    cycleDays: course && inCycle === 'on',
  }
}

/** Radiation is nearly always booked for every weekday, so a new form offers that until a number is typed. */
export function withKind(values: AppointmentValues, kind: Appointment['kind']): Partial<AppointmentValues> {
  const usualFor = (each: Appointment['kind']) => (each === 'radiation' ? 'workingDays' : 'once')
  return { kind, often: values.often === usualFor(values.kind) && !values.count ? usualFor(kind) : values.often }
}
