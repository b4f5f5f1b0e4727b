import { plot, thinned } from './geometry'
import { evenScale, fittingScale, ticksOf } from './scale'

const BOX = { width: 320, height: 220, inset: 10 }
const chart = (values, more = {}) => ({
  points: values.map((value, at) => ({ at, value })),
  scale: [0, 10],
  from: 0,
  to: values.length - 1,
  ...more,
})

test('points run left to right, and 0 and 10 sit on the ends of the axis', () => {
  expect(plot(chart([0, 10, 5]), BOX).lines[0].line).toBe('M10 210L160 10L310 110')
})

test('one point is a single dot in the middle', () => {
  expect(plot(chart([5]), BOX).lines[0].dots).toEqual([{ x: 160, y: 110 }])
})

test('a crowded line keeps its one peak and its one dip', () => {
  const values = Object.assign(Array(5000).fill(4), { 1234: 10, 4321: 0 })
  const { lines, nearest, xOf } = plot(chart(values), BOX)
  expect(lines[0].line.split('L').length).toBeLessThan(60)
  expect([lines[0].line.includes(' 10L'), lines[0].band.includes(' 210L')]).toEqual([true, true])
  expect(nearest(xOf(1234), 12)).toBe(1234)
})

test('a day of none is a dot, and a day that was not logged is nothing', () => {
  const points = [0, 1, 3].map((at, index) => ({ at, value: [5, 0, 10][index] }))
  const { bars, lines } = plot({ points, scale: [0, 10], from: 0, to: 3, barSpacing: 1 }, BOX)
  expect(bars.path).toBe('M10 110V210M110 210V210M310 10V210')
  expect(lines).toEqual([{ line: '', band: '', dots: [{ x: 110, y: 210 }] }])
})

test.each([
  [[36.4, 39.2], 1, [36, 37, 38, 39, 40]],
  [[0, 3], 1, [0, 1, 2, 3]],
  [[0], 0, [0, 1, 2]],
  [[0.007, 0.03], 0, [0, 0.01, 0.02, 0.03]],
  [[142, 284], 0, [100, 150, 200, 250, 300]],
])('%j get round labels', (values, leastStep, scale) => {
  expect(evenScale(values, leastStep).scale).toEqual(scale)
})

test('a log scale has a line for a real zero, and no label in powers', () => {
  const scale = fittingScale([0.002, 0.0000003, 0])
  expect(
    ticksOf(scale)
      .map(({ label }) => label)
      .join(' '),
  ).toBe('0 0.0000001 0.000001 0.00001 0.0001 0.001 0.01')
  const { yOf } = plot(chart([0], scale), BOX)
  expect([0, 1e-7, 0.01].map(value => Math.round(yOf(value)))).toEqual([210, 177, 10])
})

test('lines that would touch are thinned', () => {
  expect(thinned([0, 1, 2, 10, 11, 25], x => x, 10)).toEqual([0, 10, 25])
})
