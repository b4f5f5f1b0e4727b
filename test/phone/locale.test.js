import { locale } from '@/app/phone/locale'
import { setRegion, usualPaper, weekdaysInOrder } from '@/shared/i18n'
import { formatDay, formatTime } from '@/shared/lib'

test('a British phone switched to the 12-hour clock gets British dates and that clock', () => {
  setRegion(locale.region())
  expect([locale.languages(), formatDay('2027-03-22'), formatTime('20:00')]).toEqual([
    ['en'],
    '22 Mar 2027',
    '8:00\u00a0PM',
  ])
  expect([weekdaysInOrder()[0], usualPaper()]).toEqual([1, 'a4'])
})
