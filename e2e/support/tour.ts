export const SAMPLE_DAY = '2027-03-10T09:40:00+01:00'

/** Each leg starts on the sample data, and calls `stop` on every screen, sheet and dialog that it passes. */
export const TOUR = {
  async guides(app, stop) {
    await app.see(/cancer types/)
    await app.page.getByRole('progressbar').waitFor({ state: 'hidden' })
    await stop('guides')
    await app.fill('Search guides', 'diabetes')
    await stop('no guide found')
    await app.fill('Search guides', 'bowel')
    await stop('guide search')
    await app.page
      .getByRole('button', { name: /^Colon/ })
      .first()
      .click()
    await app.see('Ask about this')
    await stop('guide')
    await app.tap('Text size')
    await stop('text size picker')
    await app.tap('Close')
    await app.tap('Ask about this')
    await app.tap('Save')
    await stop('question with an error')
    await app.fill('Question', 'What does this mean for me?')
    await app.tap('Back')
    await stop('discard dialog')
  },

  async questions(app, stop) {
    await app.tab('Questions')
    await stop('questions')
    await app.openCard('question', 'tingling')
    await stop('question')
    await app.tap('Doctor')
    await stop('doctor picker')
    await app.tap('Close')
    await app.tap('Linked medications')
    await stop('link picker')
    await app.tap('Done')
    await app.tap('Add to calendar')
    await stop('calendar sheet')
    await app.tap('Date')
    await stop('date dialog')
    await app.tap('Cancel')
    await app.tap('Add')
    await app.fill('Answer', 'It often eases.')
    await app.tap('Save')
    await stop('calendar update dialog')
    await app.tap('Not now')
    await app.tap('Add question')
    await app.tap('Suggested questions')
    await stop('suggested questions')
  },

  async visit(app, stop) {
    await app.tab('Questions')
    await app.tap('Visit sheet')
    await stop('visit sheet')
    await app.tap('Print or save as PDF')
    await stop('print dialog')
    await app.tap('Cancel')
    await app.tap('Back')
    await app.tap('Start visit')
    await stop('visit')
    await app.tap('Finish visit')
    await stop('finish visit')
  },

  async medications(app, stop) {
    await app.tab('Medications')
    await stop('medications')
    await app.openCard('dose', 'Not marked')
    await stop('dose sheet')
    await app.tap('Close')
    await app.openCard('medication', 'Capecitabine')
    await app.tap('Schedule')
    await stop('medication')
    await app.tap('Enlarge photo 1')
    await stop('photo')
    await app.tap('Close')
    await app.tap('History')
    await stop('history')
    await app.tap('Back')
    await app.tap('Pause or change')
    await stop('pause')
    await app.choose('Delay')
    await app.fill('Days of delay', '7')
    await stop('delay')
  },

  async 'new medication'(app, stop) {
    await app.tab('Medications')
    await app.tap('Add medication')
    await stop('new medication')
    await app.turn({ camera: 'denied' })
    await app.tap('Add photo')
    await stop('photo menu')
    await app.tap('Take a photo')
    await app.see('Fernway cannot use the camera')
    await stop('camera dialog')
    await app.tap('Cancel')
    await app.fill('Name', 'Sulfamethoxazole-trimethoprim double strength')
    await app.fill('Dose', '960')
    await app.role('radio', 'Per week').click()
    await app.tap('Add to calendar')
    await app.tap('Add')
    await stop('calendar sheet with errors')
  },

  async symptoms(app, stop) {
    await app.tab('Symptoms')
    await stop('symptoms')
    await app.openCard('symptom', 'Nausea')
    await app.role('switch', 'Show medication changes').click()
    await stop('chart')
    await app.tap('Edit symptom')
    await stop('symptom menu')
    await app.tap('Rename')
    await stop('rename')
    await app.tap('Back')
    await app.tap('Back')
    await app.tap('Add symptom')
    await stop('symptom entry')
    await app.tap('Back')
    await app.tap('Check in')
    await app.tap('Add a symptom')
    await app.role('radio', 'Fatigue 4 out of 10').click()
    await app.see('Undo')
    await stop('check in')
  },

  async temperature(app, stop) {
    await app.tab('Symptoms')
    await app.tap(/^Temperature/)
    await stop('temperature chart')
    await app.tap('Log temperature')
    await app.fill('Temperature', '38,3')
    await stop('temperature')
    await app.tap('Save')
    await app.see('What a nurse will ask')
    await stop('call my team')
    await app.tap('Edit these details')
    await stop('team details')
  },

  async doctors(app, stop) {
    await app.tab('Doctors')
    await stop('doctors')
    await app.tap(/^Visit on/)
    await stop('past visit')
    await app.tap('Back')
    await app.openCard('doctor', 'Okafor')
    await stop('doctor')
    await app.tap('Delete')
    await stop('delete dialog')
  },

  async 'care plan'(app, stop) {
    await app.tab('Doctors')
    await app.tap(/^My care plan/)
    await stop('care plan')
    for (const name of ['Edit diagnosis and goals', 'Add treatment', 'Add follow-up', 'Treatment summary']) {
      await app.tap(name)
      await stop(name.toLowerCase())
      await app.tap('Back')
    }
  },

  async settings(app, stop) {
    await app.tap('Settings')
    await stop('settings')
    await app.tap('Back up')
    await stop('back up')
    const file = await app.saveBackup('green fern by the river')
    await app.tap('Restore')
    await stop('restore')
    await app.upload('Choose backup file', file)
    await app.fill('Passphrase', 'green fern by the river')
    await stop('restore passphrase')
    await app.tap('Open backup')
    await app.see(/^Backup from/)
    await stop('restore summary')
    await app.tap('Cancel')
    await app.tap('Delete all my data')
    await app.fill('Type DELETE to confirm', 'DELETE')
    await stop('delete all')
    await app.tap('Delete all my data')
    for (const name of ['Questions', 'Medications', 'Symptoms', 'Doctors']) {
      await app.tab(name)
      await stop(`empty ${name.toLowerCase()}`)
    }
    await app.tap('Call my team')
    await stop('empty call my team')
  },

  async damage(app, stop) {
    await app.open({ ...app.options, storage: 'unreadable' })
    await app.see('Welcome to Fernway')
    await stop('welcome')
    await app.tap(/could not be read/)
    await stop('damage dialog')
  },
}
