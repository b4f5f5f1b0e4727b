import { readDosesUsed, refillNotices, supplies, usedSince } from '@/entities/supply'
import { deleteMedication } from '@/features/edit-medication'
import { asSkipped, asTaken } from '@/features/take-dose'
import { dayOf } from '@/shared/lib'
import { enterMedication, start } from '../../../../test/support/actions'
import { mg, TWICE, withDrug } from '../../../../test/support/doses'
import { refill, saveSupply } from './actions'
import { supplyRules, supplyValues, usualDose } from './supplyForm'

function parse(phone, typed) {
  const dose = usualDose(phone.plan(), dayOf(phone.device.clock.now()))
  const values = { ...supplyValues(dose), ...typed }
  return supplyRules(dose, values).safeParse(values)
}

async function counting(line, typed, fields) {
  const phone = await withDrug(line, fields)
  const { records, device } = phone
  await saveSupply(phone, 'drug', parse(phone, typed).data)
  return {
    ...phone,
    notices: () => refillNotices(records, device.clock.now()),
    async left() {
      const supply = records.get(supplies, 'drug')
      return supply.count - usedSince(supply, await readDosesUsed(records, phone.plan()))
    },
  }
}

const TABLETS = [
  { ...TWICE, amount: '1500' },
  { strength: '500', count: '84' },
]

test('the count falls with a logged dose, and follows its undoing, correction and skipping', async () => {
  const phone = await counting(...TABLETS)
  const { undo } = await phone.tick('2027-03-01T08:00')
  expect(await phone.left()).toBe(81)
  await undo()
  expect(await phone.left()).toBe(84)

  await phone.tick('2027-03-01T08:00')
  const [row] = await phone.rows('2027-03-01')
  await phone.save(asTaken(row, { ...row.logged, amount: { value: 1, unit: 'g' } }))
  expect(await phone.left()).toBe(82)
  await phone.save(asSkipped(row), phone.extra('2027-02-28T20:00'))
  expect(await phone.left()).toBe(84)
})

test('it runs out on the first day that it does not cover, by the schedule as it will be', async () => {
  const phone = await counting(...TABLETS)
  const expected = [{ medicationId: 'drug', day: '2027-03-08', runsOutOn: '2027-03-15' }]
  expect(await phone.notices()).toEqual(expected)
  await phone.tick('2027-03-01T08:00')
  expect(await phone.notices()).toEqual(expected)

  await enterMedication(phone, 'drug', { line: { amount: '500' }, takeover: { from: '2027-03-08' } })
  expect(await phone.notices()).toMatchObject([{ runsOutOn: '2027-03-29' }])
  await enterMedication(phone, 'drug', { stopDate: '2027-03-29' })
  expect(await phone.notices()).toEqual([])
})

test('patches are counted one a dose, whatever their rate', async () => {
  const line = { often: 'days', every: '3', amount: '25 mcg/h' }
  const phone = await counting(line, { count: '5', notice: '3' }, { startDate: '2027-03-01' })
  expect(await phone.notices()).toMatchObject([{ day: '2027-03-13', runsOutOn: '2027-03-16' }])
})

test('with no schedule there is no run-out date, and the notice comes when few are left', async () => {
  const phone = await counting({ often: 'asNeeded', amount: '2 tablets' }, { count: '8', notice: '4' })
  await phone.save(phone.extra('2027-03-02T09:00'))
  expect(await phone.notices()).toEqual([])
  await phone.save(phone.extra('2027-03-04T09:00'))
  expect(await phone.notices()).toEqual([{ medicationId: 'drug', day: '2027-03-04' }])
})

test('a refill adds to what is left, never to less than none, and a recent dose can still be undone', async () => {
  const phone = await counting({ amount: '20' }, { strength: '10', count: '3' })
  await phone.save(phone.extra('2027-03-01T08:00', mg(40)))
  const { undo } = await phone.tick('2027-06-01T08:00')
  await refill(phone, phone.plan(), 28)
  expect(await phone.left()).toBe(28)
  await undo()
  expect(await phone.left()).toBe(30)
})

test.each([
  [{ strength: '' }, 'Enter the strength'],
  [{ strength: '5 mL' }, 'same kind of unit as the dose, 10 mg'],
  [{ strength: '5-10' }, 'Enter one amount'],
  [{ unit: 'mL', strength: '10/5' }, 'For 10 mg in 5 mL, enter 2.'],
  [{ count: '' }, 'Enter how many'],
  [{ count: '1,500' }, 'Do you mean 1500 or 1.5?'],
  [{ notice: '400' }, 'from 0 to 90'],
])('%j is refused with its cause', async (typed, message) => {
  const { error } = parse(await withDrug({}), { strength: '5', count: '28', ...typed })
  expect(error.issues).toMatchObject([{ message: expect.stringContaining(message) }])
})

test('a supply outlasts a restart, and goes with its medication', async () => {
  const { device } = await counting(...TABLETS)
  const restarted = await start(device)
  expect(restarted.records.all(supplies)).toHaveLength(1)
  await deleteMedication(restarted, 'drug')
  expect((await start(device)).records.all(supplies)).toEqual([])
})
