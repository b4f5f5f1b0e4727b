import { addSymptom, save } from '../support/steps'
import { expect, test } from '../support/test'

const at = '2027-03-10T15:00:00+01:00'

async function begin(app, measure, value) {
  await app.tap(`Log ${measure.toLowerCase()}`)
  await app.page.getByRole('textbox').first().fill(value)
}

async function launch(app, options) {
  await app.launch(options)
  await app.tab('Symptoms')
}

test.describe('a traveller', () => {
  test.use({ timezoneId: '' })

  test('a symptom logged in Auckland keeps its day and time in London', async ({ app, page }) => {
    const session = await page.context().newCDPSession(page)
    await session.send('Emulation.setTimezoneOverride', { timezoneId: 'Pacific/Auckland' })
    await app.launch({ at: '2027-05-27T08:00:00+12:00' })
    await addSymptom(app, 'Pain')

    await session.send('Emulation.setTimezoneOverride', { timezoneId: 'Europe/London' })
    await app.setClock('2027-05-29T12:00:00+01:00')
    await app.restart()
    await app.tab('Symptoms')
    await expect(app.card('symptom')).toContainText('27 May 2027 at 08:00 (UTC+12)')

    await app.openCard('symptom', 'Pain')
    await expect(app.role('heading', /27 May 2027/)).toBeVisible()
    await app.card('picked-entry').click()
    await app.pickDate('Time', '07:30')
    await save(app)
    expect(await app.stored('symptomEntries')).toMatchObject([{ recordedAt: '2027-05-26T19:30:00.000Z', offset: 720 }])
  })
})

test('what a clock set ahead logged stays correctable, is never the latest, and is not overwritten', async ({
  app,
}) => {
  await launch(app, { at: '2028-03-10T15:00:00+01:00' })
  await begin(app, 'Temperature', '36.6')
  await save(app)
  await app.tap('Check in')
  await app.tap('Pain')
  await app.choose('Pain 2 out of 10')
  await app.see('Logged 2')

  await app.setClock(at)
  await app.choose('Pain 8 out of 10')
  await app.see('Logged 8')
  expect(await app.stored('symptomEntries')).toMatchObject([{ severity: 8 }, { severity: 2 }])
  await app.tap('Done')

  await begin(app, 'Temperature', '39.2')
  await save(app)
  await app.see('39.2 °C is at or above')
  await expect(app.text('36.6')).toBeHidden()
  await app.tap('Back')
  await expect(app.card('measure')).toContainText('39.2 °C')

  await app.openCard('measure', 'Temperature')
  await expect(app.role('group', 'Latest: 39.2 °C')).toBeVisible()
  await app.see('Dated in the future')
  await app.openCard('entry', '10 Mar 2028')
  await app.pickDate('Date', '2027-03-09')
  await save(app)
  await expect(app.card('chart-point')).toHaveCount(2)
})

test('a time that was never touched is the moment of saving', async ({ app }) => {
  await launch(app, { at })
  await begin(app, 'Temperature', '103F')
  await app.setClock('2027-03-11T19:00:00+01:00')
  await save(app)
  await app.see('103.0 °F is at or above')
  await expect(app.text('Temperature saved')).toBeHidden()
  expect(await app.stored('measurements')).toMatchObject([{ recordedAt: expect.stringMatching(/^2027-03-11T18:00/) }])
})

test.describe('in New York', () => {
  test.use({ timezoneId: 'America/New_York' })

  test('a time picked in the hour that came twice is asked about', async ({ app }) => {
    await launch(app, { at: '2027-11-07T01:40:00-05:00' })
    await begin(app, 'Temperature', '37')
    await app.pickDate('Time', '01:15')
    await app.confirm('After the clocks went back')
    await save(app)
    expect(await app.stored('measurements')).toMatchObject([{ recordedAt: '2027-11-07T06:15:00.000Z', offset: -300 }])
  })
})

test('a measurement is understood in any script and with its unit, or is questioned', async ({ app }) => {
  await launch(app, { at })
  for (const [measure, typed, shown] of [
    ['Temperature', '٣٧٫٥', '37.5 °C'],
    ['Temperature', '37°', '37.0 °C'],
    ['Temperature', '98.6F', '98.6 °F'],
    ['Weight', '12st 10lb', '12 st 10 lb'],
  ]) {
    await begin(app, measure, typed)
    await save(app)
    await expect(app.card('measure', measure)).toContainText(shown)
  }

  await begin(app, 'Weight', '80,500')
  await app.choose('kg')
  await expect(app.button('80500')).toBeVisible()
  await app.tap('80.5')
  await save(app)
  await expect(app.card('measure', 'Weight')).toContainText('80.5 kg')
})

test('a weight’s jump is questioned, and the next correct one is not', async ({ app }) => {
  await launch(app, { at })
  await begin(app, 'Weight', '80.7')
  await save(app)
  await app.setClock('2027-03-11T08:00:00+01:00')
  await begin(app, 'Weight', '12.10')
  await app.tap('Save')
  await app.see('That is far from your last weight, 80.7 kg')
  await expect(app.button(/^Save as 12\sst 10\slb/)).toBeVisible()
  await app.confirm('Save as 12.1 kg')

  await begin(app, 'Weight', '80.6')
  await save(app)
  expect((await app.stored('measurements')).map(({ value }) => value)).toEqual([80.7, 12.1, 80.6])
})

test('after three answers in Check in, a tap on Done keeps them all', async ({ app, page }) => {
  await launch(app, { sample: 'one-week', at })
  await app.tap('Check in')
  const done = await app.button('Done').boundingBox()
  for (const name of ['Fatigue', 'Nausea', 'Neuropathy']) {
    await app.choose(`${name} 3 out of 10`)
    await app.see(`${name} 3 out of 10 saved`)
  }
  await page.mouse.click(done.x + done.width / 2, done.y + done.height / 2)
  await expect(app.button('Check in')).toBeVisible()
  expect((await app.stored('symptomEntries')).filter(({ recordedAt }) => recordedAt > '2027-03-10')).toHaveLength(3)
})
