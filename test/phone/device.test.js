import { readFileSync } from 'node:fs'
import { Linking } from 'react-native'
import { createPhoneDevice } from '@/app/phone'
import { hasUnsavedForm } from '@/shared/forms'
import { newId } from '@/shared/lib'
import { createTestDevice } from '../support/testDevice'
import { DOCUMENTS } from './doubles/files'
import { IOS, phone, returnToApp } from './doubles/phone'
import { setConnected } from './doubles/system'

jest.mock('@/shared/forms', () => ({ hasUnsavedForm: jest.fn() }))

const settle = () => new Promise(resolve => setTimeout(resolve))

afterEach(() => jest.restoreAllMocks())

describe.each([
  ['adapter', createPhoneDevice, (_, reason) => (phone[reason === 'full' ? 'diskFull' : 'storageFails'] = true)],
  ['stand-in', createTestDevice, (device, storage) => device.switches.setState({ storage })],
])('the storage contract, on the %s', (_, createDevice, spoil) => {
  test('values are written, listed, read and removed', async () => {
    const { storage } = createDevice()
    await storage.write('doctors', '[]')
    await storage.write('entries/2027-03', '½ 🌿')
    await storage.remove('doctors')
    await storage.remove('doctors')
    expect(await storage.listKeys()).toEqual(['entries/2027-03'])
    expect(await storage.read('entries/2027-03')).toBe('½ 🌿')
    expect(await storage.read('doctors')).toBeNull()
  })

  test('a value cut down to nothing is not taken for one that was never stored', async () => {
    const { storage } = createDevice()
    await storage.write('medications', '')
    expect(await storage.read('medications')).toBe('')
  })

  test.each(['full', 'failing'])('a write to storage that is %s says so', async reason => {
    const device = createDevice()
    spoil(device, reason)
    await expect(device.storage.write('doctors', '[]')).rejects.toMatchObject({ reason })
  })

  test('a flag is no key, and needs no room', async () => {
    const device = createDevice()
    const { storage } = device
    spoil(device, 'full')
    await storage.setFlag('erasing', true)
    expect([await storage.hasFlag('erasing'), await storage.hasFlag('in-use'), await storage.listKeys()]).toEqual([
      true,
      false,
      [],
    ])
    await storage.setFlag('erasing', false)
    expect(await storage.hasFlag('erasing')).toBe(false)
  })
})

test.each([1, 2])('a database that fails to open %i times keeps its records', async failedOpenings => {
  const { storage } = createPhoneDevice()
  await storage.write('doctors', '[]')
  phone.failedOpenings = failedOpenings
  await storage.listKeys().catch(() => undefined)
  expect(await storage.listKeys()).toEqual(['doctors'])
})

describe('the lock', () => {
  test.each([
    ['face', true, true, true],
    ['face', false, true, false],
    ['passcode', true, true, true],
    ['none', true, false, false],
  ])('with the screen lock %s, held by its owner: %s', async (...[screenLock, heldByOwner, available, confirmed]) => {
    const { lock } = createPhoneDevice()
    Object.assign(phone, { screenLock, heldByOwner })
    expect([await lock.isAvailable(), await lock.confirm({ prompt: 'Unlock', cancel: 'Cancel' })]).toEqual([
      available,
      confirmed,
    ])
  })

  test('sets the flag that Android’s activity looks for, outside any cloud backup', async () => {
    await createPhoneDevice().lock.hideFromSwitcher(true)
    const activity = readFileSync('android/app/src/main/java/app/fernway/MainActivity.kt', 'utf8')
    expect(readFileSync(`${DOCUMENTS}/${/File\(filesDir, "(.+)"\)/.exec(activity)[1]}`, 'utf8')).toBe('')
    expect([...phone.notBackedUp]).toEqual([`${DOCUMENTS}/flags`])
  })
})

test('a value too large for Android to read does not fail the reads beside it', async () => {
  const { storage } = createPhoneDevice()
  phone.values.set('large', 'x'.repeat(3_000_000)).set('doctors', '[]')
  const [large, ...others] = await Promise.allSettled(['large', 'doctors', 'absent'].map(storage.read))
  expect(large.status).toBe(IOS ? 'fulfilled' : 'rejected')
  expect(others.map(read => read.value)).toEqual(['[]', null])
})

describe('the network', () => {
  test('counts as online until the phone says otherwise, and no server is asked', async () => {
    const fetch = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('No request is allowed'))
    const { network } = createPhoneDevice()
    const seen = [network.isOnline()]
    network.subscribe(() => seen.push(network.isOnline()))
    await settle()
    setConnected(false)
    setConnected(null)
    setConnected(true)
    await settle()
    expect(seen).toEqual([true, false, true])
    expect(fetch).not.toHaveBeenCalled()
  })

  test('is read again on return from the background', async () => {
    const { network } = createPhoneDevice()
    await settle()
    phone.connected = false
    returnToApp()
    await settle()
    expect(network.isOnline()).toBe(false)
  })
})

test.each([
  ['https://guides.example.org/v1', true, true],
  ['http://localhost:8090', true, false],
  ['http://127.0.0.1:8090/', true, false],
  ['http://guides.example.org', false, false],
  ['http://localhost.example.org', false, false],
  ['http://localhost@example.org', false, false],
  ['guides.example.org', false, false],
  ['', false, false],
])('the guide address %s is used in debug builds: %s, in releases: %s', (address, inDebug, inRelease) => {
  process.env.EXPO_PUBLIC_GUIDES_URL = address
  expect(Boolean(createPhoneDevice().guides)).toBe(inDebug)
  jest.replaceProperty(globalThis, '__DEV__', false)
  expect(Boolean(createPhoneDevice().guides)).toBe(inRelease)
})

test('the app reloads when it comes back in another time zone, and only then', () => {
  globalThis.setTimeZone('Europe/Berlin')
  createPhoneDevice()
  returnToApp()
  expect(phone.reloads).toBe(0)
  globalThis.setTimeZone('America/New_York')
  returnToApp()
  expect(phone.reloads).toBe(1)
})

test('it also reloads while it stays open, but only once no form holds unsaved typing', () => {
  jest.useFakeTimers()
  const { clock } = createPhoneDevice()
  hasUnsavedForm.mockReturnValue(true)
  globalThis.setTimeZone('America/New_York')
  jest.advanceTimersByTime(60_000)
  returnToApp()
  expect([phone.reloads, clock.timeZone()]).toEqual([0, 'UTC'])

  hasUnsavedForm.mockReturnValue(false)
  jest.advanceTimersToNextTimer()
  expect(phone.reloads).toBe(1)
  jest.useRealTimers()
})

test('record ids have a random source on an engine without one', () => {
  expect(new Set(Array.from({ length: 500 }, newId)).size).toBe(500)
})

test('an address that no app can open is reported', async () => {
  const { system } = createPhoneDevice()
  jest.spyOn(Linking, 'openURL').mockResolvedValueOnce().mockRejectedValueOnce(new Error('No activity found'))
  expect(await system.openUrl('tel:112')).toBe(true)
  expect(await system.openUrl('tel:112')).toBe(false)
})
