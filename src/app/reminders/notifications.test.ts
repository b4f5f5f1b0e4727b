import { doseLog, doseRows } from '@/entities/medication'
import { saveReminderSettings } from '@/entities/reminder'
import { supplies } from '@/entities/supply'
import { symptomEntries, typeNamed } from '@/entities/symptom'
import { deleteMedication } from '@/features/edit-medication'
import { eraseAll } from '@/features/erase-all'
import { logAsTaken } from '@/features/take-dose'
import { setLanguage } from '@/shared/i18n'
import { isoOf, numbersFrom } from '@/shared/lib'
import { enterMedication, planFor, start } from '../../../test/support/actions'
import { book, twiceADay } from '../../../test/support/reminders'
import { createRecords } from '../createRecords'
import { createReconciler } from './reconcile'

let services, device, records, reconcile, notifier

const set = fields => saveReminderSettings(records, fields)
const once = (time, line) => ({ line: { times: [time], ...line } })
const pending = async () => (await reconcile(), device.notifications.pending())
const ringTimes = async count => (await pending()).slice(0, count).map(({ at }) => isoOf(at).slice(5, 16))
const logged = async () => (await (await start(device)).records.read(doseLog)).map(({ id }) => id).sort()
const answer = (notification, action) => device.notifications.answer({ notification, action })

async function ringAt(time) {
  await reconcile()
  device.clock.set(`2027-03-${time}:00Z`)
  return (await device.notifications.shown()).at(-1)
}

beforeEach(async () => {
  services = await start()
  ;({ device, records } = services)
  ;({ reconcile, notifier } = createReconciler(services))
  await enterMedication(services, 'Capecitabine', twiceADay())
  await set({ notifies: true })
})
afterEach(() => setLanguage('en'))

test('one rings for each dose time, and none for a dose that is logged, untimed or given at the clinic', async () => {
  await enterMedication(services, 'Ramipril', once('08:00'))
  await enterMedication(services, 'Oxaliplatin', { ...once('10:00'), atClinic: true })
  await enterMedication(services, 'Senna')
  expect(await ringTimes(3)).toEqual(['03-10T20:00', '03-11T08:00', '03-11T20:00'])

  const rows = doseRows(planFor(services, 'Capecitabine'), [], { from: '2027-03-10', to: '2027-03-10' })
  const { undo } = await logAsTaken(services, rows)
  expect(await ringTimes(1)).toEqual(['03-11T08:00'])
  await undo()
  expect(await ringTimes(1)).toEqual(['03-10T20:00'])
})

test('text is neutral, with no Taken, until details are on, and follows the language', async () => {
  await book(services, 'visit', ['2027-03-11 10:00'])
  const neutral = await pending()
  expect(neutral.map(({ title, body, actions }) => [title, body, actions]).join()).not.toMatch(
    /Capec|visit|taken|dose/i,
  )

  await set({ details: true })
  expect((await pending())[1]).toMatchObject({ body: 'Capecitabine 10 mg', actions: ['taken', 'snooze'] })
  setLanguage('es')
  expect((await pending())[1].title).toMatch(/^Su dosis de las/)
})

test('Taken is not offered for a range, nor for more doses than it can name', async () => {
  await set({ details: true })
  await enterMedication(services, 'Senna', once('20:00', { amount: '1-2' }))
  for (const number of numbersFrom(1, 6)) {
    await enterMedication(services, `Drug${number}`, once('08:00'))
  }
  const [evening, morning] = await pending()
  expect([evening.actions, morning.actions]).toEqual([['snooze'], ['snooze']])
  expect(morning.body).toMatch(/And 1 more$/)
})

describe('Taken', () => {
  let notification
  beforeEach(async () => {
    await enterMedication(services, 'Ramipril', once('20:00'))
    await set({ details: true, repeatAfter: 30 })
    notification = await ringAt('10T20:01')
  })

  test('logs exactly the named doses, once, also when the app was closed', async () => {
    const closed = createRecords(device)
    closed.open()
    createReconciler({ records: closed, device })
    await Promise.all([answer(notification, 'taken'), answer(notification, 'taken')])

    expect(await logged()).toEqual(['Capecitabine:2027-03-10:2:20:00', 'Ramipril:2027-03-10:1:20:00'])
    expect((await device.notifications.pending())[0].id).toBe('doses/2027-03-11/08:00')
    expect(await device.notifications.shown()).toEqual([])
  })

  test.each([
    ['a new amount', () => enterMedication(services, 'Ramipril', { line: { amount: '5' } })],
    ['a new time', () => enterMedication(services, 'Ramipril', once('21:00'))],
    ['a stop', () => enterMedication(services, 'Ramipril', { stopDate: '2027-03-10' })],
    ['another medication', () => enterMedication(services, 'Senna', once('20:00'))],
  ])('logs nothing after %s, and leads to the app', async (_, change) => {
    await change()
    await answer(notification, 'taken')

    expect(await logged()).toEqual([])
    expect(notifier.store.getState().toShow).toMatchObject({ time: '20:00', notLogged: 'planChanged' })
    expect(await device.notifications.shown()).toMatchObject([{ title: 'Nothing was logged', actions: [] }])
  })

  test('logs nothing a day later, when today’s dose may be meant', async () => {
    device.clock.set('2027-03-11T20:05:00Z')
    await answer(notification, 'taken')
    expect([await logged(), notifier.store.getState().toShow.notLogged]).toEqual([[], 'unclear'])
  })

  test('says so when it could not be saved', async () => {
    device.switches.setState({ storage: 'full' })
    await answer(notification, 'taken')
    expect(await device.notifications.shown()).toMatchObject([
      { body: expect.stringMatching(/^It could not be saved/) },
    ])
  })

  test('leaves the screen as soon as it names a dose that is no longer planned', async () => {
    await reconcile()
    expect(await device.notifications.shown()).toEqual([notification])
    await deleteMedication(services, 'Ramipril')
    await reconcile()
    expect(await device.notifications.shown()).toEqual([])
  })
})

