import { renderHook } from '@testing-library/react-native'
import { DeviceContext } from '@/shared/device'
import { dayOf } from '@/shared/lib'
import { RecordsContext } from '@/shared/records'
import { mg, withDrug } from '../../../../test/support/doses'
import { limitsPassed } from './limits'
import { describeUse, useRecentUse } from './recentUse'
import { describeTotal } from './totals'

const asNeeded = (amount, limits) => withDrug({ often: 'asNeeded', amount }, { startDate: '2027-02-01', ...limits })
const passedBy = (phone, ...dose) => limitsPassed(phone, phone.plan(), phone.extra(...dose).after)
const kindsOf = async (...args) => (await passedBy(...args)).map(({ kind }) => kind)

async function wordsAt(phone, time) {
  phone.device.clock.set(time)
  const wrapper = ({ children }) => (
    <DeviceContext value={phone.device}>
      <RecordsContext value={phone.records}>{children}</RecordsContext>
    </DeviceContext>
  )
  const { result, unmount } = await renderHook(() => useRecentUse(phone.plan()), { wrapper })
  const use = result.current
  await unmount()
  return Object.values(describeUse(phone.plan(), use, dayOf(time))).map(text => text.replace(/\s/g, ' '))
}

const FENTANYL = {
  '03-08T09:00': 'ok',
  '03-08T10:59': 'too soon',
  '03-08T11:00': 'ok',
  '03-08T16:00': 'ok',
  '03-08T21:00': 'ok',
  '03-08T23:30': 'over limit',
  '03-09T01:00': 'over limit',
  '03-09T09:30': 'ok',
}

const LOPERAMIDE = {
  '02-05T08:00': 'ok',
  '02-05T09:30': 'too soon',
  ...Object.fromEntries([10, 12, 14, 16, 18, 20].map(hour => [`02-05T${hour}:00`, 'ok'])),
  '02-05T22:00': 'over limit',
  '02-06T00:30': 'over limit',
  '02-06T08:30': 'ok',
}

test.each([
  ['2-4', { mostAmount: '16' }, LOPERAMIDE, [8, '18 mg', '2027-02-06T08:30']],
  ['100 mcg', { mostAmount: '400' }, FENTANYL, [5, '500 mcg', '2027-03-09T09:30']],
  ['100 mcg', { mostDoses: '4' }, FENTANYL, [5, '500 mcg', '2027-03-09T09:30']],
])('%s as needed, 2 hours apart and within %j, over a day and a night', async (...[amount, most, table, taken]) => {
  const phone = await asNeeded(amount, { hoursApart: '2', ...most })
  const results = {}
  for (const [index, wanted] of Object.keys(table).entries()) {
    const dose = [`2027-${wanted}`, table === LOPERAMIDE ? mg(index === 0 ? 4 : 2) : undefined]
    phone.device.clock.set(dose[0])
    const [kind = 'ok'] = await kindsOf(phone, ...dose)
    results[wanted] = { ok: 'ok', tooSoon: 'too soon', tooMuch: 'over limit', tooMany: 'over limit' }[kind]
    if (kind === 'ok') {
      await phone.save(phone.extra(...dose))
    }
  }

  const logs = await phone.logs()
  expect(results).toEqual(table)
  expect([logs.length, describeTotal(logs.map(each => each.amount)), logs.at(-1).taken.at.slice(0, 16)]).toEqual(taken)
})

test('a back-dated dose is checked against the doses after it, and the limits are quoted', async () => {
  const phone = await asNeeded('8', { hoursApart: '8', mostDoses: '2', mostAmount: '16' })
  await phone.save(phone.extra('2027-03-02T09:00'), phone.extra('2027-03-02T18:00'))
  phone.device.clock.set('2027-03-20T12:00')

  expect(await passedBy(phone, '2027-03-02T03:00')).toMatchObject([
    { limit: 'At least 8 hours apart.', fact: expect.stringMatching(/Mar 2, 2027 at 9:00/) },
    { limit: 'At most 2 doses in 24 hours.', fact: 'This would make 3 doses in 24 hours.' },
    { limit: 'At most 16 mg in 24 hours.', fact: 'This would make 24 mg in 24 hours.' },
  ])
  expect(await kindsOf(phone, '2027-03-01T18:00')).toEqual([])
})

