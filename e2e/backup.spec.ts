import { readFileSync, truncateSync, writeFileSync } from 'node:fs'
import { TextReader, Uint8ArrayReader, Uint8ArrayWriter, ZipReader, ZipWriter } from '@zip.js/zip.js'
import { App } from './support/app'
import { withOfferAnswered } from './support/reminders'
import { addToCalendar, beginMedication, save, storedPhotos } from './support/steps'
import { expect, test } from './support/test'

const at = '2027-03-10T15:00:00+01:00'
const PASSPHRASE = 'green fern by the river'
const KINDS =
  'doctors appointments courses medications doses symptomTypes symptomEntries measurements questions visits carePlan treatments followUps'.split(
    ' ',
  )

const everything = async app => ({
  photos: await storedPhotos(app),
  records: await Promise.all(KINDS.map(kind => app.stored(kind))),
})
const asFile = buffer => ({ name: 'backup.zip', mimeType: 'application/zip', buffer: Buffer.from(buffer) })

async function zipOf(entries, password) {
  const zip = new ZipWriter(new Uint8ArrayWriter(), { password })
  for (const [name, text] of Object.entries(entries)) {
    await zip.add(name, new TextReader(text))
  }
  return asFile(await zip.close())
}

async function backUp(app) {
  await app.tap('Settings')
  await app.tap('Back up')
  return app.saveBackup(PASSPHRASE)
}

async function unlock(app, passphrase = PASSPHRASE) {
  await app.fill('Passphrase', passphrase)
  await app.tap('Open backup')
}

test('a backup restores every record and photo into an empty profile, and offers the reminders again', async ({
  app,
  browser,
  baseURL,
}) => {
  await app.launch({ sample: 'treatment', at })
  await app.tab('Medications')
  await app.openCard('medication', 'Capecitabine')
  await addToCalendar(app)
  await app.tap('Back')
  const file = await backUp(app)
  const original = await everything(app)

  const entries = await new ZipReader(new Uint8ArrayReader(readFileSync(file))).getEntries()
  expect(entries.map(entry => [entry.filename, entry.extraFieldAES.strength])).toEqual(
    entries.map((_, index) => [`${index + 1}`, 3]),
  )

  const other = await App.watch(await (await browser.newContext()).newPage(), baseURL)
  await withOfferAnswered(other)
  await other.open({ at })
  await other.tap('Restore from a backup')
  await other.upload('Choose backup file', file)
  await unlock(other)
  await expect(other.role('group', /^(Medications: 6|Photos: 3)$/)).toHaveCount(2)
  await other.tap('Restore')
  await other.see('Add your reminders again?')

  expect([original.photos.length, original.records.filter(held => held.length === 0)]).toEqual([3, []])
  original.records.flat().forEach(record => delete record.calendarEventId)
  expect(await everything(other)).toEqual(original)

  await other.confirm('Add reminders')
  await other.tap('Add')
  await other.tap('I understand')
  await expect.poll(() => other.events()).toEqual(await app.events())
  await other.tab('Medications')
  await expect(other.card('photo')).toHaveCount(2)
  expect(other.faults).toEqual([])
  await other.page.context().close()
})

test('each bad file gets a message that names the cause, and changes nothing', async ({ app }, testInfo) => {
  await app.launch({ sample: 'treatment', at })
  const good = await backUp(app)
  const before = await everything(app)
  const huge = testInfo.outputPath('huge.zip')
  writeFileSync(huge, '')
  truncateSync(huge, 2 ** 31 + 1)
  await app.tap('Restore')

  for (const [file, cause, passphrase] of [
    [await zipOf({ 'notes.txt': 'Hello' }), 'is not a Fernway backup'],
    [asFile(readFileSync(good).subarray(0, 9000)), 'is cut off'],
    [await zipOf({ 1: '{"app":"other"}' }, PASSPHRASE), 'is not a Fernway backup', PASSPHRASE],
    [await zipOf({ 1: '{"app":"fernway","format":99}' }, PASSPHRASE), 'made by a newer Fernway', PASSPHRASE],
    [await zipOf({ 1: '{}', '../outside': 'x' }, PASSPHRASE), 'a path that leads outside its folder'],
    [await zipOf({ 1: '{},'.repeat(5e6) }, PASSPHRASE), 'unpacks to far more'],
    [huge, 'The limit is 2 GB'],
    [good, 'Wrong passphrase', 'not the right words'],
  ]) {
    await app.upload('Choose backup file', file)
    await (passphrase && unlock(app, passphrase))
    await app.seeError(cause)
    expect(await everything(app)).toEqual(before)
  }
  truncateSync(huge)

  await unlock(app)
  await app.see('It replaces everything now on this phone')
  for (const [storage, cause] of Object.entries({ full: 'is full', failing: 'reported an error' })) {
    await app.turn({ storage })
    await app.tap('Replace and restore')
    await app.seeError(`nothing was changed. The phone’s storage ${cause}`)
    expect(await everything(app)).toEqual(before)
  }
})

