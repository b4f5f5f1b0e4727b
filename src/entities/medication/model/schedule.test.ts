import { numbersFrom } from '@/shared/lib'
import { companionsOf, resumed, withChange, withCorrectedDose } from './changes'
import { readCycleDays } from './cycleDays'
import { doseRows } from './doseMark'
import { describeProgress } from './progress'
import { dosesBetween, lastDoseDay } from './schedule'
import { describeSchedule } from './words'

const YEAR = { from: '2027-01-01', to: '2027-12-31' }
const madeAt = '2027-03-01T00:00:00.000Z'

const medication = (times, days, fields) => ({
  id: 'drug',
  doseAmount: 1800,
  doseUnit: 'mg',
  frequency: { timesPerPeriod: times.length || 2, period: 'day' },
  schedule: { times, days },
  changes: [],
  startDate: '2027-03-01',
  createdAt: madeAt,
  ...fields,
})

const capecitabine = medication(['08:00', '20:00'], {
  kind: 'cycle',
  length: 21,
  doseDays: numbersFrom(1, 14),
  cycles: 8,
})
const cut = withChange(capecitabine, { kind: 'dose', from: '2027-04-12', doseAmount: 1300, doseUnit: 'mg', madeAt })
const delayed = withChange(capecitabine, { kind: 'delay', cycle: 3, days: 7, from: '2027-04-12', madeAt })
const paused = withChange(capecitabine, { kind: 'pause', from: '2027-03-05', madeAt })
const daysOf = (regimen, range = YEAR) => [...new Set(dosesBetween(regimen, range).map(({ day }) => day))]
const mark = (day, slot, time) => ({ id: slot, medicationId: 'drug', day, slot, takenAt: `${day}T${time}:00.000Z` })

test('twice a day, 14 days on and 7 off, for 8 cycles is 224 doses', () => {
  expect(dosesBetween(capecitabine, YEAR)).toHaveLength(224)
  expect(
    daysOf(capecitabine).filter(day => day < '2027-03-01' || (day >= '2027-03-15' && day <= '2027-03-21')),
  ).toEqual([])
  expect(lastDoseDay(capecitabine)).toBe('2027-08-08')
  expect(describeSchedule(capecitabine, '2027-03-01')).toMatch(
    /^1800 mg twice a day at .+ on days 1–14 of each 21-day cycle, for 8 cycles/,
  )
})

test('the stop date is the first day without a dose', () => {
  expect(daysOf(medication(['08:00'], undefined, { stopDate: '2027-03-03' }))).toEqual(['2027-03-01', '2027-03-02'])
})

test('a frequency with no times or weekdays invents none', () => {
  const day = { from: '2027-03-01', to: '2027-03-01' }
  expect(dosesBetween(medication([]), day)).toMatchObject([
    { slot: '1', time: undefined },
    { slot: '2', time: undefined },
  ])
  expect(dosesBetween(medication([], undefined, { frequency: { timesPerPeriod: 3, period: 'week' } }), YEAR)).toEqual(
    [],
  )
})

test('a new dose from 12 April leaves March with its amount and its ticks', () => {
  const rows = doseRows(cut, [mark('2027-03-01', '08:00', '08:10')], YEAR)
  expect(rows[0]).toMatchObject({ amount: { doseAmount: 1800 }, mark: { slot: '08:00' } })
  expect(rows.find(({ amount }) => amount.doseAmount === 1300).day).toBe('2027-04-12')
})

test('a dose taken before the day’s change was entered keeps its amount', () => {
  const change = {
    kind: 'dose',
    from: '2027-03-02',
    doseAmount: 900,
    doseUnit: 'mg',
    madeAt: '2027-03-02T14:00:00.000Z',
  }
  const rows = doseRows(withChange(capecitabine, change), [mark('2027-03-02', '08:00', '08:10')], {
    from: '2027-03-02',
    to: '2027-03-02',
  })
  expect(rows.map(({ amount }) => amount.doseAmount)).toEqual([1800, 900])
})

