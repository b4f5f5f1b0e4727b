import { addSymptom, deleteAll, save } from './support/steps'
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

async function logTemperature(app, value, unit) {
  await app.tab('Symptoms')
  await app.tap('Log temperature')
  await app.fill('Temperature', value)
  await app.choose(unit)
  await app.tap('Save')
}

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

  await app.setClock('2027-03-10T15:10:00+01:00')
  await expect(page.getByRole('radio', { checked: true })).toHaveCount(0)
})

test('dialling the team takes two taps from any tab, offline', async ({ app, page }) => {
  await app.launch({ sample: 'treatment', at, offline: 1 })
  for (const tab of ['Guides', 'Questions', 'Medications', 'Symptoms', 'Doctors']) {
    await app.tab(tab)
    const before = await taps(page)
    await app.tap('Call my team')
    await app.tap('Call After-hours number')
    expect((await taps(page)) - before).toBe(2)
    await app.tap('Back')
  }
  expect(await app.opened()).toEqual(Array(5).fill('tel:02079460111'))

  await app.tap('Call my team')
  for (const fact of [
    'Colon cancer, stage III',
    'S-204 518',
    'Penicillin',
    '2 Mar 2027 (Oxaliplatin',
    'Ondansetron: 0 doses in the last 24 hours',
  ]) {
    await app.see(fact)
  }
})

test('a temperature at the threshold leads to the call card, and a lower one is never called fine', async ({
  app,
  page,
}) => {
  await app.launch({ at })
  await app.tab('Doctors')
  await app.tap('Add doctor')
  await app.fill('Name', 'Dr Reyes')
  await app.fill('Phone', '555 0100')
  await save(app)

  for (const [value, unit, words] of [
    ['38,3', '°C', '38.3 °C is at or above the CDC’s threshold for calling, 38.0 °C'],
    ['100.4', '°F', '100.4 °F is at or above the CDC’s threshold for calling, 100.4 °F'],
  ]) {
    await logTemperature(app, value, unit)
    await app.see(words)
    await app.see('Centers for Disease Control and Prevention')
    await expect(app.button('Call Dr Reyes')).toBeVisible()
    await app.tap('Back')
  }

  await logTemperature(app, '37.6', '°C')
  await expect(app.button('Check in')).toBeVisible()
  await expect(page.locator('body')).not.toContainText(/\b(fine|normal)\b/i)

  await app.tap('Call my team')
  await app.tap('Add my team’s numbers')
  await app.fill('Fever threshold', '100.4')
  await app.tap('Save')
  await app.seeError('between 37.0 °C and 39.5 °C')
  await app.fill('Fever threshold', '37.5')
  await app.fill('My team’s instructions', 'Ring the <b>ward</b> first')
  await save(app)
  await app.tap('Back')
  await logTemperature(app, '37.6', '°C')
  await app.see('37.6 °C is at or above your team’s threshold for calling, 37.5 °C')
  await app.see('Ring the <b>ward</b> first')

  await app.tap('Back')
  await app.tap(/^Temperature/)
  await expect(app.card('entry')).toContainText(['38.0 °C (entered as 100.4 °F)', '38.3 °C'])
  await app.tap('Back')
  await deleteAll(app)
  const keys = await page.evaluate(() => window.fernway.storage.listKeys())
  expect(keys.filter(key => !/^(guides\/|guideIndex)/.test(key))).toEqual(['settings'])
})

test('an implausible temperature asks about the unit, and a fever reaches the card even when it cannot be saved', async ({
  app,
}) => {
  await app.launch({ at, storage: 'full' })
  await logTemperature(app, '101', '°C')
  await app.seeError('Did you mean °F?')

  await app.choose('°F')
  await app.tap('Save')
  await app.see('What a nurse will ask')
  await app.seeError('Not saved')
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

test('a symptom can be merged into another, or left out of the check-in', async ({ app }) => {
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
  await app.tab('Questions')
  await expect(app.card('question')).toContainText('Fatigue')
})

test('the medication layer marks starts, stops, dose changes and cycles', async ({ app, page }) => {
  await app.launch({ sample: 'treatment', at })
  await app.tab('Symptoms')
  await app.openCard('symptom', 'Nausea')
  await app.choose('90 days')
  await expect(page.getByTestId('chart-mark')).toHaveCount(0)

  await app.role('switch', 'Show medication changes').click()

  await expect(page.getByTestId('chart-mark')).toHaveCount(4)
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