/** Taps the button while storage is held up, tries Back during the wait, and lets storage go on. */
async function tapAndTryBack(app, button, title) {
  await app.page.evaluate(() => {
    const { storage } = window.fernway
    const { write } = storage
    const released = new Promise(resolve => (window.release = resolve))
    storage.write = (key, text) => released.then(() => write(key, text))
  })
  await app.tap(button)
  await expect(app.page.getByRole('progressbar', { name: '% done' })).toBeVisible()
  await app.tap('Back')
  await app.see(title)
  await app.page.evaluate(() => window.release())
}

test('Restore warns of unreadable records, Back cuts neither it nor Delete all short, and the tabs end up clean', async ({
  app,
  page,
}) => {
  await app.launch({ sample: 'treatment', at })
  const file = await backUp(app)
  const before = await everything(app)
  await app.open({ storage: 'unreadable' })
  await app.tap('Restore from a backup')
  await app.upload('Choose backup file', file)
  await unlock(app)
  await app.see('cannot be read. They will be replaced too')
  await app.turn({ storage: 'working' })
  await tapAndTryBack(app, 'Replace and restore', 'Restoring your records')
  await app.see('Backup restored')
  expect(await everything(app)).toEqual(before)

  await app.tab('Guides')
  await page.locator('input').fill('colon')
  await app.tap('Settings')
  await app.tap('Delete all my data')
  await app.fill('Type DELETE to confirm', 'delete')
  await tapAndTryBack(app, 'Delete all my data', 'Deleting your data')
  await app.see('Your data was deleted')
  await expect(page.locator('input')).toHaveValue('')
})

test('events that Delete all could not reach leave a warning that lasts until the user ends it', async ({
  app,
  page,
}) => {
  await app.launch({ at })
  await page.evaluate(() => window.fernway.storage.write('calendarLinks', '{"cut sh'))
  await app.open({ storage: 'full', calendar: 'denied' })
  await app.tap('Settings')
  await app.tap('Delete all my data')
  await app.fill('Type DELETE to confirm', 'DELETE')
  await app.tap('Delete all my data')
  await app.seeError('Some events may still be in your calendar')

  await app.restart()
  await app.tap('Settings')
  await app.tap('I have checked my calendar')
  await expect(page.getByRole('alert')).toBeHidden()
})

test('an invalid record can be set aside, and a database that comes back empty is noticed', async ({ app, page }) => {
  await app.launch({ at, offline: '1' })
  await page.evaluate(() => window.fernway.storage.write('guidePins', '{"version":1,"records":[{"id":7}]}'))
  await app.restart()
  await app.tap(/could not be read/)
  await app.confirm('Set aside')
  await app.see('was set aside')
  await app.restart()
  await expect(app.text('could not be read')).toBeHidden()
  await app.tap('Settings')
  await app.tap('Back up')
  await app.fill('Passphrase', PASSPHRASE)
  await app.fill('Passphrase again', PASSPHRASE)
  await app.tap('Save backup')
  await app.see('This backup is incomplete')

  await page.evaluate(async ({ storage } = window.fernway) =>
    Promise.all((await storage.listKeys()).map(storage.remove)),
  )
  await app.restart()
  await app.tap(/could not be read/)
  await app.see('came back empty')
})

test('after 30 days without a backup, one dismissible line says so', async ({ app }) => {
  const line = app.text('exist only on this phone')
  await app.launch({ at })
  await beginMedication(app, 'Tamoxifen')
  await save(app)

  await app.setClock('2027-04-08T12:00:00+02:00')
  await app.see('8 April')
  await expect(line).toBeHidden()
  await app.setClock('2027-04-09T12:00:00+02:00')
  await expect(line).toBeVisible()

  await app.tap('Dismiss')
  await expect(line).toBeHidden()
  await app.restart()
  await expect(line).toBeHidden()
})

test('damaged storage opens with all that is sound, says what is not, and offers Retry', async ({ app, page }) => {
  await app.launch({ sample: 'treatment', at })
  const sound = await page.evaluate(() => window.fernway.storage.read('medications'))
  const write = text => page.evaluate(value => window.fernway.storage.write('medications', value), text)
  await write(sound.slice(0, 200))
  await app.restart()

  await app.see('Some medications could not be read')
  await app.tab('Symptoms')
  await expect(app.card('symptom')).toHaveCount(4)

  await write(sound)
  await app.tap('Retry')
  await app.tab('Medications')
  await expect(app.card('medication', 'Capecitabine')).toBeVisible()
  await expect(app.text('could not be read')).toBeHidden()
  expect(await storedPhotos(app)).toHaveLength(3)
})

test('sound entries can be listed again when their symptoms’ names are damaged', async ({ app, page }) => {
  await app.launch({ sample: 'treatment', at })
  await page.evaluate(() => window.fernway.storage.write('symptomTypes', ''))
  await app.restart()

  await app.tab('Symptoms')
  await app.tap('List them')

  await expect(app.card('symptom')).toHaveText(Array(4).fill(/^Unnamed symptom \d+ out of 10/))
})
