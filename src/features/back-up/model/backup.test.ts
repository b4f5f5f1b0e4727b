import { medications } from '@/entities/medication'
import { checkCalendar } from '@/features/calendar-link'
import { numbersFrom } from '@/shared/lib'
import { addToCalendar, agendaOf, enterMedication, start } from '../../../../test/support/actions'
import { fillEveryField, PHOTOS } from '../../../../test/support/everyField'
import { twiceADay } from '../../../../test/support/reminders'
import { createTestDevice } from '../../../../test/support/testDevice'
import {
  backupState,
  isIncomplete,
  passphraseRules,
  pickBackup,
  readBackup,
  readContents,
  restoreBackup,
  watchForUnbackedRecords,
  writeBackup,
} from '..'

const PASSPHRASE = 'café by the old mill'

/** `alter` may change the entries on their way into the file. */
async function backUp(services, alter = entries => entries) {
  const { archive } = services.device
  const save = request => archive.save({ ...request, entries: alter(request.entries) })
  await writeBackup({ ...services, device: { ...services.device, archive: { save } } }, PASSPHRASE, () => {})
  return archive
}

const read = async (archive, { records }, passphrase = PASSPHRASE) =>
  readBackup(await pickBackup(archive), passphrase, records)
const replacing = (from, to) => entries =>
  entries.map(entry => ('text' in entry ? { ...entry, text: entry.text.replace(from, to) } : entry))

test('a backup of 11 medications with the fourth damaged is refused, and the 2 on the phone are unchanged', async () => {
  const [first, second] = [await start(), await start()]
  for (const number of numbersFrom(1, 11)) {
    await enterMedication(first, `drug${number}`, {})
  }
  await enterMedication(second, 'mine1', {})
  await enterMedication(second, 'mine2', {})
  const before = new Map(second.device.values)

  const archive = await backUp(first, replacing('"name":"drug4"', '"name":4'))

  await expect(read(archive, second)).rejects.toThrow('This backup is damaged. Some of its medications cannot be read.')
  expect(second.device.values).toEqual(before)
})

test.each([
  ['a newer record version', replacing('"version":1', '"version":99'), 'newer Fernway'],
  ['an unknown kind', replacing('"kind":"visits"', '"kind":"scans"'), 'newer Fernway'],
  ['an entry listed 1,000 times', replacing(/\{"entry":"2".*?\},/, page => page.repeat(1000)), 'more than once'],
  [
    'a page of five million empty records',
    replacing('"records":[{"id":"plan"', `"records":[${'{},'.repeat(5e6)}{"id":"plan"`),
    'unpacks to far more',
  ],
  [
    'a page of half a million',
    replacing('"records":[{"id":"plan"', `"records":[${'{},'.repeat(5e5)}{"id":"plan"`),
    'other than records',
  ],
  ['a missing entry', entries => entries.slice(0, -1), 'Part of it is missing'],
  ['a photo path that leaves the folder', replacing('photos/a.jpg', '../a.jpg'), 'damaged'],
  ['an entry whose symptom is absent', replacing('"symptomTypeId":"type"', '"symptomTypeId":"other"'), 'do not fit'],
  ['two records with one id', replacing('"id":"plain"', '"id":"interval"'), 'do not fit'],
])('%s is refused', async (_, alter, message) => {
  const services = await start()
  await fillEveryField(services)
  await expect(read(await backUp(services, alter), services)).rejects.toThrow(message)
})

test('photos come along, and those of replaced medications go', async () => {
  const [first, second] = [await start(), await start()]
  await fillEveryField(first)
  second.device.photoFiles.set('photos/old.jpg', new Blob(['old']))
  await enterMedication(second, 'old', { photoUris: ['photos/old.jpg'] })

  await backUp(first)
  second.device.savedFiles.push(...first.device.savedFiles)
  await restoreBackup(second, await read(second.device.archive, second))

  expect([...second.device.photoFiles.keys()]).toEqual(PHOTOS)
  expect(await second.device.photoFiles.get(PHOTOS[2]).text()).toBe('Private pixels of photos/c.jpg')
  expect(second.records.get(medications, 'plain').schedule).toBeUndefined()
})

