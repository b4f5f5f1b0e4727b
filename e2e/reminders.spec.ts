import { withOfferAnswered } from './support/reminders'
import { beginMedication, deleteAll, openMedication, photoFile, save, takePhoto } from './support/steps'
import { expect, test } from './support/test'

test.use({ offersNotifications: true })

const at = '2027-03-10T07:00:00+01:00'
const UPDATE = 'Update your calendar too?'

const dialog = app => app.page.getByRole('dialog')
const banner = app => app.page.getByRole('region', { name: 'Notification' })
const pending = app => app.page.evaluate(() => window.fernway.notifications.pending())
const local = instant => new Date(instant).toLocaleString('sv', { timeZone: 'Europe/Berlin' }).slice(0, 16)
const starts = async app => (await app.events()).map(({ startsAt }) => local(startsAt))
const rings = async (app, until) =>
  (await app.events(until))
    .flatMap(({ title, occurrences }) => occurrences.map(each => `${local(each)} ${title}`))
    .sort()

async function launchSample(app) {
  await withOfferAnswered(app)
  await app.launch({ sample: 'treatment', at })
}

/** Long enough for an offer to have come, had one been due. */
async function expectNoOffer(app) {
  await app.page.waitForTimeout(1000)
  await expect(dialog(app)).toBeHidden()
}

async function addToCalendar(app, { details, time } = {}) {
  await app.tap('Add to calendar')
  if (details) {
    await app.role('switch', 'Include details').setChecked(true)
  }
  if (time) {
    await app.pickDate('Time', time)
  }
  await app.confirm('Add')
  await app.see(/^In your calendar/)
}

async function beginTimed(app, name, ...times) {
  await beginMedication(app, name)
  if (times.length > 1) {
    await app.pick('How often?', 'Twice a day')
  }
  await app.tap('Schedule')
  for (const [index, time] of times.entries()) {
    await app.pickDate(times.length > 1 ? `Time of dose ${index + 1}` : 'Time of dose', time)
  }
}

async function amend(app, kind) {
  await app.tap('Pause or change')
  await app.choose(kind)
  await app.tap('Save')
}

async function openReminders(app) {
  await app.tap('Settings')
  await app.tap('Reminders')
}

async function openQuestion(app) {
  await app.tab('Questions')
  await app.openCard('question', 'tingling')
}

async function restore(app, file) {
  await app.tap('Settings')
  await app.tap('Restore')
  await app.upload('Choose backup file', file)
  await app.fill('Passphrase', 'green fern by the river')
  await app.tap('Open backup')
  await app.see(/^Backup from/)
  await app.tap('Restore')
}

async function backUpAndDeleteAll(app) {
  await app.tap('Settings')
  await app.tap('Back up')
  const file = await app.saveBackup('green fern by the river')
  await app.restart()
  await deleteAll(app)
  return file
}

