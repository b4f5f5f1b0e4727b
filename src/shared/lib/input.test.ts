import fc from 'fast-check'
import { dialUrlOf, instantAt, instantsOf, isoOf, lastDays, numberToText, timeOf, typed } from '.'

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
])('the dose %j is %d', (text, value) => {
  expect(dose.parse(text)).toBe(value)
})

test.each(['1,500', '1.500'])('the dose %j asks which is meant', text => {
  expect(problem(text)).toContain('Do you mean 1500 or 1.5?')
})

test.each(['', '.', '0', '0,0', '-1', 'two', '1e3', '1/2', '1½', '5²', '1 5', '1,2,3', '5 mg', '9'.repeat(400)])(
  'the dose %j is refused',
  text => {
    expect(problem(text)).toMatch(/^(Enter|That number)/)
  },
)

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
