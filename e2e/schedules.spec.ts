import { addToCalendar, beginMedication, save } from './support/steps'
import { expect, test } from './support/test'

const at = '2027-03-01T07:00:00+01:00'
const upTo = count => Array.from({ length: count }, (_, index) => index)
const day = offset => new Date(Date.UTC(2027, 2, 1 + offset)).toISOString().slice(0, 10)
const doses = (offsets, ...times) => offsets.flatMap(offset => times.map(time => `${day(offset)} ${time}`))
const cycles = (count, days, delay = 0) =>
  upTo(count).flatMap(cycle => days.map(offset => cycle * 21 + offset + (cycle >= 2 ? delay : 0)))
const inCycles = days => ({ 'Days in a cycle': '21', 'Days with doses': days, 'Number of cycles': '8' })

/** The local times at which the calendar rings for a medication, to the end of September. */
async function rings(app, name) {
  const events = (await app.events('2027-10-01')).filter(({ title }) => title.startsWith(name))
  expect(events.filter(({ alarmMinutesBefore }) => alarmMinutesBefore !== 0)).toEqual([])
  const local = instant => new Date(instant).toLocaleString('sv', { timeZone: 'Europe/Berlin' }).slice(0, 16)
  return events.flatMap(({ occurrences }) => occurrences.map(local)).sort()
}

async function schedule(app, { pattern, fields = {}, weekdays = [], times }) {
  await app.fill('Times per day', String(times.length))
  await app.pickDate('Start date', '2027-03-01')
  await app.tap('Schedule')
  await (pattern && app.pick('Which days', pattern))
  for (const [label, text] of Object.entries(fields)) {
    await app.fill(label, text)
  }
  for (const weekday of weekdays) {
    await app.role('checkbox', weekday).click()
  }
  for (const [index, time] of times.entries()) {
    await app.pickDate(times.length > 1 ? `Time of dose ${index + 1}` : 'Time of dose', time)
  }
}

async function remind(app) {
  await app.tap('Add to calendar')
  await app.role('switch', 'Include details').setChecked(true)
  await app.tap('Add')
  await app.see(/^In your calendar/)
  await app.tap('Back')
}

