import { dayNumberOf } from '@/shared/lib'
import { bookingOn, datesOf } from '../../../../test/support/appointments'
import { followCourse, placesIn } from './followCourse'
import { cancelSessions, moveSessions } from './sessions'

const PLANNED = { start: dayNumberOf('2027-03-03'), length: 21, count: 4, delays: [], holds: [], finish: Infinity }
const DELAYED = { ...PLANNED, delays: [{ cycle: 2, cycleDay: 1, days: 7 }] }
const HELD = { ...PLANNED, holds: [{ from: dayNumberOf('2027-04-13'), until: Infinity }] }

function following(...cycleDays) {
  const repeat = { kind: 'cycle', cycleDays }
  return {
    repeat,
    sessions: placesIn(PLANNED, repeat).map((dated, index) => ({ id: index + 1, time: '08:30', ...dated })),
  }
}

const TESTS = following(-2)
const follow = (appointment, after, keepBefore = '2027-03-10') =>
  followCourse(appointment, { before: PLANNED, after, keepBefore })

test('a delay carries the tests before each later cycle, and a pump removal on day 3', () => {
  expect(datesOf(TESTS)).toEqual(['03-01', '03-22', '04-12', '05-03'])
  expect(datesOf(follow(TESTS, DELAYED))).toEqual(['03-01', '03-29', '04-19', '05-10'])
  expect(datesOf(follow(following(3), DELAYED))).toEqual(['03-05', '04-02', '04-23', '05-14'])
})

test('the test that led to the delay stays where it happened, and is booked again', () => {
  const moved = follow(TESTS, DELAYED, '2027-03-23')

  expect(datesOf(moved)).toEqual(['03-01', '03-22', '03-29', '04-19', '05-10'])
  expect(moved.sessions[2]).toEqual({ id: 5, day: '2027-03-29', time: '08:30', place: { cycle: 2, cycleDay: -2 } })
})

test('a session that the user put off is not put off twice, and one that they cancelled stays cancelled', () => {
  const moved = moveSessions(bookingOn(TESTS, '03-22'), { day: '2027-03-23', time: '08:30' }, 'one')

  expect(datesOf(follow(cancelSessions(bookingOn(moved, '04-12'), 'one'), DELAYED))).toEqual([
    '03-01',
    '03-29',
    '05-10',
  ])
})

test('a hold takes away the sessions of its cycles, and resuming brings them back', () => {
  const held = follow(TESTS, HELD)

  expect(datesOf(held)).toEqual(['03-01', '03-22'])
  expect(followCourse(held, { before: HELD, after: PLANNED, keepBefore: '2027-03-10' })).toEqual(TESTS)
})

test('more cycles add sessions, and fewer cancel them', () => {
  expect(datesOf(follow(TESTS, { ...PLANNED, count: 5 })).slice(-2)).toEqual(['05-03', '05-24'])
  expect(datesOf(follow(TESTS, { ...PLANNED, count: 2 }))).toEqual(['03-01', '03-22'])
})