test.describe('the calendar', () => {
  test('events are found by their mark after full storage, a kill and new ids', async ({ app, page }) => {
    const cutOffAfterFirstEvent = how =>
      page.evaluate(kills => {
        const { calendar, switches } = window.fernway
        const { create } = calendar
        calendar.create = async (...parameters) => {
          const id = await create(...parameters)
          return kills ? new Promise(() => {}) : (switches.setState({ storage: 'full' }), id)
        }
      }, how === 'kill')
    const changeIds = () => page.evaluate(() => window.fernway.calendar.renumber())
    await launchSample(app)
    await openMedication(app, 'Capecitabine')
    await addToCalendar(app)
    const planned = await rings(app)
    expect(planned).toHaveLength(152)

    for (const how of ['full storage', 'kill']) {
      await cutOffAfterFirstEvent(how)
      await app.tap('Add to calendar')
      await app.confirm('Add')
      await (how === 'kill' ? expect.poll(() => rings(app)).not.toEqual(planned) : app.see(/^Not saved/))
      await app.restart()
      await app.confirm('Update calendar')
      await app.see('Calendar updated')
      expect(await rings(app)).toEqual(planned)
      await openMedication(app, 'Capecitabine')
    }

    await changeIds()
    await app.restart()
    const ids = (await app.events()).map(({ id }) => id)
    await expect.poll(() => app.stored('calendarLinks')).toMatchObject([{ eventIds: ids }])
    await expectNoOffer(app)
    await changeIds()
    await deleteAll(app)
    expect(await app.events()).toEqual([])
  })

  test('a deleted drug’s events are offered for removal until that is answered, then stay on show', async ({ app }) => {
    await launchSample(app)
    await openMedication(app, 'Ramipril')
    await addToCalendar(app)
    await app.tap('Delete')
    await app.confirm('Delete')
    await app.see('Remove it from your calendar too?')

    await app.restart()
    await app.confirm('Not now')
    await expect.poll(async () => (await app.stored('calendarLinks'))[0].declined).toBeDefined()
    await app.restart()
    await expectNoOffer(app)
    await openReminders(app)
    await app.tap('Remove from calendar')
    await app.see('Removed from your calendar')
    expect(await app.events()).toEqual([])
  })

  test('a question’s event follows its appointment when that moves, is cleared or loses its doctor', async ({
    app,
  }) => {
    const openDoctor = async () => {
      await app.restart()
      await app.tab('Doctors')
      await app.openCard('doctor', 'Okafor')
    }
    await launchSample(app)
    await openQuestion(app)
    await addToCalendar(app)
    expect(await starts(app)).toEqual(['2027-03-21 10:30'])

    await openDoctor()
    await app.pickDate('Next appointment', '2027-03-24', '11:00')
    await app.tap('Visit sheet')
    await app.confirm('Update calendar')
    await app.see('Calendar updated')
    expect(await starts(app)).toEqual(['2027-03-24 11:00'])

    await openDoctor()
    await app.tap('Clear next appointment')
    await app.tap('Save')
    await app.confirm('Update calendar')
    await app.confirm('Add')
    await app.see('Added to your calendar')
    expect(await starts(app)).toEqual(['2027-03-11 09:00'])

    await openDoctor()
    await app.pickDate('Next appointment', '2027-03-26', '12:00')
    await app.tap('Save')
    await app.confirm('Update calendar')
    await app.see('Calendar updated')
    await openDoctor()
    await app.tap('Delete')
    await app.confirm('Delete')
    await app.confirm('Remove from calendar')
    await expect.poll(() => app.events()).toEqual([])
  })

  test('an answered question’s event is left alone when the visit is finished', async ({ app }) => {
    await launchSample(app)
    await openQuestion(app)
    await addToCalendar(app)
    await app.fill('Answer', 'It often eases.')
    await save(app)
    await app.setClock('2027-03-21T10:20:00+01:00')
    await app.tap('Start visit')
    await app.tap('Finish visit')
    await app.pickDate('Next appointment', '2027-04-11', '10:30')
    await app.tap('Finish')
    await expect(app.role('tab', 'Questions')).toBeVisible()

    await expectNoOffer(app)
    await openReminders(app)
    await expect(app.card('outdated-reminder')).toBeHidden()
    expect(await starts(app)).toEqual(['2027-03-21 10:30'])
  })

  test('a chosen time is offered after a restore, also from a backup made after "Not now"', async ({ app }) => {
    await launchSample(app)
    await openQuestion(app)
    await addToCalendar(app, { time: '07:45' })
    await app.restart()

    await restore(app, await backUpAndDeleteAll(app))
    await app.see('Add your reminders again?')
    await app.confirm('Not now')
    await app.confirm('Turn on reminders')
    await expect.poll(async () => (await pending(app)).length).toBeGreaterThan(40)

    const file = await backUpAndDeleteAll(app)
    await expect.poll(() => pending(app)).toEqual([])
    await restore(app, file)
    await app.confirm('Add reminders')
    await app.confirm('Add')
    await expect.poll(() => starts(app)).toEqual(['2027-03-21 07:45'])
  })

  test('notes ask nothing, a wrong clock is noticed, and without access a stopped drug still rings', async ({
    app,
  }) => {
    await launchSample(app)
    await app.setClock('2028-03-10T07:00:00+01:00')
    await openMedication(app, 'Ramipril')
    await addToCalendar(app)
    await app.setClock(at)
    await app.confirm('Update calendar')
    await app.see('Calendar updated')
    expect(await starts(app)).toEqual(['2027-03-10 08:00'])

    await app.tap('Edit')
    await app.fill('Notes', 'The white box.')
    await save(app)
    await expectNoOffer(app)

    await app.turn({ calendar: 'denied' })
    await amend(app, 'Stop')
    await app.confirm('Update calendar')
    await app.see(/^It still rings/)
    await app.confirm('Open settings')
    await app.tap('Back')
    await openReminders(app)
    await expect(app.card('outdated-reminder')).toContainText('Ramipril')
    await app.tap('Update calendar')
    await app.see('Calendar updated')
    expect(await rings(app)).not.toContainEqual(expect.stringMatching(/^2027-03-11/))
  })

  test('a follow-up’s reminder is offered again when its tick is undone', async ({ app }) => {
    await launchSample(app)
    await app.tab('Doctors')
    await app.openCard('care-plan', 'My care plan')
    await app.openCard('follow-up', 'CEA')
    await addToCalendar(app)
    await app.tap('Back')
    await app.tap('Mark CEA blood test as done')
    await app.confirm('Remove from calendar')
    await expect.poll(() => app.stored('calendarLinks')).toEqual([])

    await app.tap('Undo')
    await app.confirm('Update calendar')
    await expect.poll(() => starts(app)).toEqual(['2027-03-30 09:00'])
  })

  test('a new medication outlasts a trip to the phone’s settings, with its photo', async ({ app }) => {
    await app.launch({ at, calendar: 'denied' })
    await beginMedication(app, 'Tamoxifen')
    await takePhoto(app, await photoFile(app, 400, 300))
    await expect(app.button('Enlarge photo 1')).toBeVisible()
    await app.fill('Dose', '20')
    await app.tap('Add to calendar')
    await app.confirm('Open settings')
    await expect.poll(() => app.page.evaluate(() => window.fernway.calendar.hasAccess())).toBe(true)

    await app.restart()
    await expect(app.field('Dose')).toHaveValue('20')
    await expect(app.button('Enlarge photo 1')).toBeVisible()
  })

  test('a taper gets its times from the sheet, and a pause that was put off shows on its card', async ({ app }) => {
    await app.launch({ at })
    await beginMedication(app, 'Prednisone', '20')
    await app.tap('Schedule')
    await app.fill('For how many days', '2')
    await app.tap('Add a step')
    await app.fill('Dose', '10')
    await app.fill('For how many days', '2')
    await app.tap('Add to calendar')
    await app.confirm('Add')
    await app.seeError(/time/)
    await app.pickDate('Time of dose', '09:00')
    await app.role('switch', 'Include details').click()
    await app.confirm('Add')
    await app.see(/Your calendar already rings for Prednisone/)
    await app.confirm('Not now')
    const taper = [20, 20, 10, 10].map((amount, index) => `2027-03-1${index} 09:00 Prednisone ${amount} mg`)
    expect(await rings(app)).toEqual(taper)

    await app.restart()
    await openMedication(app, 'Prednisone')
    await amend(app, 'Pause')
    await app.see(UPDATE)
    await app.confirm('Not now')
    await app.tap('Back')
    await expect(app.card('medication')).toContainText('The calendar is out of date')
    await app.tap('Update calendar')
    await app.see('Calendar updated')
    expect(await rings(app)).toEqual([])

    await app.setClock('2027-03-12T07:00:00+01:00')
    await openMedication(app, 'Prednisone')
    await amend(app, 'Resume')
    await app.confirm('Update calendar')
    await expect.poll(() => rings(app)).toEqual(taper.slice(2))
  })

  test('a delayed course moves its doses and its infusions with one offer', async ({ app }) => {
    await launchSample(app)
    await app.setClock('2027-03-22T07:00:00+01:00')
    await app.tab('Doctors')
    await app.openCard('booking', 'Infusion')
    await addToCalendar(app)
    await app.restart()
    await openMedication(app, 'Dexamethasone')
    await addToCalendar(app, { details: true })
    const cycle = days => [
      `2027-${days[0]} 10:00 Appointment`,
      ...days.slice(1).map(day => `2027-${day} 08:00 Dexamethasone 8 mg`),
    ]
    expect(await rings(app, '2027-04-10')).toEqual(cycle(['03-23', '03-24', '03-25']))

    await app.openCard('course', 'CAPOX')
    await app.tap('Delay')
    await app.fill('Days of delay', '7')
    await app.tap('Save')
    await app.confirm('Update calendar')
    await expect.poll(() => rings(app, '2027-04-10')).toEqual(cycle(['03-30', '03-31', '04-01']))
  })
})

