import fc from 'fast-check'
import { occurrencesOf } from '@dev/standIns/occurrences'
import { dayNumberOf, dayOfNumber, instantAt } from '@/shared/lib'
import {
  daysOf,
  readCycleDays,
  readCycles,
  runsFrom,
  runsInCycles,
  seriesAt,
  within,
  without,
  writeCycles,
  writeNumbers,
} from '.'

const START = dayNumberOf('2027-03-01')

test.each([
  ['1-14', '1–14'],
  ['days 2 and 3', '2–3'],
  ['D1, D8, D15', '1 8 15'],
  ['1 to 5; 8 – 12', '1–5 8–12'],
  ['días 1 al 5 y 8', '1–5 8'],
  ['-1 to 2', '-1 1–2'],
  ['−7, -2--1', '-7 -2 -1'],
  ['١-٣', '1–3'],
])('the cycle days %j are %s', (typed, written) => {
  const { value } = readCycleDays(typed, 21)
  expect(writeNumbers(value).join(' ')).toBe(written)
  expect(readCycleDays(writeNumbers(value).join(', '), 21)).toEqual({ value })
})

test.each([
  ['', 'such as'],
  ['5-1', 'such as'],
  ['1 -3', 'such as'],
  ['1.5', 'such as'],
  ['0-4', 'no day 0'],
  ['1, 22', 'has no day 22'],
  ['1-9999', 'has no day 9999'],
])('the cycle days %j are refused', (typed, words) => {
  expect(readCycleDays(typed, 21).problem).toContain(words)
})

test.each([
  ['', ''],
  ['cycles 1 and 2', '1–2'],
  ['7+', '7+'],
  ['7 onwards', '7+'],
  ['4, 7, ...', '4, 7, …'],
])('the cycles %j are %j', (typed, written) => {
  expect(writeCycles(readCycles(typed, 12).value)).toBe(written)
})

const cycles = fc
  .record({
    length: fc.integer({ min: 1, max: 28 }),
    count: fc.constantFrom(1, 3, 8, Infinity),
    delays: fc.array(
      fc.record({
        cycle: fc.integer({ min: 1, max: 6 }),
        cycleDay: fc.constantFrom(1, 1, 2, 8),
        days: fc.integer({ min: 1, max: 20 }),
      }),
      { maxLength: 3 },
    ),
    cycleDays: fc.uniqueArray(fc.integer({ min: 1, max: 28 }), { minLength: 1, maxLength: 15 }),
  })
  .map(({ length, delays, cycleDays, count }) => ({
    timeline: {
      start: START,
      length,
      count,
      holds: [],
      finish: Infinity,
      delays: delays.filter(({ cycleDay }) => cycleDay <= length),
    },
    cycleDays: [...new Set(cycleDays.map(day => ((day - 1) % length) + 1))],
  }))

const YEAR = { from: START, until: START + 365 }

test('cycles give the days that walking through them gives', () => {
  fc.assert(
    fc.property(cycles, ({ timeline, cycleDays }) => {
      const walked = []
      for (let cycle = 1, day = START; cycle <= timeline.count && day < YEAR.until; cycle++) {
        for (let cycleDay = 1; cycleDay <= timeline.length; cycleDay++, day++) {
          timeline.delays
            .filter(delay => delay.cycle === cycle && delay.cycleDay === cycleDay)
            .forEach(({ days }) => (day += days))
          walked.push(...(cycleDays.includes(cycleDay) && day < YEAR.until ? [day] : []))
        }
      }
      expect(daysOf(within(runsInCycles(timeline, { kind: 'cycle', cycleDays }), YEAR))).toEqual(walked)
    }),
    { seed: 13, numRuns: 200 },
  )
})

test.each(['Europe/Berlin', 'America/New_York'])(
  'in %s, calendar series ring on exactly the days of any schedule',
  zone => {
    setTimeZone(zone)
    const schedules = fc.oneof(
      cycles.map(({ timeline, cycleDays }) => runsInCycles(timeline, { kind: 'cycle', cycleDays })),
      fc
        .subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 })
        .map(weekdays => runsFrom(START, { kind: 'weekdays', weekdays })),
      fc.integer({ min: 1, max: 30 }).map(every => runsFrom(START, { kind: 'interval', every })),
    )
    const pauses = fc.array(fc.tuple(fc.nat(90), fc.constantFrom(1, 13, 27, Infinity)), { maxLength: 2 })
    fc.assert(
      fc.property(schedules, pauses, fc.constantFrom('08:00', '02:30'), (schedule, breaks, time) => {
        const runs = without(
          schedule,
          breaks.map(([from, days]) => ({ from: START + from, until: START + from + days })),
        )
        const rung = seriesAt(runs, time).flatMap(series => occurrencesOf(series, instantAt(dayOfNumber(YEAR.until))))
        expect(rung.sort()).toEqual(daysOf(within(runs, YEAR)).map(day => instantAt(dayOfNumber(day), time)))
      }),
      { seed: 13, numRuns: 120 },
    )
  },
)
