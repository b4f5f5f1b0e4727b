import { existsSync } from 'node:fs'
import path from 'node:path'

const NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome', 'chrome', 'chrome.exe']

const onPath = (process.env.PATH ?? '')
  .split(path.delimiter)
  .flatMap(folder => NAMES.map(name => path.join(folder, name)))

const executablePath = process.env.CHROMIUM_PATH ?? onPath.find(existsSync)

if (!executablePath) {
  throw new Error('Chromium was not found. Put it on PATH, or set CHROMIUM_PATH to its program file.')
}

/** Launch options for the Chromium that is already installed. */
export const CHROMIUM = {
  executablePath,
  args: ['--disable-background-networking', '--disable-component-update', '--disable-sync'],
}
