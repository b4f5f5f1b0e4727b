export const SYMPTOM_LEGS = {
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
}
