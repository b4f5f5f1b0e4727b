import { pagesOf, print } from './support/printout'
import { addToCalendar, beginQuestion, save } from './support/steps'
import { expect, test } from './support/test'

const at = '2027-03-10T15:00:00+01:00'
const FORMATS = ['Letter', 'A4']

test('a whole visit: the sheet, three answers, a reload in mid-sentence, finishing, and the next list', async ({
  app,
}) => {
  await app.launch({ sample: 'treatment', at })
  await app.tab('Questions')
  await app.tap('Visit sheet')
  await expect(app.card('document-item').first()).toContainText('The tingling lasts longer')
  await app.tap('Back')
  await app.openCard('question', 'next scan')
  await addToCalendar(app)
  await app.tap('Back')

  await app.setClock('2027-03-21T11:15:00+01:00')
  await app.see(/Today at 10:30\s4 questions to ask/)
  await app.tap('Start visit')
  await expect(app.card('visit-question', 'nausea')).toContainText(/Nausea\d+ out of 10.*Ondansetron: 8 mg as needed/)
  await app.fill('Answer 1', 'It usually fades.')
  await app.fill('Answer 2', 'A second tablet was prescribed.')
  await app.fill('Notes', 'Bloods were taken.')
  // With timers stopped and the field still focused, only the keystrokes themselves can save.
  await app.page.clock.pauseAt('2027-03-21T11:30:00+01:00')
  await app.field('Answer 3').pressSequentially('Yes, but take the ')
  await expect
    .poll(() => app.stored('questions'))
    .toContainEqual(expect.objectContaining({ answer: 'Yes, but take the ' }))
  await app.page.clock.resume()
  await app.restart()

  await app.tab('Questions')
  await app.tap('Continue visit')
  await expect(app.field('Answer 3')).toHaveValue('Yes, but take the ')
  await expect(app.field('Notes')).toHaveValue('Bloods were taken.')
  await app.fill('Answer 3', 'Yes, but take the card.')
  await app.tap('Finish visit')
  await app.see('1 unanswered question will carry on')
  await app.pickDate('Next appointment', '2027-04-09', '09:30')
  await app.tap('Finish')
  await app.confirm('Move events')

  await app.role('checkbox', 'For next appointment').click()
  await app.see('For Dr Okafor on Fri, 9 Apr 2027. 1 more question waits for other visits.')
  await expect(app.card('question')).toHaveText([/^When is the next scan\?/])
  expect(await app.events()).toMatchObject([{ startsAt: '2027-04-09T07:30:00.000Z' }])

  await app.tab('Doctors')
  await expect(app.card('doctor', 'Okafor')).toContainText(/Visit on 21 Mar 2027.*1 earlier visit/)
  await app.openCard('doctor', 'Okafor')
  await app.tap('Delete')
  await app.confirm('Delete')
  await app.tap(/^Visit on 21 Mar 2027, Dr Okafor · 3 answers/)
  await app.see('Yes, but take the card.')
})

test('the sheet’s figures equal ones worked out from storage, and a cycle fits one page', async ({ app }) => {
  await app.launch({ sample: 'treatment', at })
  await app.tab('Questions')
  await app.tap('Visit sheet')
  await app.pick('Period', 'Choose dates')
  await app.pickDate('From', '2027-02-09')
  await app.pickDate('To', '2027-03-01')
  const paper = await print(app)
  const item = title => paper.locator('.item').filter({ has: paper.getByText(title, { exact: true }) })

  const inCycle = async kind =>
    (await app.stored(kind))
      .filter(({ recordedAt }) => recordedAt >= '2027-02-08T23' && recordedAt < '2027-03-01T23')
      .sort((a, b) => a.recordedAt.localeCompare(b.recordedAt))
  for (const { id, name } of await app.stored('symptomTypes')) {
    const values = (await inCycle('symptomEntries'))
      .filter(entry => entry.symptomTypeId === id)
      .map(entry => entry.severity)
    await expect(item(name)).toContainText(`Latest ${values.at(-1)} · Worst ${Math.max(...values)} · Entries 21`)
  }
  const readings = async measure =>
    (await inCycle('measurements')).filter(each => each.measure === measure).map(each => each.value)
  const [degrees, kilos] = [await readings('temperature'), await readings('weight')]
  await expect(item('Temperature')).toContainText(
    `Latest ${degrees.at(-1).toFixed(1)} °C · Highest ${Math.max(...degrees).toFixed(1)} °C`,
  )
  await expect(item('Weight')).toContainText(`Latest ${kilos.at(-1)} kg · First ${kilos[0]} kg`)

  const marks = (await app.stored('doseMarks')).filter(
    ({ medicationId, day }) => medicationId === 'capecitabine' && day >= '2027-02-09' && day <= '2027-03-01',
  )
  const taken = marks.filter(({ takenAt }) => takenAt).length
  await expect(item('Capecitabine')).toContainText(
    `${taken} taken, ${marks.length - taken} skipped, ${28 - marks.length} unmarked`,
  )
  await expect(item('Capecitabine')).toContainText('dose changed to 1500 mg (was 1800 mg)')
  await expect(item('Ondansetron')).toContainText('7 doses on 4 days, at most 2 in a day')
  await expect(item('Allergies')).toContainText('Penicillin')
  for (const format of FORMATS) {
    expect(await pagesOf(paper, format)).toHaveLength(1)
  }
})

