import { appointments, nextBookingWith } from '@/entities/appointment'
import { doctors } from '@/entities/doctor'
import { newQuestion, questions, withAnswer } from '@/entities/question'
import { visits } from '@/entities/visit'
import { start } from '../../../../test/support/actions'
import { enterAppointment } from '../../../../test/support/appointments'
import { correctVisit, deleteVisit, finishVisit } from './finishing'
import { questionsOfVisit, saveAnswer, saveVisitNotes } from './typing'
import { visitsAhead } from './visitsAhead'

const TODAY = '2027-03-10'
const HELD = { id: 'visit', doctorId: 'doctor' }

async function clinic(...times) {
  const services = await start()
  const { records, device } = services
  device.clock.set(`${TODAY}T11:00:00`)
  await records.change(change => {
    change.put(doctors, { id: 'doctor', name: 'Dr Okafor', createdAt: '2027-01-01T00:00:00.000Z' })
    change.put(questions, newQuestion('q', 'Can I swim?', device.clock.now()))
  })
  for (const time of times) {
    await enterAppointment(services, time, { day: TODAY, time, doctorId: 'doctor' })
  }
  const nextTime = () => nextBookingWith(records.all(appointments), 'doctor', TODAY)?.session.time
  return { services, records, nextTime }
}

test('a finished visit uses up only its own appointment, and gives it back when deleted or redated', async () => {
  const { services, nextTime } = await clinic('09:00', '15:00')

  await finishVisit(services, HELD, { day: TODAY })
  expect(nextTime()).toBe('15:00')
  await correctVisit(services, 'visit', { day: '2027-03-01' })
  expect(nextTime()).toBe('09:00')
  await correctVisit(services, 'visit', { day: TODAY })
  expect(nextTime()).toBe('15:00')
  await deleteVisit(services, 'visit')
  expect(nextTime()).toBe('09:00')
})

test.each([
  [false, '15:00'],
  [true, undefined],
])('an appointment whose time has not come, with "this was it" %s', async (seenEarly, next) => {
  const { services, nextTime } = await clinic('15:00')

  await finishVisit(services, HELD, { day: TODAY, seenEarly })

  expect(nextTime()).toBe(next)
})

test('a next appointment that is already booked is not booked twice', async () => {
  const { services, records } = await clinic('15:00')

  await finishVisit(services, HELD, { day: TODAY, next: { day: TODAY, time: '15:00' } })

  expect(records.all(appointments)).toHaveLength(1)
})

test('a finished visit takes no more typing', async () => {
  const { services, records } = await clinic()
  await saveAnswer(services, HELD, { id: 'q', text: 'Yes' })
  const finished = await finishVisit(services, HELD, { day: TODAY })

  await expect(saveAnswer(services, HELD, { id: 'q', text: 'No' })).rejects.toThrow('already finished')

  expect([records.all(visits), records.get(questions, 'q').answer]).toEqual([[finished], 'Yes'])
})

test('going back to an old unfinished visit shows its own answer, and never overwrites a later one', async () => {
  const { services, records } = await clinic()
  await saveAnswer(services, HELD, { id: 'q', text: 'Not yet' })
  await records.change(change => change.put(questions, withAnswer(change.get(questions, 'q'), 'Now you can', 0)))
  const listed = () => questionsOfVisit(records.all(questions), 'doctor', records.get(visits, 'visit'))

  await saveAnswer(services, HELD, { id: 'q', text: 'Not until April' })
  expect([listed()[0].answer, records.get(questions, 'q').answer]).toEqual(['Not until April', 'Now you can'])

  await records.remove(questions, records.get(questions, 'q'))
  expect(listed()).toEqual([{ id: 'q', text: 'Can I swim?', answer: 'Not until April' }])
})

test('a visit begun at today’s appointment is one card, and weeks later it stands beside the next', async () => {
  const { services, records } = await clinic('09:00')
  await enterAppointment(services, 'april', { day: '2027-04-16', doctorId: 'doctor' })
  await saveVisitNotes(services, HELD, 'Counts low')
  const cardsOn = today =>
    visitsAhead(records.all(appointments), records.all(visits), today).map(({ booking, begun }) => [
      booking?.session.day,
      begun?.day,
    ])

  expect(cardsOn(TODAY)).toEqual([[TODAY, TODAY]])
  expect(cardsOn('2027-04-16')).toEqual([
    ['2027-04-16', undefined],
    [undefined, TODAY],
  ])
})
