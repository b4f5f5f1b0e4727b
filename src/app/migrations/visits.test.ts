import { appointments, nextBookingWith } from '@/entities/appointment'
import { doctors } from '@/entities/doctor'
import { dueDayOf, followUps } from '@/entities/follow-up'
import { answerDay, questions } from '@/entities/question'
import { visits } from '@/entities/visit'
import { runMigrations } from '@/shared/records'
import { start } from '../../../test/support/actions'
import { formatOnePhone } from '../../../test/support/formatOne'
import { VISIT_MIGRATIONS } from './visits'

/** Opened twice, so that what is checked is what the migration stored. */
const upgraded = async () => (await start((await start(formatOnePhone())).device)).records

test('each doctor’s date becomes an appointment at the time that was shown, past ones included', async () => {
  const records = await upgraded()

  expect(records.all(appointments).map(({ doctorId, kind, sessions }) => [doctorId, kind, sessions])).toEqual([
    ['oncologist', 'visit', [{ id: 1, day: '2027-04-02', time: '10:00' }]],
    ['surgeon', 'visit', [{ id: 1, day: '2027-03-18', time: '14:30' }]],
    ['missed', 'visit', [{ id: 1, day: '2027-02-10', time: '09:00' }]],
  ])
  expect(
    records.all(doctors).map(({ id }) => nextBookingWith(records.all(appointments), id, '2027-03-20')?.session.day),
  ).toEqual(['2027-04-02', undefined, undefined, undefined])
  expect(records.get(doctors, 'oncologist')).toEqual({
    id: 'oncologist',
    name: 'Dr. Okafor',
    specialty: 'Oncology',
    phone: '555 0100',
    createdAt: '2027-02-01T12:00:00.000Z',
  })
})

test('visits keep their dates, notes and questions, and none is given a later visit’s answer', async () => {
  const records = await upgraded()

  expect(
    records
      .all(visits)
      .map(({ day, doctorName, finished, notes, answers }) => [
        day,
        doctorName,
        finished,
        notes,
        answers.map(({ question, answer }) => `${question} ${answer ?? '-'}`),
      ]),
  ).toEqual([
    ['2027-02-05', 'Dr. Moreau', true, 'Second opinion', ['Would you treat it the same way? Yes.']],
    [
      '2027-02-19',
      'Dr. Okafor',
      true,
      'Counts low. Wait a week.',
      [
        'Can I keep working? Yes, part time.',
        'What helps sore hands? Urea cream.',
        'Is the dose right? -',
        'May I travel? -',
      ],
    ],
    ['2027-03-12', 'Dr. Okafor', true, undefined, ['May I travel? Short trips are fine.']],
    ['2027-03-18', 'Dr. Lindqvist', false, 'No lifting for two weeks', ['Is the wound healing? Healing well.']],
  ])
  expect([records.all(questions).length, answerDay(records.get(questions, 'q-phone'))]).toEqual([8, '2027-02-26'])
})

test('follow-ups are due when they were, and a date that a tick had counted now follows Last done', async () => {
  const all = (await upgraded()).all(followUps)

  expect(all.map(dueDayOf)).toEqual(['2027-05-01', '2027-12-15'])
  expect([all[0].calendarEventId, dueDayOf({ ...all[0], lastDone: '2027-01-25' })]).toEqual(['21', '2027-04-25'])
})

test('an answer dated after its visit says so, and records that make no sense pass through', () => {
  const visit = { id: 'v', doctorId: 'd', doctorName: 'Dr', day: '2027-03-05', finished: true, questionIds: ['q'] }
  const question = { id: 'q', text: 'Why?', answer: 'By phone', answeredAt: '2027-03-20T12:00:00.000Z' }

  const migrated = runMigrations(VISIT_MIGRATIONS, { visits: [visit, 7], questions: [question], doctors: [null] })

  expect(migrated).toMatchObject({
    visits: [{ answers: [{ answer: 'By phone', writtenOn: '2027-03-20' }] }, 7],
    doctors: [null],
  })
})
