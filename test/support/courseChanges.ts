import { courses, timelineOf } from '@/entities/course'
import { amendmentValues, courseAmendmentRules, saveCourses } from '@/features/plan-course'

export const timelineFor = ({ records }, id = 'course') => timelineOf(records.get(courses, id), records.all(courses))

export function situationOn(services, today, lastTaken = '') {
  services.device.clock.set(`${today}T12:00:00Z`)
  return { timeline: timelineFor(services), all: services.records.all(courses), today, lastTaken }
}

export function editOf(services, kind, { today, lastTaken, ...typed }) {
  const situation = situationOn(services, today, lastTaken)
  const values = { ...amendmentValues(situation), ...typed }
  return courseAmendmentRules(kind, situation, values).parse(values)
}

export const amendCourse = (services, kind, typed) => saveCourses(services, editOf(services, kind, typed), true)
