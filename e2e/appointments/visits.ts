import { beginMedication, link, save } from '../support/steps'
import { expect, test } from '../support/test'

async function startVisit(app) {
  await app.tab('Doctors')
  await app.openCard('doctor', 'Okafor')
  await app.tap('Start visit')
}

async function finishVisit(app) {
  await app.tap('Finish visit')
  await app.tap('Finish')
  await app.see('Visit saved')
}

test('a finished visit keeps each answer, whatever becomes of the question, and offers Ask again', async ({ app }) => {
  await app.launch({ sample: 'treatment', at: '2027-03-05T11:00:00+01:00' })
  await startVisit(app)
  await app.fill('Answer 3', 'Not this cycle.')
  await app.fill('Answer 4', 'In June.')
  await app.tap('Add question')
  await app.fill('Question', 'May I drive?')
  await app.fill('Answer', 'Yes.')
  await save(app)
  await expect(app.field('Answer 5')).toHaveValue('Yes.')
  await app.tap('Add question')
  await app.tap('Suggested questions')
  await app.tap('Has the cancer been tested for biomarkers?')
  await app.tap('Back')
  await expect(app.card('visit-question', 'biomarkers')).toBeVisible()
  await finishVisit(app)

  await app.setClock('2027-03-12T11:00:00+01:00')
  await app.tab('Questions')
  await expect(app.card('question', 'biomarkers')).toContainText('Dr Okafor')
  for (const answer of ['', 'Short trips are fine.']) {
    await app.openCard('question', 'travel')
    await app.fill('Answer', answer)
    await app.see('Answer at the visit with Dr Okafor on 5 Mar 2027')
    await save(app)
  }
  await app.openCard('question', 'next scan')
  await app.tap('Delete')
  await app.confirm('Delete')

  await app.tab('Doctors')
  await app.tap('Visit on 5 Mar 2027')
  await expect(app.card('visit-answer')).toHaveText([
    /travel.*Not this cycle\./,
    /next scan\?In June\./,
    /drive\?Yes\./,
  ])
  await app.tap('Ask again, When is the next scan?')
  await expect(app.card('visit-answer', 'In June.')).toContainText('On your list')
  expect(await app.stored('questions')).toContainEqual(
    expect.objectContaining({ text: 'When is the next scan?', status: 'open', doctorId: 'oncologist' }),
  )
})

test('a visit keeps the day on which it was typed, and the next one is another visit', async ({ app }) => {
  await app.launch({ sample: 'treatment', at: '2027-03-26T11:00:00+01:00' })
  await startVisit(app)
  await app.fill('Notes', 'March notes')
  await app.tap('Back')

  await app.setClock('2027-04-16T11:00:00+02:00')
  await startVisit(app)
  await expect(app.field('Notes')).toHaveValue('')
  await app.fill('Notes', 'April notes')
  await finishVisit(app)

  await expect(app.card('doctor', 'Okafor')).toContainText(/Visit on 16 Apr 2027.*2 earlier visits/)
  await app.openCard('doctor', 'Okafor')
  await app.tap('Continue visit')
  await finishVisit(app)
  const dated = async () => (await app.stored('visits')).map(({ day, notes }) => `${day} ${notes}`).slice(1)
  expect(await dated()).toEqual(['2027-03-26 March notes', '2027-04-16 April notes'])

  await app.tab('Doctors')
  await app.tap('Visit on 16 Apr 2027')
  await app.pickDate('Date of this visit', '2027-04-15')
  await app.fill('Notes', 'Corrected')
  await save(app)
  expect(await dated()).toEqual(['2027-03-26 March notes', '2027-04-15 Corrected'])
})

test('a letter typed and deleted leaves no visit, and one with words in it can be discarded', async ({ app }) => {
  await app.launch({ sample: 'treatment', at: '2027-03-10T11:00:00+01:00' })
  const before = await app.stored('visits')
  await app.tab('Questions')
  await app.tap('Start visit')
  for (const field of ['Notes', 'Answer 1']) {
    await app.fill(field, 'a')
    await expect(app.button('Discard visit')).toBeVisible()
    await app.fill(field, '')
    await expect.poll(() => app.stored('visits')).toEqual(before)
  }

  await app.fill('Notes', 'Wrong doctor')
  await app.tap('Discard visit')
  await app.confirm('Discard')

  await expect(app.button('Start visit')).toBeVisible()
  expect(await app.stored('visits')).toEqual(before)
})

test('a visit says that a linked drug is stopped, and finishing keeps an appointment later that day', async ({
  app,
}) => {
  await app.launch({ sample: 'treatment', at: '2027-03-10T11:00:00+01:00' })
  await beginMedication(app, 'Codeine', '30')
  await app.pickDate('Stop date', '2027-03-15')
  await save(app)

  await app.setClock('2027-03-21T08:00:00+01:00')
  await startVisit(app)
  await app.tap('Add question')
  await app.fill('Question', 'Should I start it again?')
  await link(app, 'Linked medications', 'Codeine')
  await save(app)
  await expect(app.card('visit-question', 'start it again')).toContainText('Codeine: Stopped')
  await finishVisit(app)

  await expect(app.card('doctor', 'Okafor')).toContainText('Today at 10:30')
})
