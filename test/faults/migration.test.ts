import { numbersFrom, sortBy } from '@/shared/lib'
import { formatOnePhone } from '../support/formatOne'
import { openRecords } from '../support/testDevice'
import { createFaultyDevice } from './faultyDevice'

const EVERY_STEP = process.env.FAULT_RUNS !== undefined

/** Every record of every kind, and any damage that reading them finds. */
async function contentsOf(records) {
  const kinds = await Promise.all(records.kinds.map(async kind => sortBy(await records.read(kind), ({ id }) => id)))
  return JSON.stringify([kinds, records.status.getState().damage])
}

async function undisturbed() {
  const device = formatOnePhone()
  const [read, write, remove] = ['read', 'write', 'remove'].map(call => jest.spyOn(device.storage, call).mock.calls)
  const records = await openRecords(device)
  const steps = { read: read.length + 2, write: write.length + remove.length }
  return { steps, keys: [...device.values.keys()].sort(), contents: await contentsOf(records) }
}

test.each([
  ['a kill before', { side: 'write', kills: 'before' }],
  ['a kill after', { side: 'write', kills: 'after' }],
  ['storage that is full from', { side: 'write', lasts: true }],
  ['one failed read at', { side: 'read' }],
  ['storage that cannot be read from', { side: 'read', lasts: true }],
])(
  '%s any step of the migration loses nothing',
  async (_, fault) => {
    const { steps, keys, contents } = await undisturbed()
    const last = steps[fault.side]
    expect(steps.write).toBeGreaterThan(0)

    for (const at of numbersFrom(1, last).filter(step => EVERY_STEP || step < 3 || step === last || step % 40 === 0)) {
      const { device, sound, arm } = createFaultyDevice(formatOnePhone())
      arm({ ...fault, at })
      const disturbed = await openRecords(device)
      if (fault.side === 'write' && !fault.kills) {
        expect(await contentsOf(disturbed)).toBe(contents)
      }

      expect(await contentsOf(await openRecords(sound))).toBe(contents)
      expect([...sound.values.keys()].sort()).toEqual(keys)
    }
  },
  600_000,
)