test.describe('notifications', () => {
  const press = (app, name) => banner(app).getByRole('button', { name }).click()

  test('a week of doses is rung and answered', async ({ app }) => {
    const ringAt = async (day, time, id = `doses/2027-03-${day}/${time}`) => {
      await app.setClock(`2027-03-${day}T${time}:30+01:00`)
      await expect(banner(app)).toHaveAttribute('data-id', id)
    }
    const answer = async name => {
      await press(app, name)
      await expect(banner(app)).toBeHidden()
    }
    const nextIs = id => expect.poll(async () => (await pending(app))[0]?.id).toBe(id)
    const loggedCount = count => expect.poll(() => app.stored('doses')).toHaveLength(count)
    await app.launch({ at })
    await beginMedication(app, 'Senna')
    await save(app)
    await expectNoOffer(app)
    await beginTimed(app, 'Capecitabine', '08:00', '20:00')
    await save(app)
    await app.confirm('Turn on reminders')
    await nextIs('doses/2027-03-10/08:00')

    await ringAt(10, '08:00')
    await expect(banner(app)).not.toContainText(/Capecitabine|Taken/)
    await answer('You have something due at 08:00')
    await app.tap(/^Mark Capecitabine/)
    await loggedCount(1)
    await app.tap('See all of today')
    await openReminders(app)
    await app.role('switch', 'Show details').click()
    await app.role('switch', 'Repeat once').click()
    await app.tap('Back')
    await app.tap('Back')
    await expect.poll(async () => (await pending(app))[1].id).toMatch(/again$/)

    await ringAt(10, '20:00')
    await answer('Snooze')
    await nextIs('doses/2027-03-10/20:00|snoozed')
    await ringAt(10, '20:16', 'doses/2027-03-10/20:00|snoozed')
    await expect(banner(app)).toContainText('Capecitabine 10 mg')
    await answer('Taken')
    await nextIs('doses/2027-03-11/08:00')

    await ringAt(11, '08:00')
    await answer('Dismiss')
    await ringAt(11, '08:30', 'doses/2027-03-11/08:00|again')
    await answer('Taken')
    await loggedCount(3)
    await app.setClock('2027-03-11T19:45:00+01:00')
    await app.tap(/^Mark Capecitabine/)
    await nextIs('doses/2027-03-12/08:00')

    let count = 4
    for (const day of [12, 13, 14, 15, 16]) {
      for (const time of ['08:00', '20:00']) {
        await ringAt(day, time)
        await press(app, 'Taken')
        await loggedCount(++count)
      }
    }
    const logged = await app.stored('doses')
    expect(new Set(logged.filter(({ taken }) => taken).map(({ day, answers }) => day + answers.time)).size).toBe(14)

    await openMedication(app, 'Capecitabine')
    await app.tap('Add to calendar')
    await app.see('Each dose would ring twice')
    await app.tap('Close')
    await amend(app, 'Stop')
    await expect.poll(() => pending(app)).toEqual([])
  })

  test('they are offered once, and the page mends a refusal and late alarms, and sends a test', async ({ app }) => {
    const moveAppointment = async day => {
      await app.tab('Doctors')
      await app.openCard('doctor', 'Okafor')
      await app.pickDate('Next appointment', day, '11:00')
      await save(app)
    }
    await app.launch({ sample: 'treatment', at, notifications: 'denied' })

    await app.see('Let Fernway remind you?')
    await app.confirm('Not now')
    await moveAppointment('2027-03-25')
    await expectNoOffer(app)

    await openReminders(app)
    await app.role('switch', 'Reminders from Fernway').click()
    await app.seeError('Reminders cannot ring')
    expect(await pending(app)).toEqual([])
    await app.turn({ notifications: 'inexact' })
    await app.setClock(at)
    await app.seeError('Reminders may come late')
    await app.tap('Open settings')
    await expect(app.page.getByRole('alert')).toBeHidden()
    await expect(app.card('coming-reminder').first()).toContainText(/Today at 08:00Capecitabine 1500 mg\s+Ramipril/)

    await app.tap('Send a test reminder')
    await app.see('It will ring in 5 seconds')
    await app.setClock('2027-03-10T07:10:00+01:00')
    await expect(banner(app)).toContainText('Test reminder')
  })
})

