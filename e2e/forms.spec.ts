import {
  addToCalendar,
  beginMedication,
  beginQuestion,
  deleteAll,
  photoFile,
  save,
  storedPhotos,
  takePhoto,
} from './support/steps'
import { expect, test } from './support/test'

const at = '2027-03-10T15:00:00+01:00'

for (const [locale, half, answered] of [
  ['de-DE', '0,5 mg', 'Taken 15:00'],
  ['en-US', '0.5 mg', 'Taken 3:00 PM'],
]) {
  test.describe(`on a phone set to ${locale}`, () => {
    test.use({ locale })

    test('a dose reads the same with a comma or a point, and asks when it could be either', async ({ app }) => {
      await app.launch({ at })
      for (const dose of ['0.5', '0,5']) {
        await beginMedication(app, 'Lorazepam', '1,500')
        await app.tap('Save')
        await app.seeError('Do you mean 1500 or')
        await expect(app.field('Dose')).toHaveValue('1,500')
        await app.fill('Dose', dose)
        await save(app)
      }
      await expect(app.card('medication')).toContainText([half, half])
      await app.setClock(at)
      await app.tap(/^Mark Lorazepam/)
      await app.see(answered)
    })
  })
}

test('a double tap saves once, and leaving a changed form asks first', async ({ app }) => {
  await app.launch()
  await beginQuestion(app, 'Can I swim?')
  await app.tap('Back')
  await app.tap('Keep editing')
  await app.button('Save').dblclick()
  await app.see('Question saved')
  expect(await app.stored('questions')).toHaveLength(1)
})

test('a save that fails says so and keeps the form', async ({ app }) => {
  await app.launch({ storage: 'full' })
  await beginQuestion(app, 'Can I swim?')
  await app.tap('Save')
  await app.seeError('Not saved')
  await expect(app.field('Question')).toHaveValue('Can I swim?')

  await app.turn({ storage: 'working' })
  await save(app)
  await expect(app.card('question')).toHaveCount(1)
})

test('a doctor added from a question is chosen, can be dialled, and leaves the question when deleted', async ({
  app,
}) => {
  await app.launch({ at })
  await beginQuestion(app, 'Can I swim?')
  await app.pick('Doctor', 'Add doctor')
  await app.fill('Name', 'Dr Núñez')
  await app.fill('Phone', '(555) 010-0199')
  await app.pickDate('Next appointment', '2027-03-22', '10:30')
  await app.tap('Save')
  await expect(app.button('Doctor, Dr Núñez')).toBeVisible()
  await addToCalendar(app)
  await app.tap('Back')
  expect(await app.events()).toMatchObject([{ startsAt: '2027-03-22T09:30:00.000Z' }])

  await app.tab('Doctors')
  await app.tap('Call Dr Núñez')
  expect(await app.opened()).toEqual(['tel:5550100199'])
  await app.openCard('doctor', 'Núñez')
  await app.tap('Delete')
  await app.confirm('Delete')
  await app.confirm('Not now')
  await app.tab('Questions')
  await expect(app.card('question')).not.toContainText('Núñez')

  await app.openCard('question', 'swim')
  await app.tap('Delete')
  await app.confirm('Delete')
  await app.confirm('Remove from calendar')
  await expect.poll(() => app.events()).toEqual([])
})

test('a refused camera offers the library, and a discarded form leaves no photo', async ({ app }) => {
  await app.launch({ camera: 'denied' })
  await beginMedication(app, 'Tamoxifen')
  await app.tap('Add photo')
  await app.tap('Take a photo')
  await expect(app.button('Open settings')).toBeVisible()
  await app.upload('Choose from library', [
    await photoFile(app, 40, 30),
    { name: 'a.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('text') },
  ])
  await app.seeError('could not be read as a photo')
  expect(await storedPhotos(app)).toHaveLength(1)

  await app.tap('Back')
  await app.tap('Discard')
  await expect.poll(() => storedPhotos(app)).toEqual([])
})

test('a half-filled medication form survives the app ending while the camera is open', async ({ app, page }) => {
  await app.launch()
  await beginMedication(app, 'Tamoxifen', '2,')
  await takePhoto(app, await photoFile(app, 40, 30))
  await expect(app.card('photo')).toHaveCount(1)
  await app.fill('Notes', 'With breakf')
  await app.tap('Add photo')
  await Promise.all([page.waitForEvent('filechooser'), app.tap('Take a photo')])

  await app.restart()

  await expect(app.field('Notes')).toHaveValue('With breakf')
  await expect(app.card('photo')).toHaveCount(1)
  await save(app)
  await expect(app.card('medication')).toContainText('Tamoxifen2 mg')
  await app.restart()
  await expect(app.role('tab', 'Guides')).toBeVisible()
  expect(await storedPhotos(app)).toHaveLength(1)
})

test('Ask a question links the medication, and deleting the medication keeps the question', async ({ app }) => {
  await app.launch()
  await beginMedication(app, 'Tamoxifen')
  await app.tap('Ask a question')
  await app.fill('Question', 'With food?')
  await app.tap('Save')
  await expect(app.field('Dose')).toBeVisible()
  expect((await app.stored('questions'))[0].linkedMedicationIds).toHaveLength(1)

  await app.tap('Delete')
  await app.confirm('Delete')
  await expect.poll(() => app.stored('questions')).toMatchObject([{ text: 'With food?', linkedMedicationIds: [] }])
})

test('Delete all says when events remain, and Retry removes them', async ({ app }) => {
  await app.launch()
  await app.tap('Settings')
  await app.pick('Calendar', 'Family')
  await app.tap('Back')
  await beginQuestion(app, 'Can I swim?')
  await addToCalendar(app)
  await app.tap('Back')
  await app.turn({ calendar: 'denied' })

  await deleteAll(app, 'Some events are still in your calendar')
  expect([await app.stored('questions'), await app.events()]).toMatchObject([[], [{ calendarId: 'family' }]])

  await app.turn({ calendar: 'allowed' })
  await app.tap('Retry')
  await expect.poll(() => app.events()).toEqual([])
})

test('a wide window frames the app beside the panel, which loads the sample data', async ({ app, page }) => {
  await page.setViewportSize({ width: 1280, height: 900 })
  await app.launch()
  await Promise.all([page.waitForEvent('load'), app.tap('Load sample data')])
  await app.tab('Medications')
  await app.openCard('medication', 'Ramipril')
  await addToCalendar(app)

  await expect(page.locator('#panel')).toContainText('Medication reminder')
  expect((await page.locator('#root').boundingBox()).width).toBe(390)
})