test('text prints as typed, and each of 140 rows appears once across the page breaks', async ({ app, page }) => {
  const typed = [
    'Is <b>this</b> & "that" safe? 🙂 </style><img src=x>',
    `${'Long question. '.repeat(25)}${'w'.repeat(125)}`,
  ]
  await app.launch({ sample: 'treatment', at })
  const [model] = await app.stored('questions')
  const rows = Array.from(
    { length: 140 },
    (_, index) => `Row ${index + 1} starts${' and goes on'.repeat(index % 30)} until it ends`,
  )
  const records = rows.map((text, index) => ({
    ...model,
    id: `row${index}`,
    text,
    createdAt: '2026-01-01T00:00:00.000Z',
  }))
  await page.evaluate(
    text => window.fernway.storage.write('questions/2026', text),
    JSON.stringify({ version: 1, records }),
  )
  await app.restart()
  for (const text of typed) {
    await beginQuestion(app, text)
    await save(app)
  }

  await app.tap('Visit sheet')
  const paper = await print(app)

  expect([typed[1].length, await paper.locator('bdi').allTextContents()]).toEqual([500, expect.arrayContaining(typed)])
  for (const format of FORMATS) {
    const pages = await pagesOf(paper, format)
    expect(pages.flatMap(text => text.replace(/\s+/g, ' ').match(/Row \d+ starts[a-z ]*? ends/g) ?? [])).toEqual(rows)
  }
})

test('suggested questions are added with one tap, then starred and searched', async ({ app }) => {
  await app.launch({ sample: 'treatment', at })
  await app.tab('Questions')
  await app.tap('Add question')
  await app.tap('Suggested questions')
  await app.choose('Cost')
  await app.tap('Roughly how much will I have to pay myself?')
  await app.see('On your list')
  await app.tap('Back')

  await app.role('checkbox', /^Star, Roughly/).click()
  await expect(app.card('question').nth(1)).toContainText('Roughly')
  await app.fill('Search questions', 'UNIT day')
  await expect(app.card('question')).toHaveText([/^Can the infusion be later/])
})

test('a care plan is filled in once, shared with Call my team, and printed', async ({ app }) => {
  await app.launch({ at })
  await app.tab('Doctors')
  await app.tap('My care plan')
  await app.tap('Edit diagnosis and goals')
  const facts = {
    Diagnosis: 'Breast cancer, left side',
    Stage: 'IIA',
    Biomarkers: 'ER+ & HER2−',
    'What matters to me': 'Working',
    Allergies: 'Latex',
  }
  for (const [label, text] of Object.entries(facts)) {
    await app.fill(label, text)
  }
  await app.role('checkbox', 'Breast cancer').click()
  await save(app)
  await expect(app.button('Guide: Breast cancer')).toBeVisible()

  await app.tap('Add treatment')
  await app.fill('Name', 'Lumpectomy')
  await app.choose('Had')
  await app.pickDate('Start date', '2027-01-12')
  await save(app)

  await app.tap('Add follow-up')
  await app.fill('Name', 'Mammogram')
  await app.fill('Repeats every', '6')
  await app.pickDate('Next due', '2027-03-12')
  await addToCalendar(app)
  await app.tap('Back')
  await app.tap('Mark Mammogram as done')
  await app.confirm('Update calendar')
  await app.see('Done. Next due 10 Sept 2027')
  expect(await app.events()).toMatchObject([{ startsAt: '2027-09-10T07:00:00.000Z' }])

  await app.tap('Treatment summary')
  const paper = await print(app)
  for (const text of [...Object.values(facts), 'Lumpectomy', 'Every 6 months']) {
    await expect(paper.locator('body')).toContainText(text)
  }

  await app.restart()
  await app.tap('Call my team')
  for (const text of ['Breast cancer, left side, stage IIA', 'Latex', '12 Jan 2027 (Lumpectomy)']) {
    await app.see(text)
  }
})
