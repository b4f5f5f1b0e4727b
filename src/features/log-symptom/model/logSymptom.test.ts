import { questions } from '@/entities/question'
import {
  findSymptomKey,
  severitySeries,
  suggestsFever,
  symptomEntries,
  symptomName,
  symptomNames,
  symptomTypes,
} from '@/entities/symptom'
import { inLanguage, setLanguage } from '@/shared/i18n'
import { instantsOf, lastDays } from '@/shared/lib'
import { start } from '../../../../test/support/actions'
import { EVERY_FIELD } from '../../../../test/support/everyField'
import { createCheckIn, saveEntry, setInCheckIn } from '..'

let services
beforeEach(async () => (services = await start()))
afterEach(() => setLanguage('en'))

let lastId = 0
const log = (name, severity, at) =>
  saveEntry(services, `entry${++lastId}`, { name, severity, recordedAt: `2027-03-${at}:00.000Z` })
const entries = async (query = {}) => (await start(services.device)).records.readLog(symptomEntries, query)
const severities = async query => (await entries(query)).map(({ severity }) => severity)

test('an entry added for an earlier time takes its place in the chart', async () => {
  await log('Pain', 8, '10T06:00')
  await log('Pain', 0, '10T12:00')
  await log('Pain', 5, '10T09:00')
  const { points, figures } = severitySeries(await entries(), services.device.clock.now())
  expect([points.map(({ value }) => value), figures.map(({ figure }) => figure)]).toEqual([
    [8, 5, 0],
    [0, 8, 3],
  ])
})

test('on 10 March, 7 days start at midnight on 4 March', async () => {
  await log('Pain', 1, '03T23:50')
  await log('Pain', 2, '04T00:05')
  await log('Pain', 3, '10T07:30')
  expect(await severities(instantsOf(lastDays(7, '2027-03-10')))).toEqual([2, 3])
})

test('two entries in one minute are both kept, under one symptom however it was typed', async () => {
  await log('Déjà vu', 0, '10T06:00')
  await log(' DEJA  VU', 0, '10T06:00')
  expect([await severities(), services.records.all(symptomTypes).length]).toEqual([[0, 0], 1])
})

const names = () => services.records.all(symptomTypes).map(symptomName)

test('an entry dated in the future is neither the latest nor the worst', async () => {
  await log('Pain', 2, '10T06:00')
  await log('Pain', 9, '20T06:00')
  expect(severitySeries(await entries(), services.device.clock.now()).figures.map(({ figure }) => figure)).toEqual([
    2, 2, 2,
  ])
})

describe('a check-in', () => {
  let answer, ask
  beforeEach(async () => {
    const { symptomTypeId } = await log('Pain', 2, '10T15:00')
    ask = jest.fn()
    answer = (severity, time, meant?) => {
      services.device.clock.set(`2027-03-${time}Z`)
      return createCheckIn(services).log(symptomTypeId, severity, ask.mockResolvedValue(meant))
    }
  })

  test('corrects an entry of the last five minutes, wherever it was made', async () => {
    const { undo } = await answer(9, '10T15:05:00')
    expect([await severities(), ask.mock.calls]).toEqual([[9], []])
    await undo()
    expect(await severities()).toEqual([2])
  })

  test('asks within the hour, and adds after it', async () => {
    await answer(3, '10T15:05:01', undefined)
    expect(await severities()).toEqual([2])
    await answer(4, '10T15:20:00', 'correct')
    await answer(5, '10T15:40:00', 'add')
    const { undo } = await answer(6, '10T16:41:00')
    expect([await severities(), ask.mock.calls.length]).toEqual([[4, 5, 6], 3])
    await undo()
    expect(await severities()).toEqual([4, 5])
  })

  test('overwrites nothing when the clock is set back', async () => {
    await answer(7, '10T17:00:00')
    await answer(8, '09T15:00:00')
    await answer(9, '10T15:01:00', 'add')
    expect(await severities()).toEqual([8, 2, 9, 7])
  })
})

test('a new entry brings a past symptom back, and editing an old one does not', async () => {
  const { id, symptomTypeId, recordedAt } = await log('Pain', 2, '01T06:00')
  await setInCheckIn(services.records, symptomTypeId, false)
  await saveEntry(services, id, { name: 'Pain', severity: 3, recordedAt })
  expect(services.records.get(symptomTypes, symptomTypeId).inCheckIn).toBe(false)
  await log('pain', 4, '10T06:00')
  expect(services.records.get(symptomTypes, symptomTypeId).inCheckIn).toBe(true)
})

test('fixing a typo in a symptom’s only entry leaves no empty symptom, and its question follows', async () => {
  const { id, symptomTypeId, recordedAt } = await log('Nausae', 2, '01T06:00')
  const question = { ...EVERY_FIELD.questions[0], linkedSymptomTypeIds: [symptomTypeId] }
  await services.records.change(change => change.put(questions, question))

  const fixed = await saveEntry(services, id, { name: 'Nausea', severity: 3, recordedAt })
  expect([names(), await severities()]).toEqual([['Nausea'], [3]])
  expect(services.records.get(questions, question.id).linkedSymptomTypeIds).toEqual([fixed.symptomTypeId])

  await log('Nausea', 5, '02T06:00')
  await saveEntry(services, id, { name: 'Pain', severity: 3, recordedAt })
  expect(names()).toEqual(['Nausea', 'Pain'])
})

test('a built-in symptom is one record across a language switch, and the user’s own words never change', async () => {
  const records = ['Nausea', 'Worn out', 'Dolor'].map((name, id) => ({
    id: `t${id}`,
    name,
    inCheckIn: true,
    createdAt: '2027-01-01T00:00:00.000Z',
  }))
  services.device.values.set('symptomTypes', JSON.stringify({ version: 1, records }))
  services = await start(services.device)

  setLanguage('es')
  await log('nauseas', 3, '10T06:00')
  await log('Tos', 3, '10T06:00')
  expect(names()).toEqual(['Náuseas', 'Worn out', 'Dolor', 'Tos'])
  setLanguage('en')
  await log('Cough', 4, '10T07:00')
  expect(names()).toEqual(['Nausea', 'Worn out', 'Dolor', 'Cough'])
})

test('names are offered from their first letters or an everyday word, the user’s own first', () => {
  const own = [{ name: 'Neck ache' }, { name: 'neuropathy' }]
  expect([symptomNames.suggest([], 'Tingl'), symptomNames.suggest(own, 'ne')]).toEqual([
    ['Neuropathy'],
    ['Neck ache', 'neuropathy'],
  ])
  expect(inLanguage('es', () => symptomNames.suggest([], 'hormig'))).toEqual(['Neuropatía'])
})

test.each([
  ['I feel so tired', 'fatigue'],
  ['NÁUSEAS', 'nausea'],
  ['diarrh', 'diarrhea'],
  ['dolor de cabeza', 'headache'],
  ['hair loss', 'hairLoss'],
  ['skin cancer', undefined],
  ['mouth', undefined],
  ['', undefined],
])('a search for “%s” is about %s', (query, key) => expect(findSymptomKey(query)).toBe(key))

test('only a fever or chills leads to the thermometer', () => {
  const all = ['fever', 'Escalofríos', 'Night chills', 'High temperature', 'Cold temperature pain', 'Pain', '']
  expect(all.filter(suggestsFever)).toEqual(all.slice(0, 4))
})
