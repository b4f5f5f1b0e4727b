import { nextDoseDay } from '@/entities/medication'
import { stampAt, stampDay, stampTime } from '@/shared/lib'
import { enterMedication } from '../../../../test/support/actions'
import { mg, TWICE, withDrug } from '../../../../test/support/doses'
import { amountRule } from './amountRule'
import { asSkipped, extraRow, logAsTaken } from './saveDoses'
import { firstAnswer, stampsMeant } from './takenTime'
import { dosesMeant, mayBeStray } from './whichDose'
import { instructionsOf } from './words'

const PATCH = { often: 'days', every: '3', times: ['09:00'] }
const FROM_MARCH = { startDate: '2027-03-01' }

const shown = rows =>
  rows.map(({ slot, amount, logged }) => [slot?.time, amount.value, logged?.taken && stampTime(logged.taken)])

test('an extra dose never takes a due dose’s place', async () => {
  const phone = await withDrug(TWICE)
  await phone.tick('2027-03-01T08:00')
  await phone.save(phone.extra('2027-03-01T10:00'))
  expect(shown(await phone.rows('2027-03-01'))).toEqual([
    ['08:00', 10, '08:00'],
    [undefined, 10, '10:00'],
    ['20:00', 10, undefined],
  ])
})

test('"Dose 1 of 2", ticked at 15:00, is the 08:00 dose once times are given', async () => {
  const phone = await withDrug({ often: 'twiceADay' })
  await phone.tick('2027-03-01T15:00')
  await enterMedication(phone, 'drug', { line: TWICE })
  expect(shown(await phone.rows('2027-03-01'))).toEqual([
    ['08:00', 10, '15:00'],
    ['20:00', 10, undefined],
  ])
})

test('a dose keeps its amount through a second new dose that day, without the new instructions', async () => {
  const phone = await withDrug({ times: ['14:00'] })
  const takeover = { from: '2027-03-05' }
  phone.device.clock.set('2027-03-05T10:00')
  await enterMedication(phone, 'drug', { line: { amount: '20' }, takeover })
  await phone.tick('2027-03-05T14:00')
  await enterMedication(phone, 'drug', { line: { amount: '15' }, instructions: '3 × 5 mg', takeover })

  const rows = await phone.rows('2027-03-05', '2027-03-06')
  expect(rows.map(row => [row.amount.value, instructionsOf(row)])).toEqual([
    [20, undefined],
    [15, '3 × 5 mg'],
  ])
})

describe('a time far from its dose asks which dose is meant', () => {
  test.each([
    [TWICE, '2027-03-10T12:10', ['same']],
    [TWICE, '2027-03-09T20:10', ['2027-03-09 20:00', 'extra', 'same']],
    [TWICE, '2027-03-10T19:50', ['2027-03-10 20:00', 'extra', 'same']],
    [TWICE, '2026-03-10T08:00', ['extra']],
    [{ times: ['08:00'] }, '2027-03-10T21:00', ['same']],
    [{ times: ['22:00'] }, '2027-03-11T00:30', ['same']],
    [{ times: ['22:00'] }, '2027-03-10T00:30', ['2027-03-09 22:00', 'extra', 'same']],
    [{ times: ['00:30'] }, '2027-03-09T23:50', ['same']],
    [{}, '2027-03-10T23:50', ['same']],
    [{}, '2027-03-09T08:00', ['2027-03-09', 'extra', 'same']],
    [PATCH, '2027-03-12T18:00', ['same']],
    [PATCH, '2027-03-13T09:30', ['2027-03-13 09:00', 'extra', 'same']],
  ])('%j, the first dose of 10 March, set to %s', async (line, time, expected) => {
    const phone = await withDrug(line, FROM_MARCH)
    await phone.tick('2027-03-10T08:00')
    const [row] = await phone.rows('2027-03-10')
    const nameOf = ({ day, slot }) => (slot ? `${day} ${slot.time ?? ''}`.trim() : 'extra')
    const meant = await dosesMeant(phone.records, row, stampAt(time))
    expect(meant.map(each => (each === row ? 'same' : nameOf(each)))).toEqual(expected)
  })

  test('so does a tick on tonight’s dose just after midnight, while last night’s is unmarked', async () => {
    const phone = await withDrug({ times: ['22:00'] })
    const rows = await phone.rows('2027-03-03', '2027-03-04')
    const doubted = rows.map(row => mayBeStray(phone.records, row, stampAt('2027-03-04T00:25')))
    expect(await Promise.all(doubted)).toEqual([false, true])
  })

  test('so does another dose of a weekly medication, a day before its own', async () => {
    const phone = await withDrug({ often: 'onceAWeek', weekdays: [4] })
    const meant = await dosesMeant(phone.records, extraRow(phone.plan(), '2027-03-10'), stampAt('2027-03-10T09:00'))
    expect(meant.map(({ planned }) => planned?.day)).toEqual(['2027-03-11', undefined])
  })
})