test('real prescriptions reach the calendar dose for dose, and a delay moves a whole cycle', async ({ app }) => {
  await app.launch({ at })

  await beginMedication(app, 'Capecitabine', '1800')
  await schedule(app, { pattern: 'In cycles', fields: inCycles('1-14'), times: ['08:00', '20:00'] })
  await expect(app.card('schedule-preview')).toContainText(
    '1800 mg twice a day at 08:00 and 20:00 on days 1–14 of each 21-day cycle, for 8 cycles from 1 Mar 2027, with the last dose on 8 Aug 2027.',
  )
  await app.see('Days with doses in March 2027: 1–14 and 22–31.')
  await remind(app)

  await beginMedication(app, 'Infusion')
  await schedule(app, { pattern: 'Every few days', fields: { 'Every how many days': '21' }, times: ['10:00'] })
  await remind(app)

  await beginMedication(app, 'Dexamethasone')
  await schedule(app, { pattern: 'In cycles', fields: inCycles('days 2 and 3'), times: ['08:00'] })
  await remind(app)

  await beginMedication(app, 'Patch', '25')
  await app.pick('Unit', 'other')
  await app.fill('Unit name', 'mcg/h patch')
  await schedule(app, { pattern: 'Every few days', fields: { 'Every how many days': '3' }, times: ['09:00'] })
  await remind(app)

  await beginMedication(app, 'Tablet')
  await schedule(app, { pattern: 'Days of the week', weekdays: ['Monday', 'Wednesday', 'Friday'], times: ['12:00'] })
  await remind(app)

  const capecitabine = await rings(app, 'Capecitabine 1800 mg')
  const patches = doses(
    upTo(214).filter(offset => offset % 3 === 0),
    '09:00',
  )
  expect([capecitabine.length, capecitabine.at(-1)]).toEqual([224, '2027-08-08 20:00'])
  expect(capecitabine).toEqual(doses(cycles(8, upTo(14)), '08:00', '20:00'))
  expect(await rings(app, 'Infusion')).toEqual(doses(cycles(11, [0]), '10:00'))
  expect(await rings(app, 'Dexamethasone')).toEqual(doses(cycles(8, [1, 2]), '08:00'))
  expect(await rings(app, 'Patch 25 mcg/h patch')).toEqual(patches)
  expect(await rings(app, 'Tablet')).toEqual(
    doses(
      upTo(214).filter(offset => [0, 2, 4].includes(offset % 7)),
      '12:00',
    ),
  )

  await app.setClock('2027-04-09T12:00:00+02:00')
  await expect(app.card('medication', 'Capecitabine')).toContainText('Rest days. Next dose Monday 12 April')
  await app.openCard('medication', 'Capecitabine')
  await app.tap('Pause or change')
  await app.choose('Delay')
  await expect(app.button('Cycle to delay')).toContainText('Cycle 3')
  await app.fill('Days of delay', '7')
  await expect(app.page.getByRole('switch', { checked: true })).toHaveText([
    /Also delay Infusion/,
    /Also delay Dexamethasone/,
  ])
  await app.tap('Save')
  await app.confirm('Update calendar')

  await expect(app.card('medication', 'Capecitabine')).toContainText('Rest days. Next dose Monday 19 April')
  expect(await rings(app, 'Capecitabine')).toEqual(doses(cycles(8, upTo(14), 7).slice(28), '08:00', '20:00'))
  expect(await rings(app, 'Infusion')).toEqual(doses(cycles(10, [0], 7).slice(2), '10:00'))
  expect(await rings(app, 'Dexamethasone')).toEqual(doses(cycles(8, [1, 2], 7).slice(4), '08:00'))
  expect(await rings(app, 'Patch')).toEqual(patches)
})

test('a dose ticked after midnight counts for the day before, and can be undone, retimed or skipped', async ({
  app,
}) => {
  await app.launch({ at })
  await beginMedication(app, 'Tablet')
  await schedule(app, { times: ['22:00'] })
  await save(app)
  await app.setClock('2027-03-04T00:25:00+01:00')

  await expect(app.role('heading', 'Last night')).toBeVisible()
  const tick = () => app.card('dose').first().getByRole('button', { name: /^Mark/ }).dblclick()
  await tick()
  await app.tap('Undo')
  await expect(app.card('dose')).toContainText(['Not marked', 'Not marked'])
  await tick()
  await expect(app.card('dose')).toContainText(['Taken 00:25', 'Not marked'])
  expect(await app.stored('doseMarks')).toMatchObject([{ day: '2027-03-03', slot: '22:00' }])

  await app.openCard('dose', 'Not marked')
  await app.tap('Skip this dose')
  await app.openCard('medication', 'Tablet')
  await app.tap('History')
  await app.openCard('dose', 'Taken')
  await app.pickDate('Time', '00:10')
  await app.tap('Save time')
  await expect(app.card('dose')).toContainText(['Skipped', 'Taken 00:10 on 4 Mar', 'Not marked', 'Not marked'])
})

test('an as-needed medication shows when it was last taken, and how often in 24 hours', async ({ app }) => {
  await app.launch({ at })
  await beginMedication(app, 'Ondansetron')
  await app.choose('As needed')
  await expect(app.field('Times per day')).toBeHidden()
  await save(app)

  await app.button('Take now').dblclick()
  await expect(app.card('unscheduled')).toContainText(/Last taken: Today at 07:0\d1 dose in the last 24 hours/)
  await app.setClock('2027-03-02T07:30:00+01:00')
  await expect(app.card('unscheduled')).toContainText(/Last taken: Yesterday at 07:0\d0 doses in the last 24 hours/)
})

