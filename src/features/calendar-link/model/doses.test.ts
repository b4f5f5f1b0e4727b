import fc from 'fast-check'
import { occurrencesOf } from '@dev/standIns/occurrences'
import { dosesBetween, withChange } from '@/entities/medication'
import { addDays, instantAt, isoOf, weekdayOf } from '@/shared/lib'
import { medicationSubject } from './subjects'

const HORIZON = 330
const DAYS = Array.from({ length: HORIZON + 60 }, (_, offset) => addDays('2027-03-01', offset))
const WEEKDAYS = DAYS.map(weekdayOf)
const createdAt = '2027-02-01T12:00:00.000Z'

// The days on which the tested zones change their clocks come up often.
const offset = fc.oneof(fc.nat(260), fc.constantFrom(13, 27, 34, 188, 216, 244, 251))
const sorted = arbitrary => arbitrary.map(list => [...list].sort((a, b) => (a < b ? -1 : 1)))
const someOf = most =>
  sorted(fc.uniqueArray(fc.integer({ min: 1, max: most }), { minLength: 1, maxLength: most, size: 'max' }))
const maybe = arbitrary => fc.option(arbitrary, { nil: undefined, freq: 2 })

const plans = fc.record({
  start: fc.oneof(fc.nat(40), offset),
  lasts: maybe(fc.nat(120)),
  writtenOn: fc.oneof(fc.constant(0), offset),
  times: sorted(
    fc.uniqueArray(fc.constantFrom('00:00', '00:30', '01:30', '02:15', '02:30', '08:00', '21:15', '23:59'), {
      minLength: 1,
      maxLength: 3,
    }),
  ),
  days: fc.oneof(
    fc.constant(undefined),
    fc.record({ kind: fc.constant('weekdays'), weekdays: someOf(7) }),
    fc.record({ kind: fc.constant('interval'), every: fc.integer({ min: 2, max: 42 }) }),
    fc.integer({ min: 2, max: 42 }).chain(length =>
      fc.record({
        kind: fc.constant('cycle'),
        length: fc.constant(length),
        doseDays: someOf(length),
        cycles: maybe(fc.integer({ min: 1, max: 9 })),
      }),
    ),
  ),
  pauses: fc.array(fc.record({ from: offset, lasts: fc.option(fc.integer({ min: 1, max: 30 }), { nil: undefined }) }), {
    maxLength: 2,
  }),
  delays: fc.array(fc.record({ cycle: fc.integer({ min: 1, max: 6 }), days: fc.integer({ min: 1, max: 30 }) }), {
    maxLength: 3,
  }),
  doses: sorted(fc.uniqueArray(offset, { maxLength: 2 })),
})

function medicationOf({ start, lasts, times, days, pauses = [], delays = [], doses = [] }) {
  const changes = [
    ...pauses.map(pause => ({ kind: 'pause', from: DAYS[pause.from], until: DAYS[pause.from + pause.lasts] })),
    ...delays.map(delay => ({ kind: 'delay', from: DAYS[start], ...delay })),
    ...doses.map((from, index) => ({ kind: 'dose', from: DAYS[from], doseAmount: index + 2, doseUnit: 'mg' })),
  ]
  const frequency = { period: 'day', timesPerPeriod: times.length }
  const fields = {
    id: 'drug',
    name: 'Drug',
    doseAmount: 1,
    doseUnit: 'mg',
    frequency,
    schedule: { times, days },
    createdAt,
  }
  return changes.reduce(withChange, { ...fields, changes: [], startDate: DAYS[start], stopDate: DAYS[start + lasts] })
}

/** Walks the days one at a time, as someone would with a paper calendar. */
function walk({ start, lasts = Infinity, times, days, pauses, delays, doses }) {
  const length = days?.length ?? days?.every
  const waitBefore = cycle => delays.reduce((sum, delay) => sum + (length && delay.cycle === cycle ? delay.days : 0), 0)
  const found = []
  let [cycle, cycleDay] = [1, 1 - waitBefore(1)]
  for (let today = start; today <= HORIZON && today < start + lasts && cycle <= (days?.cycles ?? Infinity); today++) {
    const due = length ? (days.doseDays ?? [1]).includes(cycleDay) : (days?.weekdays.includes(WEEKDAYS[today]) ?? true)
    if (due && !pauses.some(pause => today >= pause.from && today < pause.from + (pause.lasts ?? Infinity))) {
      found.push(...times.map(time => [DAYS[today], time, 1 + doses.filter(from => from <= today).length]))
    }
    cycleDay = cycleDay === length ? 1 - waitBefore(++cycle) : cycleDay + 1
  }
  return found
}

function reminders(medication, from, to) {
  const events = medicationSubject(medication).events({ details: true, from })
  const until = instantAt(addDays(to, 1)) - 1
  expect(events.filter(({ alarmMinutesBefore }) => alarmMinutesBefore !== 0)).toEqual([])
  return events.flatMap(event => occurrencesOf(event, until).map(instant => `${isoOf(instant)} ${event.title}`)).sort()
}

test.each(['Europe/Berlin', 'America/New_York', 'Australia/Lord_Howe', 'America/Santiago'])(
  'in %s, the events expanded by rrule are the scheduled doses: none extra, none missing',
  zone => {
    setTimeZone(zone)
    fc.assert(
      fc.property(plans, plan => {
        const medication = medicationOf(plan)
        const doses = dosesBetween(medication, { from: DAYS[0], to: DAYS[HORIZON] })
        expect(doses.map(({ day, time, amount }) => [day, time, amount.doseAmount])).toEqual(walk(plan))

        const ahead = doses.filter(({ day }) => day >= DAYS[plan.writtenOn])
        const wanted = ahead.map(
          ({ day, time, amount }) => `${isoOf(new Date(`${day}T${time}`))} Drug ${amount.doseAmount} mg`,
        )
        expect(reminders(medication, DAYS[plan.writtenOn], DAYS[HORIZON])).toEqual(wanted.sort())
      }),
      { seed: zone.length, numRuns: 200 },
    )
  },
)

test.each([
  ['Europe/Berlin', '08:00', undefined, '03-27', '03-28', ['03-27T07:00', '03-28T06:00']],
  ['America/New_York', '02:30', undefined, '03-14', '03-15', ['03-14T07:30', '03-15T06:30']],
  ['America/New_York', '01:30', undefined, '11-07', '11-08', ['11-07T05:30', '11-08T06:30']],
  ['America/New_York', '09:00', { kind: 'interval', every: 3 }, '03-12', '03-17', ['03-12T14:00', '03-15T13:00']],
])(
  'in %s, a dose at %s keeps its local time, once a day, over a clock change',
  (...[zone, time, days, from, to, instants]) => {
    setTimeZone(zone)
    const medication = medicationOf({ start: DAYS.indexOf(`2027-${from}`), times: [time], days })
    expect(reminders(medication, `2027-${from}`, `2027-${to}`).map(line => line.slice(5, 16))).toEqual(instants)
  },
)
