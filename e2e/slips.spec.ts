import './slips/entries'
import { App } from './support/app'
import { withOfferAnswered } from './support/reminders'
import { addToCalendar, beginMedication, openMedication, save } from './support/steps'
import { tapEverythingTwice } from './support/taps'
import { expect, test } from './support/test'
import { SAMPLE_DAY, TOUR } from './support/tour'

const SAMPLE = { sample: 'treatment', at: SAMPLE_DAY }

const secondTapIsOver = page => expect(page.locator('#between-taps')).toHaveCount(0)

/** All that the user's taps stored, without the ids and times that differ from run to run. */
async function outcomeOf({ page }) {
  await secondTapIsOver(page)
  const texts = await page.evaluate(async () => {
    const { storage, calendar } = window.fernway.shelves
    const keys = (await storage.keys()).filter(
      key => !/^(guide(?!Pins)|passage|intent|backupState|settings)/i.test(key),
    )
    const pages = await Promise.all(keys.map(key => storage.get(key)))
    const records = pages.flatMap(text => JSON.parse(text ?? '{}').records ?? []).map(record => JSON.stringify(record))
    return [...records, `${(await calendar.keys()).length} events`]
  })
  return texts.map(text => text.replace(/\d{4}-\d\d-\d\dT[\d:.]+Z|[\w-]{21,}/g, '…')).sort()
}

for (const [leg, walk] of Object.entries(TOUR)) {
  test(`done with double taps, the ${leg} tour stores the same records`, async ({ app, browser, baseURL }) => {
    test.slow()
    const trembling = await App.watch(await (await browser.newContext()).newPage(), baseURL)
    await withOfferAnswered(trembling)
    await trembling.page.addInitScript(tapEverythingTwice)
    for (const each of [app, trembling]) {
      await each.launch(SAMPLE)
      await walk(each, () => secondTapIsOver(each.page))
    }

    await expect(async () => expect(await outcomeOf(trembling)).toEqual(await outcomeOf(app))).toPass({
      timeout: 10_000,
    })
    expect([await trembling.page.evaluate(() => window.secondTaps > 0), trembling.faults]).toEqual([true, []])
    await trembling.page.context().close()
  })
}

test.describe('with every tap doubled', () => {
  test.beforeEach(({ page }) => page.addInitScript(tapEverythingTwice))

  test('saving a medication leaves its reminders in the calendar, and the offer waits', async ({ app, page }) => {
    await app.launch(SAMPLE)
    await openMedication(app, 'Capecitabine')
    await addToCalendar(app)
    const events = await app.events()
    await app.tap('Edit')
    await app.pickDate('Stop date', '2027-05-01')
    await app.tap('Save')
    await secondTapIsOver(page)

    await expect(app.button('Update calendar', page.getByRole('dialog'))).toBeVisible()
    expect(await app.events()).toEqual(events)
  })

  test('a follow-up’s tick marks only that one', async ({ app, page }) => {
    await app.launch(SAMPLE)
    await app.tab('Doctors')
    await app.tap(/^My care plan/)
    await app.card('follow-up').first().getByRole('button', { name: /^Mark/ }).click()
    await secondTapIsOver(page)

    await app.see('Undo')
    expect((await app.stored('followUps')).filter(({ lastDone }) => lastDone === '2027-03-10')).toHaveLength(1)
  })

  test('a chip in Check in logs no severity, Save opens no chart, and a star pins once', async ({ app, page }) => {
    await app.launch(SAMPLE)
    await app.fill('Search guides', 'colon')
    await page
      .getByRole('button', { name: /^Colon/ })
      .first()
      .click()
    await app.tap('Pin to My guides')
    await app.tap('Back')
    expect(await app.stored('guidePins')).toHaveLength(1)

    const before = await app.stored('symptomEntries')
    await app.tab('Symptoms')
    await app.tap('Check in')
    await app.tap('Add a symptom')
    await app.tap('Pain')
    await app.tap('Done')
    expect(await app.stored('symptomEntries')).toEqual(before)

    await app.tap('Add symptom')
    await app.tap('Fatigue')
    await save(app)
    await secondTapIsOver(page)
    await expect(app.role('tab', 'Symptoms')).toBeVisible()
    expect(await app.stored('symptomEntries')).toHaveLength(before.length + 1)
  })
})

