import { readFile } from 'node:fs/promises'
import Papa from 'papaparse'
import { photoFile, save, storedPhotos, takePhoto } from './support/steps'
import { expect, test } from './support/test'

const at = '2027-03-10T15:00:00+01:00'

async function openResults(app) {
  await app.launch({ at, sample: 'treatment' })
  await app.tab('Symptoms')
  await app.choose('Results')
}

async function beginFirstReport(app) {
  await app.launch({ at })
  await app.tab('Symptoms')
  await app.tap('Add results')
}

async function follow(app, name, unit?) {
  await app.tap(name)
  if (unit) {
    await app.button('Unit', app.card('result-field', name)).click()
    await app.choose(unit)
  }
}

async function fillReport(app, day, values) {
  await app.pickDate('Date of the test', day)
  for (const [name, value] of Object.entries(values)) {
    await app.fill(name, value)
  }
}

const rowOf = (page, hasText) => page.getByRole('row').filter({ hasText }).getByRole('cell')

test('five results take four taps from launch, and nothing is called normal, high or low', async ({ app, page }) => {
  await page.addInitScript("window.taps = 0; addEventListener('pointerdown', () => window.taps++, true)")
  await openResults(app)
  await app.tap('Add results')
  await expect(app.field('Neutrophils (ANC)')).toBeFocused()
  await page.keyboard.type('0.0\n3.2 L\n96\n9,4\n14.2\n')
  await save(app)
  expect(await page.evaluate(() => window.taps)).toBe(4)
  await expect(app.card('test')).toContainText(['0.0 × 10^9/L', '3.2 × 10^9/L', '96 ×', '9.4 g/dL', '14.2 ng/mL'])

  await app.tap('Table')
  await expect(page.getByRole('columnheader')).toHaveText(['Test', '1 Mar', '8 Mar', '10 Mar'])
  await expect(rowOf(page, 'CEA')).toHaveText(['6.1', '–', '14.2'])
  await app.tap('Earlier reports')
  await expect(rowOf(page, 'Platelets')).toHaveText(['201', '236', '142'])

  await app.tap(/^Neutrophils/)
  await app.see('Your report’s range: 2.0 to 7.5')
  await expect(app.card('chart-range')).toHaveCount(1)
  await app.choose('cells/µL')
  await app.see('Your report’s range: 2000 to 7500 cells/µL')
  await app.see('1800 cells/µL (entered as 1.8 × 10^9/L)')
  expect(await page.locator('body').innerText()).not.toMatch(/\b((ab)?normal|high|low)\b/i)
})

test('bounds, words and tiny numbers are kept as entered, and doubts are asked', async ({ app, page }) => {
  await beginFirstReport(app)
  await follow(app, 'PSA', 'ng/mL')
  await follow(app, 'BCR-ABL1')
  await follow(app, 'Neutrophils (ANC)', '/mm3')
  await follow(app, 'Hemoglobin')
  await fillReport(app, '2026-12-01', {
    PSA: '<0.006',
    'BCR-ABL1': '39.8',
    'Neutrophils (ANC)': '1.500',
    Hemoglobin: '12.9',
  })
  await app.tap('Save')
  await app.seeError('Do you mean 1500 or 1.5?')
  await app.seeError('Choose the unit that your report shows.')
  await app.tap('1500')
  await app.fill('Hemoglobin', '12.9 g/dL')
  await save(app)

  await app.tap('Add results')
  await fillReport(app, '2027-02-01', { PSA: '<0.014', 'BCR-ABL1': '0.0032', Hemoglobin: '148' })
  await app.tap('Save')
  await expect(app.button('Save as 148 g/dL')).toBeVisible()
  await app.confirm('Save as 148 g/L')
  await app.tap('Add results')
  await app.fill('BCR-ABL1', 'not detected')
  await save(app)

  await app.tap('Table')
  await expect(page.getByRole('columnheader')).toHaveText(['Test', '1 Dec 2026', '1 Feb', '10 Mar'])
  await expect(rowOf(page, 'PSA')).toHaveText(['< 0.006', '< 0.014', '–'])
  await expect(rowOf(page, 'BCR-ABL1')).toHaveText(['39.8', '0.0032', 'not detected'])
  await expect(rowOf(page, 'Neutrophils')).toHaveText(['1500', '–', '–'])
  await expect(rowOf(page, 'Hemoglobin')).toHaveText(['12.9g/dL', '148', '–'])

  await app.tap(/^PSA/)
  await expect(app.card('chart-symbol')).toHaveCount(2)
  const [first, second] = await Promise.all((await app.card('chart-symbol').all()).map(each => each.boundingBox()))
  expect([second.y, await app.card('chart-point').count()]).toEqual([first.y, 0])
  await app.tap('Back')
  await app.tap(/^BCR-ABL1/)
  await app.see('Log scale')
  await expect(app.card('chart-point')).toHaveCount(2)
})

