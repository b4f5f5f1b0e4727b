// Real schedules, typed into the forms as a user would. Test data, not medical advice.
import { appointments } from '@/entities/appointment'
import { dayNumberOf, dayOfNumber } from '@/shared/lib'
import { firstDays, runsFrom } from '@/shared/recurrence'
import { enterCourse, enterMedication, planFor, start } from '../support/actions'
import { createTestDevice } from '../support/testDevice'

const TWICE = { count: '2', times: ['08:00', '20:00'] }

const on = (amount, cycleDays, more) => ({ amount: String(amount), often: 'cycle', cycleDays, ...more })
const daily = (amount, more) => ({ amount: String(amount), often: 'onceADay', ...more })
const steps = (...lines) => lines.map((line, index) => ({ start: index ? 'afterPrevious' : 'withPrevious', ...line }))
const spaced = (amount, [every, often], length) => [{ amount: String(amount), often, every, end: 'times', length }]
const RAMP = [20, 50, 100, 200].map(amount => daily(amount, { length: '7' }))

/** A drug is its lines, then its number of doses, their total, and its first and last days. */
export const REGIMENS = {
  'AC, then weekly paclitaxel': {
    from: '2027-01-12',
    cycles: [14, 4],
    next: [7, 12],
    drugs: {
      doxorubicin: [[on(108, '1')], '4 432 2027-01-12 2027-02-23'],
      cyclophosphamide: [[on(1080, 'day 1')], '4 4320 2027-01-12 2027-02-23'],
      pegfilgrastim: [[on(6, 'D2')], '4 24 2027-01-13 2027-02-24'],
      paclitaxel: [[on(144, '1')], '12 1728 2027-03-09 2027-05-25', { courseId: 'next' }],
    },
  },
  CAPOX: {
    from: '2027-02-01',
    cycles: [21, 8],
    drugs: {
      oxaliplatin: [[on('227,5', '1')], '8 1820 2027-02-01 2027-06-28'],
      capecitabine: [[on(1500, '1-14', { ...TWICE, laterAmounts: ['2000'] })], '224 392000 2027-02-01 2027-07-11'],
      dexamethasone: [[on(8, '1 to 3')], '24 192 2027-02-01 2027-06-30'],
      'capecitabine, evening start': [
        [on(2000, '1-14', { times: ['20:00'] }), on(1500, '2-15', { times: ['08:00'] })],
        '224 392000 2027-02-01 2027-07-12',
      ],
    },
  },
  mFOLFOX6: {
    from: '2027-03-02',
    cycles: [14, 12],
    drugs: {
      oxaliplatin: [[on(153, '1')], '12 1836 2027-03-02 2027-08-03'],
      leucovorin: [[on(720, '1')], '12 8640 2027-03-02 2027-08-03'],
      fluorouracil: [
        [on(720, '1', { times: ['12:45'] }), on(4320, '1', { times: ['13:00'], runsHours: '46' })],
        '24 60480 2027-03-02 2027-08-03',
      ],
    },
  },
  DRd: {
    from: '2027-02-10',
    cycles: [28, 12],
    drugs: {
      daratumumab: [
        [
          on(1800, '1, 8, 15, 22', { cycles: '1-2' }),
          on(1800, '1, 15', { cycles: '3-6' }),
          on(1800, '1', { cycles: '7+' }),
        ],
        '22 39600 2027-02-10 2027-12-15',
      ],
      lenalidomide: [[on(25, '1-21')], '252 6300 2027-02-10 2028-01-04'],
      dexamethasone: [[on(40, '1,8,15,22')], '48 1920 2027-02-10 2028-01-05'],
    },
  },
  'Venetoclax with obinutuzumab': {
    from: '2027-03-08',
    cycles: [28, 12],
    drugs: {
      venetoclax: [
        steps({ ...RAMP[0], start: 'cycleDay', startCycleDay: '22' }, ...RAMP.slice(1), daily(400)),
        '315 117390 2027-03-29 2028-02-06',
      ],
      obinutuzumab: [
        [
          on(100, '1', { cycles: '1' }),
          on(900, '2', { cycles: '1' }),
          on(1000, '8, 15', { cycles: '1' }),
          on(1000, '1', { cycles: '2-6' }),
        ],
        '9 8000 2027-03-08 2027-07-26',
      ],
      'venetoclax, ramp-up alone': [steps(...RAMP, daily(400, { length: '7' })), '35 5390 2027-03-08 2027-04-11'],
    },
  },
  Sunitinib: {
    from: '2027-03-15',
    cycles: [42, 9],
    drugs: { sunitinib: [[on(50, '1-28')], '252 12600 2027-03-15 2028-03-12'] },
  },
  'Capecitabine with radiation': {
    from: '2027-05-10',
    drugs: {
      capecitabine: [
        [{ amount: '1500', often: 'sessions', appointmentId: 'weekdays', ...TWICE }],
        '56 84000 2027-05-10 2027-06-16',
      ],
      radiation: [
        [{ amount: '1.8 Gy', often: 'weekdays', weekdays: [1, 2, 3, 4, 5], end: 'times', length: '28' }],
        '28 50.4 2027-05-10 2027-06-16',
      ],
      'capecitabine, with a holiday': [
        [{ amount: '1500', often: 'sessions', appointmentId: 'holiday', ...TWICE }],
        '56 84000 2027-05-10 2027-06-17',
      ],
    },
  },
  'ALL maintenance': {
    from: '2027-06-07',
    cycles: [84, 1],
    drugs: {
      mercaptopurine: [
        [
          { amount: '50', often: 'weekdays', weekdays: [1, 2, 3, 4] },
          { amount: '75', often: 'weekdays', weekdays: [5, 6, 7] },
        ],
        '84 5100 2027-06-07 2027-08-29',
      ],
      'methotrexate by mouth': [
        [{ amount: '15', often: 'onceAWeek', weekdays: [1], start: 'cycleDay', startCycleDay: '8' }],
        '11 165 2027-06-14 2027-08-23',
      ],
      dexamethasone: [[on('2½', '1-5, 29-33, 57-61', TWICE)], '30 75 2027-06-07 2027-08-06'],
      vincristine: [[on(1.2, '1, 29 and 57')], '3 3.6 2027-06-07 2027-08-02'],
    },
  },
  'Dexamethasone taper': {
    from: '2027-07-01',
    drugs: {
      dexamethasone: [
        steps(
          ...[
            [4, 'threeADay'],
            [4, 'twiceADay'],
            [2, 'twiceADay'],
            [2, 'onceADay'],
          ].map(([amount, often]) => daily(amount, { often, length: '3' })),
        ),
        '24 78 2027-07-01 2027-07-12',
      ],
      'dexamethasone, published trial taper': [
        steps(
          ...[8, 4].map(amount => daily(amount, { often: 'twiceADay', length: '4' })),
          daily(2, { often: 'twiceADay', end: 'date', lastDay: '2027-07-14' }),
        ),
        '28 120 2027-07-01 2027-07-14',
      ],
    },
  },
  Pemetrexed: {
    from: '2027-02-16',
    cycles: [21, 8],
    drugs: {
      pemetrexed: [[on(900, '1')], '8 7200 2027-02-16 2027-07-13'],
      'folic acid': [
        [daily('400 mcg', { start: 'cycleDay', startCycleDay: '-7', end: 'afterLastCycle', length: '21' })],
        '176 70400 2027-02-09 2027-08-03',
      ],
      dexamethasone: [[on(4, '-1 to 2', TWICE)], '48 192 2027-02-15 2027-07-14'],
      'vitamin B12': [
        [on('1000 µg', '-7', { cycles: '1' }), on('1000 µg', '1', { cycles: '4, 7, …' })],
        '3 3000 2027-02-09 2027-06-22',
      ],
    },
  },
  'Fentanyl patch': {
    from: '2027-03-06',
    drugs: { 'fentanyl 25 mcg/h patch': [spaced('1 patch', ['3', 'days'], '10'), '10 10 2027-03-06 2027-04-02'] },
  },
  Leuprolide: {
    from: '2027-08-31',
    drugs: {
      'Eligard 22.5 mg': [spaced(22.5, ['3', 'months'], '8'), '8 180 2027-08-31 2029-05-31'],
      'Lupron Depot 22.5 mg': [spaced(22.5, ['12', 'weeks'], '8'), '8 180 2027-08-31 2029-04-10'],
      'Eligard 7.5 mg': [spaced(7.5, ['1', 'months'], '7'), '7 52.5 2027-08-31 2028-02-29'],
    },
  },
}