test('an unanswered dose repeats once, and a snooze takes that repeat’s place and outlasts a restart', async () => {
  await set({ repeatAfter: 30 })
  const notification = await ringAt('10T20:05')
  expect(await ringTimes(3)).toEqual(['03-10T20:30', '03-11T08:00', '03-11T08:30'])

  await answer(notification, 'snooze')
  await createReconciler(await start(device)).reconcile()
  expect(await ringTimes(2)).toEqual(['03-10T20:20', '03-11T08:00'])

  await deleteMedication(services, 'Capecitabine')
  expect(await pending()).toEqual([])
})

test('the window keeps inside the limit, ends by asking for the app, and rolls on', async () => {
  const first = await pending()
  expect(first.length).toBeLessThan(device.notifications.limit)
  expect(first.slice(-2).map(({ at, title }) => [isoOf(at), title])).toEqual([
    ['2027-04-02T20:00:00.000Z', 'Reminder'],
    ['2027-04-03T08:00:00.000Z', 'Open Fernway to keep your reminders'],
  ])

  await answer(await ringAt('20T08:00'), 'open')
  expect(isoOf((await device.notifications.pending()).at(-1).at)).toBe('2027-04-13T08:00:00.000Z')
})

test('a plan that ends inside the window needs no last notification, and a sparse endless one has it', async () => {
  await enterMedication(services, 'Capecitabine', { stopDate: '2027-03-12' })
  expect((await pending()).map(({ title }) => title)).toEqual(['Reminder', 'Reminder', 'Reminder'])
  await enterMedication(services, 'Depot', {
    ...once('09:00', { often: 'months', every: '6' }),
    startDate: '2027-03-10',
  })
  expect((await pending()).slice(3).map(({ id }) => id.slice(0, 13))).toEqual([
    'doses/2027-09',
    'doses/2028-03',
    'doses/2028-09',
    'last',
  ])
})

test('appointments, refills and the check-in ring too, each while it is wanted', async () => {
  const others = async () =>
    (await pending()).flatMap(({ id, at }) =>
      /^doses|last/.test(id) ? [] : `${id.split('/')[0]} ${isoOf(at).slice(8, 16)}`,
    )
  const now = isoOf(device.clock.now())
  await book(services, 'visit', ['2027-03-12 10:30', '2027-03-14'])
  // 22 doses last from the 10th to the 20th.
  await records.change(change =>
    change.put(supplies, { id: 'Capecitabine', unit: 'dose', count: 22, since: now, noticeDays: 5 }),
  )
  expect(await others()).toEqual([
    ...['11T18:00', '12T08:30', '13T18:00', '14T07:00'].map(time => `appointment ${time}`),
    ...['16T10:00', '17T10:00'].map(time => `refill ${time}`),
  ])

  await set({ forAppointments: false, forRefills: false, checkInAt: '19:00' })
  expect((await others()).slice(0, 2)).toEqual(['check-in 10T19:00', 'check-in 11T19:00'])
  await records.change(change => {
    const symptomTypeId = typeNamed(change, 'Nausea', device.clock.now()).id
    change.put(symptomEntries, { id: 'entry', symptomTypeId, severity: 2, recordedAt: now })
  })
  expect((await others())[0]).toBe('check-in 11T19:00')
})

test('in a new time zone doses stay on home time until they are moved', async () => {
  setTimeZone('America/New_York')
  expect(await ringTimes(2)).toEqual(['03-11T01:00', '03-11T13:00'])
  setTimeZone('Europe/London')
  expect(await ringTimes(2)).toEqual(['03-11T01:00', '03-11T13:00'])
  expect((await pending())[0].body).toMatch('(New York time)')
  await set({ doseZone: 'Europe/London' })
  expect(await ringTimes(2)).toEqual(['03-10T20:00', '03-11T08:00'])
})

test('a start on unreadable storage leaves them as they are', async () => {
  const before = await pending()
  device.switches.setState({ storage: 'unreadable' })
  await createReconciler(await start(device)).reconcile(true)
  expect(await device.notifications.pending()).toEqual(before)
})

test('Delete all takes them away, pending and shown', async () => {
  await ringAt('10T20:01')
  await eraseAll(services)
  expect([await device.notifications.shown(), await pending()]).toEqual([[], []])
})