test('a test of one’s own has a range, and a report’s photo outlives the app and goes with it', async ({ app }) => {
  await beginFirstReport(app)
  await app.tap('Another test')
  await app.fill('Name', 'Light chains')
  await app.fill('Your report’s range', '.26-1.65')
  await app.tap('Save')
  await app.fill('Light chains', '1.2')
  await app.tap('Photo and notes')
  await takePhoto(app, await photoFile(app))
  await expect(app.card('photo')).toHaveCount(1)

  // As when Android ends the app behind the camera.
  await app.restart()
  await expect(app.field('Light chains')).toHaveValue('1.2')
  await app.tap('Photo and notes')
  await takePhoto(app, await photoFile(app))
  await save(app)
  await expect.poll(() => storedPhotos(app)).toMatchObject([{ type: 'image/jpeg', size: '1600×1200' }])

  await app.choose('Results')
  await app.openCard('test', 'Light chains')
  await app.see('Your report’s range: 0.26 to 1.65')
  await app.card('picked-entry').click()
  await expect(app.card('photo')).toHaveCount(1)
  await app.tap('Delete')
  await app.confirm('Delete')
  await app.see('No entries in this range')
  expect([await storedPhotos(app), await app.stored('labResults')]).toEqual([[], []])

  await app.tap('Edit')
  await app.tap('Delete')
  await app.confirm('Delete')
  await app.see('Keep your test results together')
})

test('blood pressure, pulse, oxygen and glucose are logged and charted like a temperature', async ({ app }) => {
  await app.launch({ at })
  await app.tab('Symptoms')
  for (const [name, fields] of [
    ['Blood pressure', { 'Upper number': '128', 'Lower number': '82' }],
    ['Pulse', { Pulse: '72' }],
    ['Oxygen', { Oxygen: '94' }],
    ['Glucose', { Glucose: '6,1' }],
    ['Glucose', { Glucose: '110 mg/dL' }],
  ]) {
    await app.tap('Log more')
    await app.confirm(name)
    for (const [label, value] of Object.entries(fields)) {
      await app.fill(label, value)
    }
    await save(app)
  }
  await expect(app.card('measure')).toContainText(['128/82 mmHg', '72 bpm', '94 %', '110 mg/dL'])

  await app.openCard('measure', 'Glucose')
  await app.see('1 entry is in a unit that Fernway does not convert')
  await expect(app.card('chart-point')).toHaveCount(1)
  await app.choose('mmol/L')
  await expect(app.card('picked-entry')).toContainText('6.1 mmol/L')
})

test('one tap adds one, with Undo, and a day with no taps is not known to be zero', async ({ app }) => {
  await app.launch({ at })
  await app.tab('Symptoms')
  await app.tap('Log more')
  await app.tap('Start a count')
  await app.tap('Bowel movements')
  await save(app)
  const card = app.card('count')
  for (const total of [1, 2, 3]) {
    await app.tap('Add one to Bowel movements')
    await expect(card).toContainText(`${total} today`)
  }
  await app.tap('Undo')
  await expect(card).toContainText('2 today')

  await app.setClock('2027-03-13T18:00:00+01:00')
  await expect(card).toContainText('Not logged todayLast one logged 3 days ago')
  await app.openCard('count', 'Bowel movements')
  await app.tap('None so far today')
  await expect(app.card('count-today')).toContainText('None todayLast one logged 3 days ago')
  await expect(app.role('img', 'Bowel movements chart. Most in a day 2 · Days logged 2.')).toBeVisible()

  await app.tap('Add entry')
  await app.fill('How many', '4')
  await app.pickDate('Date', '2027-03-12')
  await save(app)
  await app.tap('Previous entry')
  await expect(app.card('picked-entry')).toHaveText('4 times12 Mar 2027')
})

test('a result, a count and a symptom are drawn by cycle', async ({ app }) => {
  await openResults(app)
  await app.openCard('test', 'Hemoglobin')
  await app.choose('By cycle')
  await expect(app.card('cycle')).toHaveText([
    'Cycle 3 (21 days)Day 7: 11.4 g/dL',
    'Cycle 2 (21 days)Day 10: 11.6 g/dL · Day 21: 11.8 g/dL',
    'Cycle 1 (21 days)Day 10: 12.4 g/dL · Day 21: 12.1 g/dL',
  ])
  await app.tap('Back')
  await app.choose('Day to day')

  for (const [kind, name, words] of [
    ['count', 'Bowel movements', 'Highest 4, on days 10 and 11. 19 days logged.'],
    ['symptom', 'Fatigue', '21 days logged.'],
  ]) {
    await app.openCard(kind, name)
    await app.choose('By cycle')
    await expect(app.card('cycle', 'Cycle 2')).toContainText(words)
    await expect(app.card('earlier-cycle')).toHaveCount(2)
    await app.tap('Back')
  }
})

test('Export as spreadsheets gives six files after the notice, and they read back equal', async ({ app, page }) => {
  const downloads = []
  page.on('download', download => downloads.push(download))
  await app.launch({ sample: 'treatment', at })
  await app.tap('Settings')
  await app.tap('Export as spreadsheets')
  await expect(page.getByRole('dialog')).toBeVisible()
  expect(downloads).toEqual([])
  await app.confirm('Export')
  await expect.poll(() => downloads.length).toBe(6)

  const file = downloads.find(download => download.suggestedFilename() === 'results.csv')
  const text = await readFile(await file.path(), 'utf8')
  const rows = Papa.parse(text, { header: true }).data.map(row => [row.Date, row.Value, row.Unit].join())
  const stored = (await app.stored('labResults')).map(({ day, digits, unit }) => [day, digits, unit].join())
  expect([text[0], rows.length, rows.sort()]).toEqual(['\ufeff', 27, stored.sort()])
})
