import { addSymptom, save } from './support/steps'
import { expect, test } from './support/test'

const at = '2027-03-10T15:00:00+01:00'
const taps = page => page.evaluate(() => window.taps)
const loggedToday = async app =>
  (await app.stored('symptomEntries'))
    .filter(({ recordedAt }) => recordedAt > '2027-03-10')
    .map(({ severity }) => severity)
    .sort()

test.beforeEach(({ page }) =>
  page.addInitScript("window.taps = 0; addEventListener('pointerdown', () => window.taps++, true)"),
)

test('one symptom takes three taps from launch, and four take six', async ({ app, page }) => {
  await app.launch({ sample: 'treatment', at })
  await app.tab('Symptoms')
  await app.tap('Check in')
  await expect(page.getByRole('radio', { checked: false })).toHaveCount(44)

  await app.choose('Fatigue 6 out of 10')
  await expect.poll(() => loggedToday(app)).toEqual([6])
  expect(await taps(page)).toBe(3)

  for (const answer of ['Nausea 0', 'Neuropathy 3', 'Sore hands or feet 2']) {
    await app.choose(`${answer} out of 10`)
  }
  await expect.poll(() => loggedToday(app)).toEqual([0, 2, 3, 6])
  expect(await taps(page)).toBe(6)

  await app.choose('Fatigue 7 out of 10')
  await expect.poll(() => loggedToday(app)).toEqual([0, 2, 3, 7])
  await app.tap('Undo')
  await expect.poll(() => loggedToday(app)).toEqual([0, 2, 3, 6])

  await app.setClock('2027-03-10T16:10:00+01:00')
  await expect(page.getByRole('radio', { checked: true })).toHaveCount(0)
})

test('Check in is reached from the empty tab, shows today’s entries, and corrects one when reopened', async ({
  app,
}) => {
  await app.launch({ at })
  await app.tab('Symptoms')
  await app.tap('Check in')
  await app.tap('Pain')
  await app.choose('Pain 2 out of 10')
  await app.tap('Done')

  await app.tap('Check in')
  await expect(app.role('radio', 'Pain 2 out of 10')).toBeChecked()
  await app.choose('Pain 9 out of 10')
  await app.see('Pain 9 out of 10 saved in place of 2')
  expect(await loggedToday(app)).toEqual([9])
  await app.tap('Done')

  await addSymptom(app, 'Nausea', { severity: 4 })
  await app.setClock('2027-03-10T15:30:00+01:00')
  await app.tap('Check in')
  await expect(app.card('logged-today')).toContainText(['Logged 9 at 15:0', 'Logged 4 at 15:0'])
  await app.choose('Nausea 6 out of 10')
  await app.confirm('Correct it to 6')
  await app.choose('Pain 7 out of 10')
  await app.confirm('Keep both')
  await expect.poll(() => loggedToday(app)).toEqual([6, 7, 9])

  await app.card('logged-today').last().click()
  await expect(app.field('Name')).toHaveValue('Nausea')
})

test('a fever or chills comes with an offer to log a temperature or call', async ({ app }) => {
  await app.launch({ at })
  await app.tab('Symptoms')
  await app.tap('Add symptom')
  await app.fill('Name', 'fever')
  await app.tap('Save')
  await app.confirm('Log temperature')
  await app.fill('Temperature', '37.4')
  await save(app)
  await expect(app.card('measure')).toContainText('37.4 °C')

  await app.tap('Check in')
  await app.tap('Add a symptom')
  await app.tap('Chills')
  await app.confirm('Call my team')
  await expect(app.role('heading', 'Call my team')).toBeVisible()
})

test('fixing a typo in a symptom’s only entry leaves no empty symptom', async ({ app }) => {
  await app.launch({ at })
  await addSymptom(app, 'Nausae')
  await app.openCard('symptom', 'Nausae')
  await app.card('picked-entry').click()
  await app.fill('Name', 'Nausea')
  await save(app)
  await expect(app.card('symptom')).toHaveText([/^Nausea5 out of 10/])
})

