import { appointments } from '@/entities/appointment'
import { calendarLinks, calendarWishes, withdrawReminders } from '@/entities/calendar-event'
import { medications } from '@/entities/medication'
import { setLanguage } from '@/shared/i18n'
import { addDays, numbersFrom, timeOf, weekdayOf } from '@/shared/lib'
import { enterMedication, start } from '../../../../test/support/actions'
import { formatOnePhone } from '../../../../test/support/formatOne'
import { addToCalendar, agendaOf, book, twiceADay } from '../../../../test/support/reminders'
import { createTestDevice } from '../../../../test/support/testDevice'
import { checkCalendar, prepareLinks } from './checkCalendar'
import { linkState } from './linkState'
import { removeEvents } from './writeEvents'

let services, device, records

beforeEach(async () => {
  services = await start()
  ;({ device, records } = services)
  await enterMedication(services, 'drug', { ...twiceADay(), notes: 'Secret' })
})
afterEach(() => setLanguage('en'))

const times = async () => (await agendaOf(device)).map(({ startsAt }) => startsAt.slice(11, 16))
const storedId = () => records.get(medications, 'drug').calendarEventId
const state = () => linkState(services, 'drug')

test('events say nothing of the record until details are included, and the link never does', async () => {
  await enterMedication(services, 'drug', { name: 'Tamoxifen' })
  await addToCalendar(services, 'drug')
  expect(JSON.stringify(await agendaOf(device))).not.toMatch(/Tamoxifen|Secret/)
  await addToCalendar(services, 'drug', { details: true })
  expect((await agendaOf(device)).map(({ title }) => title)).toEqual(['Tamoxifen 10 mg', 'Tamoxifen 10 mg'])
  expect(device.values.get('calendarLinks')).not.toMatch('Tamoxifen')
})

test('20:00 changed to 21:15 leaves one evening event, and is out of date until then', async () => {
  await addToCalendar(services, 'drug')
  device.clock.set('2027-04-20T12:00:00Z')
  expect(state()).toBe('current')
  await enterMedication(services, 'drug', twiceADay('08:00', '21:15'))
  expect(state()).toBe('outdated')
  await addToCalendar(services, 'drug')
  expect([await times(), state()]).toEqual([['08:00', '21:15'], 'current'])
})

test.each([
  ['the notes', { notes: 'Other' }, true, 'current'],
  ['the amount, which a neutral title does not show', { line: { amount: '20' } }, false, 'current'],
  ['the amount', { line: { amount: '20' } }, true, 'outdated'],
  ['a stop date years ahead', { stopDate: '2031-01-01' }, false, 'outdated'],
  ['the times, to none', { line: { times: [] } }, false, 'outdated'],
])('after a change of %s, the calendar is as it should be or known not to be', async (...[, edit, details, after]) => {
  await addToCalendar(services, 'drug', { details })
  await enterMedication(services, 'drug', edit)
  expect(state()).toBe(after)
})

test('a change of language leaves the events alone', async () => {
  await addToCalendar(services, 'drug')
  setLanguage('es')
  expect(state()).toBe('current')
})

test('events written with the clock a year ahead are out of date once it is corrected', async () => {
  device.clock.set('2028-03-10T12:00:00Z')
  await addToCalendar(services, 'drug')
  device.clock.set('2027-03-10T12:00:00Z')
  expect(state()).toBe('outdated')
})

test('a stop date of today leaves no further reminder', async () => {
  await addToCalendar(services, 'drug')
  await enterMedication(services, 'drug', { stopDate: '2027-03-10' })
  await addToCalendar(services, 'drug')
  expect([await times(), storedId(), state()]).toEqual([[], undefined, 'none'])
})

test('an as-needed medication gets one event with no alarm', async () => {
  await enterMedication(services, 'drug', { line: { often: 'asNeeded' } })
  await addToCalendar(services, 'drug')
  const [{ title, repeat, alarmMinutesBefore }, ...others] = await agendaOf(device)
  expect([title, repeat, alarmMinutesBefore, others]).toEqual(['Medication, only if needed', undefined, undefined, []])
})

test('28 weekday sessions keep their time over a clock change, and one with no time says so', async () => {
  setTimeZone('America/New_York')
  const days = numbersFrom(0, 39)
    .map(offset => addDays('2027-03-11', offset))
    .filter(day => weekdayOf(day) < 6)
  await book(services, 'beam', [...days.map(day => `${day} 14:30`), '2027-05-03'])
  await addToCalendar(services, 'beam')

  const [series, untimed] = await agendaOf(device)
  expect(days).toHaveLength(28)
  expect(series.occurrences.map(at => `${at.slice(0, 10)} ${timeOf(at)}`)).toEqual(days.map(day => `${day} 14:30`))
  expect([series.title, untimed.title]).toEqual(['Appointment', 'Appointment (no time set)'])

  setTimeZone('Europe/London')
  expect(linkState(services, 'beam')).toBe('current')
  const sessions = records.get(appointments, 'beam').sessions.filter(({ id }) => id !== 9)
  await records.change(change => change.patch(appointments, 'beam', { sessions }))
  expect(linkState(services, 'beam')).toBe('outdated')
})

