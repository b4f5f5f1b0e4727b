import { appointments, cancelSessions } from '@/entities/appointment'
import { bookingFor, dueDayOf, followUps, isDoneForGood } from '@/entities/follow-up'
import { start } from '../../../../test/support/actions'
import { bookingOn, enterAppointment } from '../../../../test/support/appointments'
import { followUpRules, followUpValues, saveFollowUp, tickFollowUp } from './followUpForm'

async function enter(services, typed) {
  const before = services.records.get(followUps, 'f')
  const values = { ...followUpValues(before ?? { name: 'Scan' }), ...typed }
  return await saveFollowUp(
    services,
    'f',
    followUpRules(before, { values, now: services.device.clock.now() }).parse(values),
  )
}

test('the due day is counted from Last done, unless a later one was chosen', async () => {
  const services = await start()

  expect(dueDayOf(await enter(services, { every: '1', unit: 'year', lastDone: '2026-01-15' }))).toBe('2027-01-15')
  expect(dueDayOf(await enter(services, { nextDue: '2027-02-01' }))).toBe('2027-02-01')
  expect(dueDayOf(await enter(services, { lastDone: '2027-02-03' }))).toBe('2028-02-03')
  expect(dueDayOf(await enter(services, { lastDone: '2027-01-31', unit: 'month' }))).toBe('2027-02-28')
  await expect(enter(services, { nextDue: '2027-01-20' })).rejects.toThrow('Choose a date after it was last done.')
  expect(isDoneForGood(await enter(services, { every: '' }))).toBe(true)
})

test('it is booked until its appointment is cancelled or it is ticked, and Undo books it again', async () => {
  const services = await start()
  const { records } = services
  await enter(services, { every: '3', nextDue: '2027-03-20' })
  const booked = await enterAppointment(services, 'a', { day: '2027-03-18', followUpId: 'f' })
  const bookedDay = (all = records.all(appointments)) => bookingFor(records.get(followUps, 'f'), all)?.session.day
  expect([bookedDay(), bookedDay([cancelSessions(bookingOn(booked, '03-18'), 'one')])]).toEqual([
    '2027-03-18',
    undefined,
  ])

  const { ticked, undo } = await tickFollowUp(services, records.get(followUps, 'f'), '2027-03-10')
  expect([dueDayOf(ticked), bookedDay()]).toEqual(['2027-06-10', undefined])

  expect([dueDayOf(await undo()), bookedDay()]).toEqual(['2027-03-20', '2027-03-18'])
})