test('a stepper, and quick taps in different places, all count', async ({ app, page }) => {
  await app.launch(SAMPLE)
  await app.tab('Symptoms')
  await app.tap('Add symptom')
  await app.button('Raise severity').click({ clickCount: 3 })
  await app.see('8 out of 10')

  await app.tap('Back')
  await app.confirm('Discard')
  await beginMedication(app, 'Tablet')
  await app.pick('How often?', 'On certain weekdays')
  await app.role('checkbox', 'Monday').click()
  for (const weekday of ['Tuesday', 'Wednesday']) {
    const { x, y, width, height } = await app.role('checkbox', weekday).boundingBox()
    await page.mouse.click(x + width / 2, y + height / 2)
  }
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(3)
})

test('after three answers in Check in, the notice covers nothing and Done keeps them all', async ({ app, page }) => {
  await app.launch(SAMPLE)
  const before = await app.stored('symptomEntries')
  await app.tab('Symptoms')
  await app.tap('Check in')
  const done = await app.button('Done').boundingBox()
  for (const name of ['Fatigue', 'Nausea', 'Neuropathy']) {
    await app.choose(`${name} 4 out of 10`)
    await app.see(`${name} 4 out of 10 saved`)
  }

  const { x, y } = await app.button('Undo').boundingBox()
  const under = await page.evaluate(
    spot =>
      document
        .elementsFromPoint(...spot)
        .filter(({ role }) => role)
        .map(({ ariaLabel }) => ariaLabel),
    [x + 10, y + 10],
  )
  expect(under).toEqual(['Undo'])
  await page.mouse.click(done.x + done.width / 2, done.y + done.height / 2)
  await expect(app.role('tab', 'Symptoms')).toBeVisible()
  expect(await app.stored('symptomEntries')).toHaveLength(before.length + 3)
})

test('a dose is read as typed: its unit, a fraction, a combination, and either reading of 3.125', async ({ app }) => {
  await app.launch({ at: SAMPLE_DAY })
  await beginMedication(app, 'Carvedilol')
  for (const [typed, read] of Object.entries({
    '400 mcg': '400 mcg',
    '½ tablet': '0.5 tablet',
    '5/325': '5/325 mg',
    '٢٫٥': '2.5 mg',
  })) {
    await app.fill('Dose', typed)
    await app.see(`${read} once a day`)
  }

  await app.fill('Dose', '3.125')
  await app.tap('Save')
  await app.seeError('Do you mean 3125 or 3.125?')
  await expect(app.button('3125')).toBeVisible()
  await app.tap('3.125')
  await save(app)
  await app.openCard('medication', '3.125 mg once a day')
  await app.tap('Edit')
  await expect(app.field('Dose')).toHaveValue('3.125')
  await save(app)
})

test('a right-to-left name leaves the dose beside it in order', async ({ app }) => {
  await app.launch({ at: SAMPLE_DAY })
  await beginMedication(app, 'אומגה 3', '1000')
  await app.pick('How often?', 'As needed')
  await app.tap('Add to calendar')
  await app.role('switch', 'Include details').click()

  const lefts = await app.text(/אומגה.*1000 mg/).evaluate(({ firstChild }) =>
    ['אומגה 3', '1000', 'mg'].map(part => {
      const range = new Range()
      range.setStart(firstChild, firstChild.data.indexOf(part))
      range.setEnd(firstChild, firstChild.data.indexOf(part) + part.length)
      return range.getBoundingClientRect().left
    }),
  )
  expect(lefts).toEqual(lefts.toSorted((one, other) => one - other))
})

test('only a number and its extension are dialled, and the remark stays in view', async ({ app }) => {
  await app.launch()
  await app.tab('Doctors')
  for (const phone of ['020 7946 0110 (9-5)', '020 7946 0111 (ext. 11), bleep 123']) {
    await app.tap('Add doctor')
    await app.fill('Name', 'Day unit')
    await app.fill('Phone', phone)
    await save(app)
    await app.see(phone)
    await app.tap(`Call Day unit, ${phone}`)
  }
  expect(await app.opened()).toEqual(['tel:02079460110', 'tel:02079460111,11'])
})

test('a failed save blames full storage only when it is full', async ({ app, page }) => {
  await app.launch()
  await beginMedication(app, 'Tablet')
  await app.turn({ storage: 'failing' })
  await app.tap('Save')
  await app.seeError('Not saved')
  await expect(page.getByRole('alert')).not.toContainText(/full|space/)

  await app.turn({ storage: 'full' })
  await app.tap('Save')
  await app.seeError('full')
})
