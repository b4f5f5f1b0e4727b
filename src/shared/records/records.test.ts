import * as z from 'zod'
import { newId } from '@/shared/lib'
import { createTestDevice } from '../../../test/support/testDevice'
import { defineKind, defineLog, Records } from '.'

const declared = { label: 'storage.records', scope: 'personal', version: 1 }
const notes = defineKind({ ...declared, key: 'notes', schema: z.object({ id: z.string(), text: z.string() }) })
const log = defineLog({
  ...declared,
  key: 'log',
  schema: z.object({ id: z.string(), noteId: z.string(), day: z.string() }),
  parentKey: 'notes',
  parentOf: ({ noteId }) => noteId,
  timeOf: ({ day }) => day,
})

let device
beforeEach(() => (device = createTestDevice()))

async function open(kinds = [notes, log]) {
  const records = new Records(device.storage, kinds)
  await records.open()
  return records
}

const add = (records, id, text = id) => records.change(change => change.put(notes, { id, text }))
const causes = records => records.status.getState().damage.map(({ cause }) => cause)

test.each([
  ['full', 'Not saved. The phone’s storage is full.'],
  ['failing', 'Not saved. The phone’s storage reported an error.'],
])('a write to %s storage names its cause, and is never shown', async (storage, message) => {
  const records = await open()
  device.switches.setState({ storage })
  await expect(add(records, 'a')).rejects.toThrow(message)
  expect(records.all(notes)).toEqual([])
})

test('a save before loading waits for it', async () => {
  await add(await open(), 'a')
  await add(new Records(device.storage, [notes]), 'b')
  expect((await open()).all(notes).map(({ id }) => id)).toEqual(['a', 'b'])
})

test('a key that could not be read is not written, and Retry brings it back', async () => {
  await add(await open(), 'a')
  device.switches.setState({ storage: 'unreadable' })
  const records = await open()
  await expect(add(records, 'b')).rejects.toThrow('could not be read')

  device.switches.setState({ storage: 'working' })
  await records.open()
  expect([causes(records), records.all(notes)]).toEqual([[], [{ id: 'a', text: 'a' }]])
})

test('a record is not deleted while those that may link to it cannot be read', async () => {
  const schema = z.object({ id: z.string(), noteId: z.string().optional() })
  const tags = defineKind({ ...declared, key: 'tags', schema, links: { noteId: 'notes' } })
  await add(await open(), 'a')
  device.values.set('tags', 'x'.repeat(3e6))

  const records = await open([notes, tags])
  await expect(records.remove(notes, records.get(notes, 'a'))).rejects.toThrow('Nothing was deleted')
})

test('an invalid record is carried through later saves unchanged', async () => {
  device.values.set(
    'notes',
    JSON.stringify({
      version: 1,
      records: [
        { id: 'a', text: 'a' },
        { id: 'b', text: 7 },
      ],
    }),
  )
  await add(await open(), 'c')
  const records = await open()
  expect([causes(records), records.all(notes).length]).toEqual([['invalid'], 2])
  expect([...device.values.values()].join()).toContain('{"id":"b","text":7}')
})

test('an invalid record can be set aside, which ends the notice and keeps its text', async () => {
  device.values.set('notes', '{"version":1,"records":[{"id":"a","text":"a"},{"id":"b","text":7}]}')
  await (await open()).change(change => change.setDamageAside())
  const records = await open()
  expect([causes(records), records.all(notes).length, records.unsoundLabels()]).toEqual([[], 1, [notes.label]])
  expect([...device.values.values()].join()).toContain('{"id":"b","text":7}')
})

describe('a log record that has not been read', () => {
  let entry, records
  beforeEach(async () => {
    const first = await open()
    entry = { id: newId(), noteId: 'a', day: '2027-01-05' }
    await Promise.all([add(first, 'a'), add(first, 'b'), first.change(change => change.put(log, entry))])
    records = await open()
  })
  const stored = async () => (await open()).read(log)

  test.each([{ day: '2027-02-05' }, { noteId: 'b' }])('is stored once when it is put elsewhere: %j', async fields => {
    await records.change(change => change.put(log, { ...entry, ...fields }))
    expect(await stored()).toEqual([{ ...entry, ...fields }])
  })

  test('can be patched', async () => {
    await records.change(change => {
      change.patch(log, entry.id, { day: '2027-02-05' })
      change.patch(log, entry.id, { noteId: 'b' })
      change.patch(log, 'gone', { noteId: 'b' })
    })
    expect(await stored()).toEqual([{ id: entry.id, noteId: 'b', day: '2027-02-05' }])
  })

  test('is not silently left unpatched when its month cannot be read', async () => {
    device.switches.setState({ storage: 'unreadable' })
    await expect(records.change(change => change.patch(log, entry.id, { noteId: 'b' }))).rejects.toThrow(
      'could not be read',
    )
  })

  test('can be read from inside a change', async () => {
    const found = await records.change(async () => [await records.read(log), await records.readLog(log, { newest: 1 })])
    expect(found).toEqual([[entry], [entry]])
  })

  test('stays unread when a new record is saved in another month', async () => {
    const read = jest.spyOn(device.storage, 'read')
    await records.change(change => change.put(log, { id: newId(), noteId: 'a', day: '2027-03-01' }))
    expect(read).not.toHaveBeenCalled()
  })
})

test('records of a newer version are left alone', async () => {
  device.values.set('notes', '{"version":2,"records":[{}]}')
  await expect(add(await open(), 'a')).rejects.toThrow('newer Fernway')
  expect(device.values.get('notes')).toBe('{"version":2,"records":[{}]}')
})

test('records of an older version are upgraded step by step', async () => {
  await add(await open(), 'a')
  const upgrades = { 1: note => ({ ...note, text: `${note.text}2` }), 2: note => ({ ...note, text: `${note.text}3` }) }
  const later = { ...notes, version: 3, upgrades }
  expect((await open([later])).all(later)).toEqual([{ id: 'a', text: 'a23' }])
})

test('a kind too large for one value goes on in further pages, and shrinks back', async () => {
  const many = Array.from({ length: 2000 }, (_, index) => ({ id: String(index), text: '💊薬'.repeat(600) }))
  await (await open()).change(change => many.forEach(note => change.put(notes, note)))
  expect(Math.max(...[...device.values.values()].map(text => Buffer.byteLength(text)))).toBeLessThan(1e6)

  const records = await open()
  expect(records.all(notes)).toEqual(many)
  await records.change(change => many.slice(1).forEach(note => change.remove(notes, note)))
  expect([...device.values.keys()]).toEqual(['notes'])
})

test('the newest entries of a log are found, however old, by reading only their months', async () => {
  const days = ['2021-03-09', '2019-01-01', '2021-03-02', '2020-07-07']
  await (
    await open()
  ).change(change => {
    change.put(notes, { id: 'a', text: '' })
    days.forEach(day => change.put(log, { id: day, noteId: 'a', day }))
  })
  const read = jest.spyOn(device.storage, 'read')

  const newest = await (await open()).readLog(log, { newest: 3 })

  expect(newest.map(({ day }) => day)).toEqual(['2020-07-07', '2021-03-02', '2021-03-09'])
  expect(read.mock.calls.flat()).toEqual(['notes', 'log/a/2021-03', 'log/a/2020-07'])
})
