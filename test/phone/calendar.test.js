import { calendar as adapter } from '@/app/phone/calendar'
import { createTestDevice } from '../support/testDevice'
import { occurrencesOf } from './doubles/calendar'
import { IOS, phone } from './doubles/phone'

const DOSE = { title: 'Medication reminder', notes: 'Mark 1', startsAt: '2027-03-01T08:00:00.000Z', minutes: 15 }
const DAILY = { unit: 'day', every: 1 }
const END_OF_MARCH = Date.parse('2027-04-01')

const onThePhone = () => ({
  calendar: adapter,
  deny: () => (phone.calendarAccess = 'denied'),
  shown: () => phone.events.flatMap(event => occurrencesOf(event, 0, END_OF_MARCH)),
})

function onTheStandIn() {
  const { calendar, switches } = createTestDevice()
  return {
    calendar,
    deny: () => switches.setState({ calendar: 'denied' }),
    shown: async () => (await calendar.agenda(END_OF_MARCH)).flatMap(event => event.occurrences),
  }
}

describe.each([
  ['adapter', onThePhone],
  ['stand-in', onTheStandIn],
])('the calendar contract, on the %s', (_, start) => {
  let calendar, deny, shown
  beforeEach(() => {
    ;({ calendar, deny, shown } = start())
  })
  const add = async changes => calendar.create((await calendar.listCalendars())[0].id, { ...DOSE, ...changes })

  test.each([
    ['once', undefined, [1]],
    ['daily, three times', { ...DAILY, count: 3 }, [1, 2, 3]],
    ['daily, with one dose left', { ...DAILY, count: 1 }, [1]],
    ['every ten days with no end', { unit: 'day', every: 10 }, [1, 11, 21, 31]],
    ['weekly', { unit: 'week', every: 1 }, [1, 8, 15, 22, 29]],
    ['on Mondays and Sundays', { unit: 'week', every: 1, weekdays: [1, 7], count: 4 }, [1, 7, 8, 14]],
    ['every other week on two days', { unit: 'week', every: 2, weekdays: [1, 4] }, [1, 4, 15, 18, 29]],
  ])('an event occurs %s', async (_, repeat, days) => {
    await add({ repeat })
    expect(await shown()).toEqual(days.map(day => `2027-03-${String(day).padStart(2, '0')}T08:00:00.000Z`))
  })

  test('a series of no occurrences is refused, not left to ring for ever', async () => {
    await expect(add({ repeat: { ...DAILY, count: 0 } })).rejects.toThrow()
    expect(await shown()).toEqual([])
  })

  test('nothing is written when the chosen calendar has gone', async () => {
    await expect(calendar.create('99', DOSE)).rejects.toThrow()
    expect(await shown()).toEqual([])
  })

  test('a series is found, removed whole, and then missing', async () => {
    const id = await add({ repeat: DAILY })
    expect(await calendar.find(id)).toEqual({ id, notes: 'Mark 1' })
    await calendar.remove(id)
    await calendar.remove(id)
    expect(await shown()).toEqual([])
    expect(await calendar.find(id)).toBe('missing')
  })

  test.each(['6F1C-AB:77', '99999999999'])('the id %s from another phone is missing', async id => {
    await calendar.remove(id)
    expect(await calendar.find(id)).toBe('missing')
  })

  test('lost permission is never taken for a missing or removed event', async () => {
    const id = await add()
    deny()
    expect(await calendar.hasAccess()).toBe(false)
    expect(await calendar.requestAccess()).toBe('denied')
    expect(await calendar.find(id)).toBe('denied')
    await expect(calendar.remove(id)).rejects.toThrow()
    expect(await shown()).toHaveLength(1)
  })

  test('a search of many years gives each event in the range once', async () => {
    const series = await add({ repeat: { unit: 'week', every: 1 } })
    const distant = await add({ notes: 'Mark 2', startsAt: '2032-06-01T08:00:00.000Z' })
    await add({ notes: 'Too early' })
    expect(await calendar.search('2027-03-02T00:00:00.000Z', '2033-01-01T00:00:00.000Z')).toEqual([
      { id: series, notes: 'Mark 1' },
      { id: distant, notes: 'Mark 2' },
    ])
  })
})

