import { booked, CAPOX, drug, launchWith } from './support/doses'
import { beginMedication, save } from './support/steps'
import { expect, test } from './support/test'

const addedOn = '2027-03-10'
const at = '2027-03-10T08:10:00+01:00'
const morning = (name, amount, more) => drug(name, amount, { times: ['08:00'], addedOn, ...more })

test('eight doses fit under the place in treatment, and a morning’s five take one tap and one Undo', async ({
  app,
}) => {
  await launchWith(app, at, {
    courses: [CAPOX],
    appointments: [
      booked('bloodTest', '2027-03-10', '14:00'),
      booked('visit', '2027-03-11', '09:30'),
      booked('scan', '2027-03-12'),
    ],
    medications: [
      morning('Capecitabine', 1650, {
        times: ['08:00', '20:00'],
        instructions: '3 × 500 mg and 1 × 150 mg, after food',
      }),
      morning('Dexamethasone', 4, { times: ['08:00', '14:00'] }),
      morning('Gabapentin', 300, { times: ['08:00', '20:00'] }),
      morning('Omeprazole', 20, { instructions: 'Before breakfast' }),
      morning('Ramipril', 2.5),
      drug('Ondansetron', 8, { days: { kind: 'asNeeded' } }),
    ],
  })
  await expect(app.card('place')).toContainText('Cycle 3 of 8, day 9')
  await expect(app.card('booking')).toContainText(['Today at 14:00', 'Tomorrow at 09:30'])
  await expect(app.card('booking')).toHaveCount(2)
  await expect(app.card('dose')).toHaveCount(8)
  await expect(app.card('dose').last()).toBeInViewport({ ratio: 0.99 })
  await expect(app.card('dose').first()).toContainText('Due · 3 × 500 mg and 1 × 150 mg, after food')
  await expect(app.button('Mark Ramipril 08:00 as taken')).toBeEmpty()

  await app.tap('Mark all, 08:00')
  await expect(app.card('dose', /Taken 08:1\d/)).toHaveCount(5)
  expect(await app.stored('doses')).toHaveLength(5)
  await app.tap('Undo')
  await expect(app.card('dose', 'Due')).toHaveCount(5)

  await app.tap('Mark all, 20:00')
  await app.see('These doses are planned for 20:00')
  await app.confirm('Cancel')
  await app.tap('Mark Gabapentin 20:00 as taken')
  await app.see('Which dose do you mean?')
  await app.tap('Close')
  expect(await app.stored('doses')).toEqual([])

  await app.tap('As needed')
  await expect(app.button('Log a dose')).toBeInViewport()
  await app.tap('Back')
  await app.tap('Full list')
  await expect(app.card('medication', 'Capecitabine')).toBeInViewport()
  await app.tap('Back')
  await app.tap('Check in')
  await expect(app.role('heading', 'Check in')).toBeVisible()
  await app.tap('Back')
  await app.card('place').click()
  await app.see('8 cycles of 21 days')
})

test('one tap for a group guesses no amount, and leaves the clinic’s doses alone', async ({ app }) => {
  await launchWith(app, at, {
    medications: [
      morning('Omeprazole', 20),
      morning('Oxycodone', { value: 5, upTo: 10 }),
      morning('Ramipril', 2.5),
      morning('Oxaliplatin', 230, { atClinic: true }),
    ],
  })
  await app.tap('Mark all')
  await app.see('Still to mark, with the amount: Oxycodone')
  await app.tap('Mark Oxycodone 08:00 as taken')
  await app.tap('Another amount')
  await app.tap('Mark as taken')
  await app.seeError('Enter the amount that was taken')
  await app.fill('Amount taken', '7½')
  await app.tap('Mark as taken')
  await expect(app.card('dose')).toHaveText([/Taken/, /Oxycodone7.5 mgTaken/, /Taken/, /Oxaliplatin.*Due/])
})

test('Today says so when logged doses cannot be read', async ({ app, page }) => {
  await launchWith(app, at, { medications: [morning('Ramipril', 2.5)] })
  await page.evaluate(() => window.fernway.shelves.storage.set('doses/ramipril/2027-03', '{"cut sh'))
  await app.restart()
  await app.see('A dose that is not marked here may have been taken')
})

test('one pill is one tick and one card', async ({ app }) => {
  await app.launch({ at })
  await beginMedication(app, 'Tamoxifen')
  await save(app)
  await expect(app.card('medication')).toBeInViewport({ ratio: 0.99 })
  await expect(app.button(/Full list|Check in|Mark all/)).toBeHidden()

  await app.setClock('2027-03-11T09:00:00+01:00')
  await app.see('Thursday 11 March')
  await app.tap('Mark Tamoxifen as taken')
  await expect(app.card('dose')).toHaveText([/Taken 09:0\d/])
  await expect(app.role('heading', 'Last night')).toBeHidden()
})

test('Thursday’s missed patch waits for its answer, and the next counts from it', async ({ app }) => {
  const days = { kind: 'interval', every: 3, fromLast: true }
  const patch = drug('Patch', 1, { days, times: ['09:00'], startDate: '2027-03-04' })
  await launchWith(app, '2027-03-05T15:00:00+01:00', { medications: [patch] })
  await expect(app.card('doses')).toContainText(/Thu,? 4 Mar.*Not marked/)

  await app.tap('Mark Patch 09:00 as taken')
  await app.confirm('Mark as taken')
  await app.seeError('Choose the time')
  await app.choose('Just now')
  await app.confirm('Mark as taken')
  await expect(app.card('dose')).toContainText(/Taken 15:0\d on 5 Mar/)
  await app.see('Next dose Monday 8 March')

  await app.setClock('2027-03-16T15:00:00+01:00')
  await app.tap('Show 2 more earlier doses')
  await expect(app.card('doses')).toHaveText([/8 Mar/, /11 Mar/, /14 Mar/])
})