test('a corrected dose is not set against itself, and seconds never make one too soon', async () => {
  const phone = await asNeeded('8', { hoursApart: '2' })
  const first = phone.extra('2027-03-02T09:00:50')
  await phone.save(first)
  phone.device.clock.set('2027-03-02T12:00')

  expect(await limitsPassed(phone, phone.plan(), first.after)).toEqual([])
  expect(await kindsOf(phone, '2027-03-02T11:00:05')).toEqual([])
})

test.each([
  ['1000', '3000', { value: 1.5, unit: 'g' }, ['tooMuch']],
  ['1000', '3000', { value: 1, unit: 'tablet' }, ['unlikeUnits']],
  ['5/325', '900', undefined, ['tooMuch']],
  ['5/325', '20', undefined, []],
  ['5/325', '10', undefined, ['tooMuch']],
  ['5/325', '20/650', undefined, ['tooMuch']],
  ['0.1', '0.3', undefined, []],
  ['25 mcg/h', '50', undefined, []],
])('after two doses of %s, with at most %s, a third of %j passes %j', async (...[amount, mostAmount, third, kinds]) => {
  const phone = await asNeeded(amount, { mostAmount })
  await phone.save(phone.extra('2027-03-02T08:00'), phone.extra('2027-03-02T12:00'))
  phone.device.clock.set('2027-03-02T16:00')
  expect(await kindsOf(phone, '2027-03-02T16:00', third)).toEqual(kinds)
})

test('a second dose of a once-weekly medication is questioned, but not next week’s', async () => {
  const phone = await withDrug({ often: 'onceAWeek', amount: '15' })
  await phone.save(phone.extra('2027-03-01T20:00'))
  phone.device.clock.set('2027-03-08T08:00')

  expect(await passedBy(phone, '2027-03-02T20:00')).toMatchObject([{ limit: '15 mg once a week.' }])
  expect(await kindsOf(phone, '2027-03-08T08:00')).toEqual([])
  expect((await wordsAt(phone, '2027-03-07T23:00'))[1]).toBe('1 of 1 taken in the last 7 days')
})

test('rates and unlike units are never summed', () => {
  const rate = { value: 25, unit: 'other', otherUnit: 'mcg/h patch' }
  const combined = { ...mg(5), combinedWith: [325] }
  expect(describeTotal([rate, rate])).toBe('')
  expect(describeTotal([mg(4), { value: 1, unit: 'tablet' }, mg(2)])).toBe('6 mg and 1 tablet')
  expect(describeTotal([combined, combined, mg(5)])).toBe('10/650 mg and 5 mg')
})

test('the last dose is the last one taken, however it was logged, and never one in the future', async () => {
  const phone = await asNeeded('8')
  expect(await wordsAt(phone, '2027-03-02T12:00')).toEqual([
    'No dose logged yet',
    '0 doses logged in the last 24 hours',
  ])
  await phone.save(
    ...['2028-03-02T09:00', '2027-03-02T10:00', '2027-03-02T07:00', '2027-03-01T11:00'].map(time => phone.extra(time)),
  )

  expect(await wordsAt(phone, '2027-03-02T09:00')).toEqual([
    'Last taken: Today at 7:00 AM, 8 mg',
    '2 doses logged in the last 24 hours, 16 mg in all',
  ])
  expect((await wordsAt(phone, '2027-08-01T12:00'))[0]).toBe('Last taken: Mar 2, 2027 at 10:00 AM, 8 mg')
})