function bookRadiation(change, id, closed) {
  const weekdays = firstDays(
    runsFrom(dayNumberOf('2027-05-10'), { kind: 'weekdays', weekdays: [1, 2, 3, 4, 5] }),
    29,
  ).map(dayOfNumber)
  const sessions = weekdays
    .filter(day => day !== closed)
    .slice(0, 28)
    .map((day, index) => ({ id: index + 1, day }))
  change.put(appointments, { id, kind: 'radiation', sessions, createdAt: '2027-01-01T00:00:00.000Z' })
}

/** Gives each drug's plan by name. */
export async function enterRegimen({ from, cycles, next, drugs }) {
  const services = await start(createTestDevice('2027-01-07T12:00:00Z'))
  const sizeOf = ([cycleLength, cycleCount]) => ({ cycleLength: String(cycleLength), cycleCount: String(cycleCount) })
  await services.records.change(change => [
    bookRadiation(change, 'weekdays'),
    bookRadiation(change, 'holiday', '2027-05-31'),
  ])
  if (cycles) {
    await enterCourse(services, 'course', { startDate: from, ...sizeOf(cycles) })
  }
  if (next) {
    await enterCourse(services, 'next', { afterCourseId: 'course', ...sizeOf(next) })
  }
  const plans = {}
  for (const [index, [name, [lines, , fields]]] of Object.entries(drugs).entries()) {
    await enterMedication(services, `drug${index}`, {
      name,
      lines,
      ...(cycles ? { courseId: 'course' } : { startDate: from }),
      ...fields,
    })
    plans[name] = planFor(services, `drug${index}`)
  }
  return { services, plans }
}
