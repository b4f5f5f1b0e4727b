import { Linking } from 'react-native'
import { createPhoneDevice } from '@/app/phone'
import { newId } from '@/shared/lib'
import { createTestDevice } from '../support/testDevice'
import { IOS, phone, returnToApp } from './doubles/phone'
import { setConnected } from './doubles/system'

const settle = () => new Promise(resolve => setTimeout(resolve))

afterEach(() => jest.restoreAllMocks())

describe.each([
  ['adapter', createPhoneDevice, () => (phone.diskFull = true)],
  ['stand-in', createTestDevice, device => device.switches.setState({ storage: 'full' })],
])('the storage contract, on the %s', (_, createDevice, fillDisk) => {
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

  test('a failed write rejects', async () => {
    const device = createDevice()
    fillDisk(device)
    await expect(device.storage.write('doctors', '[]')).rejects.toThrow()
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

test('record ids have a random source on an engine without one', () => {
  expect(new Set(Array.from({ length: 500 }, newId)).size).toBe(500)
})

test('an address that no app can open is reported', async () => {
  const { system } = createPhoneDevice()
  jest.spyOn(Linking, 'openURL').mockResolvedValueOnce().mockRejectedValueOnce(new Error('No activity found'))
  expect(await system.openUrl('tel:112')).toBe(true)
  expect(await system.openUrl('tel:112')).toBe(false)
})
