import { amountToText, formatAmount, readAmount } from './amount'

const MG = { unit: 'mg' }

test.each([
  ['500', '500 mg'],
  ['500 mg', '500 mg'],
  ['400mcg', '400 mcg'],
  ['400 µg', '400 mcg'],
  ['5 ML', '5 mL'],
  ['½ tablet', '0.5 tablet'],
  ['1 1/2 tabs', '1.5 tablets'],
  ['5-10', '5–10 mg'],
  ['5 to 10 mg', '5–10 mg'],
  ['5 mg – 10 mg', '5–10 mg'],
  ['1/2-1 tablet', '0.5–1 tablet'],
  ['5/325', '5/325 mg'],
  ['7,5 mg / 325 mg', '7.5/325 mg'],
  ['25 mcg/h', '25 mcg/h'],
  ['1000 IU', '1000 IU'],
])('the dose %j is %s', (typed, shown) => {
  const { value } = readAmount(typed, MG)
  expect(formatAmount(value)).toBe(shown)
  expect(readAmount(amountToText(value), value)).toEqual({ value })
})

test.each([
  ['1,500 mg', 'Do you mean 1500 or 1.5?'],
  ['500-1,000', 'Do you mean 1000 or 1?'],
  ['1-1/2', 'smaller number first'],
  ['0', 'above 0'],
  ['-1', 'Enter'],
  ['two', 'Enter'],
  ['1O mg', 'Enter'],
  ['1e3', 'Enter'],
  ['1-2-3', 'Enter'],
])('the dose %j is questioned', (typed, words) => {
  expect(readAmount(typed, MG).problem).toContain(words)
})
