import { courses } from '@/entities/course'
import { allPlans } from '@/entities/medication'
import { blankValues, medicationRules, medicationValues, saveMedication } from '@/features/edit-medication'
import { courseRules, courseValues, saveCourses } from '@/features/plan-course'
import { readPersonal } from '@/features/back-up'
import { dayOf, sortBy } from '@/shared/lib'
import { createTestDevice, openRecords } from './testDevice'

export async function start(device = createTestDevice()) {
  return { device, records: await openRecords(device) }
}

/** Fills in the medication form, over what it already holds, and saves it. `line` is for its only line. */
export function enterMedication(services, id, { line = {}, lines = [line], takeover, ...typed } = {}) {
  const plan = planFor(services, id)
  const before = plan
    ? medicationValues(plan, dayOf(services.device.clock.now()))
    : { ...blankValues(typed.courseId), name: id }
  const blank = { ...blankValues(typed.courseId).lines[0], amount: '10' }
  const values = {
    ...before,
    ...typed,
    lines: lines.map((each, index) => ({ ...((plan && before.lines[index]) || blank), ...each })),
  }
  return saveMedication(services, id, {
    ...medicationRules(values, services.records.all(courses)).parse(values),
    takeover,
  })
}

export const planFor = ({ records }, id) => allPlans(records).find(plan => plan.id === id)

/** The same for the course form. */
export function enterCourse(services, id, typed) {
  const { records, device } = services
  const values = { ...courseValues(records.get(courses, id) ?? { name: id }), ...typed }
  const course = courseRules(id, records.all(courses), { values, now: device.clock.now() }).parse(values)
  return saveCourses(services, { edited: [course], from: dayOf(device.clock.now()) }, true)
}

export { addToCalendar, agendaOf } from './reminders'

/** Every personal record by kind, as plain data in id order. */
export async function personalData(records) {
  const holdings = await readPersonal(records)
  return JSON.parse(
    JSON.stringify(
      Object.fromEntries(holdings.map(({ kind, records: held }) => [kind.key, sortBy(held, ({ id }) => id)])),
    ),
  )
}