test('on a new phone with the same synced calendar, no dose rings twice', async () => {
  const first = await start()
  await enterMedication(first, 'tablet', twiceADay())
  await addToCalendar(first, 'tablet')
  const second = await start({ ...createTestDevice(), calendar: first.device.calendar })
  await enterMedication(second, 'replaced', { line: { times: ['12:00'] } })
  await addToCalendar(second, 'replaced')

  await restoreBackup(second, await read(await backUp(first), second))
  await checkCalendar(second)
  await addToCalendar(second, 'tablet')

  expect((await agendaOf(second.device)).map(({ startsAt }) => startsAt.slice(11, 16))).toEqual(['08:00', '20:00'])
})

test('reminders that the old phone added after its backup do not ring twice either', async () => {
  const first = await start()
  await enterMedication(first, 'tablet', { line: { times: ['08:00'] } })
  const archive = await backUp(first)
  await addToCalendar(first, 'tablet')
  const second = await start({ ...createTestDevice(), calendar: first.device.calendar })

  await restoreBackup(second, await read(archive, second))
  await addToCalendar(second, 'tablet')

  expect(await agendaOf(second.device)).toHaveLength(1)
})

test('a passphrase opens the file however its accents and trailing space were typed, and no other does', async () => {
  const services = await start()
  const archive = await backUp(services)
  expect(await read(archive, services, `${PASSPHRASE.normalize('NFD')} `)).toHaveProperty('madeAt')
  expect(await read(archive, services, PASSPHRASE.toUpperCase())).toBe('wrong-passphrase')
  expect([...services.device.values.values()].join()).not.toContain('mill')
})

const PLAIN = `Sam's "old" mill -- 'twas`
const CURLED = 'Sam’s “old” mill — ‘twas'

test.each([
  [PLAIN, CURLED],
  [CURLED, PLAIN],
])('a file locked with %s opens with %s, in this format and in format 1, which folded nothing', async (made, typed) => {
  const services = await start()
  const { archive } = services.device
  const save = jest.spyOn(archive, 'save')
  await writeBackup(services, made, () => {})
  expect(await read(archive, services, typed)).toHaveProperty('madeAt')

  await archive.save({ ...save.mock.calls[0][0], passphrase: made })
  expect(await read(archive, services, typed)).toHaveProperty('madeAt')
})

test('a backup is incomplete while damaged records lie aside or a photo is missing, and the file says so', async () => {
  const first = await start()
  await fillEveryField(first)
  expect(isIncomplete(await readContents(first))).toBe(false)
  first.device.photoFiles.delete(PHOTOS[0])
  expect(await readContents(first)).toMatchObject({ unsound: [], missingPhotos: 1 })

  first.device.values.set('medications', '{"cut sh')
  await enterMedication(await start(first.device), 'new', {})
  const restarted = await start(first.device)
  expect((await readContents(restarted)).unsound).toContain(medications.label)
  expect(await read(await backUp(restarted), restarted)).toMatchObject({ incomplete: true })
})

test.each([
  ['eleven char', 'eleven char', 'at least 12'],
  ['short       ', 'short       ', 'at least 12'],
  ['twelve chars', 'twelve charz', 'differ'],
  ['ü'.repeat(50), 'ü'.repeat(50), 'too long'],
])('the passphrase %j, repeated as %j, is refused', (passphrase, again, message) => {
  expect(passphraseRules(passphrase).safeParse({ passphrase, again }).error.issues[0].message).toContain(message)
})

test('the oldest change that no backup holds is noted, until a backup is confirmed saved', async () => {
  const services = await start()
  const { records, device } = services
  watchForUnbackedRecords(services)
  await enterMedication(services, 'first', {})
  device.clock.set('2027-03-20T10:00:00Z')
  await enterMedication(services, 'second', {})
  await writeBackup(
    { records, device: { ...device, archive: { save: () => Promise.resolve('cancelled') } } },
    PASSPHRASE,
  )
  expect(records.single(backupState)).toEqual({ id: 'backup', unbackedSince: '2027-03-10T15:00:00.000Z' })

  await backUp(services)
  expect(records.single(backupState)).toEqual({ id: 'backup', lastSavedAt: '2027-03-20T10:00:00.000Z' })
})
