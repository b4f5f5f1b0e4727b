import { save } from './steps'

/** From the Medications tab or a course's page. Ends on the new course's page. */
export async function addCourse(app, name, { from, length, cycles }) {
  await app.tap(from ? 'Add course' : 'Add a course after this one')
  await app.fill('Course name', name)
  if (from) {
    await app.pickDate('Start date', from)
  }
  await app.fill('Days in a cycle', length)
  await app.fill('Number of cycles', cycles)
  await save(app)
}

/** From a course's page. Leaves the form open. */
export async function beginCourseDrug(app, name, [dose, days]) {
  await app.tap('Add medication')
  await app.fill('Name', name)
  await app.fill('Dose', dose)
  await app.fill('Days with doses', days)
}

export async function addCourseDrug(app, name, dosing) {
  await beginCourseDrug(app, name, dosing)
  await save(app)
}
