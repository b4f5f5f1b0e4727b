import { webcrypto } from 'node:crypto'
import { basename } from 'node:path'
import { archive as adapter } from '@/app/phone/archive'
import { documents } from '@/app/phone/documents'
import { photos as photoAdapter } from '@/app/phone/photos'
import { createTestDevice } from '../support/testDevice'
import { filesOnPhone } from './doubles/files'
import { phone } from './doubles/phone'
import { readPhoto } from './doubles/photos'
import { entriesOf, zipOf } from './doubles/zip'

// For zip.js, which does the native libraries' work here.
globalThis.crypto = webcrypto

const PASSPHRASE = 'grüner Farn am Weg'
const TEXT = '{"notes":"½ tablet, 38 °C 🌿"}'
const LIMIT = 1_000_000
const REQUEST = {
  fileName: 'Fernway backup.zip',
  passphrase: PASSPHRASE,
  entries: [{ name: '0', text: TEXT }],
  onProgress() {},
}

const locked = files => zipOf(files, { password: PASSPHRASE, level: 0 })

const onThePhone = () => ({
  archive: adapter,
  photos: photoAdapter,
  lastSaved: () => phone.savedFiles.at(-1).bytes,
  choose: bytes => (phone.chosenFile = bytes),
  photoAt: async path => readPhoto(await photoAdapter.locate(path)),
})

function onTheStandIn() {
  const { archive, photos, savedFiles, photoFiles } = createTestDevice()
  return {
    archive,
    photos,
    lastSaved: async () => Buffer.from(await savedFiles.at(-1).arrayBuffer()),
    choose: bytes => savedFiles.push(new Blob([bytes])),
    photoAt: path => photoFiles.get(path).text(),
  }
}

describe.each([
  ['adapter', onThePhone],
  ['stand-in', onTheStandIn],
])('the archive contract, on the %s', (_, start) => {
  let side
  beforeEach(() => {
    side = start()
  })
  function pick(bytes, limit = LIMIT) {
    side.choose(bytes)
    return side.archive.pick(limit)
  }

  test.each([
    ['adapter', onThePhone],
    ['stand-in', onTheStandIn],
  ])('text and photos saved by the %s come back', async (_, startWriter) => {
    const writer = startWriter()
    const { uris } = await writer.photos.pick('library', 1)
    await writer.photos.keep(uris[0], 'photos/a.jpg', { resize: { width: 1600 }, quality: 0.7 })
    const entries = [...REQUEST.entries, { name: '1', photoPath: 'photos/a.jpg' }]
    expect(await writer.archive.save({ ...REQUEST, entries })).toBe('saved')
    const file = await writer.lastSaved()

    const picked = await pick(file)
    expect(picked.bytes).toBe(file.length)
    expect(await picked.list()).toContainEqual({ name: '0', bytes: Buffer.byteLength(TEXT), encrypted: true })
    expect(await picked.unlock('another passphrase')).toBe('wrong-passphrase')
    expect(await picked.unlock(PASSPHRASE)).toBe('unlocked')
    expect(await picked.readText('0')).toBe(TEXT)
    await picked.keepPhoto('1', 'photos/b.jpg')
    await picked.keepPhoto('1', 'photos/b.jpg')
    await picked.close()
    expect(JSON.stringify(await side.photoAt('photos/b.jpg'))).toContain('1600')
    await expect(picked.readText('0')).rejects.toThrow()
  })

  test('the file is AES-256, and progress rises to 1', async () => {
    const shares = []
    await side.archive.save({ ...REQUEST, onProgress: share => shares.push(share) })
    const [entry] = await entriesOf(await side.lastSaved())
    expect(entry.extraFieldAES.strength).toBe(3)
    expect(shares).toEqual([...shares].sort())
    expect(shares.at(-1)).toBe(1)
  })

  test('a missing photo fails the backup', async () => {
    const entries = [{ name: '1', photoPath: 'photos/gone.jpg' }]
    await expect(side.archive.save({ ...REQUEST, entries })).rejects.toThrow()
  })

  test('a closed dialog and a file past the limit are told apart', async () => {
    expect(await side.archive.pick(LIMIT)).toBe('cancelled')
    expect(await pick(Buffer.alloc(101), 100)).toBe('too-large')
  })

  test('a cut-off file is unreadable', async () => {
    const picked = await pick((await locked({ 0: TEXT })).subarray(0, 80))
    expect(await picked.list()).toBe('unreadable')
    expect(await picked.unlock(PASSPHRASE)).toBe('damaged')
  })

  test('a zip with no passphrase never unlocks', async () => {
    const picked = await pick(await zipOf({ 0: TEXT }))
    expect(await picked.list()).toMatchObject([{ encrypted: false }])
    expect(await picked.unlock(PASSPHRASE)).toBe('damaged')
  })

  test('a changed byte is damage, not a wrong passphrase, and nothing of the file can be read', async () => {
    const file = await locked({ 0: TEXT, 1: 'x'.repeat(2000) })
    file[1000] ^= 1
    const picked = await pick(file)
    expect(await picked.unlock(PASSPHRASE)).toBe('damaged')
    await expect(picked.readText('0')).rejects.toThrow()
  })

  test('a path that leaves the folder is refused', async () => {
    const picked = await pick(await locked({ '../../records': TEXT }))
    expect(await picked.unlock(PASSPHRASE)).toBe('unsafe-path')
  })
})

