import * as z from 'zod'
import { createTestDevice } from '../../../test/support/testDevice'
import { defineKind, defineLog, Records } from '.'

const declared = { label: 'storage.records', scope: 'personal', version: 2 }
const pills = defineKind({ ...declared, key: 'pills', schema: z.object({ id: z.string(), name: z.string() }) })
const notes = defineKind({ ...declared, key: 'notes', version: 1, schema: z.object({ id: z.string() }) })
const takings = defineLog({
  ...declared,
  key: 'takings',
  schema: z.object({ id: z.string(), pillId: z.string(), day: z.string(), mg: z.number() }),
  parentKey: 'pills',
  parentOf: ({ pillId }) => pillId,
  timeOf: ({ day }) => day,
})
const KINDS = [pills, takings, notes]
const migration = {
  reads: ['pills', 'ticks'],
  run: old => ({
    pills: old.pills,
    takings: old.ticks.map(tick => tick && { ...tick, mg: old.pills.find(({ id }) => id === tick.pillId)?.mg }),
  }),
}

const page = (...records) => JSON.stringify({ version: 1, records })
const tick = day => ({ id: day, pillId: 'a', day })
const OLD = {
  pills: page({ id: 'a', name: 'A', mg: 5 }),
  'ticks/a/2027-01': page(tick('2027-01-31')),
  'ticks/a/2027-02': page(tick('2027-02-01')),
}
const TAKEN = ['2027-01-31', '2027-02-01'].map(day => ({ ...tick(day), mg: 5 }))

let device
beforeEach(() => {
  device = createTestDevice()
  Object.entries(OLD).forEach(([key, text]) => device.values.set(key, text))
})

async function open(migrations = [migration]) {
  const records = new Records(device.storage, KINDS, { migrations })
  await records.open()
  return records
}

const keys = () => [...device.values.keys()].sort()
const causes = records => records.status.getState().damage.map(({ cause }) => cause)
const addPill = records => records.change(change => change.put(pills, { id: 'b', name: 'B' }))

test('a migration spans kinds, and the next start reads no log to know that it is done', async () => {
  expect(await (await open()).read(takings)).toEqual(TAKEN)
  expect(keys()).toEqual(['pills', 'takings/a/2027-01', 'takings/a/2027-02'])

  const read = jest.spyOn(device.storage, 'read')
  await open()
  expect(read.mock.calls.flat()).toEqual(['pills'])
})

test('on full storage the app works from memory, and the migration is saved with the first change that fits', async () => {
  device.switches.setState({ storage: 'full' })
  const records = await open()
  expect([await records.read(takings), causes(records)]).toEqual([TAKEN, []])
  await expect(addPill(records)).rejects.toThrow('full')
  expect(Object.fromEntries(device.values)).toEqual(OLD)

  device.switches.setState({ storage: 'working' })
  await addPill(records)
  expect([(await open([])).all(pills).length, await (await open([])).read(takings)]).toEqual([2, TAKEN])
})

test('records that the migration cannot understand are kept as rejects', async () => {
  device.values.set('ticks/gone/2027-01', page({ id: 'x', pillId: 'gone', day: '2027-01-05' }, null))
  const records = await open()
  expect([await records.read(takings), causes(records)]).toEqual([TAKEN, ['invalid', 'invalid']])
  expect(device.values.get('takings/gone/2027-01')).toContain('{"id":"x","pillId":"gone","day":"2027-01-05"}')
})

test('while an old key cannot be read, nothing is migrated in storage and other kinds can be saved', async () => {
  device.values.set('ticks/a/2027-01', 'x'.repeat(3e6))
  const records = await open()
  expect([records.all(pills).length, causes(records)]).toEqual([1, ['unreadable']])
  await expect(addPill(records)).rejects.toThrow('update is not finished')
  await records.change(change => change.put(notes, { id: 'n' }))
  expect(keys()).toEqual(['notes', ...Object.keys(OLD)])

  device.values.set('ticks/a/2027-01', OLD['ticks/a/2027-01'])
  await addPill(records)
  expect([await records.read(takings), causes(records)]).toEqual([TAKEN, []])
})

test('an old key that cannot be parsed holds the migration back until it is set aside, and its text is kept', async () => {
  device.values.set('ticks/a/2026-12', 'cut sh')
  const records = await open()
  await expect(addPill(records)).rejects.toThrow('update is not finished')
  expect([causes(records), device.values.get('pills')]).toEqual([['unparsable'], OLD.pills])

  await records.change(change => change.setDamageAside())
  const restarted = await open([])
  expect([await restarted.read(takings), causes(restarted), causes(records)]).toEqual([TAKEN, [], []])
  expect([...device.values].filter(([key]) => key.startsWith('damaged/')).map(([, text]) => text)).toEqual(['cut sh'])
})

test('a kind that is only looked at still counts after it was saved in its own new version', async () => {
  const upgraded = { ...notes, version: 2, upgrades: { 1: note => note } }
  const run = jest.fn(migration.run)
  device.values.set('notes', '{"version":2,"records":[{"id":"n"}]}')
  await new Records(device.storage, [pills, takings, upgraded], {
    migrations: [{ reads: ['pills', 'ticks', 'notes'], run }],
  }).open()
  expect([run.mock.calls[0][0].notes, keys()[0]]).toEqual([[{ id: 'n' }], 'notes'])
})

test('a migration that throws leaves the old records as they are', async () => {
  const records = await open([{ ...migration, run: () => JSON.parse('') }])
  await expect(addPill(records)).rejects.toThrow('Not saved')
  expect([causes(records), Object.fromEntries(device.values)]).toEqual([['outdated'], OLD])
})

test('erasing on full storage also removes the kinds that were waiting to be migrated', async () => {
  device.values.set('ticks/a/2026-12', 'cut sh')
  device.switches.setState({ storage: 'full' })
  await (
    await open()
  ).change(change => {
    KINDS.forEach(kind => change.clear(kind))
  })
  expect(keys()).toEqual([])
})
