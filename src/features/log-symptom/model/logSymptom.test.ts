import { severitySeries, suggestNames, symptomEntries, symptomTypes } from '@/entities/symptom'
import { instantsOf, lastDays } from '@/shared/lib'
import { start } from '../../../../test/support/actions'
import { createCheckIn, saveEntry } from '..'

let services
beforeEach(async () => (services = await start()))

let lastId = 0
const log = (name, severity, at) =>
  saveEntry(services, `entry${++lastId}`, { name, severity, recordedAt: `2027-03-${at}:00.000Z` })
const entries = async (query = {}) => (await start(services.device)).records.readLog(symptomEntries, query)
const severities = async query => (await entries(query)).map(({ severity }) => severity)

test('an entry added for an earlier time takes its place in the chart', async () => {
  await log('Pain', 8, '10T06:00')
  await log('Pain', 0, '10T12:00')
  await log('Pain', 5, '10T09:00')
  const { points, figures } = severitySeries(await entries())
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

test('in a check-in, a second tap within five minutes corrects, and a later one is a new entry', async () => {
  const { symptomTypeId } = await log('Pain', 1, '09T06:00')
  const checkIn = createCheckIn(services)
  await Promise.all([checkIn.log(symptomTypeId, 3), checkIn.log(symptomTypeId, 4)])
  services.device.clock.set('2027-03-10T15:05:00Z')
  const undoCorrection = await checkIn.log(symptomTypeId, 6)
  expect(await severities()).toEqual([1, 6])
  await undoCorrection()
  expect(await severities()).toEqual([1, 4])

  services.device.clock.set('2027-03-10T15:05:01Z')
  await checkIn.log(symptomTypeId, 7)
  const undo = await createCheckIn(services).log(symptomTypeId, 8)
  expect(await severities()).toEqual([1, 4, 7, 8])
  await undo()
  expect(await severities()).toEqual([1, 4, 7])
})

test('names are offered from their first letters or an everyday word, the user’s own first', () => {
  expect([suggestNames([], 'neu'), suggestNames([], 'Tingl'), suggestNames(['Neck ache', 'nausea'], 'n')]).toEqual([
    ['Neuropathy'],
    ['Neuropathy'],
    ['Neck ache', 'nausea', 'Neuropathy'],
  ])
})
