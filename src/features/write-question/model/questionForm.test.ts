import { newVisitWith } from '@/entities/appointment'
import { answerDay, newQuestion, questions } from '@/entities/question'
import { symptomTypes } from '@/entities/symptom'
import { start } from '../../../../test/support/actions'
import { forNextAppointment } from './forNextAppointment'
import { questionRules, questionValues, saveQuestion } from './questionForm'
import { searchQuestions } from './search'

function edit(services, typed) {
  const values = { ...questionValues(services.records.get(questions, 'q') ?? { text: 'Why?' }), ...typed }
  return saveQuestion(services, 'q', questionRules({ values, now: services.device.clock.now() }).parse(values))
}

test('the answer’s date is set at the first answer, can be edited, and is cleared with it', async () => {
  const services = await start()
  const state = typed => edit(services, typed).then(saved => [saved.status, answerDay(saved)])

  expect(await state({ answer: '  \n ' })).toEqual(['open', undefined])
  expect(await state({ answer: 'Because' })).toEqual(['answered', '2027-03-10'])
  services.device.clock.set('2027-03-20T10:00:00Z')
  expect(await state({ answer: 'Because so' })).toEqual(['answered', '2027-03-10'])
  expect(await state({ answeredOn: '2027-03-08' })).toEqual(['answered', '2027-03-08'])
  expect(await state({ answer: '' })).toEqual(['open', undefined])
})

test('an answer keeps the day on which it was given after travel, and after an edit there', async () => {
  const services = await start()
  globalThis.setTimeZone('Pacific/Auckland')
  services.device.clock.set('2027-05-27T08:00:00+12:00')
  await edit(services, { answer: 'Yes' })

  globalThis.setTimeZone('Europe/London')

  expect(answerDay(await edit(services, { answer: 'Yes, with care' }))).toBe('2027-05-27')
})

test('a question about a symptom that was never logged makes it once', async () => {
  const services = await start()
  await edit(services, { newSymptom: 'Nausea' })

  const { linkedSymptomTypeIds } = await edit(services, { newSymptom: 'Nausea' })

  expect(linkedSymptomTypeIds.map(id => services.records.get(symptomTypes, id).name)).toEqual(['Nausea'])
})

test('the next appointment’s questions are those of every doctor seen that day, and those with no doctor', () => {
  const dates = { past: '03-09 23', morning: '03-10 08', evening: '03-10 18', later: '03-11 08' }
  const doctors = Object.keys(dates).map(id => ({ id, name: id }))
  const appointments = Object.entries(dates).map(([id, at]) =>
    newVisitWith(id, { day: `2027-${at.slice(0, 5)}`, time: `${at.slice(6)}:00` }, 0),
  )
  const all = [
    ...[...Object.keys(dates), undefined].map(doctorId => ({ ...newQuestion(doctorId ?? 'anyone', '?', 0), doctorId })),
    { ...newQuestion('unflagged', '?', 0), forNextAppointment: false },
    { ...newQuestion('answered', '?', 0), status: 'answered' },
  ]
  const shownOn = today => forNextAppointment(all, { appointments, doctors, today }).list.map(({ id }) => id)

  expect(shownOn('2027-03-10')).toEqual(['morning', 'evening', 'anyone'])
  expect(shownOn('2027-03-12')).toEqual(['past', 'morning', 'evening', 'later', 'anyone'])
})

test.each([
  ['NUNEZ', 'a'],
  ['dr. núñez swim', 'a'],
  ['swim', 'ab'],
  ['2.5', 'b'],
  ['nunez 2.5', ''],
  [' ', 'ab'],
])('search for "%s"', (query, found) => {
  const all = [
    { ...newQuestion('a', 'Can I swim?', 0), doctorId: 'd' },
    { ...newQuestion('b', 'Swim how far?', 0), answer: '2.5 km' },
  ]

  expect(
    searchQuestions(all, query, [{ id: 'd', name: 'Dr Núñez' }])
      .map(({ id }) => id)
      .join(''),
  ).toBe(found)
})
