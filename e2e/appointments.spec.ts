import './appointments/plan'
import './appointments/visits'
import { addToCalendar, beginMedication, save } from './support/steps'
import { countTaps } from './support/taps'
import { expect, test } from './support/test'

const at = '2027-03-10T15:00:00+01:00'

async function enterRadiation(app, firstDay) {
  await app.tab('Doctors')
  await app.tap('Add appointment')
  await app.choose('Radiation')
  await app.pickDate('First date', firstDay)
  await app.pickDate('Time', '09:15')
  await app.field('How many times').click()
  await app.page.keyboard.type('28')
  await expect(app.card('dates-preview')).toContainText('Every weekday28 sessions')
  await save(app)
}

test('28 weekday sessions take at most 12 taps, and are exact in the calendar across a clock change', async ({
  app,
}) => {
  await app.launch({ at })

  expect(await countTaps(app, () => enterRadiation(app, '2027-03-15'))).toBeLessThanOrEqual(12)

  await app.openCard('booking', 'Session 1 of 28')
  await addToCalendar(app)
  const inCalendar = async () => (await app.events()).flatMap(({ occurrences }) => occurrences).sort()
  const winter = [15, 16, 17, 18, 19, 22, 23, 24, 25, 26].map(date => Date.UTC(2027, 2, date, 8, 15))
  const summer = [-2, -1, 0, 1, 2, 5, 6, 7, 8, 9, 12, 13, 14, 15, 16, 19, 20, 21].map(date =>
    Date.UTC(2027, 3, date, 7, 15),
  )
  const expected = [...winter, ...summer].map(instant => new Date(instant).toISOString())
  expect(await inCalendar()).toEqual(expected)

  await app.tap('All sessions')
  await app.card('session', '20 Apr').click()
  await app.tap('Move')
  await app.pickDate('Date', '2027-04-23')
  await app.choose('This and all after it')
  await app.tap('Save')
  await app.confirm('Update calendar')
  await expect
    .poll(inCalendar)
    .toEqual([...expected.slice(0, -2), '2027-04-23T07:15:00.000Z', '2027-04-26T07:15:00.000Z'])
})

test('a session lost to a holiday is added at the end, and the tablets follow', async ({ app }) => {
  await app.launch({ at: '2027-05-07T12:00:00+02:00' })
  await enterRadiation(app, '2027-05-10')
  await beginMedication(app, 'Capecitabine', '1500')
  await app.pick('How often?', 'On appointment days')
  await app.pick('Appointment', 'Radiation')
  await save(app)

  await app.setClock('2027-05-31T07:00:00+02:00')
  await expect(app.card('dose', 'Capecitabine')).toHaveCount(1)
  await app.tab('Doctors')
  await app.card('coming-up').getByTestId('booking').getByRole('button').click()
  await app.see('Session 16 of 28')
  await app.see('This cannot be deleted, because the doses of Capecitabine follow its sessions.')
  await expect(app.button('Delete')).toBeHidden()
  await app.tap('Cancel session')
  await expect(app.button('Cancel this and all after it')).toContainText('with its last dose on Fri, 28 May 2027')
  await app.tap('Cancel it and add one at the end')
  await expect(app.card('series')).toContainText(
    /28 sessions, from 10 May 2027 to 17 Jun 2027.*last dose on Thu, 17 Jun 2027/,
  )

  await app.tap('Back')
  await app.openCard('care-plan')
  await expect(app.card('treatment', 'Radiation')).toContainText(
    /15 of 28 sessions.*17 Jun 2027.*31 May 2027: Session cancelled/,
  )
  await app.tap('Back')
  await app.tab('Medications')
  await expect(app.card('dose', 'Capecitabine')).toHaveCount(0)
  await app.setClock('2027-06-17T07:00:00+02:00')
  await expect(app.card('dose', 'Capecitabine')).toHaveCount(1)
})

