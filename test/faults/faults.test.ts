import fc from 'fast-check'
import { writeBackup } from '@/features/back-up'
import { MINUTE } from '@/shared/lib'
import { start } from '../support/actions'
import { createTestDevice, openRecords } from '../support/testDevice'
import { ACTIONS } from './actions'
import { createFaultyDevice } from './faultyDevice'
import { emptyModel, observe } from './model'

const RUNS = Number(process.env.FAULT_RUNS ?? 80)

const at = fc.oneof(fc.integer({ min: 1, max: 4 }), fc.integer({ min: 1, max: 14 }))
const faults = fc.oneof(
  { weight: 3, arbitrary: fc.constant(undefined) },
  { weight: 2, arbitrary: fc.record({ side: fc.constantFrom('read', 'write'), at, lasts: fc.boolean() }) },
  { weight: 1, arbitrary: fc.record({ side: fc.constant('write'), at, kills: fc.constantFrom('before', 'after') }) },
)
const names = fc.constantFrom(
  ...Object.keys(ACTIONS),
  'saveEntry',
  'saveEntry',
  'saveQuestion',
  'backUp',
  'restart',
  'restart',
)
const steps = fc.array(fc.record({ name: names, n: fc.nat(329), fault: faults }), { maxLength: 60, size: 'max' })

/** What a restart would find now, read from a copy so that looking repairs nothing. */
async function afterRestart({ values, photoFiles }) {
  const copy = createTestDevice()
  values.forEach((text, key) => copy.values.set(key, text))
  return observe(await openRecords(copy), photoFiles)
}

async function play(sequence, outcomes) {
  const { device, sound, arm, wasKilled } = createFaultyDevice()
  let services = await start(device)
  let model = emptyModel()
  let backedUp

  async function act({ run, apply, retried }, mayFail) {
    const next = JSON.parse(JSON.stringify(model))
    apply(next)
    const failure = await run().then(
      () => undefined,
      error => error,
    )
    const outcome = (wasKilled() && 'killed') || (failure ? 'refused' : 'saved')
    outcomes.add(outcome)
    arm(undefined)
    if (failure && !mayFail) {
      throw failure
    }
    services = outcome === 'killed' ? await start(device) : services
    await (retried && outcome !== 'saved' && run(services))

    const allowed = { saved: [next], refused: [model], killed: [model, next] }[retried ? 'saved' : outcome]
    model = await afterRestart(sound)
    expect(allowed).toContainEqual(model)
  }

  for (const [index, { name, n, fault }] of sequence.entries()) {
    const { records } = services
    const now = device.clock.now() + 10 * MINUTE
    const one = kind => records.all(kind)[n % records.all(kind).length]
    device.clock.set(now)
    arm(name === 'backUp' ? undefined : fault)

    if (name === 'restart') {
      services = await start(device)
    } else if (name === 'backUp') {
      await records.open()
      await writeBackup(services, '', () => {})
      backedUp = JSON.stringify(model)
    } else {
      const action = ACTIONS[name]({ services, records, text: `step${index}`, n, now, one, backedUp })
      await (action && act(action, fault !== undefined))
    }
  }

  // What the running app shows, after Retry, is what is stored.
  arm(undefined)
  await services.records.open()
  expect(await observe(services.records, sound.photoFiles)).toEqual(model)
  expect(await afterRestart(sound)).toEqual(model)
}

test(`in ${RUNS} sequences with faults and kills, no saved change is lost, no refused one appears and no link dangles`, async () => {
  const outcomes = new Set()
  await fc.assert(
    fc.asyncProperty(steps, sequence => play(sequence, outcomes)),
    { seed: 2027, numRuns: RUNS },
  )
  expect([...outcomes].sort()).toEqual(['killed', 'refused', 'saved'])
}, 900_000)
