import { addToCalendar, save } from './support/steps'
import { expect, test } from './support/test'

const at = '2027-03-10T15:00:00+01:00'

test('a whole visit: the sheet, three answers, a reload in mid-sentence, finishing, and the next list', async ({
  app,
}) => {
  await app.launch({ sample: 'treatment', at })
  await app.tab('Questions')
  await app.tap('Visit sheet')
  await expect(app.button('Print or save as PDF')).toBeVisible()
  await app.tap('Back')
  await app.openCard('question', 'travel')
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
  await app.field('Answer 4').pressSequentially('In June, and take the ')
  await expect
    .poll(() => app.stored('questions'))
    .toContainEqual(expect.objectContaining({ answer: 'In June, and take the ' }))
  await app.page.clock.resume()
  await app.restart()

  await app.tab('Questions')
  await app.tap('Continue visit')
  await expect(app.field('Answer 4')).toHaveValue('In June, and take the ')
  await expect(app.field('Notes')).toHaveValue('Bloods were taken.')
  await app.fill('Answer 4', 'In June, and take the card.')
  await app.tap('Finish visit')
  await app.see('1 unanswered question will carry on')
  await app.pickDate('Next appointment', '2027-04-09', '09:30')
  await app.tap('Finish')
  await app.confirm('Update calendar')

  await app.role('checkbox', 'For next appointment').click()
  await app.see('For Dr Okafor on Fri, 9 Apr 2027. 1 more question waits for other visits.')
  await expect(app.card('question')).toHaveText([/^Can I travel/])
  await expect.poll(() => app.events()).toMatchObject([{ startsAt: '2027-04-09T07:30:00.000Z' }])

  await app.tab('Doctors')
  await expect(app.card('doctor', 'Okafor')).toContainText(/Visit on 21 Mar 2027.*1 earlier visit/)
  await app.openCard('doctor', 'Okafor')
  await app.tap('Delete')
  await app.confirm('Delete')
  await app.tap(/^Visit on 21 Mar 2027, Dr Okafor · 3 answers/)
  await app.see('In June, and take the card.')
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
  await app.fill('Search questions', 'lindqvist')
  await expect(app.card('question')).toHaveText([/^When can I lift/])
})

test('a care plan is filled in once and shared with Call my team, and a ticked follow-up moves its event', async ({
  app,
}) => {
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
  await expect.poll(() => app.events()).toMatchObject([{ startsAt: '2027-09-10T07:00:00.000Z' }])

  await app.restart()
  await app.tap('Call my team')
  for (const text of ['Breast cancer, left side, stage IIA', 'Latex', 'Lumpectomy']) {
    await app.see(text)
  }
})

test('among 500 questions, Notes and Finish stay in reach, and a failed save loses nothing', async ({ app }) => {
  await app.launch({ sample: 'wide', at })
  await app.tab('Questions')
  await app.tap('Start visit')
  await expect(app.card('visit-question')).toHaveCount(5)
  await app.tap('Show more questions (494 left)')

  await app.turn({ storage: 'full' })
  await app.fill('Answer 14', 'Ask the pharmacist.')
  await expect(app.button('Try saving again')).toBeVisible()
  await app.tap('Finish visit')
  await app.see('Something above is not saved yet')
  await app.turn({ storage: 'working' })
  await app.tap('Try saving again')
  await expect(app.button('Discard visit')).toBeVisible()

  await app.tap('Back')
  await app.tap('Continue visit')
  await expect(app.field('Answer 14')).toHaveValue('Ask the pharmacist.')
})
