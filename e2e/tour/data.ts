export const DATA_LEGS = {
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
    await app.see('It replaces everything now on this phone')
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

  async lock(app, stop) {
    await app.tap('Settings')
    await app.tap('App lock')
    await app.role('switch', 'Lock Fernway').click()
    await app.role('switch', 'Show emergency card while locked').click()
    await app.page.getByRole('switch', { checked: true }).nth(1).waitFor()
    await stop('app lock')
    await app.restart()
    await app.see('Fernway is locked')
    await stop('locked')
    await app.tap('Emergency card')
    await stop('locked emergency card')
    await app.tap('Back')
    await app.tap('Unlock')
  },

  async damage(app, stop) {
    await app.open({ ...app.options, storage: 'unreadable' })
    await app.see('Welcome to Fernway')
    await stop('welcome')
    await app.text('Details').click()
    await stop('damage dialog')
  },
}
