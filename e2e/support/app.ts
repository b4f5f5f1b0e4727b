import { expect } from '@playwright/test'
import { escaped, spanishPattern, spanishWord } from './translate'

/** Drives the app by the names that a screen reader speaks. */
export class App {
  faults = []
  origins = new Set()
  /** Console errors that a test brings about on purpose. */
  expectedErrors = []
  /** Set while the app is in Spanish. Names are still given in English, and are looked up in the catalogue. */
  inSpanish = false

  constructor(page) {
    this.page = page
  }

  static async watch(page, baseURL) {
    const app = new App(page)
    app.origins.add(new URL(baseURL).origin)
    page.on('pageerror', error => app.faults.push(error.stack))
    page.on('console', message => {
      if (message.type() === 'error' && !app.expectedErrors.some(pattern => pattern.test(message.text()))) {
        app.faults.push(message.text())
      }
    })
    await page.context().route(
      url => /^https?:/.test(url.protocol) && !app.origins.has(url.origin),
      route => {
        app.faults.push(`Request to ${route.request().url()}`)
        return route.abort()
      },
    )
    // The system browser and the dialler are outside the app, so note what it hands them.
    await page.addInitScript('window.opened = []; window.open = url => { window.opened.push(url) }')
    return app
  }

  /** Starts the app with address options. `at` sets the clock, which then runs on. */
  async open({ at, ...options } = {}) {
    if (at) {
      await this.setClock(at)
    }
    for (const address of [options.guides, options.guidesEs].filter(option => /^http/.test(option))) {
      this.origins.add(new URL(address).origin)
    }
    this.options = options
    await this.page.goto(`/?${new URLSearchParams(options)}`)
  }

  /** Opens a fresh install and gets past the disclaimer. */
  async launch(options = {}) {
    await this.open(options)
    if (!options.sample) {
      await this.tap('I understand')
    }
    await expect(this.role('tab', 'Guides')).toBeVisible()
  }

  async restart() {
    await this.page.reload()
    await expect(this.page.getByRole('heading').first()).toBeVisible()
  }

  /** Moves the clock as if the app had been in the background meanwhile. */
  async setClock(instant) {
    // Playwright sets its clock in every frame, and a guide's frame reports that it blocked the script.
    this.expectedErrors.push(/^Blocked script execution in 'about:srcdoc'/)
    await this.page.clock.setSystemTime(new Date(instant))
    await this.page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')))
  }

  patternOf(text) {
    return this.inSpanish ? spanishPattern(text) : escaped(text)
  }

  /** Words to look for, anywhere in a text or as the whole of it. */
  words(text, whole = false) {
    const translated = () => (whole ? new RegExp(`^${spanishPattern(text)}$`) : new RegExp(spanishPattern(text), 'i'))
    return this.inSpanish && typeof text === 'string' ? translated() : text
  }

  role(role, name, within = this.page) {
    return within.getByRole(role, { name: this.words(name, true), exact: true })
  }

  /** A button by its name, or by the label before its value. A dialog's comes last, in front of the page's. */
  button(name, within) {
    return this.role(
      'button',
      typeof name === 'string' ? new RegExp(`^${this.patternOf(name)}(,|$)`) : name,
      within,
    ).last()
  }

  text(text) {
    return this.page.getByText(this.words(text)).filter({ visible: true })
  }

  field(label) {
    return this.role('textbox', label)
  }

  tap(name) {
    return this.button(name).click()
  }

  /** Taps a button of the dialog, once it is there. */
  confirm(name) {
    return this.role('button', name, this.page.getByRole('dialog')).click()
  }

  choose(name) {
    return this.role('radio', name).click()
  }

  card(kind, hasText) {
    return this.page.getByTestId(kind).filter({ hasText: this.words(hasText), visible: true })
  }

  openCard(kind, text) {
    return this.card(kind, text).getByRole('button').first().click()
  }

  seeError(hasText) {
    return expect(this.page.getByRole('alert').filter({ hasText: this.words(hasText) })).toBeVisible()
  }

  tab(name) {
    return this.role('tab', name).click()
  }

  /** Of fields with one label, as in the steps of a taper, the last. */
  fill(label, text) {
    return this.field(label)
      .last()
      .fill(this.inSpanish ? spanishWord(text) : text)
  }

  see(text) {
    return expect(this.text(text).first()).toBeVisible()
  }

  async pick(label, option) {
    await this.tap(label)
    await this.page
      .getByRole('dialog')
      .getByRole('radio', { name: new RegExp(`^${this.patternOf(option)}(,|$)`) })
      .click()
  }

  /** Opens a date or time field and answers each dialog that follows. */
  async pickDate(label, ...values) {
    await this.tap(label)
    for (const value of values) {
      await this.page.locator(`input[type=${value.includes(':') ? 'time' : 'date'}]`).fill(value)
      await this.tap('Done')
    }
  }

  /** Taps a button that opens the file chooser, which stands in for the camera and the document picker. */
  async upload(name, files) {
    const chooser = this.page.waitForEvent('filechooser')
    await this.tap(name)
    await (await chooser).setFiles(files)
  }

  /** On the Back up screen. Gives the saved file's path. */
  async saveBackup(passphrase) {
    await this.fill('Passphrase', passphrase)
    await this.fill('Passphrase again', passphrase)
    const download = this.page.waitForEvent('download')
    await this.tap('Save backup')
    await this.see(this.inSpanish ? 'Last saved 1 May' : /^Last saved/)
    return (await download).path()
  }

  turn(positions) {
    return this.page.evaluate(next => window.fernway.switches.setState(next), positions)
  }

  /** The records of one kind, straight from storage. */
  stored(kindKey) {
    return this.page.evaluate(async wanted => {
      const { storage } = window.fernway.shelves
      const keys = (await storage.keys()).filter(key => key.split(/[/#]/)[0] === wanted)
      const texts = await Promise.all(keys.map(key => storage.get(key)))
      return texts.flatMap(text => JSON.parse(text ?? '{"records":[]}').records)
    }, kindKey)
  }

  /** The stand-in calendar's events, each with its occurrences. */
  events(until = '2029-01-01') {
    return this.page.evaluate(end => window.fernway.calendar.agenda(Date.parse(end)), until)
  }

  /** Addresses handed to the system browser or the dialler. */
  opened() {
    return this.page.evaluate(() => window.opened)
  }
}
