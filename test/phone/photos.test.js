import { renameSync } from 'node:fs'
import FileSystem from 'react-native-fs'
import 'react-native-get-random-values'
import { photos as adapter } from '@/app/phone/photos'
import { createTestDevice } from '../support/testDevice'
import { CACHES, DOCUMENTS, filesOnPhone, putFile } from './doubles/files'
import { phone } from './doubles/phone'
import { readPhoto } from './doubles/photos'

const PATH = 'photos/label.jpg'
const SHRUNK = { resize: { width: 1600 }, quality: 0.7 }

const onThePhone = () => ({
  photos: adapter,
  denyCamera: () => (phone.cameraAnswer = 'blocked'),
  fillDisk: () => (phone.diskFull = true),
})

function onTheStandIn() {
  const { photos, switches } = createTestDevice()
  return {
    photos,
    denyCamera: () => switches.setState({ camera: 'denied' }),
    fillDisk: () => switches.setState({ storage: 'full' }),
  }
}

async function takeAndKeep(photos, encoding = SHRUNK) {
  const { uris } = await photos.pick('camera', 4)
  await photos.keep(uris[0], PATH, encoding)
}

afterEach(() => expect(phone.heldImages).toBe(0))

describe.each([
  ['adapter', onThePhone],
  ['stand-in', onTheStandIn],
])('the photo contract, on the %s', (_, start) => {
  test('a kept photo outlives its temporary file, until it is removed', async () => {
    const { photos } = start()
    expect(await photos.list()).toEqual([])
    const { uris } = await photos.pick('camera', 4)
    expect(await photos.measure(uris[0])).toEqual({ width: 4000, height: 3000 })
    await photos.keep(uris[0], PATH, SHRUNK)
    await photos.clearTemporary()

    await expect(photos.measure(uris[0])).rejects.toThrow()
    expect(await photos.list()).toEqual([PATH])
    expect(await photos.locate(PATH)).toMatch(/^file:\/\/\//)

    await photos.remove(PATH)
    await photos.remove(PATH)
    expect(await photos.list()).toEqual([])
    expect(await photos.locate(PATH)).toBeUndefined()
  })

  test('a refused camera is reported, and the library still works', async () => {
    const { photos, denyCamera } = start()
    denyCamera()
    expect(await photos.pick('camera', 4)).toBe('denied')
    expect((await photos.pick('library', 4)).uris).toHaveLength(1)
  })

  test('a full disk is a fault, and keeps nothing', async () => {
    const { photos, fillDisk } = start()
    fillDisk()
    await expect(takeAndKeep(photos)).rejects.toThrow()
    expect(await photos.list()).toEqual([])
  })
})

describe('the photo adapter', () => {
  test('re-encodes every photo, resizes only when asked, and replaces a photo of the same name', async () => {
    const encoded = { format: 'jpeg', compress: 0.7 }
    await takeAndKeep(adapter)
    expect(readPhoto(await adapter.locate(PATH))).toEqual({ width: 1600, height: 1200, ...encoded })
    await takeAndKeep(adapter, { quality: 0.7 })
    expect(readPhoto(await adapter.locate(PATH))).toEqual({ width: 4000, height: 3000, ...encoded })
  })

  test('tells a closed picker from a missing camera', async () => {
    phone.chosenPhotos = []
    expect(await adapter.pick('camera', 1)).toBe('cancelled')
    expect(await adapter.pick('library', 1)).toBe('cancelled')
    phone.hasCamera = false
    expect(await adapter.pick('camera', 1)).toBe('unavailable')
  })

  test('holds to the limit, and clears every copy without touching other files', async () => {
    putFile(`${CACHES}/http-cache/journal`, '')
    putFile(`${CACHES}/ImageManipulator/cut-short.jpg`, '')
    phone.chosenPhotos = Array(3).fill({ width: 800, height: 600 })
    const { uris } = await adapter.pick('library', 2)
    expect(uris).toHaveLength(2)
    await adapter.keep(uris[0], PATH, { quality: 0.7 })
    await adapter.clearTemporary()
    expect(filesOnPhone().sort()).toEqual(['caches/http-cache/journal', `documents/private/${PATH}`])
  })

  test('keeps photos out of cloud backup', async () => {
    await takeAndKeep(adapter)
    expect([...phone.notBackedUp]).toEqual([`${DOCUMENTS}/private`])
  })

  test('finds a photo after an update has moved the private folder', async () => {
    await takeAndKeep(adapter)
    renameSync(DOCUMENTS, `${DOCUMENTS}-updated`)
    const moved = jest.replaceProperty(FileSystem, 'DocumentDirectoryPath', `${DOCUMENTS}-updated`)
    const address = await adapter.locate(PATH)
    moved.restore()
    expect(readPhoto(address).width).toBe(1600)
  })

  test.each(['../records', 'photos/../../records', ''])('will not remove "%s"', async path => {
    putFile(`${DOCUMENTS}/records`, '')
    await takeAndKeep(adapter)
    await expect(adapter.remove(path)).rejects.toThrow('leaves its folder')
    expect(filesOnPhone()).toEqual(expect.arrayContaining(['documents/records', `documents/private/${PATH}`]))
  })
})
