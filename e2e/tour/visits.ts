export const VISIT_LEGS = {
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
}