test('a chart opens on a range that has entries, and remembers its unit', async ({ app }) => {
  await app.launch({ at })
  await app.tab('Symptoms')
  await app.tap('Log weight')
  await app.fill('Weight', '70')
  await app.pickDate('Date', '2027-01-05')
  await save(app)
  await app.openCard('measure', 'Weight')
  await expect(app.role('radio', '90 days')).toBeChecked()
  await app.choose('lb')
  await expect.poll(() => app.stored('chartUnits')).toHaveLength(1)

  await app.restart()
  await app.tab('Symptoms')
  await app.openCard('measure', 'Weight')
  await expect(app.card('picked-entry')).toContainText('154.3 lb (entered as 70 kg)')
  await app.choose('7 days')
  await app.see('No entries in this range')
})

test('the slider follows keys, and a name can be picked without spelling it', async ({ app }) => {
  await app.launch({ at })
  await app.tab('Symptoms')
  await app.tap('Add symptom')
  await app.fill('Name', 'numb')
  await app.tap('Neuropathy')
  await app.role('slider', 'Severity').press('ArrowRight')
  await save(app)
  await expect(app.card('symptom')).toHaveText([/^Neuropathy6 out of 10Today at 15:0/])
})

test('a symptom can be merged into another, or left out of the check-in until its next entry', async ({ app }) => {
  await app.launch({ at })
  await addSymptom(app, 'Fatigue', { severity: 7, day: '2027-03-08' })
  await app.tap('Add symptom')
  await app.fill('Name', 'Worn out')
  await app.tap('Ask a question')
  await app.fill('Question', 'Is this usual?')
  await app.tap('Save')
  await expect(app.field('Notes')).toBeVisible()
  await app.tap('Back')

  await app.openCard('symptom', 'Worn out')
  await app.tap('Edit symptom')
  await app.tap('Rename')
  await app.fill('Name', 'FATIGUE')
  await app.tap('Save')
  await app.confirm('Merge')
  await expect(app.role('img', 'Fatigue chart. Latest 5 · Worst 7 · Entries 2.')).toBeVisible()
  await app.tap('Previous entry')
  await expect(app.card('picked-entry')).toContainText('7 out of 10')

  await app.tap('Edit symptom')
  await app.tap('Leave out of check-in')
  await app.tap('Back')
  await expect(app.role('heading', 'Past symptoms')).toBeVisible()
  await app.tap('Check in')
  await expect(app.page.getByRole('radio')).toHaveCount(0)
  await app.tap('Back')
  await addSymptom(app, 'Fatigue')
  await expect(app.role('heading', 'Past symptoms')).toBeHidden()
  await app.tab('Questions')
  await expect(app.card('question')).toContainText('Fatigue')
})

test('the medication layer shows starts, stops, dose changes and cycles', async ({ app, page }) => {
  await app.launch({ sample: 'treatment', at })
  await app.tab('Symptoms')
  await app.openCard('symptom', 'Nausea')
  await app.choose('90 days')
  await expect(page.getByTestId('chart-event')).toHaveCount(0)

  await app.role('switch', 'Show medication changes').click()

  await expect(page.getByTestId('chart-event')).toHaveCount(5)
  for (const words of [
    'Ramipril: started',
    'Enoxaparin: stopped',
    'dose changed to 1500 mg',
    'cycle 2 began',
    'do not show what caused',
  ]) {
    await app.see(words)
  }
})

test('over five years the medication lines are thinned, and the axis names its years', async ({ app, page }) => {
  await app.launch({ sample: 'five-years', at })
  await app.tab('Symptoms')
  await app.openCard('symptom', 'Fatigue')
  await app.choose('All')
  await expect(app.role('img', /^Fatigue chart/)).toContainText(/Mar 2022.*10 Mar 2027/)
  await app.role('switch', 'Show medication changes').click()
  await app.see('Days that lie close together share one line')
  await expect(page.getByTestId('chart-event').nth(3)).toBeAttached()

  const places = await page.getByTestId('chart-event').evaluateAll(lines => lines.map(line => line.x1.baseVal.value))
  expect(places.length).toBeGreaterThan(3)
  expect(Math.min(...places.slice(1).map((x, index) => Math.abs(x - places[index])))).toBeGreaterThan(20)
})
