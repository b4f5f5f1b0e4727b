import { save } from '../support/steps'
import { expect, test } from '../support/test'

async function openEmptyPlan(app) {
  await app.launch({ at: '2027-03-10T15:00:00+01:00' })
  await app.tab('Doctors')
  await app.tap('My care plan')
}

test('a yearly follow-up falls overdue, is booked and ticked, and follows a corrected date; a one-off stays done', async ({
  app,
}) => {
  await openEmptyPlan(app)
  await app.tap('Add follow-up')
  await app.fill('Name', 'Hearing test')
  await save(app)
  await app.tap('Mark Hearing test as done')
  await app.tap('Add follow-up')
  await app.fill('Name', 'Mammogram')
  await app.fill('Repeats every', '1')
  await app.choose('Years')
  await app.pickDate('Last done', '2026-01-15')
  await save(app)
  const yearly = app.card('follow-up', 'Mammogram')
  await expect(yearly).toContainText('Overdue. Was due 15 Jan 2027')

  await app.tap('Book, Mammogram')
  await app.pickDate('Date', '2027-03-15')
  await save(app)
  await expect(yearly).toContainText('Booked for Mon, 15 Mar 2027')

  await app.setClock('2027-03-17T15:00:00+01:00')
  await app.tap('Mark Mammogram as done')
  await app.confirm('Mon, 15 Mar 2027')
  await expect(yearly).toContainText('Next due 15 Mar 2028')
  await app.openCard('follow-up', 'Mammogram')
  await app.pickDate('Last done', '2027-03-16')
  await save(app)
  await expect(yearly).toContainText('Next due 16 Mar 2028')

  await expect(app.card('follow-up', 'Hearing test')).toContainText('Done 10 Mar 2027')
  await expect(app.button('Mark Hearing test as done')).toBeHidden()
})

test('an operation with a past date is questioned, and is never shown as planned', async ({ app }) => {
  await openEmptyPlan(app)
  await app.tap('Add treatment')
  await app.fill('Name', 'Lumpectomy')
  await app.pickDate('Start date', '2024-06-03')
  await app.tap('Save')
  await app.confirm('No, it is planned')
  await expect(app.card('treatment')).toContainText('Date passed, not confirmed')

  await app.openCard('treatment', 'Lumpectomy')
  await app.tap('Save')
  await app.confirm('Yes, I had it')

  await expect(app.card('treatment')).toContainText('Had · Surgery · 3 Jun 2024')
})
