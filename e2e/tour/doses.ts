async function openMedication(app, name) {
  await app.tab('Medications')
  await app.tap('Full list')
  await app.openCard('medication', name)
}

export const DOSE_LEGS = {
  async today(app, stop) {
    await app.tab('Medications')
    await stop('today')
    await app.openCard('dose', 'Ramipril')
    await stop('dose sheet')
    await app.pickDate('Date', '2027-03-09')
    await app.tap('Save time')
    await app.see('Which dose do you mean?')
    await stop('which dose')
    await app.tap('An extra dose')
    await app.see('Dose saved')
    await stop('a due dose')
    await app.openCard('dose', 'Ramipril')
    await app.tap('Amount')
    await app.fill('Amount taken', '5')
    await stop('amount taken')
    await app.tap('Mark as taken')
    await app.see('Marked as taken')
    await app.setClock('2027-03-24T09:00:00+01:00')
    await app.see('Earlier doses')
    await stop('two weeks later')
  },

  async 'as needed'(app, stop) {
    await app.tab('Medications')
    await app.tap('As needed')
    await app.tap('Log a dose')
    await app.see('Dose logged')
    await stop('as needed')
    await app.tap('Taken earlier')
    await app.confirm('Mark as taken')
    await app.see('Log it anyway')
    await stop('past a limit')
    await app.confirm('Cancel')
    await app.openCard('unscheduled', 'Ondansetron')
    await app.see('Day by day')
    await stop('as-needed history')
  },

  async supply(app, stop) {
    await openMedication(app, 'Capecitabine')
    await app.tap('History')
    await app.see('Day by day')
    await stop('history')
    await app.tap('Back')
    await app.tap('Count your supply')
    await app.fill('Strength of a tablet', '500')
    await app.fill('How many you have', '20')
    await stop('supply form')
    await app.tap('Save')
    await app.see('Time to refill')
    await stop('supply')
    await app.tap('Back')
    await stop('all medications')
    await app.tap('Back')
    await stop('refill notice')
    await app.openCard('refill', 'Capecitabine')
    await app.fill('How many were added', '84')
    await stop('refill')
  },
}
