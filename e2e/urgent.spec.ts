import {
  carboplatinAndPaclitaxel,
  DAILY,
  doxorubicinAndRadiation,
  drug,
  prescribed,
} from '../test/support/treatmentRecords'
import { expectToHold, print } from './support/printout'
import { addSymptom, save } from './support/steps'
import { store } from './support/storedRecords'
import { expect, test } from './support/test'

const at = '2027-03-10T15:00:00+01:00'
const MARKED = { cancerTreatment: true }

const fact = (app, label) => app.card('key-fact', label)
const warning = app => app.page.getByRole('alert').filter({ hasText: 'threshold for calling', visible: true })
const temperature = (value, recordedAt) => ({ id: `t${value}`, measure: 'temperature', value, unit: '°F', recordedAt })

async function logTemperature(app, value, unit = '°F') {
  await app.tap('Log temperature')
  await app.fill('Temperature', value)
  await app.choose(unit)
  await save(app)
}

test('numbers come first, then the few large lines, from any tab and offline', async ({ app }) => {
  await app.launch({ sample: 'treatment', at, offline: 1 })
  for (const tab of ['Guides', 'Questions', 'Medications', 'Symptoms', 'Doctors']) {
    await app.tab(tab)
    await app.tap('Call my team')
    await app.tap('Call After-hours number')
    await app.tap('Back')
  }
  expect(await app.opened()).toEqual(Array(5).fill('tel:02079460111'))

  await app.tap('Call my team')
  await expect(fact(app)).toContainText([
    /Sample patient.*Colon cancer, stage III.*14 Jun 1961.*S-204 518/,
    'Penicillin',
    /Last cancer treatmentCapecitabineTaken 10 Mar 2027 · TodayOxaliplatinGiven 2 Mar 2027 · 8 days ago$/,
    '°C',
  ])
  await expect(fact(app, 'Latest temperature')).toBeInViewport({ ratio: 1 })
  await app.page.setViewportSize({ width: 390, height: 2000 })
  await expect(app.card('report-row', 'Ondansetron')).toContainText(/in the last 24 hours.*Last taken/s)
})

test('the last treatment is the weekly drug of 9 March, and future drugs and records stay apart', async ({ app }) => {
  const records = carboplatinAndPaclitaxel(MARKED)
  const count = (digits, day) => ({ id: day, testId: 'anc', reportId: day, day, digits, unit: '10^9/L' })
  await app.launch({ at })
  await store(app, {
    ...records,
    medications: [
      ...records.medications,
      drug('Letrozole', prescribed(2.5, DAILY), { startDate: '2027-07-01', ...MARKED }),
    ],
    measurements: [temperature(98.6, '2027-03-09T08:00:00.000Z'), temperature(104, '2027-03-10T20:00:00.000Z')],
    labTests: [{ id: 'anc', name: 'ANC', followed: true, createdAt: '2027-01-01T08:00:00.000Z' }],
    labResults: [count('1.9', '2027-02-22'), count('0.8', '2027-03-08'), count('5.5', '2028-03-08')],
  })
  await app.page.setViewportSize({ width: 390, height: 1600 })
  await app.tap('Call my team')

  await expect(fact(app, 'Last cancer treatment')).toContainText(
    /treatmentPaclitaxelTaken 9 Mar 2027 · YesterdayCarboplatinTaken 23 Feb 2027 · 15 days ago$/,
  )
  await expect(fact(app, 'Latest temperature')).toContainText('98.6 °F')
  await expect(warning(app)).toHaveCount(0)
  await expect(app.page.locator('body')).toContainText(
    /Latest blood countMon, 8 Mar 2027ANC: 0.8 ×\s10\^9\/LCurrent medicationsCarboplatin.*Paclitaxel.*Not started yetLetrozole/s,
  )
})

test('doxorubicin and radiation are named, and with nothing marked no drug is dropped', async ({ app }) => {
  await app.launch({ at })
  await store(app, doxorubicinAndRadiation(MARKED))
  await app.tap('Call my team')
  await expect(fact(app, 'Last cancer treatment')).toContainText(
    /treatmentRadiationSession 2 of 4 was booked for 9 Mar 2027 · YesterdayDoxorubicinTaken 4 Mar 2027 · 6 days ago$/,
  )

  await store(app, doxorubicinAndRadiation())
  await app.tap('Call my team')
  await expect(fact(app, 'Last dose of each recent drug')).toContainText(
    /Aprepitant, Dexamethasone and Olanzapine.*DoxorubicinTaken 4 Mar/,
  )
  await expect(fact(app, 'Other treatment')).toContainText('Radiation')
})

test('a fever logged from the foot of the page shows the warning and numbers, then the peak and symptoms', async ({
  app,
  page,
}) => {
  await app.launch({ sample: 'treatment', at })
  await addSymptom(app, 'Diarrhea', { severity: 8 })
  await page.setViewportSize({ width: 390, height: 568 })
  await app.tap('Call my team')
  await app.text('Doctors’ numbers').scrollIntoViewIfNeeded()
  await expect(app.button('Call Day number')).not.toBeInViewport()

  await logTemperature(app, '103.5')
  await expect(warning(app)).toContainText('103.5 °F is at or above the CDC’s threshold for calling, 100.4 °F')
  await expect(warning(app)).toBeInViewport({ ratio: 1 })
  await expect(app.button('Call After-hours number')).toBeInViewport({ ratio: 1 })
  expect(await app.text('Temperature saved').count()).toBe(0)

  await page.setViewportSize({ width: 390, height: 844 })
  await logTemperature(app, '101.1')
  await expect(warning(app)).toContainText(/101.1 °F.*Highest in the last 24 hours: 103.5 °F/s)
  await expect(fact(app, 'Latest temperature')).toContainText(/101.1 °F.*Highest in the last 24 hours: 103.5 °F/)
  await expect(app.card('report-row').first()).toContainText('Diarrhea8 out of 10 · Today')
})

