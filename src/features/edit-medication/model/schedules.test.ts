import {
  countDoses,
  describeDosing,
  describeProgress,
  doseRows,
  dosesBetween,
  milestonesOf,
  statusOn,
} from '@/entities/medication'
import { enterMedication, planFor, start } from '../../../../test/support/actions'
import { dosesOf, rowsOf, takeDoses } from '../../../../test/support/schedules'
import { createTestDevice } from '../../../../test/support/testDevice'
import { amendMedication } from './actions'
import { amendmentRules, amendmentsFor, dosesToDelay } from './amending'
import { firstClash, usualTakeover, usualTakeoverDay } from './prescribing'

const MARCH = { from: '2027-03-01', to: '2027-03-31' }

async function withDrug(line, fields) {
  const services = await start(createTestDevice('2027-03-01T07:00:00Z'))
  await enterMedication(services, 'drug', { line, startDate: '2027-03-01', ...fields })
  return services
}

function amend(services, kind, typed) {
  const today = new Date(services.device.clock.now()).toISOString().slice(0, 10)
  const values = { from: today, days: '', reason: '', ...typed }
  return amendMedication(services, amendmentRules(kind, planFor(services, 'drug'), { values, today }).parse(values))
}

test('every 8 hours for 7 days, from the afternoon, is 21 doses', async () => {
  const doses = dosesOf(await withDrug({ often: 'hours', every: '8', times: ['14:00'], length: '7' }), 'drug', MARCH)
  expect([doses.length, ...doses.slice(0, 3), doses.at(-1)]).toEqual([
    21,
    '03-01 14:00',
    '03-01 22:00',
    '03-02 06:00',
    '03-08 06:00',
  ])
})

test('every 36 hours walks round the clock', async () => {
  const doses = dosesOf(await withDrug({ often: 'hours', every: '36', times: ['08:30'] }), 'drug', MARCH)
  expect(doses.slice(0, 4)).toEqual(['03-01 08:30', '03-02 20:30', '03-04 08:30', '03-05 20:30'])
})

test('a patch counts from the day on which the last was put on', async () => {
  const services = await withDrug({ often: 'days', every: '3', fromLast: true })
  await takeDoses(services, 'drug', { from: '2027-03-01', to: '2027-03-01' })
  await takeDoses(services, 'drug', { from: '2027-03-04', to: '2027-03-04', at: '2027-03-05T09:00:00Z' })
  await takeDoses(services, 'drug', { from: '2027-03-08', to: '2027-03-08' })
  expect(dosesOf(services, 'drug', MARCH).slice(0, 5)).toEqual(['03-01', '03-04', '03-08', '03-11', '03-14'])
})

test('a medication added in Auckland gains no earlier dose in London', async () => {
  setTimeZone('Pacific/Auckland')
  const services = await start(createTestDevice('2027-05-27T08:00:00+12:00'))
  await enterMedication(services, 'drug')
  setTimeZone('Europe/London')
  expect(dosesOf(await start(services.device), 'drug', { from: '2027-05-01', to: '2027-05-27' })).toEqual(['05-27'])
})

test.each([
  ['a correction', undefined],
  ['a change from today', { from: '2027-03-21' }],
  ['a back-dated change', { from: '2027-03-10' }],
])('after 20 days taken once daily, twice daily as %s leaves 20 taken and none unmarked', async (_, takeover) => {
  const services = await withDrug({ times: ['20:00'] })
  await takeDoses(services, 'drug', { from: '2027-03-01', to: '2027-03-20' })
  services.device.clock.set('2027-03-21T07:00:00Z')
  await enterMedication(services, 'drug', {
    line: { amount: '5', often: 'twiceADay', times: ['08:00', '21:00'] },
    takeover,
  })

  const rows = await rowsOf(services, 'drug', { from: '2027-03-01', to: '2027-03-21' })
  expect(countDoses(rows, services.device.clock.now())).toEqual({ taken: 20, skipped: 0, unmarked: 0 })
  expect(rows.slice(-3).map(({ slot, amount }) => `${slot.time} ${amount.value}`)).toEqual([
    '20:00 10',
    '08:00 5',
    '21:00 5',
  ])
})

test('dose 1 of 2, ticked at 15:00, is the 08:00 dose once times are given', async () => {
  const services = await withDrug({ often: 'twiceADay' })
  const day = { from: '2027-03-01', to: '2027-03-01' }
  await takeDoses(services, 'drug', { ...day, at: '2027-03-01T15:00:00Z', most: 1 })
  await enterMedication(services, 'drug', { line: { times: ['08:00', '20:00'] } })
  expect((await rowsOf(services, 'drug', day)).map(({ slot, logged }) => [slot.time, Boolean(logged)])).toEqual([
    ['08:00', true],
    ['20:00', false],
  ])
})

test('a dose planned for after the stop is never the medication’s dose', async () => {
  const services = await withDrug({ amount: '80' })
  await enterMedication(services, 'drug', { line: { amount: '160' }, takeover: { from: '2027-09-20' } })
  await amend(services, 'stop', { from: '2027-09-15' })
  const plan = planFor(services, 'drug')
  expect([describeDosing(plan, '2027-10-01'), milestonesOf(plan).map(({ text }) => text)]).toEqual([
    '80 mg once a day',
    ['Started', 'Stopped'],
  ])
})

