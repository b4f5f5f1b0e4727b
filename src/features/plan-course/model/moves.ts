import { appointmentName, followCourse, keptSessions, type Appointment } from '@/entities/appointment'
import { courseDays, timelineOf } from '@/entities/course'
import { allPlans, dosesBetween, planContextOf, planOf } from '@/entities/medication'
import { t } from '@/shared/i18n'
import { addDays, formatBriefDay, joinParts } from '@/shared/lib'
import type { Records } from '@/shared/records'
import type { CourseEdit } from './amending'

const DAYS_COMPARED = 1500

export interface Move {
  name: string
  text: string
}

/** The courses after an edit, and the appointments that would move with them. */
export function outcomeOf(records: Records, { edited, from }: CourseEdit, today: string) {
  const before = planContextOf(records)
  const courses = [...before.courses.filter(({ id }) => !edited.some(course => course.id === id)), ...edited]
  // Today's session may well have happened, unless it is the very thing being moved.
  const keepBefore = from <= today ? from : addDays(today, 1)
  const moved = before.appointments.flatMap((appointment): Appointment[] => {
    const [was, is] = [before.courses, courses].map(all => all.find(({ id }) => id === appointment.courseId))
    const next =
      was &&
      is &&
      followCourse(appointment, {
        before: timelineOf(was, before.courses).cycles,
        after: timelineOf(is, courses).cycles,
        keepBefore,
      })
    return next && JSON.stringify(next.sessions) !== JSON.stringify(appointment.sessions) ? [next] : []
  })
  return { before, courses, moved }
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
  const { before, courses, moved } = outcomeOf(records, edit, today)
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
      const [was = [], is = []] = [plan, planOf({ ...plan.medication }, { ...before, courses })].map(each => [
        ...new Set(dosesBetween(each, range).map(({ day }) => day)),
      ])
      return { name: plan.medication.name, text: describeMove(was, is, today) }
    })
  const ofAppointments = moved.map(appointment => {
    const old = before.appointments.find(({ id }) => id === appointment.id) ?? appointment
    const [was = [], is = []] = [old, appointment].map(each => keptSessions(each).map(({ day }) => day))
    return { name: appointmentName(appointment), text: describeMove(was, is, today) }
  })
  return { doses: told([...ofMedications, ...ofCourses]), appointments: told(ofAppointments) }
}
