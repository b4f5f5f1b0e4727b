import { appLock } from '@/entities/app-lock'
import { unsavedFever } from '@/entities/measurement'
import { settings } from '@/entities/settings'
import { symptomEntries } from '@/entities/symptom'
import { pickBackup, readBackup, restoreBackup, writeBackup } from '@/features/back-up'
import { StorageError } from '@/shared/device'
import { createFaultyDevice } from '../../../../test/faults/faultyDevice'
import { agendaOf, start } from '../../../../test/support/actions'
import { formatOnePhone } from '../../../../test/support/formatOne'
import { eraseAll, finishErasing } from '..'

let services, device
beforeEach(async () => {
  services = await start(formatOnePhone())
  device = services.device
})

const remains = ({ values, photoFiles }) => [...values.keys(), ...photoFiles.keys()]

test('with unreadable storage, the records and their events go', async () => {
  device.switches.setState({ storage: 'unreadable' })
  expect([await eraseAll(await start(device)), remains(device), await agendaOf(device)]).toEqual([
    true,
    ['settings'],
    [],
  ])
})

test('with full storage and the calendar denied, a warning about the events outlasts even another Delete all', async () => {
  device.switches.setState({ storage: 'full', calendar: 'denied' })
  expect([await eraseAll(services), remains(device)]).toEqual([false, ['settings']])

  device.switches.setState({ storage: 'working', calendar: 'allowed' })
  expect([await eraseAll(await start(device)), await device.storage.hasFlag('events-remain')]).toEqual([false, true])
})

test('a fever that storage refused does not outlive it', async () => {
  unsavedFever.setState({ reading: { value: 39 } })
  await eraseAll(services)
  expect(unsavedFever.getState().reading).toBeUndefined()
})

test.each(['working', 'full'])('on %s storage, a kill at any step is made good at the next start', async storage => {
  for (let at = 2, killed = true; killed; at++) {
    const faulty = createFaultyDevice(formatOnePhone())
    const running = await start(faulty.device)
    faulty.sound.switches.setState({ storage })
    faulty.arm({ side: 'write', at, kills: 'before' })
    await eraseAll(running).catch(() => undefined)
    killed = faulty.wasKilled()

    await finishErasing(await start(faulty.sound))
    expect([remains(faulty.sound), await agendaOf(faulty.sound)]).toEqual([['settings'], []])
    expect(await faulty.sound.storage.hasFlag('erasing')).toBe(false)
  }
})

test('it finishes when storage filled part-way through an earlier change', async () => {
  const { write } = device.storage
  jest
    .spyOn(device.storage, 'write')
    .mockImplementation((...args) => write(...args).then(() => device.switches.setState({ storage: 'full' })))
  await services.records.change(async change => {
    for (const entry of await change.readAll(symptomEntries)) {
      change.put(symptomEntries, { ...entry, notes: 'Edited' })
    }
  })
  expect(remains(device)).toContain('intent')

  expect([await eraseAll(await start(device)), remains(device)]).toEqual([true, ['settings']])
})

test('a failure names its cause, and is not carried on with at the next start', async () => {
  jest.spyOn(device.storage, 'remove').mockRejectedValue(new StorageError('failing'))
  await expect(eraseAll(services)).rejects.toThrow(
    'Not everything could be deleted. The phone’s storage reported an error.',
  )
  expect(await device.storage.hasFlag('erasing')).toBe(false)
})

test('the language and the app lock stay', async () => {
  await services.records.change(change => {
    change.patchSingle(settings, { language: 'es' })
    change.patchSingle(appLock, { on: true })
  })
  await eraseAll(services)
  const { records } = await start(device)
  expect([records.single(settings), records.single(appLock).on]).toEqual([
    { id: 'settings', disclaimerAccepted: true, language: 'es' },
    true,
  ])
})

test('after a restore on a phone that never had calendar access, nothing is said of events', async () => {
  await writeBackup(services, 'a long passphrase', () => {})
  const other = await start()
  other.device.switches.setState({ calendar: 'denied' })
  await restoreBackup(other, await readBackup(await pickBackup(device.archive), 'a long passphrase', other.records))

  expect([await eraseAll(other), remains(other.device)]).toEqual([true, []])
})