describe('the archive adapter', () => {
  test('holds only the encrypted file while the dialog is open, and nothing after', async () => {
    await adapter.save(REQUEST)
    expect(phone.filesDuringDialog.map(path => basename(path))).toEqual(['Fernway backup.zip'])
    expect(phone.savedFiles).toMatchObject([{ name: 'Fernway backup.zip' }])
    expect(filesOnPhone()).toEqual([])
  })

  test('never calls a backup saved when it was not, and leaves nothing behind', async () => {
    phone.dialogOutcome = 'cancelled'
    expect(await adapter.save(REQUEST)).toBe('cancelled')
    phone.dialogOutcome = 'unwritable'
    await expect(adapter.save(REQUEST)).rejects.toThrow('could not be saved')
    const entries = [...REQUEST.entries, { name: '1', photoPath: 'photos/gone.jpg' }]
    await expect(adapter.save({ ...REQUEST, entries })).rejects.toThrow()
    expect(filesOnPhone()).toEqual([])
  })

  test.each([true, false])('keeps no copy of a file past the limit (size told: %s)', async tellsFileSize => {
    Object.assign(phone, { tellsFileSize, chosenFile: Buffer.alloc(101) })
    expect(await adapter.pick(100)).toBe('too-large')
    expect(filesOnPhone()).toEqual([])
  })

  test.each([
    ['closing', picked => picked.close()],
    ['the clean-up after a kill', () => documents.clearTemporary()],
  ])("%s removes what was unpacked, and the user's own file stays", async (_, finish) => {
    phone.chosenFile = await locked({ 0: TEXT })
    const picked = await adapter.pick(LIMIT)
    await picked.unlock(PASSPHRASE)
    expect(filesOnPhone()).toHaveLength(2)
    await finish(picked)
    expect(filesOnPhone()).toEqual([])
    expect(phone.chosenFile).toBeDefined()
  })

  test('does not call a sound backup damaged when the phone is full', async () => {
    phone.chosenFile = await locked({ 0: TEXT })
    const picked = await adapter.pick(LIMIT)
    phone.diskFull = true
    await expect(picked.unlock(PASSPHRASE)).rejects.toMatchObject({ reason: 'full' })
    await expect(adapter.pick(LIMIT)).rejects.toMatchObject({ reason: 'full' })
  })

  test('never offers a file that the disk filled up under', async () => {
    phone.nearlyFull = true
    await expect(adapter.save(REQUEST)).rejects.toMatchObject({ reason: 'full' })
    expect([...phone.savedFiles, ...filesOnPhone()]).toEqual([])
  })
})
