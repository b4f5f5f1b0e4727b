import fc from 'fast-check'
import { plot, scaleAround } from './geometry'

const BOX = { width: 300, height: 120, inset: 10 }
const chart = values =>
  plot({ points: values.map((value, time) => ({ time, value })), scale: [0, 10], from: 0, to: values.length - 1 }, BOX)

test('a single 0 is a whole dot on a 0–10 axis', () => {
  expect(chart([0]).dots).toEqual([{ x: 150, y: 110 }])
})

test('a tap picks the nearest point', () => {
  expect([chart([8, 5, 0]).nearest(160, 50), chart([8, 5, 0]).nearest(300, 120)]).toEqual([1, 2])
})

test('thousands of points are thinned, in time order, without hiding a peak or a dip', () => {
  const places = fc.uniqueArray(fc.nat(4999), { minLength: 2, maxLength: 2 })
  fc.assert(
    fc.property(places, ([peak, dip]) => {
      const { line, band, xOf } = chart(
        Array.from({ length: 5000 }, (_, index) => ({ [peak]: 10, [dip]: 0 })[index] ?? 3 + (index % 4)),
      )
      const spots = line.split(' ')
      const xs = spots.map(parseFloat)
      expect(spots.length).toBeLessThan(50)
      expect(spots).toContain(`${xOf(peak).toFixed(1)},10.0`)
      expect(band.split(' ')).toContain(`${xOf(dip).toFixed(1)},110.0`)
      expect(xs).toEqual([...xs].sort((a, b) => a - b))
    }),
    { seed: 3, numRuns: 30 },
  )
})

test.each([
  [[37], [36, 37, 38]],
  [
    [36.4, 38.3],
    [36, 37, 38, 39],
  ],
  [
    [148, 171],
    [140, 150, 160, 170, 180],
  ],
])('the scale around %j is %j', (values, scale) => {
  expect(scaleAround(values.map(value => ({ time: 0, value })))).toEqual(scale)
})