test('a pause, a resumption and a new dose leave the past alone, and the card owns up to a stale calendar', async ({
  app,
}) => {
  await app.launch({ at })
  await beginMedication(app, 'Tablet', '1800')
  await schedule(app, { times: ['08:00'] })
  await remind(app)
  await app.setClock('2027-03-03T07:00:00+01:00')
  const change = async kind => {
    await app.openCard('medication', 'Tablet')
    await app.tap('Pause or change')
    await app.choose(kind)
  }

  await change('Pause')
  await app.tap('Save')
  await app.tap('Not now')
  await expect(app.card('medication')).toContainText(/Paused.*The calendar is out of date/)
  await app.tap('Update calendar')
  await expect(app.card('medication')).not.toContainText('out of date')
  expect(await rings(app, 'Tablet')).toEqual([])

  await app.setClock('2027-03-05T07:00:00+01:00')
  await change('Resume')
  await app.tap('Save')
  await app.confirm('Update calendar')
  await change('New dose')
  await app.fill('Dose', '1300')
  await app.tap('Save')
  await app.confirm('Update calendar')

  await app.openCard('medication', '1300 mg')
  expect([(await rings(app, 'Tablet 1300'))[0], await rings(app, 'Tablet 1800')]).toEqual(['2027-03-05 08:00', []])
  await app.tap('History')
  await expect(app.card('dose')).toHaveText([/1300 mg/, /1800 mg/, /1800 mg/])
})

test('an impossible schedule or stop date gets a field error', async ({ app }) => {
  await app.launch({ at: '2027-03-10T12:00:00+01:00' })
  await beginMedication(app, 'Tablet')
  await schedule(app, { pattern: 'In cycles', fields: inCycles('1, 22'), times: ['08:00', '08:00'] })
  await app.pickDate('Stop date', '2027-02-28')
  await app.tap('Schedule')
  await app.tap('Save')

  await app.seeError('A 21-day cycle has no day 22')
  await app.seeError('Two doses have the same time')
  await app.seeError('The stop date cannot be before the start date')
  expect(await app.stored('medications')).toEqual([])

  await app.fill('Days with doses', '1-5')
  await app.pickDate('Time of dose 2', '20:00')
  await app.pickDate('Stop date', '2027-03-07')
  await app.see('Last day with a dose: Fri, 5 Mar 2027')
  await save(app)
  await expect(app.role('heading', 'Stopped')).toBeVisible()
})

test('a medication moves to Stopped when the app stays open into its stop date', async ({ app, page }) => {
  await app.launch({ at: '2027-03-01T23:50:00+01:00' })
  await beginMedication(app, 'Tablet')
  await app.fill('Times per day', '2')
  await app.pickDate('Stop date', '2027-03-02')
  await save(app)
  await expect(app.card('dose')).toContainText(['Dose 1 of 2', 'Dose 2 of 2'])

  await page.clock.fastForward('15:00')

  await expect(app.role('heading', 'Stopped')).toBeVisible()
  await expect(app.role('heading', 'Active')).toBeHidden()
})

test.describe('after travel', () => {
  test.use({ timezoneId: '' })

  test('the reminders can move to local time', async ({ app, page }) => {
    const browser = await page.context().newCDPSession(page)
    await browser.send('Emulation.setTimezoneOverride', { timezoneId: 'Europe/Berlin' })
    await app.launch({ at })
    await beginMedication(app, 'Tablet')
    await schedule(app, { times: ['08:00'] })
    await addToCalendar(app)
    await app.tap('Back')

    await browser.send('Emulation.setTimezoneOverride', { timezoneId: 'America/New_York' })
    await app.setClock('2027-03-05T07:00:00-05:00')
    await app.tap('Move reminders to local time')

    await app.see('Calendar updated')
    await expect(app.text('Your time zone has changed')).toBeHidden()
    expect(await app.events()).toMatchObject([{ startsAt: '2027-03-05T13:00:00.000Z' }])
  })
})
