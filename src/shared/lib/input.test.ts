import fc from 'fast-check'
import {
  dialUrlOf,
  doubtIn,
  instantAt,
  instantsOf,
  isoOf,
  lastDays,
  numberToText,
  splitUnit,
  timeOf,
  typed,
  visibleNumber,
} from '.'

const dose = typed.positiveNumber(1e8, 'Enter the dose.')
const problem = text => dose.safeParse(text).error?.issues[0].message

test.each([
  ['0.5', 0.5],
  ['0,5', 0.5],
  ['0,375', 0.375],
  ['.5', 0.5],
  [' 1500 ', 1500],
  ['1 500', 1500],
  ['1,500.5', 1500.5],
  ['1.500,5', 1500.5],
  ['3,000,000', 3e6],
  ['１２', 12],
  ['٣٨٫٥', 38.5],
  ['۳٫۱۲۵', 3.125],
  ['١٬٥٠٠', 1500],
  ['३८.५', 38.5],
  ['๕๐', 50],
  ['1/2', 0.5],
  ['½', 0.5],
  ['1½', 1.5],
  ['1 1/2', 1.5],
  ['3 / 4', 0.75],
])('the dose %j is %d', (text, value) => {
  expect(dose.parse(text)).toBe(value)
})

test.each(['1,500', '1.500'])('the dose %j asks which is meant', text => {
  expect(problem(text)).toContain('Do you mean 1500 or 1.5?')
})

test.each(['', '.', '0', '0,0', '-1', 'two', '1e3', '5/325', '11/2', '5²', '1 5', '1,2,3', '5 mg', '9'.repeat(400)])(
  'the dose %j is refused',
  text => {
    expect(problem(text)).toMatch(/^(Enter|That number)/)
  },
)

test.each([
  ['1,500', [1500, 1.5]],
  ['3.125', [3125, 3.125]],
  ['3,125', [3125, 3.125]],
])('%j offers both readings, and each is then taken as it is shown', (text, values) => {
  const { readings } = doubtIn(text)
  expect(readings.map(reading => dose.parse(reading.text))).toEqual(values)
  expect(readings.map(reading => visibleNumber(reading.text))).toEqual(values.map(String))
})

test.each([
  ['500 mg', '500', 'mg'],
  ['98.6F', '98.6', 'F'],
  ['38°', '38', '°'],
  ['½ tablet', '1/2', 'tablet'],
  ['12', '12', ''],
])('%j is parted from its unit', (text, number, unit) => {
  expect(splitUnit(text)).toEqual({ number, unit })
})

test('a saved dose reads back as itself', () => {
  const doses = fc
    .tuple(fc.integer({ min: 1, max: 9_999_999 }), fc.nat(6))
    .map(([digits, places]) => Number(`${digits}e-${places}`))
  fc.assert(
    fc.property(doses, value => expect(dose.parse(numberToText(value))).toBe(value)),
    { seed: 1, numRuns: 500 },
  )
})

test.each([
  ['(555) 010-0199', 'tel:5550100199'],
  ['+44 (0)20 7946 0101', 'tel:+442079460101'],
  ['555.0100 ext. 12', 'tel:5550100,12'],
  ['555 0100 or 555 0101', undefined],
  ['555 0100 / 555 0101', undefined],
  ['030 / 123456', 'tel:030123456'],
  ['*21*555#', undefined],
  ['020 7946 0110 (9-5)', 'tel:02079460110'],
  ['020 7946 0110 (0900-1700)', 'tel:02079460110'],
  ['020 7946 0110 (24)', 'tel:02079460110'],
  ['020 7946 0110 9-5', 'tel:02079460110'],
  ['020 7946 0110 9am-5pm', 'tel:02079460110'],
  ['020 7946 0110 - 08:30 to 17:00', 'tel:02079460110'],
  ['020 7946 0110 24/7', 'tel:02079460110'],
  ['020 7946 0110 24 hours', 'tel:02079460110'],
  ['020 7946 0110 09-17', undefined],
  ['020 7946 0110 (ext. 11)', 'tel:02079460110,11'],
  ['020 7946 0110 (days) x11', 'tel:02079460110,11'],
  ['020 7946 0110, 11', 'tel:02079460110,11'],
  ['020 7946 0110 option 2', 'tel:02079460110'],
  ['020 7946 0110, bleep 123', 'tel:02079460110'],
  ['111 option 2', 'tel:111'],
  ['Ward 5: 020 7946 0110', 'tel:02079460110'],
  ['+1 (555) 010-0199', 'tel:+15550100199'],
  ['01 23 45 67 89', 'tel:0123456789'],
  ['8 495 123 10-20', 'tel:84951231020'],
  ['٠٢٠ ٧٩٤٦ ٠١١٠', 'tel:02079460110'],
  ['1-800-4-CANCER', undefined],
  ['1 800 ACS 2345', undefined],
])('the phone number %j dials %s', (written, url) => {
  expect(dialUrlOf(written)).toBe(url)
})

test('in Berlin, 19:40 on 26 March is stored as 18:40Z and shown as 19:40', () => {
  setTimeZone('Europe/Berlin')
  const stored = isoOf(instantAt('2027-03-26', '19:40'))
  expect([stored, timeOf(stored)]).toEqual(['2027-03-26T18:40:00.000Z', '19:40'])
})

test.each([
  ['Europe/Berlin', '2027-03-03T23:00:00.000Z'],
  ['America/New_York', '2027-03-04T05:00:00.000Z'],
  ['Pacific/Auckland', '2027-03-03T11:00:00.000Z'],
])('in %s, 7 days are today and the six local days before it', (zone, from) => {
  setTimeZone(zone)
  expect(instantsOf(lastDays(7, '2027-03-10')).from).toBe(from)
})
