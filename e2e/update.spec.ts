import { readFileSync } from 'node:fs'
import { expect, test } from './support/test'

// The draft would open its form, and the links' events are not in this calendar.
const { medicationDrafts, calendarLinks, ...FORMAT_ONE } = JSON.parse(
  readFileSync('test/formats/1-full/storage.json', 'utf8'),
)

test('records of format 1 open on full storage, and a slow migration shows its progress', async ({ app, page }) => {
  await app.launch({ at: '2027-03-20T16:00:00Z', offline: '1' })
  await page.evaluate(
    stored => Promise.all(Object.entries(stored).map(([key, text]) => window.fernway.storage.write(key, text))),
    FORMAT_ONE,
  )
  await app.open({ storage: 'full', offline: '1' })
  await app.tab('Medications')
  await app.see('Omeprazole')
  expect(await app.stored('doses')).toEqual([])
  const marks = await app.stored('doseMarks')

  await page.addInitScript(() => {
    const released = new Promise(resolve => (window.release = resolve))
    Object.defineProperty(window, 'fernway', {
      configurable: true,
      set(value) {
        const { write } = value.storage
        value.storage.write = (key, text) => released.then(() => write(key, text))
        Object.defineProperty(window, 'fernway', { value })
      },
    })
  })
  await app.open({ offline: '1' })
  await app.see('Updating your records')
  await expect(page.getByRole('progressbar')).toHaveAttribute('aria-valuenow', /^[1-9]\d$/)
  await page.evaluate(() => window.release())
  await app.tab('Medications')
  await app.see('Omeprazole')
  expect([await app.stored('doseMarks'), (await app.stored('doses')).length]).toEqual([[], marks.length])
})