test('38.3 °C reaches a threshold typed as 101 F, and a lower reading is never called fine', async ({ app, page }) => {
  await app.launch({ at })
  await app.tap('Call my team')
  await app.see('Centers for Disease Control and Prevention')
  await app.tap('Add my team’s numbers')
  await app.fill('Fever threshold', '101')
  await app.tap('Save')
  await app.seeError('between 37.0 °C and 39.5 °C')
  await app.fill('Fever threshold', '101 F')
  await expect(app.role('radio', '°F')).toBeChecked()
  await app.fill('My team’s instructions', 'Ring the <b>ward</b> first')
  await save(app)
  await app.see('Ring the <b>ward</b> first')

  await logTemperature(app, '38,2', '°C')
  await expect(fact(app, 'Latest temperature')).toContainText('38.2 °C')
  await expect(warning(app)).toHaveCount(0)
  await expect(page.locator('body')).not.toContainText(/\b(fine|normal)\b/i)

  await logTemperature(app, '38.3', '°C')
  await expect(warning(app)).toContainText(
    '38.3 °C is at or above your team’s threshold for calling, 101.0 °F (38.3 °C)',
  )
})

test('with storage full, a fever still gives the warning and the unsaved reading', async ({ app }) => {
  await app.launch({ at })
  await store(app, { measurements: [temperature(98.6, '2027-03-09T18:00:00.000Z')] })
  await app.tap('Call my team')
  await app.turn({ storage: 'full' })
  await logTemperature(app, '102')

  await expect(warning(app)).toContainText(/102.0 °F is at or above.*could not be saved/)
  await expect(fact(app, 'Latest temperature')).toContainText(/102.0 °F.*Not saved/)
})

test('with only a day number, the doctors’ numbers stay and a night number is asked for', async ({ app }) => {
  await app.launch({ at })
  await app.tab('Doctors')
  await app.tap('Add doctor')
  await app.fill('Name', 'Dr Reyes')
  await app.fill('Phone', '555 0100')
  await save(app)
  await app.tap('Call my team')
  await app.tap('Add my team’s numbers')
  await expect(app.field('Day number')).not.toHaveAttribute('type', 'tel')
  await app.fill('Day number', '020 7946 0110 ext. 12 (9-5, Mon-Fri)')
  await save(app)

  await app.see('020 7946 0110 ext. 12 (9-5, Mon-Fri)')
  await app.tap('Call Day number')
  await app.tap('Call Dr Reyes')
  expect(await app.opened()).toEqual(['tel:02079460110,12', 'tel:5550100'])

  await app.tap('Add a night number')
  await app.fill('After-hours number', '111')
  await save(app)
  await expect(app.button('Add a night number')).toBeHidden()
  await expect(app.button('Call Dr Reyes')).toBeVisible()
})

for (const name of ['Fever', 'Chills']) {
  test(`adding the symptom ${name} offers to log a temperature or call`, async ({ app, page }) => {
    await app.launch({ at })
    await app.tab('Symptoms')
    await app.tap('Add symptom')
    await app.fill('Name', name)
    await app.tap('Save')
    await expect(app.button(/^Log .*temperature/, page.getByRole('dialog'))).toBeVisible()
    await app.confirm('Call my team')
    await app.see('What a nurse will ask')
  })
}

test.describe('in Spanish', () => {
  test.use({ locale: 'es-US' })

  test('the emergency card is typed once, and shown and printed in English', async ({ app }) => {
    const typed = {
      Name: 'Ana Peña',
      Language: 'Español',
      Diagnosis: 'Cáncer de ovario',
      Allergies: 'Látex',
      'Port or other device': 'Puerto derecho',
      'Day number': '555 0101',
      'After-hours number': '555 0102',
      'Contact person': 'Luis, hijo',
      'Contact’s phone': '555 0103',
    }
    app.inSpanish = true
    await app.launch({ at })
    await store(app, carboplatinAndPaclitaxel(MARKED))
    await app.tap('Call my team')
    await app.tap('Emergency card')
    await app.tap('Fill in the card')
    for (const [label, text] of Object.entries(typed)) {
      await app.fill(label, text)
    }
    await app.pickDate('Date of birth', '1958-01-20')
    await save(app)
    await app.see(/^20 ene 1958$/)

    await app.choose('English')
    await expect(fact(app)).toContainText([
      'NameAna Peña',
      'Date of birthJan 20, 1958',
      'AllergiesLátex',
      'PaclitaxelTaken Mar 9, 2027',
    ])
    await app.see(/^After-hours number$/)
    const paper = await print(app, 'Print a wallet card')
    for (const text of [...Object.values(typed), 'Jan 20, 1958', 'Paclitaxel: Taken Mar 9, 2027']) {
      await expect(paper.locator('[lang=en] main')).toContainText(text)
    }
    await expectToHold(paper, 1)

    await app.tap('Back')
    await expect(fact(app)).toContainText([/Ana Peña.*Cáncer de ovario/, 'Látex'])
  })
})
