import { course, DAILY, drug, onCycleDays, prescribed } from '../test/support/treatmentRecords'
import { expectToHold, pagesOf, PAPERS, print } from './support/printout'
import { beginQuestion, save } from './support/steps'
import { store } from './support/storedRecords'
import { expect, test } from './support/test'

const at = '2027-03-10T15:00:00+01:00'

const itemOf = (paper, title) =>
  paper
    .locator('.item')
    .filter({ has: paper.getByText(title, { exact: true }) })
    .first()
const sectionOf = (paper, name) => paper.locator('section').filter({ has: paper.getByRole('heading', { name }) })

async function openSummary(app) {
  await app.tab('Doctors')
  await app.tap(/^My care plan/)
  await app.tap('Treatment summary')
}

test('the sheet’s figures equal ones worked out from storage, and the sample fits two pages in either language', async ({
  app,
}) => {
  await app.launch({ sample: 'treatment', at })
  await app.tab('Questions')
  await app.tap('Visit sheet')
  await app.pick('Period', 'Choose dates')
  await app.pickDate('To', '2027-04-01')
  await app.seeError('cannot end in the future')
  await app.see('Covers 9 Feb 2027 to 10 Mar 2027')
  await app.pickDate('To', '2027-03-01')
  const paper = await print(app)

  const inCycle = async kind =>
    (await app.stored(kind))
      .filter(({ recordedAt }) => recordedAt >= '2027-02-08T23' && recordedAt < '2027-03-01T23')
      .sort((a, b) => a.recordedAt.localeCompare(b.recordedAt))
  for (const { id, name } of await app.stored('symptomTypes')) {
    const values = (await inCycle('symptomEntries')).flatMap(entry =>
      entry.symptomTypeId === id ? entry.severity : [],
    )
    await expect(itemOf(paper, name)).toContainText(
      `Latest ${values.at(-1)} · Worst ${Math.max(...values)} · Entries 21`,
    )
  }
  const degrees = (await inCycle('measurements')).flatMap(each => (each.measure === 'temperature' ? each.value : []))
  await expect(itemOf(paper, 'Temperature')).toContainText(
    `Latest ${degrees.at(-1).toFixed(1)} °C · Highest ${Math.max(...degrees).toFixed(1)} °C`,
  )

  const doses = (await app.stored('doses')).filter(
    ({ medicationId, day }) => medicationId === 'capecitabine' && day >= '2027-02-09' && day <= '2027-03-01',
  )
  const taken = doses.filter(dose => dose.taken).length
  await expect(itemOf(paper, 'Capecitabine').locator('p')).toContainText([
    '1800 mg twice a day',
    `${taken} taken, ${doses.length - taken} skipped, ${28 - doses.length} unmarked`,
    '2 Mar 2027: Dose changed to 1500 mg (was 1800 mg)',
  ])
  await expect(itemOf(paper, 'Ondansetron')).toContainText('7 doses on 4 days, at most 2 in a day')
  await expect(paper.locator('h2')).toContainText([
    'Questions',
    'Symptoms',
    'Results',
    'By day of the cycle',
    'Medications',
  ])
  await expectToHold(paper, 2)

  await app.pick('Period', 'Last 90 days')
  await app.pick('Language of the printout', 'Español')
  const spanish = await print(app)
  await expect(spanish.locator('[lang=es] .facts')).toContainText(
    /Sample patient.*Colon cancer, etapa III.*Penicillin.*Ciclo 3 de 8/,
  )
  await expect(itemOf(spanish, 'Náuseas').locator('svg')).toContainText('11 dic 2026')
  await expectToHold(spanish, 2)
})

test('the sheet opens without a doctor, prints text as typed, and has each of 140 rows once', async ({ app }) => {
  const typed = [
    'Is <b>this</b> & "that" safe? 🙂 </style><img src=x>',
    `${'Long question. '.repeat(25)}${'w'.repeat(125)}`,
  ]
  const rows = Array.from(
    { length: 140 },
    (_, index) => `Row ${index + 1} starts${' and goes on'.repeat(index % 30)} until it ends`,
  )
  await app.launch({ at })
  for (const text of typed) {
    await beginQuestion(app, text)
    await save(app)
  }
  const [model] = await app.stored('questions')
  await store(app, {
    questions: rows.map((text, index) => ({
      ...model,
      id: `row${index}`,
      text,
      createdAt: '2026-01-01T00:00:00.000Z',
    })),
    carePlan: [{ id: 'plan', patientName: typed[0] }],
  })

  await app.tab('Questions')
  await app.tap('Visit sheet')
  const paper = await print(app)

  expect(await paper.locator('.questions b').allTextContents()).toEqual(
    [...rows, ...typed].map((text, index) => `${index + 1}. ${text}`),
  )
  await expect(paper.locator('img')).toHaveCount(0)
  await expectToHold(paper, 12)
  for (const format of PAPERS) {
    const pages = await pagesOf(paper, format)
    expect(pages.flatMap(text => text.replace(/\s+/g, ' ').match(/Row \d+ starts[a-z ]*? ends/g) ?? [])).toEqual(rows)
  }
})