test('correcting a typo mends the dose that applies today, and no other', () => {
  const amount = { doseAmount: 1350, doseUnit: 'mg' }
  expect(withCorrectedDose(cut, amount, '2027-05-01')).toMatchObject({ doseAmount: 1800, changes: [amount] })
  expect(withCorrectedDose(cut, amount, '2027-03-05')).toMatchObject({ ...amount, changes: [{ doseAmount: 1300 }] })
})

test('a delay moves its cycle and those after it, and loses no dose', () => {
  expect(dosesBetween(delayed, YEAR)).toHaveLength(224)
  expect([daysOf(delayed)[27], daysOf(delayed)[28], lastDoseDay(delayed)]).toEqual([
    '2027-04-04',
    '2027-04-19',
    '2027-08-15',
  ])
})

test('a delay is offered for medications on the same cycle only', () => {
  const others = [
    medication(['10:00'], { kind: 'interval', every: 21 }, { id: 'infusion' }),
    medication(['10:00'], { kind: 'interval', every: 21 }, { id: 'joined later', startDate: '2027-03-23' }),
    medication(['10:00'], { kind: 'interval', every: 21 }, { id: 'stopped', stopDate: '2027-04-01' }),
    medication(['09:00'], { kind: 'interval', every: 3 }, { id: 'patch' }),
  ]
  const offered = companionsOf(capecitabine, [capecitabine, ...others], '2027-04-12')
  expect(offered.map(other => [other.medication.id, other.cycle])).toEqual([
    ['infusion', 3],
    ['joined later', 2],
  ])
})

test('a pause takes out its days and moves nothing', () => {
  const days = daysOf(resumed(paused, '2027-03-14', '2027-03-10'), { from: '2027-03-04', to: '2027-03-22' })
  expect(days).toEqual(['2027-03-04', '2027-03-14', '2027-03-22'])
  expect(resumed(paused, '2027-03-05', '2027-03-05').changes).toEqual([])
})

test.each([
  ['2027-02-20', capecitabine, /^Starts Monday/],
  ['2027-03-30', capecitabine, /^Cycle 2, day 9$/],
  ['2027-03-15', capecitabine, /^Rest days. Next dose Monday.* 22/],
  ['2027-04-13', delayed, /^Rest days. Next dose Monday.* 19/],
  ['2027-04-19', delayed, /^Cycle 3, day 1$/],
  ['2027-03-05', paused, /^Paused$/],
  ['2027-08-09', capecitabine, /^No more doses scheduled/],
])('on %s the card says where the user is', (today, regimen, words) => {
  expect(describeProgress(regimen, today)).toMatch(words)
})

test('a tick stays with its own dose, however late, and after the times are edited', () => {
  const ticked = (times, taken) =>
    doseRows(medication(times), [taken], { from: taken.day, to: taken.day }).map(row => Boolean(row.mark))
  expect(ticked(['08:00', '14:00'], mark('2027-03-03', '08:00', '12:10'))).toEqual([true, false])
  expect(ticked(['08:00', '20:00'], mark('2027-03-03', '20:00', '20:05'))).toEqual([false, true])
  expect(ticked(['08:00', '21:15'], mark('2027-03-03', '20:00', '20:05'))).toEqual([false, true])
  expect(ticked(['08:00', '20:00'], mark('2027-03-03', '1', '19:30'))).toEqual([false, true])
})

test.each([
  ['1-3', [1, 2, 3]],
  ['Days 1 to 3', [1, 2, 3]],
  ['2–3', [2, 3]],
  ['2 and 3', [2, 3]],
  ['D1, D8,D15', [1, 8, 15]],
  ['15; 1 8 8', [1, 8, 15]],
])('the cycle days %j are %j', (typed, value) => {
  expect(readCycleDays(typed, 21)).toEqual({ value })
})

test.each(['', '22', '0-3', '14-1', '1.8', '1-', '14 on 7 off', '1-999999999999'])(
  'the cycle days %j are refused',
  typed => {
    expect(readCycleDays(typed, 21)).toHaveProperty('problem')
  },
)
