import { expect, test } from './support/test'

const at = '2027-03-10T15:00:00+01:00'
const LOCKED = 'Fernway is locked'

const setInFront = (app, inFront) =>
  app.page.evaluate(
    value => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true })
      document.dispatchEvent(new Event('visibilitychange'))
    },
    inFront ? 'visible' : 'hidden',
  )

async function leaveFor(app, seconds) {
  await setInFront(app, false)
  await app.setClock((await app.page.evaluate(() => Date.now())) + seconds * 1000)
  await setInFront(app, true)
}

const flip = (app, name = 'Lock Fernway') => app.role('switch', name).click()

async function openLockSettings(app, options) {
  await app.launch({ at, ...options })
  await app.tap('Settings')
  await app.tap('App lock')
}

async function launchWithLock(app, options) {
  await openLockSettings(app, options)
  await flip(app)
  await expect(app.role('switch', 'Lock Fernway')).toBeChecked()
}

test('the lock is off until its owner turns it on, and then holds at start', async ({ app }) => {
  await openLockSettings(app, { lock: 'none' })
  await leaveFor(app, 600)
  await app.see('This phone has no screen lock')
  await flip(app)
  await app.seeError('Set a passcode')
  await app.turn({ lock: 'fails' })
  await flip(app)
  await app.seeError('nothing was changed')
  await app.turn({ lock: 'passes' })
  await flip(app)
  await expect(app.role('switch', 'Lock Fernway')).toBeChecked()

  for (const storage of ['unreadable', 'working']) {
    await app.open({ lock: 'fails', storage })
    await app.tap('Unlock')
    await app.seeError('Still locked')
    await expect(app.page.getByRole('button')).toHaveText([/Unlock/])
  }

  await app.turn({ lock: 'none' })
  await app.tap('Unlock')
  await app.tap('Settings')
  await app.turn({ lock: 'fails' })
  await app.tap('App lock')
  await flip(app)
  await app.seeError('nothing was changed')
  await app.turn({ lock: 'passes' })
  await flip(app)
  await expect(app.role('switch', 'Lock Fernway')).not.toBeChecked()
  await app.restart()
  await expect(app.button('Settings')).toBeVisible()
})

test('it covers a form and its dialog in the app switcher and after a minute away, and loses neither', async ({
  app,
  page,
}) => {
  await launchWithLock(app)
  await app.tap('Back')
  await app.tap('Language')
  await leaveFor(app, 61)
  await expect(app.text('Español')).toBeHidden()
  await app.tap('Unlock')
  await app.choose('English')
  await app.tap('Back')

  await app.tab('Doctors')
  await app.tap('Add doctor')
  await app.fill('Name', 'Dr. Private')
  await app.tap('Back')
  await app.see('Discard your changes?')

  await setInFront(app, false)
  await expect(app.text(/[a-z]{2}/)).toHaveCount(0)
  await leaveFor(app, 40)
  await app.see('Discard your changes?')

  for (const seconds of [61, -3600]) {
    await leaveFor(app, seconds)
    await app.see(LOCKED)
    await page.keyboard.press('Escape')
    expect(await page.locator('body').ariaSnapshot()).not.toMatch(/Discard|Private|doctor/)
    await app.tap('Unlock')
  }
  await app.confirm('Keep editing')
  await expect(app.field('Name')).toHaveValue('Dr. Private')
})

test('what a system dialog hands back while the app is locked is there once it is unlocked', async ({ app, page }) => {
  await launchWithLock(app)
  await app.tap('Back')
  await app.tap('Back up')
  const file = await app.saveBackup('green fern by the river')
  await app.tap('Restore')
  const chooser = page.waitForEvent('filechooser')
  await app.tap('Choose backup file')
  await leaveFor(app, 300)
  await (await chooser).setFiles(file)
  await app.see(LOCKED)

  await app.tap('Unlock')
  await expect(app.button('Open backup')).toBeVisible()
})

test('the team can be called while it is locked, and the emergency card shows only once that is allowed', async ({
  app,
}) => {
  await launchWithLock(app, { sample: 'treatment' })
  await leaveFor(app, 61)
  await app.tap(/Day number/)
  expect(await app.opened()).toEqual(['tel:02079460110'])
  await expect(app.button('Emergency card')).toBeHidden()

  await app.tap('Unlock')
  await flip(app, 'Show emergency card while locked')
  await leaveFor(app, 61)
  await expect(app.text('Capecitabine')).toHaveCount(0)
  await app.tap('Emergency card')
  await app.see('Capecitabine')
  await app.tap('Back')
  await app.see(LOCKED)
})
