import { readThreshold } from './threshold'

test.each([
  ['38', '°C', 38, '°C'],
  ['100.4F', '°C', 100.4, '°F'],
  ['101 °f', '°C', 101, '°F'],
  ['37,5 ºC', '°F', 37.5, '°C'],
  ['38℃', '°F', 38, '°C'],
  ['38 grados centígrados', '°F', 38, '°C'],
  ['100.4°', '°F', 100.4, '°F'],
])('%s with %s chosen is %d %s', (typed, chosen, ...[value, unit]) => {
  expect(readThreshold(typed, chosen)).toEqual({ value: { value, unit } })
})

test.each([
  ['100.4', '°C', 'between 37.0 °C and 39.5 °C'],
  ['38 F', '°C', 'between 98.6 °F and 103.1 °F'],
  ['38 kg', '°C', 'in °C or °F'],
  ['high', '°C', 'just a number'],
])('%s with %s chosen is refused', (typed, chosen, words) => {
  expect(readThreshold(typed, chosen).problem).toContain(words)
})
