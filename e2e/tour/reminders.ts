import { beginMedication } from '../support/steps'

async function putInCalendar(app, name) {
  await app.tab('Medications')
  await app.tap('Full list')
  await app.openCard('medication', name)
  await app.tap('Add to calendar')
  await app.confirm('Add')
  await app.see('In your calendar. Adding it again updates it.')
}

/** From the full list of medications. */
async function openReminders(app) {
  await app.tap('Back')
  await app.tap('Settings')
  await app.tap('Reminders')
}

export const REMINDER_LEGS = {
  async notifications(app, stop) {
    await putInCalendar(app, 'Capecitabine')
    await app.tap('Back')
    await openReminders(app)
    await stop('reminders off')
    await app.turn({ notifications: 'denied' })
    await app.role('switch', 'Reminders from Fernway').click()
    await app.see('Each dose would ring twice')
    await stop('rings twice dialog')
    await app.confirm('Turn on reminders')
    await app.see('Reminders cannot ring')
    await stop('reminders refused')
    await app.tap('Open settings')
    await app.role('switch', 'Repeat once').click()
    await app.role('switch', 'Daily check-in').click()
    await app.see('Next to ring')
    await stop('reminders on')
    await app.page.evaluate(async () => {
      const { notifications } = window.fernway
      const notification = (await notifications.pending()).find(({ id }) => id.startsWith('doses'))
      await notifications.answer({ action: 'open', notification })
    })
    await app.see('See all of today')
    await stop('doses of a reminder')
  },

  async 'calendar offers'(app, stop) {
    await putInCalendar(app, 'Capecitabine')
    await app.tap('Pause or change')
    await app.tap('Save')
    await app.see('Update your calendar too?')
    await stop('update offer')
    await app.confirm('Not now')
    await app.tap('Back')
    await app.tap('Back')
    await putInCalendar(app, 'Dexamethasone')
    await app.tap('Delete')
    await app.confirm('Delete')
    await app.see('Remove it from your calendar too?')
    await stop('removal offer')
    await app.confirm('Not now')
    await openReminders(app)
    await stop('reminders out of date')
  },

  // Delete all makes the offer, which every test starts with declined, due again.
  async 'notification offer'(app, stop) {
    await app.tap('Settings')
    await app.tap('Delete all my data')
    await app.fill('Type DELETE to confirm', 'DELETE')
    await app.tap('Delete all my data')
    await beginMedication(app, 'Tamoxifen')
    await app.tap('Schedule')
    await app.pickDate('Time of dose', '21:00')
    await app.tap('Save')
    await app.see('Let Fernway remind you?')
    await stop('notification offer')
    await app.turn({ notifications: 'inexact' })
    await app.confirm('Turn on reminders')
    await app.see('Reminders may come late')
    await stop('late alarms dialog')
  },
}