test('a course’s delay carries its blood tests and a pump removal, and reaches the month and the care plan', async ({
  app,
}) => {
  await app.launch({ sample: 'treatment', at })
  await app.tab('Doctors')
  await app.openCard('care-plan')
  await app.openCard('treatment', 'CAPOX')
  await app.tap('Add appointment')
  await app.choose('Other')
  await app.fill('Name', 'Pump removal')
  await app.choose('On a day of the cycle')
  await app.fill('Day of the cycle', '3')
  await expect(app.card('dates-preview')).toContainText('On day 3 of each cycle5 sessions, from 25 Mar 2027')
  await save(app)

  await app.tap('Delay')
  await app.pick('Cycle to delay', 'Cycle 4')
  await app.fill('Days of delay', '7')
  await expect(app.card('appointment-moves')).toContainText('The clinic’s booking has not changed.')
  await save(app)

  await expect(app.card('booking')).toHaveText([
    /28 Mar 2027.*Blood test/,
    /30 Mar 2027.*Infusion/,
    /1 Apr 2027.*Pump removal/,
  ])
  const { sessions } = (await app.stored('appointments')).find(({ kind }) => kind === 'bloodTest')
  expect(sessions.map(({ day }) => day.slice(5)).join(' ')).toBe('01-17 02-07 02-28 03-28 04-18 05-09 05-30 06-20')
  await app.tap('Back')
  await expect(app.card('treatment', 'CAPOX')).toContainText(
    /2 of 8 cycles completed.*Dose changed to 1500 mg.*Cycle 4 delayed by 7 days/,
  )

  await app.restart()
  await app.tap('See the month')
  await expect(app.role('checkbox', 'Tuesday, 23 March 2027')).toBeVisible()
  await app.role('checkbox', 'Tuesday, 30 March 2027, Treatment day, Follow-up due, Infusion').click()
  await expect(app.card('treatment-day')).toContainText('Cycle 4, day 1')
  await expect(app.card('booking')).toHaveText([/10:00.*Infusion/])
})

test('one doctor has two bookings, the soonest is the next appointment, and a past date is questioned', async ({
  app,
}) => {
  await app.launch({ at })
  await app.tab('Doctors')
  await app.tap('Add doctor')
  await app.fill('Name', 'Dr Núñez')
  await app.pickDate('Next appointment', '2026-04-20', '10:30')
  await app.tap('Save')
  await app.see('Monday, 20 April 2026 has passed.')
  await app.confirm('Change the date')
  expect(await app.stored('appointments')).toEqual([])
  await app.pickDate('Next appointment', '2027-04-20', '10:30')
  await save(app)
  await expect(app.card('booking')).toHaveText([/20 Apr 2027 at 10:30Visit with Dr Núñez/])
  await expect(app.card('week-strip')).toBeHidden()

  await app.tap('Add appointment')
  await app.pickDate('Date', '2026-03-22')
  await app.pick('Doctor', 'Dr Núñez')
  await app.fill('How to prepare', 'Bring the boxes')
  await app.tap('Save')
  await app.confirm('Change the date')
  await app.pickDate('Date', '2027-03-22')
  await save(app)
  await expect(app.card('booking')).toHaveText([/22 Mar 2027.*Bring the boxes/, /20 Apr 2027/])

  await app.openCard('doctor', 'Núñez')
  await app.pickDate('Next appointment, Mon, 22 Mar 2027', '2027-03-23', '08:00')
  await save(app)
  await expect(app.card('booking')).toHaveText([/23 Mar 2027 at 08:00.*Bring the boxes/, /20 Apr 2027/])

  await app.setClock('2027-03-24T09:00:00+01:00')
  await app.openCard('doctor', 'Núñez')
  await expect(app.button('Next appointment, Tue, 20 Apr 2027 at 10:30')).toBeVisible()
  await app.tap('Clear next appointment')
  await save(app)
  await expect(app.card('doctor')).toContainText(/No appointment ahead.*Last booked for 23 Mar 2027/)
})

test('the doctor’s field never moves a treatment session unasked', async ({ app }) => {
  await app.launch({ sample: 'treatment', at })
  await app.tab('Doctors')
  await app.openCard('booking', 'Blood test')
  await app.tap('Edit')
  await app.pick('Doctor', 'Dr Moreau')
  await save(app)
  await app.tap('Back')
  const before = await app.stored('appointments')

  await app.openCard('doctor', 'Moreau')
  await app.pickDate('Next appointment, Sun, 21 Mar 2027 at 08:30', '2027-03-11', '16:00')
  await app.tap('Save')
  await app.confirm('Add another')

  await expect(app.card('booking').first()).toContainText('Tomorrow at 16:00Visit with Dr Moreau')
  expect(await app.stored('appointments')).toEqual(expect.arrayContaining(before))
  await app.openCard('booking', 'Visit with Dr Moreau')
  await app.tap('Delete')
  await app.confirm('Delete')
  await expect.poll(() => app.stored('appointments')).toEqual(before)
})
