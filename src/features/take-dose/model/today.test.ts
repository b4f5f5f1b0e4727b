import { allPlans } from '@/entities/medication'
import { amendMedication } from '@/features/edit-medication'
import { enterMedication } from '../../../../test/support/actions'
import { TWICE, withDrug } from '../../../../test/support/doses'
import { doseGroups } from './groups'
import { asSkipped } from './saveDoses'
import { dosesToShow } from './today'

const THURSDAY = { startDate: '2027-03-04' }
const PATCH = { often: 'days', every: '3', times: ['20:00'] }

async function before(phone, time) {
  const { earlier, lastNight } = dosesToShow([phone.plan()], await phone.logs(), Date.parse(`2027-${time}`))
  return [...earlier.map(({ day }) => day.slice(5)), ...lastNight.map(({ slot }) => `last night ${slot.number}`)]
}

test.each([
  [PATCH, '03-05T09:00', ['03-04']],
  [PATCH, '03-08T15:00', ['03-04', '03-07']],
  [{ often: 'onceAWeek', weekdays: [4] }, '03-10T15:00', ['03-04']],
  [{ often: 'months', every: '3' }, '05-20T15:00', ['03-04']],
  [{ often: 'oneTime' }, '03-09T15:00', ['03-04']],
  [{ often: 'oneTime' }, '06-01T15:00', []],
  [TWICE, '03-06T09:00', ['last night 2']],
  [TWICE, '03-06T12:00', []],
  [{ often: 'twiceADay' }, '03-06T09:00', ['last night 2']],
  [{}, '03-06T09:00', []],
  [{}, '03-06T00:25', ['03-05']],
  [{ times: ['08:00'] }, '03-06T00:25', []],
])('%j from Thursday 4 March, unmarked at %s, keeps %j in view', async (line, time, expected) => {
  expect(await before(await withDrug(line, THURSDAY), time)).toEqual(expected)
})

test('a daily tablet with its amount by weekday is not an infrequent dose', async () => {
  const lines = [
    { often: 'weekdays', weekdays: [1, 2, 3, 4] },
    { often: 'weekdays', weekdays: [5, 6, 7] },
  ]
  expect(await before(await withDrug({}, { lines }), '03-09T15:00')).toEqual([])
})

test('a patch goes once it is skipped, paused or stopped, and the day after it is taken', async () => {
  const [skipped, paused, stopped, taken] = await Promise.all([1, 2, 3, 4].map(() => withDrug(PATCH, THURSDAY)))
  await skipped.save(asSkipped((await skipped.rows('2027-03-04'))[0]))
  await amendMedication(paused, { ...paused.plan().medication, pauses: [{ from: '2027-03-05' }] })
  await enterMedication(stopped, 'drug', { stopDate: '2027-03-05' })
  await taken.tick('2027-03-05T09:00', 0, '2027-03-04')

  const onFriday = await Promise.all([skipped, paused, stopped, taken].map(phone => before(phone, '03-05T10:00')))
  expect(onFriday).toEqual([[], [], [], ['03-04']])
  expect(await before(taken, '03-06T10:00')).toEqual([])
})

test('doses are grouped by time, with the clinic’s apart and a day’s second dose never with its first', async () => {
  const phone = await withDrug(TWICE)
  await enterMedication(phone, 'morning', { line: { times: ['08:00'] } })
  await enterMedication(phone, 'infusion', { line: { times: ['08:00'] }, atClinic: true })
  await enterMedication(phone, 'once')
  await enterMedication(phone, 'twice', { line: { often: 'twiceADay' } })

  const groups = doseGroups(dosesToShow(allPlans(phone.records), [], phone.device.clock.now()).today)
  expect(groups.map(({ rows }) => rows.map(({ plan }) => plan.id).join())).toEqual([
    'drug,morning',
    'infusion',
    'drug',
    'once,twice',
    'twice',
  ])
})
