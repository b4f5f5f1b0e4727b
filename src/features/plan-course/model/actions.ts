import { appointments } from '@/entities/appointment'
import { courses, timelinesOf, type Course } from '@/entities/course'
import { isOrWasInCourse, keepPastDoses, medications } from '@/entities/medication'
import { t } from '@/shared/i18n'
import { dayOf, ExplainedError, listInWords } from '@/shared/lib'
import type { Services } from '@/shared/records'
import { onItsOwn, type CourseEdit } from './amending'
import { outcomeOf } from './moves'

export function saveCourses(services: Services, edit: CourseEdit, moveAppointments: boolean) {
  const { records, device } = services
  return records.change(change => {
    const { moved, redated } = outcomeOf(records, edit, dayOf(device.clock.now()))
    edit.edited.forEach(course => change.put(courses, course))
    redated.forEach(medication => change.put(medications, medication))
    if (moveAppointments) {
      moved.forEach(appointment => change.put(appointments, appointment))
    }
    keepPastDoses(services, change)
    return edit
  })
}

/** Its appointments, and any course that follows it, keep their dates. Its medications would have none. */
export function deleteCourse({ records }: Services, course: Course) {
  return records.change(change => {
    const names = change.all(medications).flatMap(each => (isOrWasInCourse(each, course.id) ? each.name : []))
    if (names.length > 0) {
      throw new ExplainedError(t('courses.inUse', { names: listInWords(names) }))
    }
    timelinesOf(change.all(courses))
      .filter(timeline => timeline.course.afterCourseId === course.id)
      .forEach(follower => change.put(courses, onItsOwn(follower)))
    change
      .all(appointments)
      .filter(({ courseId, repeat }) => courseId === course.id && repeat?.kind === 'cycle')
      .forEach(({ id }) => change.patch(appointments, id, { repeat: undefined }))
    change.remove(courses, course)
  })
}
