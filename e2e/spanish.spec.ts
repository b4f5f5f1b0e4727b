import { addCourse, beginCourseDrug } from './support/courses'
import { addSymptom, save } from './support/steps'
import { expect, test } from './support/test'

const at = '2027-03-10T09:40:00+01:00'

async function switchTo(app, language) {
  await app.tap('Settings')
  await app.pick('Language', language)
  app.inSpanish = language === 'Español'
}

test('a choice in Settings applies at once and lasts; built-in symptoms stay one record, and own words never change', async ({
  app,
  page,
}) => {
  await app.launch({ at })
  await addSymptom(app, 'Nausea')
  await addSymptom(app, 'Fizzy toes')

  await switchTo(app, 'Español')
  await expect(page.getByRole('heading', { name: 'Ajustes' })).toBeVisible()
  await app.tap('Back')
  await expect(page.getByRole('tab')).toContainText(['Guías', 'Preguntas', 'Medicinas', 'Síntomas', 'Médicos'])
  await addSymptom(app, 'náuseas')
  await app.restart()
  await expect(app.card('symptom')).toContainText(['Fizzy toes', 'Náuseas'])

  await switchTo(app, 'Same as the phone')
  await app.tap('Back')
  await expect(app.card('symptom')).toHaveText([/^Fizzy toes/, /^Nausea/])
  expect([(await app.stored('symptomTypes')).length, (await app.stored('symptomEntries')).length]).toEqual([2, 3])
})

test.describe('on a Mexican phone', () => {
  test.use({ locale: 'es-MX' })

  test('the app starts in Spanish, with its dates, plurals, errors and schedule sentences', async ({ app, page }) => {
    app.inSpanish = true
    await app.open({ at })
    await expect(page.getByText('Le damos la bienvenida a Fernway')).toBeVisible()
    await app.tap('I understand')
    await app.tab('Medications')
    await addCourse(app, 'CAPOX', { from: '2027-03-15', length: '21', cycles: '8' })
    await app.see(/8 ciclos de 21 días/)
    await app.see(/Empieza el lunes,? 15 de marzo/)

    await beginCourseDrug(app, 'Capecitabina', ['3 tabletas', 'del 1 al 24'])
    await app.tap('Save')
    await app.seeError(/Un ciclo de 21 días no tiene día 24/)
    await app.fill('Days with doses', 'del 1 al 14')
    await app.pickDate('Time of dose', '13:00')
    await expect(app.card('schedule-preview')).toContainText(
      /3 tabletas a la 1:00\sp\.m\. los días 1–14 de cada ciclo de 21 días\.Primera dosis el 15 mar 2027\. Última dosis el 22 ago 2027\./,
    )
    await save(app)
  })
})