test('a corrected time carries into a planned lower dose', async () => {
  const services = await withDrug({ times: ['20:00'] })
  await enterMedication(services, 'drug', { line: { amount: '5' }, takeover: { from: '2027-03-03' } })
  await enterMedication(services, 'drug', { line: { times: ['21:15'] } })
  const doses = dosesBetween(planFor(services, 'drug'), { from: '2027-03-02', to: '2027-03-03' })
  expect(doses.map(({ time, amount }) => `${time} ${amount.value}`)).toEqual(['21:15 10', '21:15 5'])
})

test('a pause planned for May does not stop a pause today', async () => {
  const services = await withDrug({})
  await amend(services, 'pause', { from: '2027-05-01', until: '2027-05-08' })
  expect(amendmentsFor(planFor(services, 'drug'), '2027-03-01')).toContain('pause')
  await amend(services, 'pause', { from: '2027-03-03' })
  expect(describeProgress(planFor(services, 'drug'), '2027-03-03')).toBe('Paused')
  await amend(services, 'resume', { from: '2027-03-31' })
  expect(dosesOf(services, 'drug', MARCH)).toEqual(['03-01', '03-02', '03-31'])
  expect(statusOn(planFor(services, 'drug'), '2027-05-02')).toBe('paused')
})

test('delaying a later dose, then an earlier one, shows both on their true dates', async () => {
  const services = await withDrug({ often: 'weeks', every: '1' })
  const dueOf = day => dosesToDelay(planFor(services, 'drug'), '2027-03-01').find(dose => dose.day === day).due
  await amend(services, 'delay', { due: dueOf('2027-03-15'), days: '2' })
  await amend(services, 'delay', { due: dueOf('2027-03-08'), days: '1' })
  await amend(services, 'delay', { due: dueOf('2027-03-25'), days: '3' })
  expect(dosesOf(services, 'drug', MARCH)).toEqual(['03-01', '03-09', '03-18', '03-28'])
  expect(
    milestonesOf(planFor(services, 'drug'))
      .slice(1)
      .map(({ day, text }) => `${day} ${text}`),
  ).toEqual([
    '2027-03-08 Dose delayed by 1 day, to Mar 9, 2027',
    '2027-03-16 Dose delayed by 2 days, to Mar 18, 2027',
    '2027-03-25 Dose delayed by 3 days, to Mar 28, 2027',
  ])
})

test('two lines that give a dose at the same moment are found, and each dose can be logged', async () => {
  const lines = [
    { often: 'weekdays', weekdays: [1, 2, 3, 4], times: ['08:00'] },
    { often: 'weekdays', weekdays: [4, 5], times: ['08:00'] },
  ]
  const plan = planFor(await withDrug({}, { lines }), 'drug')
  expect(firstClash(plan, '2027-03-01').map(({ day }) => day)).toEqual(['2027-03-04', '2027-03-04'])
  expect(new Set(doseRows(plan, [], { from: '2027-03-04', to: '2027-03-04' }).map(({ id }) => id)).size).toBe(2)
})

test.each([
  [
    'two doses three weeks apart',
    { often: 'weeks', every: '3', end: 'times', length: '2' },
    '6',
    ['03-01', '03-22', '04-12', '05-24'],
  ],
  ['a loading dose', { often: 'onceADay', end: 'times', length: '1' }, '3', ['03-01', '03-22', '04-12', '05-03']],
])('the step after %s waits out the gap', async (...[, first, every, days]) => {
  const services = await withDrug(first, { lines: [first, { often: 'weeks', every, start: 'afterPrevious' }] })
  expect(dosesOf(services, 'drug', { ...MARCH, to: '2027-06-30' }).slice(0, 4)).toEqual(days)
})

test('a change to spaced-out doses starts with the next one, and more of them are not counted afresh', async () => {
  const plan = planFor(await withDrug({ often: 'weeks', every: '3', end: 'times', length: '2' }), 'drug')
  const [line] = plan.medication.prescriptions[0].lines
  const longer = { lines: [{ ...line, end: { kind: 'times', count: 4 } }] }
  expect([usualTakeoverDay(plan, '2027-03-10'), usualTakeoverDay(plan, '2027-03-01', '2027-03-01')]).toEqual([
    '2027-03-22',
    '2027-03-22',
  ])
  expect(['2027-03-10', '2027-06-01'].map(day => usualTakeover(plan, longer, day).countsAfresh)).toEqual([false, true])
})

test.each([
  [false, /^25 mg/],
  [true, /^20 mg/],
])('a back-dated dose with keepsLater %s leaves today at %s', async (keepsLater, today) => {
  const services = await withDrug({ often: 'onceADay' })
  services.device.clock.set('2027-03-20T12:00:00Z')
  await enterMedication(services, 'drug', { line: { amount: '20' }, takeover: { from: '2027-03-10' } })
  await enterMedication(services, 'drug', { line: { amount: '25' }, takeover: { from: '2027-03-08', keepsLater } })
  expect(describeDosing(planFor(services, 'drug'), '2027-03-20')).toMatch(today)
})
