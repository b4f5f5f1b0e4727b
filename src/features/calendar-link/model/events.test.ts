import { calendarLinks } from '@/entities/calendar-event'
import { medications } from '@/entities/medication'
import { newQuestion, questions } from '@/entities/question'
import { saveDoctor } from '@/features/manage-doctor'
import { dayOf } from '@/shared/lib'
import { addToCalendar, agendaOf, enterMedication, start } from '../../../../test/support/actions'
import { createTestDevice } from '../../../../test/support/testDevice'
import { reconcileCalendar, unlink } from './events'
import { linkState } from './linkState'
import { startOf, subjectOf } from './subjects'

let services, device, records

beforeEach(async () => {
  services = await start()
  ;({ device, records } = services)
  await enterMedication(services, 'drug', { timesPerPeriod: '2', times: ['08:00', '20:00'], notes: 'Secret' })
})

const times = async () => (await agendaOf(device)).map(({ startsAt }) => startsAt.slice(11, 16))
const storedId = () => records.get(medications, 'drug').calendarEventId
const state = () =>
  linkState(records.get(calendarLinks, 'drug'), subjectOf(services, 'drug'), dayOf(device.clock.now()))

test('events say nothing of the record until details are included', async () => {
  await enterMedication(services, 'drug', { name: 'Tamoxifen' })
  await addToCalendar(services, 'drug')
  expect(JSON.stringify(await agendaOf(device))).not.toMatch(/Tamoxifen|Secret/)
  await addToCalendar(services, 'drug', { details: true })
  expect((await agendaOf(device)).map(({ title }) => title)).toEqual(['Tamoxifen 10 mg', 'Tamoxifen 10 mg'])
})

test('20:00 changed to 21:15 leaves one evening event, and is out of date until then', async () => {
  await addToCalendar(services, 'drug')
  device.clock.set('2027-04-20T12:00:00Z')
  expect(state()).toBe('current')
  await enterMedication(services, 'drug', { times: ['08:00', '21:15'] })
  expect(state()).toBe('outdated')
  await addToCalendar(services, 'drug')
  expect([await times(), state()]).toEqual([['08:00', '21:15'], 'current'])
})

test('a stop date of today leaves no further reminder', async () => {
  await addToCalendar(services, 'drug')
  await enterMedication(services, 'drug', { stopDate: '2027-03-10' })
  await addToCalendar(services, 'drug')
  expect([await times(), storedId(), state()]).toEqual([[], undefined, 'none'])
})

test('an as-needed medication gets one event with no alarm', async () => {
  await enterMedication(services, 'drug', { period: 'as_needed' })
  await addToCalendar(services, 'drug')
  const [event, ...others] = await agendaOf(device)
  expect([event.title, event.repeat, event.alarmMinutesBefore, others]).toEqual([
    'Medication, only if needed',
    undefined,
    undefined,
    [],
  ])
})

test('a write that fails half-way leaves no stray event, and keeps the earlier ones', async () => {
  device.switches.setState({ calendar: 'failing' })
  await expect(addToCalendar(services, 'drug')).rejects.toThrow('could not be changed')
  expect([await times(), storedId(), state()]).toEqual([[], undefined, 'none'])

  device.switches.setState({ calendar: 'allowed' })
  await addToCalendar(services, 'drug')
  await enterMedication(services, 'drug', { times: ['09:00', '21:00'] })
  device.switches.setState({ calendar: 'failing' })
  await expect(addToCalendar(services, 'drug')).rejects.toThrow('could not be changed')
  expect([await times(), state()]).toEqual([['08:00', '20:00'], 'outdated'])
})

test('events whose ids were never stored are found by their mark', async () => {
  const { create } = device.calendar
  jest.spyOn(device.calendar, 'create').mockImplementationOnce((...parameters) => {
    device.switches.setState({ storage: 'full' })
    return create(...parameters)
  })
  await expect(addToCalendar(services, 'drug')).rejects.toThrow('Not saved')

  device.switches.setState({ storage: 'working' })
  await addToCalendar(await start(device), 'drug')
  expect(await times()).toEqual(['08:00', '20:00'])
})

test('the id is cleared when the calendar says the events are gone, and not when permission is lost', async () => {
  await addToCalendar(services, 'drug')
  await device.calendar.remove('1')
  device.switches.setState({ calendar: 'denied' })
  await reconcileCalendar(services)
  expect(storedId()).toBe('1')

  device.switches.setState({ calendar: 'allowed' })
  await reconcileCalendar(services)
  expect([storedId(), state()]).toEqual(['2', 'outdated'])
  await device.calendar.remove('2')
  await reconcileCalendar(services)
  expect([storedId(), state()]).toEqual([undefined, 'none'])
})

test('on another phone, someone else’s event with the same id is left alone', async () => {
  await addToCalendar(services, 'drug')
  const moved = { ...device, calendar: createTestDevice().calendar }
  await moved.calendar.create('family', { title: 'Birthday', notes: '', startsAt: '2027-03-20T10:00:00.000Z' })

  await unlink(await start(moved), ['drug'])

  expect(await agendaOf(moved)).toMatchObject([{ id: '1', title: 'Birthday' }])
})

test('after a change of time zone the reminders can move to local time', async () => {
  await addToCalendar(services, 'drug')
  setTimeZone('America/New_York')
  expect(state()).toBe('outdated')
  await addToCalendar(services, 'drug')
  expect([await times(), state()]).toEqual([['13:00', '01:00'], 'current'])
})

test.each([
  ['2027-03-22T09:30:00.000Z', '2027-03-22T09:30:00.000Z'],
  ['2027-03-10T14:00:00.000Z', '2027-03-11T08:00:00.000Z'],
  [undefined, '2027-03-11T08:00:00.000Z'],
])('with the appointment at %s, a question’s event is suggested for %s', async (nextAppointmentAt, startsAt) => {
  setTimeZone('Europe/Berlin')
  await saveDoctor(services, 'doctor', { name: 'Doctor', nextAppointmentAt })
  await records.change(change => change.put(questions, { ...newQuestion('question', 'Why?', 0), doctorId: 'doctor' }))
  expect(startOf(subjectOf(services, 'question'), undefined, '2027-03-10')).toBe(startsAt)
})
