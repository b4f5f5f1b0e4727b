import { ticked } from './followUp'

test.each([
  [{ every: 3, unit: 'week' }, '2027-03-10', '2027-03-31'],
  [{ every: 6, unit: 'month' }, '2027-08-31', '2028-02-29'],
  [{ every: 1, unit: 'year' }, '2028-02-29', '2029-02-28'],
  [undefined, '2027-03-10', undefined],
])('repeating %j and ticked on %s, it is next due on %s', (repeat, day, nextDue) => {
  expect(ticked({ repeat, nextDue: '2027-01-01' }, day)).toEqual({ repeat, lastDone: day, nextDue })
})