test.describe('after travel', () => {
  test.use({ timezoneId: '' })

  test('reminders stay on home time or move to local time, and the gap is stated first', async ({ app, page }) => {
    const next = async () => new Date((await pending(app))[0]?.at ?? 0).toISOString()
    const browser = await page.context().newCDPSession(page)
    await browser.send('Emulation.setTimezoneOverride', { timezoneId: 'America/New_York' })
    await app.launch({ at: '2027-03-01T07:00:00-05:00' })
    await beginTimed(app, 'Tablet', '08:00', '20:00')
    await addToCalendar(app)
    await app.confirm('Turn on reminders')
    await expect.poll(next).toBe('2027-03-01T13:00:00.000Z')
    await app.tap('Back')

    await page.evaluate(() => window.fernway.notifications.cancelAll())
    await browser.send('Emulation.setTimezoneOverride', { timezoneId: 'Europe/London' })
    await app.setClock('2027-03-02T07:00:00Z')
    await app.see(/Tablet: 7 hours between two doses, this once, in place of 12/)
    await app.confirm('Keep home time')
    await expectNoOffer(app)
    expect(await next()).toBe('2027-03-02T13:00:00.000Z')

    await app.see('Your doses still ring by the clock in New York. 08:00 there is 13:00 here.')
    await app.tap('Choose home or local time')
    await app.confirm('Move reminders to local time')
    await app.see('Calendar updated')
    await expect(app.text('Reminders are on home time')).toBeHidden()
    await expect.poll(next).toBe('2027-03-02T08:00:00.000Z')
    expect((await app.events()).map(({ startsAt }) => startsAt.slice(5, 16))).toEqual(['03-02T08:00', '03-02T20:00'])
  })
})
