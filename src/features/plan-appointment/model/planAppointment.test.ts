import { addSessions, appointments, cancelSessions, describeRule, moveSessions } from '@/entities/appointment'
import { doseLog, doseRows, dosesBetween, isStopped } from '@/entities/medication'
import { enterCourse, enterMedication, planFor, start } from '../../../../test/support/actions'
import { bookingOn, checkAppointment, datesOf, enterAppointment } from '../../../../test/support/appointments'
import { deleteAppointment, saveSessions } from './actions'
import { describeFollowers } from './followers'
import { moveRules } from './moveForm'

const RADIATION = { kind: 'radiation', day: '2027-05-10', time: '09:00', often: 'workingDays', count: '28' }

const errorsOf = ({ error }) => Object.fromEntries(error.issues.map(({ path, message }) => [path[0], message]))

async function withTablets() {
  const services = await start()
  const radiation = await enterAppointment(services, 'rt', RADIATION)
  const line = { amount: '1500', often: 'sessions', appointmentId: 'rt', count: '2', times: ['08:00', '20:00'] }
  await enterMedication(services, 'Capecitabine', { line })
  const doses = () =>
    dosesBetween(planFor(services, 'Capecitabine'), { from: '2027-01-01', to: '2027-12-31' }).map(({ day }) => day)
  return { services, radiation, doses }
}

test.each([
  [{}, undefined, '03-13'],
  [{ often: 'workingDays' }, 'Every weekday', '03-15 03-16 03-17'],
  [{ often: 'weekly' }, 'Every week', '03-13 03-20 03-27'],
  [{ often: 'weekdays', weekdays: [1, 4] }, 'Every Monday and Thursday', '03-15 03-18 03-22'],
  [{ often: 'days', every: '10' }, 'Every 10 days', '03-13 03-23 04-02'],
  [{ often: 'weeks', every: '٣' }, 'Every 3 weeks', '03-13 04-03 04-24'],
  [{ often: 'months', every: '3' }, 'Every 3 months', '03-13 06-13 09-13'],
  [{ often: 'course', courseId: 'course', daysBefore: '2' }, '2 days before each cycle', '03-15 03-29 04-12'],
  [
    { often: 'course', courseId: 'course', inCycle: 'on', cycleDays: '3', cycles: '3+' },
    'On day 3 of each cycle (only cycles 3+)',
    '04-02 04-16',
  ],
])('%j is said back, gives its dates, and survives an edit of its place', async (typed, rule, dates) => {
  const services = await start()
  await enterCourse(services, 'course', { startDate: '2027-03-03', cycleLength: '14', cycleCount: '4' })

  const saved = await enterAppointment(services, 'a', { day: '2027-03-13', count: '3', ...typed })

  expect([describeRule(saved), datesOf(saved).join(' ')]).toEqual([rule, dates])
  for (const now of ['2027-03-10', '2027-03-16', '2029-01-01']) {
    services.device.clock.set(`${now}T12:00:00Z`)
    expect(await enterAppointment(services, 'a', { location: now })).toEqual({ ...saved, location: now })
  }
})

test('each missing or impossible answer is named beside its field', async () => {
  const services = await start()
  await enterCourse(services, 'over', { startDate: '2026-01-05', cycleLength: '14', cycleCount: '2' })
  const errors = typed => errorsOf(checkAppointment(services, 'a', typed))

  expect(Object.keys(errors({ often: 'weekdays', count: '201' }))).toEqual(['day', 'weekdays', 'count'])
  expect(Object.keys(errors({ often: 'course' }))).toEqual(['courseId', 'daysBefore'])
  expect(errors({ often: 'course', courseId: 'over', inCycle: 'on', cycleDays: '15' }).cycleDays).toMatch(
    'has no day 15',
  )
  expect(errors({ often: 'course', courseId: 'over', daysBefore: '2' })).toEqual({
    courseId: 'That gives no date from today on.',
  })
})

