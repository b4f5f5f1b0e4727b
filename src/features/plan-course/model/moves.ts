import { appointmentName, followCourse, keptSessions, type Appointment } from '@/entities/appointment'
import { courseDays, timelineOf } from '@/entities/course'
import {
  allPlans,
  cycleDaysOf,
  dosesBetween,
  medications,
  milestonesOf,
  planContextOf,
  planOf,
} from '@/entities/medication'
import { t } from '@/shared/i18n'
import { addDays, formatBriefDay, joinParts } from '@/shared/lib'
import type { Records } from '@/shared/records'
import type { CourseEdit } from './amending'
import { withChangesMoved } from './plannedChanges'

const DAYS_COMPARED = 1500

export interface Move {
  name: string
  text: string
}

/** The courses after an edit, and the appointments and planned changes that would move with them. */
export function outcomeOf(records: Records, { edited, from }: CourseEdit, today: string) {
  const before = planContextOf(records)
  const courses = [...before.courses.filter(({ id }) => !edited.some(course => course.id === id)), ...edited]
  // Today's session may well have happened, unless it is the very thing being moved.
  const keepBefore = from <= today ? from : addDays(today, 1)
  const moveOf = (courseId: string | undefined) => {
    const [was, is] = [before.courses, courses].map(all => all.find(({ id }) => id === courseId))
    return (
      was && is && { before: timelineOf(was, before.courses).cycles, after: timelineOf(is, courses).cycles, keepBefore }
    )
  }
  const redated = records.all(medications).flatMap(medication => {
    const move = cycleDaysOf(medication).length > 0 && moveOf(medication.courseId)
    const next = move && withChangesMoved(medication, move)
    return next && JSON.stringify(next) !== JSON.stringify(medication) ? [next] : []
  })
  const moved = before.appointments.flatMap((appointment): Appointment[] => {
    const move = moveOf(appointment.courseId)
    const next = move && followCourse(appointment, move)
    return next && JSON.stringify(next.sessions) !== JSON.stringify(appointment.sessions) ? [next] : []
  })
  return { before, courses, moved, redated }
}

/** The first place at which two lists of days differ, in words. */
function describeMove(before: string[], after: string[], today: string): string {
  const named = (day: string) => formatBriefDay(day, today, 'full')
  const index = [...before, ''].findIndex((day, at) => day !== (after[at] ?? ''))
  const [was, is] = [before[index], after[index]]
  if (was && is) {
    return t('courses.insteadOf', { day: named(is), was: named(was) })
  }
  if (was) {
    return t('courses.noneFrom', { day: named(was) })
  }
  return is ? t('courses.goesOnFrom', { day: named(is) }) : ''
}

/** All that an edit would move, to show before it is saved. */
export function movesOf(records: Records, edit: CourseEdit, today: string) {
  const { before, courses, moved, redated } = outcomeOf(records, edit, today)
  const from = edit.from < today ? edit.from : today
  const range = { from, to: addDays(from, DAYS_COMPARED) }
  const named = (day: string) => formatBriefDay(day, today, 'full')
  const told = (moves: Move[]) => moves.filter(({ text }) => text)

  const ofCourses = before.courses.map(course => {
    const was = courseDays(timelineOf(course, before.courses))
    const is = courseDays(timelineOf(courses.find(({ id }) => id === course.id) ?? course, courses))
    const starts = is.from && is.from !== was.from && t('courses.nowStarts', { day: named(is.from) })
    return {
      name: course.name,
      text: joinParts([starts, is.to && is.to !== was.to && t('courses.nowEnds', { day: named(is.to) })], ' '),
    }
  })
  const ofMedications = allPlans(records)
    .filter(({ timeline }) => timeline)
    .map(plan => {
      const medication = redated.find(({ id }) => id === plan.id) ?? { ...plan.medication }
      const outcome = planOf(medication, { ...before, courses })
      const [was = [], is = []] = [plan, outcome].map(each => [
        ...new Set(dosesBetween(each, range).map(({ day }) => day)),
      ])
      const move = describeMove(was, is, today)
      const planned = milestonesOf(outcome, { ...range, from: addDays(today, 1) })
        .filter(({ without, day }) => move && (without ?? day === medication.stopDate))
        .map(({ text, day }) => t('courses.plannedChange', { change: text, day: named(day) }))
      return { name: medication.name, text: joinParts([move, ...planned], ' ') }
    })
  const ofAppointments = moved.map(appointment => {
    const old = before.appointments.find(({ id }) => id === appointment.id) ?? appointment
    const [was = [], is = []] = [old, appointment].map(each => keptSessions(each).map(({ day }) => day))
    return { name: appointmentName(appointment), text: describeMove(was, is, today) }
  })
  return { doses: told([...ofMedications, ...ofCourses]), appointments: told(ofAppointments) }
}
