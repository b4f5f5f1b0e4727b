import { readFileSync } from 'node:fs'
import { createCalendar } from '@dev/standIns/calendar'
import { memoryShelf } from '@dev/standIns/shelf'
import { createTestDevice } from './testDevice'

// These files are what each release wrote. They are never edited: every later release must open them whole.
export const sampleFile = path => readFileSync(`${__dirname}/../formats/${path}`)
const entriesOf = path => Object.entries(JSON.parse(sampleFile(path)))

/**
 * What version 1 showed for the full sample, by medication id. A `scheduled` dose is [day, time or number in the day,
 * amount, cycle, day of the cycle]. A `recorded` one is [day, the dose it stood for or null, amount, when or "skipped"].
 */
export const SHOWN = JSON.parse(sampleFile('1-full/shown.json'))

/** A phone as version 1 left it, in that phone's time zone. */
export function formatOnePhone(sample = '1-full') {
  const full = sample === '1-full'
  const device = createTestDevice(full ? SHOWN.now : undefined)
  entriesOf(`${sample}/storage.json`).forEach(([key, text]) => device.values.set(key, text))
  if (full) {
    globalThis.setTimeZone(SHOWN.timeZone)
    device.photoFiles.set('photos/label.jpg', new Blob(['label']))
    device.calendar = createCalendar(memoryShelf(new Map(entriesOf('1-full/calendar.json'))), device.switches)
  }
  return device
}
