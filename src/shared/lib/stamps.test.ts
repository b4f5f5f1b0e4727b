import { formatBriefDay, formatStamp, instantAt, stampAt, stampsAt, typed } from '.'

test('a time noted in Auckland reads the same in London, with its zone', () => {
  setTimeZone('Pacific/Auckland')
  const stamp = stampAt(instantAt('2027-05-27', '08:00'))
  expect(formatStamp(stamp, '2027-05-27')).toBe('Today at 8:00\u00a0AM')
  setTimeZone('Europe/London')
  expect(formatStamp(stamp, '2027-05-26')).toBe('May 27, 2027 at 8:00\u00a0AM (UTC+12)')
  expect(stampsAt('2027-05-27', '09:00', stamp)).toEqual([{ at: '2027-05-26T21:00:00.000Z', offset: 720 }])
})

test('a repeated hour has two readings, and any other has one', () => {
  setTimeZone('America/New_York')
  const readings = (day, time) => stampsAt(day, time, stampAt('2027-11-07T06:40:00Z')).map(({ at }) => at.slice(11, 16))
  expect(readings('2027-11-07', '01:20')).toEqual(['05:20', '06:20'])
  expect(readings('2027-11-07', '00:20')).toEqual(['04:20'])
  expect(readings('2027-03-14', '02:30')).toEqual(['07:30'])
})

test('an untouched time is the moment of saving', () => {
  const now = Date.parse('2027-03-11T14:00:00Z')
  expect(typed.pastStamp(now).parse(undefined)).toEqual({ at: '2027-03-11T14:00:00.000Z', offset: 0 })
})

test('a date outside this year shows its year', () => {
  expect(['2027-03-02', '2026-12-30'].map(day => formatBriefDay(day, '2027-01-07'))).toEqual(['Mar 2', 'Dec 30, 2026'])
})
