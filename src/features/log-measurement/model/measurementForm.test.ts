import { convert, formatReading, isRecentFever } from '@/entities/measurement'
import { HOUR, isoOf } from '@/shared/lib'
import { measurementRules, weightChoices } from './measurementForm'

const NOW = Date.parse('2027-03-10T02:00:00Z')
const reading = text => ({ value: parseFloat(text), unit: text.split(' ')[1] })
const enter = (value, unit) =>
  measurementRules('temperature', unit, NOW).safeParse({ value, notes: '', recordedAt: isoOf(NOW) })

test('100.4 °F is shown in °C as 38.0 °C', () => {
  expect(formatReading(convert(reading('100.4 °F'), '°C'))).toBe('38.0 °C')
})

test('a value keeps its unit, and an implausible one asks about it', () => {
  expect(enter('38,3', '°C').data).toMatchObject({ value: 38.3, unit: '°C' })
  expect(enter('101', '°C').error.issues[0].message).toContain('Did you mean °F?')
  expect(enter('38.3', '°F').error.issues[0].message).toContain('Did you mean °C?')
  expect(enter('383', '°C').error.issues[0].message).toContain('Check the number and its unit')
})

test.each([
  ['38 °C', '38 °C', 0, true],
  ['100.4 °F', '38 °C', 24, true],
  ['38 °C', '100.4 °F', 0, true],
  ['100 °F', '37.8 °C', 0, true],
  ['37.6 °C', '37.5 °C', 0, true],
  ['37.9 °C', '38 °C', 0, false],
  ['100.3 °F', '38 °C', 0, false],
  ['39 °C', '38 °C', 25, false],
])('%s against a threshold of %s, %d hours ago, leads to the call card: %s', (...[value, threshold, hours, leads]) => {
  const entry = { ...reading(value), measure: 'temperature', recordedAt: isoOf(NOW - hours * HOUR) }
  expect(isRecentFever(entry, reading(threshold), NOW)).toBe(leads)
})

test('a weight asks about its unit when the other one fits the last weight better', () => {
  expect(weightChoices(reading('150 kg'), reading('69 kg')).map(({ label }) => label)).toEqual(['150 lb', '150 kg'])
  expect(weightChoices(reading('150 lb'), reading('69 kg'))).toBeUndefined()
})
