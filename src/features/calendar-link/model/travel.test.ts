import { saveReminderSettings } from '@/entities/reminder'
import { HOUR } from '@/shared/lib'
import { enterMedication, start } from '../../../../test/support/actions'
import { addToCalendar, agendaOf, twiceADay } from '../../../../test/support/reminders'
import { linkState } from './linkState'
import { journeyOf, noteDoseZone } from './travel'

let services, device, records

beforeEach(async () => {
  services = await start()
  ;({ device, records } = services)
  await enterMedication(services, 'drug', twiceADay())
})

const times = async () => (await agendaOf(device)).map(({ startsAt }) => startsAt.slice(11, 16))
const state = () => linkState(services, 'drug')

test.each([
  ['America/New_York', 'Europe/London', 7, '20:00'],
  ['Europe/London', 'America/New_York', 17, '01:00'],
])('from %s to %s, a move to local time leaves %i hours between two doses', async (...[home, away, hours, evening]) => {
  setTimeZone(home)
  await addToCalendar(services, 'drug')
  await noteDoseZone(services)
  setTimeZone(away)
  await noteDoseZone(services)
  expect(journeyOf(services).gaps).toEqual([
    { name: 'drug', gap: hours * HOUR, usual: 12 * HOUR, alreadyPast: false, ringsAgain: false },
  ])

  const onHomeTime = await times()
  await addToCalendar(services, 'drug')
  expect([await times(), state()]).toEqual([onHomeTime, 'current'])

  await saveReminderSettings(records, { doseZone: away })
  expect([journeyOf(services), state()]).toEqual([undefined, 'outdated'])
  await addToCalendar(services, 'drug')
  expect([(await times())[1], state()]).toEqual([evening, 'current'])
})

test('after a flight west, a dose that has rung at home is said to ring again', async () => {
  setTimeZone('Europe/London')
  await addToCalendar(services, 'drug')
  await noteDoseZone(services)
  device.clock.set('2027-03-10T21:00:00Z')
  setTimeZone('America/New_York')
  expect(journeyOf(services).gaps).toMatchObject([{ ringsAgain: true }])
})
