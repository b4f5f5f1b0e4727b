import { expect, fromGuides, test } from './support/guides'

const FILLER = `<p>${'These words only make the section long. '.repeat(10)}</p>`.repeat(12)
const SHARED = '<h2>Eating well</h2><p>Small, plain meals may be easier on days with nausea.</p>'

const GUIDES = {
  bone: { title: 'Bone cancer', side_effects: '<ul><li><a href="/nausea">Nausea and Vomiting</a></li></ul>' },
  breast: {
    title: 'Breast cancer',
    overview: '<p>It starts in the breast.</p>',
    treatment: `${FILLER}<h2>Surgery</h2><p>A lumpectomy removes the tumor &amp; a rim of tissue.</p>${FILLER}`,
    side_effects: `${SHARED}<h2>Aches</h2><p>Some injections cause bone pain for a few days.</p>`,
  },
  colon: { title: 'Colon cancer', overview: '<p>Tell your team about nausea that lasts.</p>', side_effects: SHARED },
  hairy: { title: 'Hairy cell leukemia', side_effects: SHARED },
  mouth: { title: 'Mouth cancer', side_effects: SHARED },
}

test.beforeEach(async ({ app, service, reader }) => {
  service.respond = fromGuides(GUIDES)
  await app.launch({ guides: service.url })
  await reader.untilSaved(5)
})

test('a passage is found offline and opens in place, with no script and no request', async ({
  app,
  page,
  service,
  reader,
}) => {
  await reader.untilSaved(1, 'guidePassages/')
  service.asked = []
  await app.open({ guides: service.url, offline: 1 })
  await app.fill('Search guides', 'what is a lumpektomy')
  const result = app.card('guide-passage')
  await expect(result).toContainText([
    'Breast cancer · TreatmentSurgeryA lumpectomy removes the tumor & a rim of tissue.',
  ])
  await expect(result.getByTestId('guide-word')).toHaveText(['lumpectomy'])
  await expect(result.getByTestId('guide-word')).toHaveCSS('font-weight', '700')

  await app.openCard('guide-passage', 'lumpectomy')
  const passage = reader.frame.getByText('A lumpectomy removes')
  await expect(passage).toBeInViewport({ ratio: 1 })
  await expect(reader.frame.getByRole('heading', { name: 'Surgery' })).toBeInViewport()
  await expect(app.role('tab', 'Treatment')).toHaveAttribute('aria-selected', 'true')
  await expect(page.locator('iframe')).toHaveAttribute('sandbox', 'allow-same-origin')

  await page.mouse.move(200, 400)
  await expect(async () => {
    await page.mouse.wheel(0, 1500)
    await expect(passage).not.toBeInViewport({ timeout: 500 })
  }).toPass()
  expect(service.asked).toEqual([])
})

test('names come first, shared text once, link labels last, and a pinned guide before the others', async ({
  app,
  reader,
}) => {
  await app.fill('Search guides', 'breast')
  await expect(app.page.getByRole('heading', { name: /^(Matches|In the guides)$/ })).toHaveText([
    'Matches',
    'In the guides',
  ])

  await app.fill('Search guides', 'nausea')
  await expect(app.card('guide-passage')).toHaveText([/Breast.*Also in 3 other guides/, /Colon/, /Nausea and Vomiting/])

  await reader.open('Colon cancer')
  await app.tap('Pin to My guides')
  await app.tap('Back')
  await app.fill('Search guides', 'nausea')
  await expect(app.card('guide-passage')).toHaveText([/Colon cancer · Side effects/, /Colon cancer · Overview/, /Bone/])
})

test('a symptom offers no cancer type, and can be logged or asked about', async ({ app }) => {
  await app.fill('Search guides', 'hair loss')
  await app.see('No guide matches “hair loss”')
  await expect(app.card('guide-symptom')).toContainText('Hair loss')
  await app.fill('Search guides', 'bone pain')
  await expect(app.card('guide-passage')).toHaveText([/Breast cancer · Side effects/])
  await expect(app.card('guide')).toHaveCount(0)

  await app.fill('Search guides', 'mouth sores')
  await app.see('No guide matches “mouth sores”')
  await app.tap('Log this')
  await expect(app.field('Name')).toHaveValue('Mouth sores')
  await app.tap('Back')
  await app.tap('Ask about this')
  expect(await app.stored('symptomTypes')).toEqual([])
  await app.fill('Question', 'What can I rinse with?')
  await app.tap('Save')
  await expect(app.button('Log this')).toBeVisible()
  const [symptom] = await app.stored('symptomTypes')
  expect(symptom.name).toBe('Mouth sores')
  expect(await app.stored('questions')).toMatchObject([{ linkedSymptomTypeIds: [symptom.id] }])

  await app.tap('Log this')
  await app.tap('Save')
  await expect.poll(() => app.stored('symptomEntries')).toMatchObject([{ symptomTypeId: symptom.id }])
})

test('the list shows at least eight guides at a time, and jumps to a letter', async ({ app, page, service }) => {
  const titles = [...'ABM'].flatMap(letter => [...'abcdefghijklmnopqrst'].map(second => `${letter}${second} cancer`))
  service.respond = fromGuides({
    ...GUIDES,
    ...Object.fromEntries(titles.map(title => [title.slice(0, 2), { title, cost: 'Text' }])),
  })
  await app.tap('Dismiss Start here')
  await app.tap('Settings')
  await app.tap('Refresh guides')
  await app.see('The guides are up to date')
  await app.restart()
  await expect(page.getByTestId('guide').nth(7)).toBeInViewport({ ratio: 1 })

  await page.mouse.move(200, 400)
  await page.mouse.wheel(0, 600)
  await expect(app.text('Aa cancer')).not.toBeInViewport()
  await app.tap('Jump to a letter')
  await app.confirm('M')
  await expect(app.text('Ma cancer')).toBeInViewport()
  await app.tap('See all guides')
  await expect(app.text('Aa cancer')).toBeInViewport()
})
