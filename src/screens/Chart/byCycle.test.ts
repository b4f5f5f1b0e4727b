import { countSeries, describeSince } from '@/entities/count'
import { cyclesUpTo, timelineOf } from '@/entities/course'
import { measurementSeries } from '@/entities/measurement'
import { resultSeries } from '@/entities/result'
import { severitySeries } from '@/entities/symptom'
import { chartByCycle } from '@/shared/chart'
import { tidy } from '@/shared/lib'

// Cycle 1 is 4 to 24 January. Cycle 3 is put off a week, so cycle 2 is 25 January to 21 February, and 3 starts on the 22nd.
const course = {
  id: 'course',
  startDate: '2027-01-04',
  cycleLength: 21,
  cycleCount: 6,
  delays: [{ cycle: 3, cycleDay: 1, days: 7 }],
  holds: [],
}
const today = '2027-02-26'
const now = Date.parse(`${today}T22:00:00Z`)
const cycles = cyclesUpTo(timelineOf(course, [course]), today)

const on = (day, fields) => ({ recordedAt: `2027-${day}T12:00:00.000Z`, offset: 0, ...fields })
const linesOf = ({ chart }) =>
  [...chart.earlier, chart.points].map(line => line.map(({ at, value }) => `${at}:${value}`).join(' '))
const wordsOf = view => view.cycles.map(({ title, text }) => tidy(`${title} ${text}`))

test('a symptom falls on its cycle days across a delay, with each day’s worst', () => {
  const entries =
    '01-02 9,01-06 7,01-07 7,01-08 7,01-24 1,01-25 2,01-27 4,01-27 8,02-15 1,02-21 0,02-22 3,02-24 6,03-01 10'
      .split(',')
      .map(text => on(text.slice(0, 5), { severity: Number(text.slice(6)) }))
  const view = chartByCycle(severitySeries(entries, now), cycles)

  expect(linesOf(view)).toEqual(['3:7 4:7 5:7 21:1', '1:2 3:8 22:1 28:0', '1:3 3:6'])
  expect([view.chart.from, view.chart.to]).toEqual([1, 28])
  expect(wordsOf(view)).toEqual([
    'Cycle 3 (21 days) Highest 6, on day 3. 2 days logged.',
    'Cycle 2 (28 days) Highest 8, on day 3. 4 days logged.',
    'Cycle 1 (21 days) Highest 7, on days 3 to 5. 4 days logged.',
  ])
})

test('an entry belongs to the day where it was made', () => {
  const inAuckland = { recordedAt: '2027-02-21T19:00:00.000Z', offset: 780, severity: 5 }
  expect(linesOf(chartByCycle(severitySeries([inAuckland], now), cycles))).toEqual(['', '', '1:5'])
})

test('a count adds up each day, and no line crosses a day that was not logged', () => {
  const taps = [
    on('02-22', { times: 1 }),
    on('02-22', { times: 2 }),
    on('02-23', { times: 0 }),
    on('02-25', { times: 1 }),
  ]
  const view = chartByCycle(countSeries(taps, now), cycles)
  expect(linesOf(view).at(-1)).toBe('1:3 2:0 4:1')
  expect(view.chart.points.map(({ afterGap }) => afterGap)).toEqual([false, false, true])
  expect([taps[2], taps[3]].map(tap => describeSince(tap, now))).toEqual([
    'Last one logged 3 days ago',
    'Last one 34 hours ago',
  ])
})

test('results are listed as they were entered, and none is called highest', () => {
  const results = [
    { day: '2027-02-15', digits: '0.9' },
    { day: '2027-02-21', digits: '0.1', sign: '<' },
  ]
  expect(wordsOf(chartByCycle(resultSeries({ name: 'Marker' }, results, { today }), cycles))).toEqual([
    'Cycle 3 (21 days) Nothing logged.',
    'Cycle 2 (28 days) Day 22: 0.9 · Day 28: < 0.1',
    'Cycle 1 (21 days) Nothing logged.',
  ])
})

test('a dip in oxygen is not hidden by the same day’s better reading', () => {
  const readings = [97, 89, 96].map(value => on('02-24', { measure: 'oxygen', value, unit: '%' }))
  expect(wordsOf(chartByCycle(measurementSeries(readings, '%', now), cycles))[0]).toContain('Lowest 89 %, on day 3.')
})

test('there is no view when nothing was logged during the course', () => {
  expect(chartByCycle(severitySeries([on('01-02', { severity: 3 })], now), cycles)).toBeUndefined()
})