test.each([
  [{ time: '14:00' }, 28, '06-17'],
  [{ count: '30' }, 30, '06-21'],
  [{ count: '5' }, 5, '05-14'],
  [{ day: '2027-05-17' }, 28, '06-21'],
  [{ often: 'weekly', count: '5' }, 5, '05-20'],
])('the edit %j leaves past sessions, this morning’s included, and a cancelled holiday', async (typed, count, last) => {
  const { services, radiation } = await withTablets()
  await saveSessions(services, addSessions(cancelSessions(bookingOn(radiation, '05-31'), 'one')))
  services.device.clock.set('2027-05-12T12:00:00Z')

  const edited = await enterAppointment(services, 'rt', typed)

  expect(edited.sessions.slice(0, 3)).toEqual(radiation.sessions.slice(0, 3))
  expect([datesOf(edited).length, datesOf(edited).at(-1), datesOf(edited).includes('05-31')]).toEqual([
    count,
    last,
    false,
  ])
  expect(edited.sessions.at(-1).time).toBe(typed.time ?? '09:00')
  expect(new Set(edited.sessions.map(({ id }) => id)).size).toBe(edited.sessions.length)
})

test('neither an edit nor a move of the rest can reach back over earlier sessions', async () => {
  const { services, radiation } = await withTablets()
  services.device.clock.set('2027-05-12T12:00:00Z')
  const move = { day: '2027-05-13', reach: 'rest' }

  expect(Object.keys(errorsOf(checkAppointment(services, 'rt', { day: '2027-05-12', count: '2' })))).toEqual([
    'day',
    'count',
  ])
  expect(errorsOf(moveRules(bookingOn(radiation, '05-17'), move).safeParse(move)).day).toMatch(/15.*or a later day/)
})

test('tablets follow a session lost to a holiday and added at the end', async () => {
  const { services, radiation, doses } = await withTablets()
  const edited = addSessions(cancelSessions(bookingOn(radiation, '05-31'), 'one'))
  expect([doses().length, doses().at(-1)]).toEqual([56, '2027-06-16'])
  expect(describeFollowers(services.records, edited)).toMatch(
    /^Capecitabine follows these sessions, with its last dose on Thu.*17/,
  )

  await saveSessions(services, edited)

  expect([doses().length, doses().at(-1), doses().includes('2027-05-31')]).toEqual([56, '2027-06-17', false])
})

test('an appointment that tablets follow is not deleted, and cancelling all of it says what becomes of them', async () => {
  const { services, radiation } = await withTablets()

  await expect(deleteAppointment(services, radiation)).rejects.toThrow('the doses of Capecitabine follow its sessions')

  expect([
    services.records.all(appointments).length,
    isStopped(planFor(services, 'Capecitabine'), '2027-05-10'),
  ]).toEqual([1, false])
  expect(describeFollowers(services.records, cancelSessions(bookingOn(radiation, '05-10'), 'rest'))).toMatch(
    'none of those doses is left',
  )
})

test('a session moved to a day that has passed gives that day no unmarked dose', async () => {
  const { services, radiation } = await withTablets()
  const day = '2027-05-10'
  const skipped = {
    day,
    medicationId: 'Capecitabine',
    answers: { number: 1, of: 2 },
    amount: { value: 1500, unit: 'mg' },
  }
  await services.records.change(change => change.put(doseLog, { id: `Capecitabine:${day}:1`, ...skipped }))
  services.device.clock.set('2027-05-18T12:00:00Z')

  await saveSessions(services, moveSessions(bookingOn(radiation, '05-20'), { day: '2027-05-15' }, 'one'))

  const rowsOn = each => doseRows(planFor(services, 'Capecitabine'), [], { from: each, to: each })
  expect([rowsOn('2027-05-14').length, rowsOn('2027-05-15').length]).toEqual([2, 0])
})
