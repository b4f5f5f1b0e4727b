import { dayNumberOf, dayOfNumber } from '@/shared/lib'
import {
  chosenCycles,
  covers,
  dayOfCycle,
  daysOf,
  RECURRENCE_LIMITS,
  type CyclePlace,
  type CycleRecurrence,
  type Cycles,
} from '@/shared/recurrence'
import type { Appointment, Session } from './appointment'
import { lastSessionId, withSessions } from './sessions'

/** Nothing when the course does not reach the place, or is on hold for it. */
function dayAt(cycles: Cycles, { cycle, cycleDay }: CyclePlace): number | undefined {
  // A test before a cycle stands or falls with that cycle's start.
  const decisive = dayOfCycle(cycles, cycle, Math.max(1, cycleDay))
  const off = cycle > cycles.count || decisive >= cycles.finish || cycles.holds.some(hold => covers(hold, decisive))
  return off ? undefined : dayOfCycle(cycles, cycle, cycleDay)
}

/** Each place that a recurrence has in a course, with its day. */
export function placesIn(cycles: Cycles, repeat: CycleRecurrence): { place: CyclePlace; day: string }[] {
  return daysOf(chosenCycles(repeat, Math.min(cycles.count, RECURRENCE_LIMITS.cycles))).flatMap(cycle =>
    repeat.cycleDays.flatMap(cycleDay => {
      const day = dayAt(cycles, { cycle, cycleDay })
      return day === undefined ? [] : { place: { cycle, cycleDay }, day: dayOfNumber(day) }
    }),
  )
}

export interface CourseMove {
  before: Cycles
  after: Cycles
  /** Sessions before this day have happened, and stay. */
  keepBefore: string
}

/** The appointment once it has moved with its course. A past test for a cycle that has since moved is booked again. */
export function followCourse(appointment: Appointment, { before, after, keepBefore }: CourseMove): Appointment {
  const { repeat } = appointment
  if (repeat?.kind !== 'cycle') {
    return appointment
  }
  const shiftOf = ({ cycle, cycleDay }: CyclePlace) =>
    dayOfCycle(after, cycle, cycleDay) - dayOfCycle(before, cycle, cycleDay)

  const moved = appointment.sessions.map((session): Session => {
    const { place, cancelled, day, visitId } = session
    if (!place || cancelled === 'byUser') {
      return session
    }
    if (!cancelled && (day < keepBefore || visitId)) {
      return shiftOf(place) === 0 ? session : { ...session, place: undefined }
    }
    // One that was put off by hand has had this delay already.
    const shifted = dayOfNumber(
      session.movedFrom && session.movedFrom < day && shiftOf(place) > 0
        ? Math.max(dayNumberOf(day), dayOfCycle(after, place.cycle, place.cycleDay))
        : dayNumberOf(day) + shiftOf(place),
    )
    return { ...session, day: shifted, cancelled: dayAt(after, place) === undefined ? 'byCourse' : undefined }
  })

  const taken = new Set(moved.map(({ place }) => `${place?.cycle}/${place?.cycleDay}`))
  const lastId = lastSessionId(moved)
  const added = placesIn(after, repeat)
    .filter(({ place, day }) => day >= keepBefore && !taken.has(`${place.cycle}/${place.cycleDay}`))
    .filter(({ place }) => dayAt(before, place) !== dayAt(after, place))
    .map((dated, index) => ({ id: lastId + index + 1, time: moved.at(-1)?.time, ...dated }))
  return withSessions(appointment, [...moved, ...added])
}
