export const GUIDE_LEGS = {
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
}