test('a write that fails half-way leaves no stray event, and keeps the earlier ones', async () => {
  device.switches.setState({ calendar: 'failing' })
  await expect(addToCalendar(services, 'drug')).rejects.toThrow('could not be changed')
  expect([await times(), storedId(), state()]).toEqual([[], undefined, 'none'])

  device.switches.setState({ calendar: 'allowed' })
  await addToCalendar(services, 'drug')
  await enterMedication(services, 'drug', twiceADay('09:00', '21:00'))
  device.switches.setState({ calendar: 'failing' })
  await expect(addToCalendar(services, 'drug')).rejects.toThrow('could not be changed')
  expect([await times(), state()]).toEqual([['08:00', '20:00'], 'outdated'])
})

describe('events are found again by their mark', () => {
  test('when their ids were never stored', async () => {
    const { create } = device.calendar
    jest.spyOn(device.calendar, 'create').mockImplementationOnce((...parameters) => {
      device.switches.setState({ storage: 'full' })
      return create(...parameters)
    })
    await expect(addToCalendar(services, 'drug')).rejects.toThrow('Not saved')

    device.switches.setState({ storage: 'working' })
    services = await start(device)
    await checkCalendar(services)
    expect(state()).toBe('outdated')
    await addToCalendar(services, 'drug')
    expect(await times()).toEqual(['08:00', '20:00'])
  })

  test('when their ids change', async () => {
    await addToCalendar(services, 'drug')
    await device.calendar.renumber()
    await checkCalendar(services)
    expect([storedId(), state()]).toEqual(['3', 'current'])
  })

  test('when their link was lost', async () => {
    await addToCalendar(services, 'drug')
    await records.change(change => change.clear(calendarLinks))
    await checkCalendar(services)
    expect([records.get(calendarLinks, 'drug').eventIds, state()]).toEqual([['1', '2'], 'outdated'])
  })
})

test('the id is cleared when the calendar says the events are gone, and not when permission is lost', async () => {
  await addToCalendar(services, 'drug')
  await device.calendar.remove('1')
  device.switches.setState({ calendar: 'denied' })
  await checkCalendar(services)
  expect(storedId()).toBe('1')

  device.switches.setState({ calendar: 'allowed' })
  await checkCalendar(services)
  expect([storedId(), state()]).toEqual(['2', 'outdated'])
  await device.calendar.remove('2')
  await checkCalendar(services)
  expect([storedId(), state(), records.all(calendarWishes)]).toEqual([undefined, 'none', []])
})

test('on another phone, someone else’s event with the same id is left alone', async () => {
  await addToCalendar(services, 'drug')
  const moved = { ...device, calendar: createTestDevice().calendar }
  await moved.calendar.create('family', { title: 'Birthday', notes: '', startsAt: '2027-03-20T10:00:00.000Z' })

  await removeEvents(await start(moved), ['drug'])

  expect(await agendaOf(moved)).toMatchObject([{ id: '1', title: 'Birthday' }])
})

test('a medication that cannot be read is not taken for a deleted one', async () => {
  await addToCalendar(services, 'drug')
  device.values.set('medications', '{"cut sh')
  expect(linkState(await start(device), 'drug')).toBe('none')
})

describe('before Delete all', () => {
  const relatives = { title: 'Theirs', notes: '[fernway:relative]', startsAt: '2027-03-20T10:00:00.000Z' }

  test('events go even without their link, and a relative’s stay', async () => {
    await addToCalendar(services, 'drug')
    await device.calendar.create('family', relatives)
    await records.change(change => change.clear(calendarLinks))

    expect(await withdrawReminders(services)).toEqual([])
    expect(await agendaOf(device)).toMatchObject([relatives])
  })

  test('with unreadable storage they go by their mark, at once or when the calendar allows it', async () => {
    await addToCalendar(services, 'drug')
    device.switches.setState({ storage: 'unreadable', calendar: 'denied' })
    const leftovers = await withdrawReminders(await start(device))
    expect(leftovers).toHaveLength(1)

    device.switches.setState({ storage: 'working', calendar: 'allowed' })
    await records.change(change => [change.clear(calendarLinks), change.put(calendarLinks, leftovers[0])])
    await records.remove(medications, records.get(medications, 'drug'))
    await checkCalendar(services)
    expect([await times(), records.all(calendarLinks)]).toEqual([[], []])
  })
})

test('format 1 links are found, also under new ids, are not out of date, and go into the next backup', async () => {
  const old = await start(formatOnePhone())
  await old.device.calendar.renumber()
  await checkCalendar(old)
  await prepareLinks(old)

  const links = old.records.all(calendarLinks)
  expect(links.map(({ id }) => `${id}: ${linkState(old, id)}`)).toEqual(links.map(({ id }) => `${id}: current`))
  expect(links.flatMap(({ eventIds }) => eventIds)).toEqual(numbersFrom(22, 42).map(String))
  expect(old.records.all(calendarWishes)).toHaveLength(8)
})
