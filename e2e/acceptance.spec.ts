import { expect, SECTION_NAMES, test } from './support/guides'
import {
  addSymptom,
  addToCalendar,
  beginMedication,
  beginQuestion,
  deleteAll,
  link,
  photoFile,
  save,
  seeEmptyTabs,
  storedPhotos,
  takePhoto,
} from './support/steps'

const at = '2027-03-10T15:00:00+01:00'
const guideCount = async app => parseInt(await app.text(/^\d+ cancer types$/).innerText())

async function addQuestionAboutNausea(app) {
  await addSymptom(app, 'Nausea')
  await beginQuestion(app, 'What helps with this?')
  await link(app, 'Linked symptoms', 'Nausea')
  await save(app)
}

test('1. First launch shows empty tabs', async ({ app }) => {
  await app.open()
  await app.see('Fernway does not replace medical advice')
  await expect(app.role('tab', 'Guides')).toBeHidden()
  await app.tap('I understand')

  expect(await guideCount(app)).toBeGreaterThan(120)
  await seeEmptyTabs(app)
})

test('2. Guides work offline after loading', async ({ app, reader }) => {
  await app.launch()
  await reader.untilSaved(await guideCount(app))

  await app.open({ offline: 1 })
  await reader.open('Breast cancer')
  for (const section of SECTION_NAMES) {
    await reader.turnTo(section)
    expect((await reader.frame.locator('body').innerText()).length).toBeGreaterThan(200)
  }
})

test('3. Recording an answer marks a question answered', async ({ app }) => {
  await app.launch({ at })
  await beginQuestion(app, 'Can I swim?')
  await save(app)
  await expect(app.role('heading', 'Open')).toBeVisible()

  await app.openCard('question', 'Can I swim?')
  await app.fill('Answer', 'Once the wound has closed.')
  await save(app)

  await expect(app.role('heading', 'Answered')).toBeVisible()
  await expect(app.role('heading', 'Open')).toBeHidden()
  await expect(app.card('question')).toContainText('Answered 10 Mar 2027')
})

test('4. Linked questions can be filtered', async ({ app }) => {
  await app.launch()
  await addQuestionAboutNausea(app)
  await beginQuestion(app, 'This one can wait')
  await app.role('switch', 'For next appointment').click()
  await save(app)

  await app.role('checkbox', 'For next appointment').click()

  await expect(app.card('question')).toHaveText([/What helps with this\?/])
  await expect(app.card('question').getByRole('img', { name: 'Linked symptom' })).toBeVisible()
})

test('5. Photos are attached, resized and deleted', async ({ app }) => {
  await app.launch()
  await beginMedication(app, 'Tamoxifen')
  await takePhoto(app, await photoFile(app, 4032, 3024))
  await expect(app.button('Enlarge photo 1')).toBeVisible()
  await takePhoto(app, await photoFile(app, 3024, 4032))
  await expect(app.button('Enlarge photo 2')).toBeVisible()
  await save(app)

  await app.openCard('medication', 'Tamoxifen')
  await expect(app.card('photo')).toHaveCount(2)
  const photos = await storedPhotos(app)
  expect(photos.map(({ type, size }) => `${type} ${size}`).sort()).toEqual([
    'image/jpeg 1200×1600',
    'image/jpeg 1600×1200',
  ])

  await app.tap('Delete')
  await app.confirm('Delete')
  await app.see('Keep your medications in one list')
  expect(await storedPhotos(app)).toEqual([])
})

test('6. Photo limit is enforced', async ({ app }) => {
  await app.launch()
  await beginMedication(app, 'Tamoxifen')
  await app.tap('Add photo')
  await app.upload('Choose from library', Array(5).fill(await photoFile(app, 400, 300)))
  await expect(app.card('photo')).toHaveCount(4)
  await save(app)

  await app.openCard('medication', 'Tamoxifen')
  await expect(app.button('Add photo')).toBeDisabled()
  await app.see('Up to 4 photos')
  expect((await storedPhotos(app)).map(({ size }) => size)).toEqual(Array(4).fill('400×300'))
})