test('the dose chart has the chosen days, and a week of the sample fits one page', async ({ app }) => {
  await app.launch({ sample: 'treatment', at })
  await app.tab('Medications')
  await app.tap('Full list')
  await app.tap('Dose chart')
  const week = await print(app)

  await expect(itemOf(week, 'Capecitabine · 1500 mg')).toContainText(/3 × 500 mg, after foodTaken 08:\d\d–$/)
  await expect(itemOf(week, 'Ondansetron · 8 mg as needed')).toContainText(/8 hours.*2 doses/)
  await expect(sectionOf(week, 'No dose on these days')).toContainText('OxaliplatinNext dose Tue, 23 Mar 2027')
  await expect(sectionOf(week, 'Appointments')).toContainText('Fri, 12 Mar 2027 at 14:15')
  await expect(sectionOf(week, 'Who to call')).toContainText('020 7946 0111')
  // Capecitabine runs to 15 March, and this morning's two doses are taken.
  await expect(week.locator('.box')).toHaveCount(11 + 6)
  await expectToHold(week, 1)

  await app.pick('Days', 'This weekend')
  await app.pick('Language of the printout', 'Español')
  const weekend = await print(app)
  await expect(weekend.locator('thead').first()).toHaveText('sáb 13 mardom 14 mar')
  await expect(weekend.locator('.box')).toHaveCount(6)

  await app.pick('Days', 'Choose dates')
  await app.pickDate('To', '2029-01-01')
  await app.seeError('at most 28 days')
  await expectToHold(await print(app), 4)
})

test('the sample’s wallet card is the size of a bank card, and its summary fits two pages', async ({ app }) => {
  await app.launch({ sample: 'treatment', at })
  await app.tap('Call my team')
  await app.tap('Emergency card')
  for (const language of ['English', 'Español']) {
    await app.choose(language)
    const card = await print(app, 'Print a wallet card')
    await expectToHold(card, 1)
    const { width, height } = await card.locator('.panel').first().boundingBox()
    expect([width, height].map(pixels => Math.round((pixels / 96) * 25.4))).toEqual([86, 54])
  }

  await app.restart()
  await openSummary(app)
  const summary = await print(app)
  await expect(itemOf(summary, 'CAPOX')).toContainText(/2 of 8 cycles completed.*Dose changed to 1500 mg/)
  await expectToHold(summary, 2)
})

test('the summary prints what was typed once, keeps ended drugs in the past, and never turns a dose round', async ({
  app,
}) => {
  const facts = { Diagnosis: 'Breast cancer, left side', Stage: 'IIA', Biomarkers: 'ER+ & HER2−', Allergies: 'Latex' }
  const raised = [prescribed(80, DAILY), { from: '2026-09-20', ...prescribed(160, DAILY) }]
  const lowered = [prescribed(230, onCycleDays(1)), { from: '2024-03-01', ...prescribed(170, onCycleDays(1)) }]
  await app.launch({ at })
  await store(app, {
    courses: [course('CAPOX', '2024-01-09', { cycleCount: 8 })],
    medications: [
      drug('Regorafenib', raised, { startDate: '2026-09-01', stopDate: '2026-09-15' }),
      drug('Oxaliplatin', lowered, { courseId: 'capox' }),
      drug('باراسيتامول', prescribed(500, DAILY, ['06:00', '10:00', '14:00', '18:00', '22:00']), { id: 'arabic' }),
    ],
  })
  await app.tab('Doctors')
  await app.tap(/^My care plan/)
  await app.tap('Edit diagnosis and goals')
  for (const [label, text] of Object.entries(facts)) {
    await app.fill(label, text)
  }
  await app.role('checkbox', 'Breast cancer').click()
  await save(app)
  await expect(app.button('Guide: Breast cancer')).toBeVisible()
  await app.tap('Treatment summary')
  const paper = await print(app)

  await expect(sectionOf(paper, 'Diagnosis').locator('p')).toHaveText(Object.values(facts))
  await expect(sectionOf(paper, 'Past medications').locator('.item')).toContainText([
    'Oxaliplatin170 mg',
    'Regorafenib80 mg',
  ])
  await expect(paper.locator('main')).not.toContainText('160')

  await app.restart()
  await app.tab('Medications')
  await app.tap('Full list')
  await app.tap('Dose chart')
  const chart = await print(app)
  await expectToHold(chart, 1)
  const lefts = await chart
    .locator('tbody b')
    .first()
    .evaluate(({ firstChild: text }) =>
      ['ب', '500', 'mg'].map(part => {
        const range = new Range()
        range.setStart(text, text.data.indexOf(part))
        range.setEnd(text, text.data.indexOf(part) + 1)
        return range.getBoundingClientRect().left
      }),
    )
  expect(lefts).toEqual(lefts.toSorted((a, b) => a - b))
})