describe('the calendar adapter', () => {
  test.each([
    ['authorized', 'granted'],
    ['denied', 'denied'],
    ['restricted', 'denied'],
  ])('takes the answer %s as %s', async (answer, outcome) => {
    Object.assign(phone, { calendarAccess: 'undetermined', calendarAnswer: answer })
    expect(await adapter.hasAccess()).toBe(false)
    expect(await adapter.requestAccess()).toBe(outcome)
  })

  test('offers only calendars that can be written to, with their accounts', async () => {
    expect(await adapter.listCalendars()).toEqual([
      { id: '2', title: 'Home', account: 'home@example.org' },
      { id: '3', title: 'Work', account: 'work@example.org' },
    ])
    await expect(adapter.create('1', DOSE)).rejects.toThrow('Choose another one')
  })

  test('suggests the primary calendar, and on Android offers none that is hidden and so never rings', async () => {
    phone.calendars.unshift({
      id: '4',
      title: 'Old',
      source: 'old@example.org',
      allowsModifications: true,
      hidden: true,
    })
    phone.calendars.at(-1).isPrimary = true
    expect((await adapter.listCalendars()).map(({ id }) => id)).toEqual(IOS ? ['3', '4', '2'] : ['3', '2'])
  })

  test('keeps a series on the clock that it is given', async () => {
    await adapter.create('2', { ...DOSE, repeat: DAILY, timeZone: 'Europe/Berlin' })
    expect(phone.events).toMatchObject([{ timeZone: 'Europe/Berlin' }])
  })

  test('adds an event straight after the user allows it', async () => {
    phone.calendarAccess = 'undetermined'
    await adapter.requestAccess()
    expect(await adapter.find(await adapter.create('2', DOSE))).toMatchObject({ notes: DOSE.notes })
  })

  test('survives a search of many occurrences, and a calendar that throws', async () => {
    const year = ['2027-03-01T00:00:00.000Z', '2028-02-28T00:00:00.000Z']
    await Promise.all([1, 2, 3].map(() => adapter.create('2', { ...DOSE, repeat: DAILY })))
    expect(await adapter.search(...year)).toHaveLength(3)

    phone.calendarThrows = true
    await expect(adapter.search(...year)).rejects.toThrow('threw')
    await expect(adapter.find('1')).rejects.toThrow('threw')
  })

  test.each([
    [10, DAILY, [10]],
    [10, undefined, [10]],
    [0, DAILY, [0]],
    [undefined, undefined, []],
  ])('keeps the length and an alarm %s minutes before', async (alarmMinutesBefore, repeat, alarmsBefore) => {
    await adapter.create('2', { ...DOSE, alarmMinutesBefore, repeat })
    expect(phone.events).toMatchObject([{ calendarId: '2', title: DOSE.title, minutes: 15, alarmsBefore }])
  })

  test.each([
    [{ unit: 'week', every: 1, weekdays: [] }, 'FREQ=WEEKLY;INTERVAL=1'],
    [{ unit: 'day', every: 1, weekdays: [1] }, 'FREQ=DAILY;INTERVAL=1'],
  ])('leaves out weekdays that native code would choke on', async (repeat, rule) => {
    await adapter.create('2', { ...DOSE, repeat })
    expect(phone.events).toMatchObject([{ rule }])
  })

  test('says so when a calendar that became read-only keeps an event, and searches it no more', async () => {
    const id = await adapter.create('2', DOSE)
    phone.calendars.forEach(calendar => (calendar.allowsModifications = false))
    await expect(adapter.remove(id)).rejects.toThrow('kept the event')
    expect(await adapter.search('2027-01-01T00:00:00.000Z', '2028-01-01T00:00:00.000Z')).toEqual([])
  })
})
