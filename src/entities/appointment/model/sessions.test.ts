import { bookingOn, datesOf } from '../../../../test/support/appointments'
import { nextBookingWith, nextDoctorBookings } from './bookings'
import { addSessions, cancelSessions, daysByRule, moveSessions, newVisitWith, restoreSessions } from './sessions'

const series = (repeat, start, count) => ({
  repeat,
  sessions: daysByRule(repeat, { start, count }).map((day, index) => ({ id: index + 1, day, time: '09:00' })),
})

const DAILY = series({ kind: 'weekdays', weekdays: [1, 2, 3, 4, 5] }, '2027-05-26', 5)
const at = (date, time = '09:00') => ({ day: `2027-${date}`, time })

test('one session moves alone, and remembers its first date until it is moved back', () => {
  const moved = moveSessions(bookingOn(DAILY, '05-27'), at('05-29', '11:00'), 'one')

  expect(datesOf(moved)).toEqual(['05-26', '05-28', '05-29', '05-31', '06-01'])
  expect(moved.sessions[2]).toEqual({ id: 2, ...at('05-29', '11:00'), movedFrom: '2027-05-27' })
  expect(moveSessions(bookingOn(moved, '05-29'), at('05-27'), 'one')).toEqual(DAILY)
})

test('weekday sessions that all move keep off weekends and cancelled days', () => {
  const withHoliday = cancelSessions(bookingOn(DAILY, '05-31'), 'one')

  expect(datesOf(moveSessions(bookingOn(withHoliday, '05-27'), at('05-28'), 'rest'))).toEqual([
    '05-26',
    '05-28',
    '06-01',
    '06-02',
  ])
})

test('a new time for all after it leaves their days, and earlier sessions, alone', () => {
  const moved = moveSessions(bookingOn(DAILY, '05-28'), at('05-28', '14:00'), 'rest')

  expect(datesOf(moved)).toEqual(datesOf(DAILY))
  expect(moved.sessions.map(({ time }) => time)).toEqual(['09:00', '09:00', '14:00', '14:00', '14:00'])
})

test.each([
  { kind: 'interval', every: 7 },
  { kind: 'weekdays', weekdays: [1] },
])('Mondays by $kind become Tuesdays, a session added later too', repeat => {
  const moved = moveSessions(bookingOn(series(repeat, '2027-05-03', 3), '05-10'), at('05-11'), 'rest')

  expect(datesOf(addSessions(moved))).toEqual(['05-03', '05-11', '05-18', '05-25'])
})

test('a session added at the end comes after a cancelled last one, and keeps a 31st', () => {
  expect(datesOf(addSessions(cancelSessions(bookingOn(DAILY, '06-01'), 'one'))).slice(-2)).toEqual(['05-31', '06-02'])
  expect(datesOf(addSessions(series({ kind: 'months', every: 1 }, '2027-01-31', 2)))).toEqual([
    '01-31',
    '02-28',
    '03-31',
  ])
})

test('cancelling one and all after it leaves the earlier ones, and they can be put back together', () => {
  const cancelled = cancelSessions(bookingOn(DAILY, '05-28'), 'rest')

  expect(datesOf(cancelled)).toEqual(['05-26', '05-27'])
  expect(restoreSessions(bookingOn(cancelled, '05-28'), 'rest')).toEqual(DAILY)
})

test('a doctor’s next appointment is the soonest that is not past, cancelled or already held', () => {
  const all = [
    at('05-20'),
    at('05-09'),
    { ...at('05-10'), visitId: 'held' },
    { ...at('05-11'), cancelled: 'byUser' },
    at('05-12', '15:00'),
    at('05-12'),
  ].map(when => newVisitWith('doctor', when, 0))

  expect(nextBookingWith(all, 'doctor', '2027-05-10').session).toMatchObject(at('05-12'))
  expect(nextDoctorBookings(all, '2027-05-10')).toHaveLength(1)
  expect(nextBookingWith([DAILY], undefined, '2027-05-10')).toBeUndefined()
})
