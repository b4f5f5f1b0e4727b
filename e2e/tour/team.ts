export const TEAM_LEGS = {
  async 'call my team'(app, stop) {
    await app.tap('Call my team')
    await app.tap('Log temperature')
    await app.fill('Temperature', '38,3')
    await app.choose('°C')
    await app.tap('Save')
    await app.see('What a nurse will ask')
    await stop('call my team')
    await app.tap('Edit these details')
    await app.fill('After-hours number', '')
    await stop('team details')
    await app.tap('Save')
    await app.see('Add a night number')
    await stop('call my team with one number')
    await app.tap('Emergency card')
    await app.see('Date of birth')
    await stop('emergency card')
    await app.tap('Edit')
    await stop('emergency card form')
  },

  async printouts(app, stop) {
    await app.tab('Questions')
    await app.tap('Visit sheet')
    await app.pick('Period', 'Choose dates')
    await stop('visit sheet')
    await app.tap('Print or save as PDF')
    await stop('print dialog')
    await app.tap('Cancel')
    await app.tap('Back')
    await app.tab('Doctors')
    await app.openCard('care-plan', 'My care plan')
    await app.tap('Treatment summary')
    await stop('treatment summary')
  },

  async 'dose chart'(app, stop) {
    await app.tab('Medications')
    await app.tap('Full list')
    await app.tap('Dose chart')
    await app.see('Print or save as PDF')
    await stop('dose chart')
    await app.tap('Language of the printout')
    await stop('printout language')
  },
}
