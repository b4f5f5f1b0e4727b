import { addCourse, addCourseDrug, beginCourseDrug } from './support/courses'
import { beginMedication, openMedication, save } from './support/steps'
import { expect, test } from './support/test'

const at = '2027-03-01T09:00:00+01:00'

test('an infusion put off on the day is delayed after that morning’s tablet was taken', async ({ app }) => {
  await app.launch({ at })
  await app.tab('Medications')
  await addCourse(app, 'TC', { from: '2027-03-01', length: '21', cycles: '4' })
  await addCourseDrug(app, 'Dexamethasone', ['8', '1'])
  await beginCourseDrug(app, 'Docetaxel', ['130', '1'])
  await app.role('switch', 'Given at the clinic').click()
  await save(app)
  await app.tap('Back')
  await app.page.getByRole('button', { name: /^Mark Dexamethasone/ }).click()
  await app.openCard('course', 'TC')
  await app.tap('Delay')
  await app.pick('Cycle to delay', 'Cycle 1')
  await app.fill('Days of delay', '10')
  await expect(app.card('moves')).toContainText('DocetaxelThu 11 Mar instead of Mon 1 Mar')
  await save(app)
  await app.tap('Back')
  await expect(app.card('dose')).toHaveText([/Dexamethasone8 mgTaken/])
  await app.tab('Doctors')
  await expect(app.card('coming-up')).toContainText('11 Mar')
})

test('a new dose dated before an earlier change can replace it or keep it', async ({ app }) => {
  const beginNewDose = async (dose, day) => {
    await app.tap('Pause or change')
    await app.choose('New dose')
    await app.fill('Dose', dose)
    await app.pickDate('First day of the new dose', day)
  }
  await app.launch({ at })
  await beginMedication(app, 'Gabapentin', '100')
  await save(app)
  await app.setClock('2027-03-20T09:00:00+01:00')
  await openMedication(app, 'Gabapentin')
  await beginNewDose('300', '2027-03-10')
  await save(app)
  await beginNewDose('200', '2027-03-05')
  await app.choose('Keep that change')
  await save(app)
  await expect(app.card('schedule-preview')).toContainText('300 mg')
  await beginNewDose('400', '2027-03-08')
  await save(app)
  await expect(app.card('schedule-preview')).toContainText('400 mg')
})

test('a second result for one day is questioned', async ({ app }) => {
  await app.launch({ at: '2027-03-10T15:00:00+01:00', sample: 'treatment' })
  await app.tab('Symptoms')
  await app.choose('Results')
  await app.tap('Add results')
  await app.pickDate('Date of the test', '2027-03-08')
  await app.fill('Platelets', '136')
  await app.tap('Save')
  await expect(app.page.getByRole('dialog')).toContainText(/8 Mar 2027 has a result already.*Platelets: 163/)
  await app.confirm('Save as a second result')
  await expect(app.card('test', 'Platelets')).toContainText('136')
})
