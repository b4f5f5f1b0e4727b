import { appointments } from '@/entities/appointment'
import { calendarLinks, calendarWishes, carryRemindersOver, withdrawReminders } from '@/entities/calendar-event'
import { followUps } from '@/entities/follow-up'
import { newQuestion, questions } from '@/entities/question'
import { symptomEntries, typeNamed } from '@/entities/symptom'
import { readPersonal } from '@/features/back-up'
import { deleteMedication } from '@/features/edit-medication'
import { saveDoctor } from '@/features/manage-doctor'
import { enterMedication, start } from '../../../../test/support/actions'
import { addToCalendar, book, twiceADay } from '../../../../test/support/reminders'
import { prepareLinks } from './checkCalendar'
import { itemOf } from './items'
import { linkState } from './linkState'
import { createOffers, placementToKeep } from './offers'
import { startOf } from './wantedEvents'
import { removeEvents } from './writeEvents'

const VISIT = '2027-03-22T09:30:00.000Z'
const EVENING_BEFORE = '2027-03-21T18:00:00.000Z'

let services, records

beforeEach(async () => {
  services = await start()
  records = services.records
  await saveDoctor(services, 'doctor', { name: 'Doctor' })
  await book(services, 'visit', ['2027-03-22 09:30'])
  await records.change(change => {
    change.patch(appointments, 'visit', { doctorId: 'doctor' })
    change.put(questions, { ...newQuestion('question', 'Why?', 0), doctorId: 'doctor' })
  })
})

const due = (state, on = services) =>
  createOffers(on)
    .due(state)
    .map(({ id }) => id)
const suggested = (on = services) => startOf(on, itemOf(on, 'question'))

describe('a question’s event', () => {
  test('is suggested for the doctor’s next appointment, unless that has begun', () => {
    expect(suggested()).toBe(VISIT)
    services.device.clock.set('2027-03-22T10:00:00Z')
    expect(suggested()).toBeUndefined()
  })

  test('keeps a chosen time until the appointment moves', async () => {
    await addToCalendar(services, 'question', { startsAt: EVENING_BEFORE })
    expect([suggested(), due('outdated')]).toEqual([EVENING_BEFORE, []])
    await book(services, 'visit', ['2027-03-29 11:00'])
    expect([suggested(), due('outdated')]).toEqual(['2027-03-29T11:00:00.000Z', ['question']])
  })

  test('needs a new time when the appointment is gone', async () => {
    await addToCalendar(services, 'question', { startsAt: VISIT })
    await records.remove(appointments, records.get(appointments, 'visit'))
    expect([due('outdated'), placementToKeep(services, 'question')]).toEqual([['question'], undefined])
  })

  test('stays where it is once the question is answered', async () => {
    await addToCalendar(services, 'question', { startsAt: VISIT })
    await records.change(change => change.patch(questions, 'question', { status: 'answered' }))
    await book(services, 'visit', ['2027-06-01 09:30'])
    expect(linkState(services, 'question')).toBe('current')
  })
})

test('an unanswered offer comes back after a restart, and a declined one only after another change', async () => {
  await enterMedication(services, 'drug', twiceADay())
  await addToCalendar(services, 'drug')
  await enterMedication(services, 'drug', twiceADay('09:00', '21:00'))
  expect(due('outdated', await start(services.device))).toEqual(['drug'])

  await createOffers(services).putOff('outdated', ['drug'])
  services.device.clock.set('2027-05-01T12:00:00Z')
  expect([due('outdated', await start(services.device)), linkState(services, 'drug')]).toEqual([[], 'outdated'])

  await deleteMedication(services, 'drug')
  expect(due('deleted')).toEqual(['drug'])
})

test('an offer declined on full storage is not made again at once', async () => {
  await addToCalendar(services, 'question', { startsAt: VISIT })
  await book(services, 'visit', ['2027-03-29 11:00'])
  services.device.switches.setState({ storage: 'full' })
  const offers = createOffers(services)
  await offers.putOff('outdated', ['question'])
  expect(offers.due('outdated')).toEqual([])
})

test('a reminder removed because of a change is offered again when that is undone, and not after another', async () => {
  const put = fields => records.change(change => change.put(followUps, { id: 'scan', name: 'Scan', ...fields }))
  const offers = createOffers(services)
  await put({ nextDue: '2027-04-01' })
  await addToCalendar(services, 'scan', { startsAt: '2027-04-01T09:00:00.000Z' })
  await put({ lastDone: '2027-03-10' })
  const offered = offers.due('outdated')
  await removeEvents(services, ['scan'])
  offers.noteRemoved(offered)

  await put({ nextDue: '2027-05-01' })
  await offers.reviveUndone()
  expect(due('outdated')).toEqual([])
  await put({ nextDue: '2027-04-01' })
  await offers.reviveUndone()
  expect(due('outdated')).toEqual(['scan'])
})

test('a chosen time passes through backup after backup, and unwritten events never count as left over', async () => {
  await addToCalendar(services, 'question', { startsAt: EVENING_BEFORE })
  let phone = services
  for (const round of [1, 2]) {
    const holdings = await readPersonal(phone.records)
    phone = await start()
    await phone.records.change(change => {
      holdings.forEach(({ kind, records: held }) => held.forEach(record => change.put(kind, record)))
      carryRemindersOver(change, holdings)
    })
    await prepareLinks(phone)
    expect([round, due('waiting', phone), suggested(phone)]).toEqual([round, ['question'], EVENING_BEFORE])
    await createOffers(phone).putOff('waiting', ['question'])
  }

  phone.device.switches.setState({ calendar: 'denied' })
  expect([calendarLinks, calendarWishes].map(kind => phone.records.all(kind).length)).toEqual([1, 1])
  expect(await withdrawReminders(phone)).toEqual([])
})

test('a symptom entry is not taken for deleted before its log is read, and its past event follows it', async () => {
  const recordedAt = '2027-01-05T10:00:00.000Z'
  const entry = await records.change(change =>
    change.put(symptomEntries, {
      id: 'entry',
      symptomTypeId: typeNamed(change, 'Nausea', 0).id,
      severity: 2,
      recordedAt,
    }),
  )
  await addToCalendar(services, 'entry', { startsAt: recordedAt, details: true })
  const restarted = await start(services.device)
  expect(due('deleted', restarted)).toEqual([])
  await prepareLinks(restarted)
  expect(linkState(restarted, 'entry')).toBe('current')

  await restarted.records.change(change => change.put(symptomEntries, { ...entry, severity: 5 }))
  expect(due('outdated', restarted)).toEqual(['entry'])
  await restarted.records.remove(symptomEntries, entry)
  expect(due('deleted', restarted)).toEqual(['entry'])
})

test('the reminders of a format 1 backup are offered, though it holds only their event ids', async () => {
  const question = { ...records.get(questions, 'question'), calendarEventId: '19' }
  await records.change(change => carryRemindersOver(change, [{ kind: questions, records: [question] }]))
  expect([due('waiting'), suggested()]).toEqual([['question'], VISIT])
})