test.each([
  ['22:00', '00:30', ['2027-03-10']],
  ['22:00', '21:40', ['2027-03-09']],
  ['22:00', '07:00', ['2027-03-10', '2027-03-09']],
  ['22:00', '12:00', ['2027-03-09']],
  ['08:00', '07:30', ['2027-03-09']],
  ['00:30', '23:50', ['2027-03-08', '2027-03-09']],
  ['', '00:30', ['2027-03-10', '2027-03-09']],
  ['', '07:30', ['2027-03-09']],
])('on the morning of 10 March, yesterday’s "%s" dose set to %s is on %j', async (planned, time, days) => {
  const [row] = await (await withDrug({ times: [planned] })).rows('2027-03-09')
  const stamps = stampsMeant(row, time, { now: Date.parse('2027-03-10T08:00') })
  expect(stamps.map(stamp => [stampDay(stamp), stampTime(stamp)])).toEqual(days.map(day => [day, time]))
})

test('a time that came twice when the clocks went back is asked about', async () => {
  setTimeZone('America/New_York')
  const [row] = await (await withDrug({ times: ['22:00'] })).rows('2027-11-06')
  const stamps = stampsMeant(row, '01:30', { now: Date.parse('2027-11-07T09:00') })
  expect(stamps.map(({ offset }) => offset)).toEqual([-240, -300])
})

test('no time is made up for a late patch, or for a past dose that had none', async () => {
  const now = Date.parse('2027-03-05T10:00')
  for (const line of [PATCH, {}]) {
    const [row] = await (await withDrug(line, FROM_MARCH)).rows('2027-03-04')
    expect(firstAnswer(row, now)).toBeUndefined()
  }
})

test('a late patch moves the next one, and Undo moves it back', async () => {
  const phone = await withDrug({ ...PATCH, fromLast: true }, FROM_MARCH)
  const { undo } = await phone.tick('2027-03-05T10:00', 0, '2027-03-04')
  expect(nextDoseDay(phone.plan(), '2027-03-05')).toBe('2027-03-08')
  await undo()
  expect(nextDoseDay(phone.plan(), '2027-03-05')).toBe('2027-03-07')
})

test('one tap for several doses leaves out a range, and any that was answered meanwhile', async () => {
  const phone = await withDrug({ often: 'threeADay', laterAmounts: ['5-10', '10'] })
  const rows = await phone.rows('2027-03-01')
  await phone.save(asSkipped(rows[0]))

  const { logged, undo } = await logAsTaken(phone, rows)
  expect(logged.map(({ id }) => id)).toEqual([rows[2].id])
  await undo()
  expect(await phone.logs()).toEqual([asSkipped(rows[0]).after])
})

test('the amount taken is one amount, and a typed unit is heeded', () => {
  const read = text => amountRule(mg(5)).safeParse(text)
  expect([read('7,5').data, read('½ tablet').data]).toEqual([mg(7.5), { value: 0.5, unit: 'tablet' }])
  expect(['', '0', '5-10', '1,500'].filter(text => read(text).success)).toEqual([])
})