test('7. The chart plots entries in time order', async ({ app, page }) => {
  await app.launch({ at })
  await addSymptom(app, 'Fatigue', { severity: 4, day: '2027-03-09' })
  await addSymptom(app, 'fatigue', { severity: 2, day: '2026-11-02' })
  await addSymptom(app, 'Fatigue', { severity: 6, day: '2027-01-20' })

  await app.openCard('symptom', 'Fatigue')
  await app.choose('All')

  await expect(app.card('chart-point')).toHaveCount(3)
  const [first, second, third] = await Promise.all((await app.card('chart-point').all()).map(dot => dot.boundingBox()))
  expect([first.x < second.x, second.x < third.x, second.y < third.y, third.y < first.y]).toEqual([
    true,
    true,
    true,
    true,
  ])
  await page.mouse.click(second.x, second.y)
  await expect(app.card('picked-entry')).toHaveText(/^6 out of 1020 Jan 2027/)
})

test('8. Future times are rejected', async ({ app }) => {
  await app.launch({ at })
  await app.tab('Symptoms')
  await app.tap('Add symptom')
  await app.tap('Fatigue')
  await app.pickDate('Date', '2027-03-11')
  await app.tap('Save')

  await app.seeError('This cannot be in the future')
  expect([await app.stored('symptomEntries'), await app.stored('symptomTypes')]).toEqual([[], []])
})

test('9. Calendar denial saves nothing', async ({ app }) => {
  await app.launch({ calendar: 'denied' })
  await beginQuestion(app, 'Can I swim?')
  await app.tap('Add to calendar')

  await app.see('Calendar access is off')
  await app.tap('Not now')
  expect([await app.stored('questions'), await app.events()]).toEqual([[], []])
  await save(app)
  expect((await app.stored('questions')).map(({ text, calendarEventId }) => [text, calendarEventId])).toEqual([
    ['Can I swim?', undefined],
  ])
})

test('10. Weekly medications create a weekly event', async ({ app }) => {
  await app.launch({ at })
  await beginMedication(app, 'Alendronic acid')
  await app.pick('How often?', 'Once a week')
  await app.tap('Add to calendar')
  await app.role('checkbox', 'Friday', app.page.getByRole('dialog')).click()
  await app.pickDate('Time of dose', '09:00')
  await app.tap('Add')
  await app.see(/^In your calendar/)
  await save(app)

  const [event, ...others] = await app.events('2027-04-03')
  expect([event.repeat, others]).toEqual([{ unit: 'week', every: 1, weekdays: [5] }, []])
  expect(event.occurrences.map(instant => instant.slice(5, 16))).toEqual([
    '03-12T08:00',
    '03-19T08:00',
    '03-26T08:00',
    '04-02T07:00',
  ])
  expect(await app.stored('medications')).toMatchObject([
    { calendarEventId: event.id, prescriptions: [{ lines: [{ doses: [{ time: '09:00' }] }] }] },
  ])
})

test('11. Deleting a symptom type unlinks its questions', async ({ app }) => {
  await app.launch()
  await addQuestionAboutNausea(app)

  await app.tab('Symptoms')
  await app.openCard('symptom', 'Nausea')
  await app.tap('Edit symptom')
  await app.tap('Delete symptom')
  await app.see('1 entry will be deleted')
  await app.confirm('Delete')

  await app.tab('Questions')
  await expect(app.card('question')).toContainText('What helps with this?')
  await expect(app.role('img', 'Linked symptom')).toBeHidden()
  expect([await app.stored('questions'), await app.stored('symptomEntries')]).toMatchObject([
    [{ linkedSymptomTypeIds: [] }],
    [],
  ])
})

test('12. Delete all data clears personal records', async ({ app, reader }) => {
  await app.launch({ sample: 'treatment' })
  await reader.untilSaved(await guideCount(app))
  await app.tab('Medications')
  await app.openCard('medication', 'Capecitabine')
  await addToCalendar(app)
  await app.tap('Back')

  await deleteAll(app)

  await seeEmptyTabs(app)
  expect([await app.events(), await storedPhotos(app)]).toEqual([[], []])
  await app.open({ sample: 'treatment', offline: 1 })
  await seeEmptyTabs(app)
  await app.tab('Guides')
  await reader.open('Breast cancer')
  await reader.turnTo('Treatment')
})
