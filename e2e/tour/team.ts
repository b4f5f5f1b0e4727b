export const TEAM_LEGS = {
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
}
