import { expect, fromGuides, test } from './support/guides'

const ENGLISH = {
  breast: { title: 'Breast cancer', overview: '<p>It starts in the breast.</p>' },
  colon: { title: 'Colon cancer', overview: '<p>It often grows from a polyp.</p>' },
}
const SPANISH = {
  breast: { title: 'Cáncer de mama', side_effects: '<h2>Efectos</h2><p>La quimioterapia puede causar náuseas.</p>' },
  lung: { title: 'Cáncer de pulmón', overview: '<p>Se forma en los pulmones.</p>' },
}

test.beforeEach(({ service, spanishService }) => {
  service.respond = fromGuides(ENGLISH)
  spanishService.respond = fromGuides(SPANISH)
})

test.describe('on a phone in Spanish', () => {
  test.use({ locale: 'es-MX' })

  test('guides are Spanish where they can be, the rest are marked as English, and both are searched offline', async ({
    app,
    service,
    spanishService,
    reader,
  }) => {
    const options = { guides: service.url, guidesEs: spanishService.url, sample: 'one-week' }
    await app.open(options)
    await reader.untilSaved(2, 'guidesEs/')
    await reader.untilSaved(2)
    await app.open({ ...options, offline: 1 })
    await expect(app.card('guide')).toHaveText([/^Cáncer de mama.?$/, /^Cáncer de pulmón.?$/, /^Colon cancerEn inglés/])

    await app.fill('Buscar en las guías', 'cancer de pulmon')
    await expect(app.card('guide')).toHaveText([/^Cáncer de pulmón/])
    await app.fill('Buscar en las guías', 'tengo nausea por la quimio')
    await app.openCard('guide-passage', 'Cáncer de mama · Efectos secundarios')
    await expect(reader.frame.locator('#passage')).toHaveText('La quimioterapia puede causar náuseas.')
    await expect(reader.frame.locator('html')).toHaveAttribute('lang', 'es')

    await app.restart()
    await app.fill('Buscar en las guías', 'polyp')
    await app.openCard('guide-passage', 'En inglés')
    await expect(reader.frame.locator('html')).toHaveAttribute('lang', 'en')
    await expect(reader.frame.locator('header[lang=es]')).toContainText('En inglés')
  })

  test('without a Spanish service, every guide stays, marked as English', async ({ app, service }) => {
    await app.open({ guides: service.url, sample: 'one-week' })
    await expect(app.card('guide')).toHaveText([/^Breast cancerEn inglés/, /^Colon cancerEn inglés/])
  })
})

test('the Spanish service is asked only once Spanish is chosen', async ({ app, service, spanishService, reader }) => {
  await app.launch({ guides: service.url, guidesEs: spanishService.url })
  await reader.untilSaved(2)
  expect(spanishService.asked).toEqual([])

  await app.tap('Settings')
  await app.pick('Language', 'Español')
  await reader.untilSaved(2, 'guidesEs/')
})
