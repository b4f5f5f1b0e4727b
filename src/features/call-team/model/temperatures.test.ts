import { feverWarning } from './temperatures'

const now = Date.parse('2027-03-10T15:00:00Z')
const reading = text => ({ value: parseFloat(text), unit: text.slice(-2) })

test.each([
  ['38.3 °C', '101 °F', /^38.3 °C is at or above your team’s .* 101.0 °F \(38.3 °C\)$/],
  ['100.7 °F', '38.2 °C', /^100.7 °F \(38.2 °C\) is at or above your team’s .* 38.2 °C$/],
  ['100.4 °F', undefined, /^100.4 °F is at or above the CDC’s .* 100.4 °F$/],
  ['38.2 °C', '101 °F', /^none$/],
])('%s against a threshold of %s shows the figures that were compared', (logged, threshold, words) => {
  const recent = [{ measure: 'temperature', recordedAt: '2027-03-10T14:00:00.000Z', ...reading(logged) }]
  expect(feverWarning({ recent }, { feverThreshold: threshold && reading(threshold) }, now)?.title ?? 'none').toMatch(
    words,
  )
})
