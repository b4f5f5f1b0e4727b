import { seenNext } from '@/entities/doctor'
import { forVisitWith, newQuestion, questions } from '@/entities/question'
import { start } from '../../../../test/support/actions'
import { questionRules, questionValues, saveQuestion } from './questionForm'

function edit(services, typed) {
  const values = { ...questionValues(services.records.get(questions, 'q') ?? { text: 'Why?' }), ...typed }
  return saveQuestion(services, 'q', questionRules({ values, now: services.device.clock.now() }).parse(values))
}

test('the answer’s date is set at the first answer, can be edited, and is cleared with it', async () => {
  const services = await start()
  const state = async typed =>
    (({ status, answeredAt }) => [status, answeredAt?.slice(0, 10)])(await edit(services, typed))

  expect(await state({ answer: '  \n ' })).toEqual(['open', undefined])
  expect(await state({ answer: 'Because' })).toEqual(['answered', '2027-03-10'])
  services.device.clock.set('2027-03-20T10:00:00Z')
  expect(await state({ answer: 'Because so' })).toEqual(['answered', '2027-03-10'])
  expect(await state({ answeredOn: '2027-03-08' })).toEqual(['answered', '2027-03-08'])
  expect(await state({ answer: '' })).toEqual(['open', undefined])
})

test('the next appointment’s questions are those of every doctor seen that day, and those with no doctor', () => {
  const doctors = Object.entries({ past: '03-09T23', morning: '03-10T08', evening: '03-10T18', later: '03-11T08' }).map(
    ([id, at]) => ({ id, nextAppointmentAt: `2027-${at}:00:00.000Z` }),
  )
  const all = [
    ...[...doctors.map(({ id }) => id), undefined].map(doctorId => ({
      ...newQuestion(doctorId ?? 'anyone', '?', 0),
      doctorId,
    })),
    { ...newQuestion('unflagged', '?', 0), forNextAppointment: false },
    { ...newQuestion('answered', '?', 0), status: 'answered' },
  ]
  const shownOn = today =>
    forVisitWith(
      all,
      seenNext(doctors, today).map(({ doctor }) => doctor.id),
    ).map(({ id }) => id)

  expect(shownOn('2027-03-10')).toEqual(['morning', 'evening', 'anyone'])
  expect(shownOn('2027-03-12')).toEqual(['past', 'morning', 'evening', 'later', 'anyone'])
})
