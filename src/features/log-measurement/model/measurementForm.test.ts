import {
  convert,
  formatReading,
  isRecentFever,
  measurementSeries,
  reachedAs,
  typedUnitOf,
} from '@/entities/measurement'
import { DAY, HOUR, isoOf, tidy } from '@/shared/lib'
import { measurementRules, measurementValues } from './measurementForm'
import { doubtWeight } from './weightDoubt'

const NOW = Date.parse('2027-03-10T02:00:00Z')
const reading = text => ({ value: parseFloat(text), unit: text.split(' ')[1] })
const shown = each => tidy(formatReading(each))

function enter(measure, fields, saved?) {
  const typed = { ...measurementValues(saved), ...fields }
  const values = { ...typed, unit: typedUnitOf(measure, typed.value) ?? typed.unit }
  return measurementRules(measure, { values, now: NOW }, saved).safeParse(values)
}

test.each([
  ['temperature', '38,3', '°C', '38.3 °C'],
  ['temperature', '٣٨٫٥', '°C', '38.5 °C'],
  ['temperature', '98.6F', '°C', '98.6 °F'],
  ['temperature', '38°', '°C', '38.0 °C'],
  ['temperature', '38 ºC', '°F', '38.0 °C'],
  ['temperature', '38℃', '°F', '38.0 °C'],
  ['weight', '12st 10lb', 'kg', '12 st 10 lb'],
  ['weight', '12 stone 3.5', 'kg', '12 st 3.5 lb'],
  ['weight', '12', 'st', '12 st 0 lb'],
  ['weight', '150 lbs', 'kg', '150 lb'],
  ['bloodPressure', '128/82', 'mmHg', '128/82 mmHg'],
  ['pulse', '72', 'bpm', '72 bpm'],
  ['oxygen', '94%', '%', '94 %'],
  ['glucose', '110 mg/dl', 'mmol/L', '110 mg/dL'],
])('%s “%s” with %s picked is %s, also once it is edited', (...[measure, value, unit, expected]) => {
  const entry = enter(measure, { value, unit }).data
  expect([shown(entry), entry.recordedAt]).toEqual([expected, isoOf(NOW)])
  expect(enter(measure, {}, entry).data).toEqual(entry)
})

test.each([
  ['temperature', '101', '°C', 'Did you mean °F?'],
  ['temperature', '38.3', '°F', 'Did you mean °C?'],
  ['temperature', '383', '°C', 'Check the number and its unit'],
  ['temperature', '38 kg', '°C', '“kg” is not a unit'],
  ['weight', '70,500', 'kg', 'Do you mean 70500 or 70.5?'],
  ['weight', '12.10', 'st', 'Enter whole stones'],
  ['weight', '12st 15lb', 'st', 'less than 14'],
  ['weight', '12st 3kg', 'st', '“kg” is not a unit'],
  ['bloodPressure', '80/120', 'mmHg', 'must be below'],
  ['bloodPressure', '120', 'mmHg', 'Enter the number'],
  ['oxygen', '101', '%', 'Check the number'],
  ['glucose', '110', 'mmol/L', 'Did you mean mg/dL?'],
])('%s “%s” in %s is questioned', (...[measure, value, unit, words]) => {
  expect(enter(measure, { value, unit }).error.issues[0].message).toContain(words)
})

test('an entry dated in the future can be edited, but none can be moved there', () => {
  const future = {
    id: 'a',
    measure: 'temperature',
    ...reading('36.6 °C'),
    recordedAt: isoOf(NOW + 9 * DAY),
    offset: 60,
  }
  expect(enter('temperature', { value: '37' }, future).data).toMatchObject({
    recordedAt: future.recordedAt,
    offset: 60,
  })
  expect(enter('temperature', { when: { at: isoOf(NOW + DAY) } }, future).success).toBe(false)
})

test.each([
  ['38 °C', '38 °C', 0, true],
  ['100.4 °F', '38 °C', 24, true],
  ['38 °C', '100.4 °F', 0, true],
  ['38.3 °C', '101 °F', 0, true],
  ['100 °F', '37.8 °C', 0, true],
  ['37.9 °C', '38 °C', 0, false],
  ['100.3 °F', '38 °C', 0, false],
  ['39 °C', '38 °C', 25, false],
  ['39 °C', '38 °C', -1, false],
])('%s against a threshold of %s, %d hours ago, leads to the call card: %s', (...[value, threshold, hours, leads]) => {
  const entry = { ...reading(value), measure: 'temperature', recordedAt: isoOf(NOW - hours * HOUR) }
  expect(isRecentFever(entry, reading(threshold), NOW)).toBe(leads)
})

test('a reading is shown beside a threshold in the unit in which it reaches it', () => {
  const pair = (value, threshold) => Object.values(reachedAs(reading(value), reading(threshold))).map(shown)
  expect(pair('38.3 °C', '101 °F')).toEqual(['38.3 °C', '38.3 °C'])
  expect(pair('99.6 °F', '37.6 °C')).toEqual(['37.6 °C', '37.6 °C'])
})

test('weights convert, and glucose in two units never shares a line', () => {
  expect(shown(convert(reading('80.7 kg'), 'st'))).toBe('12 st 9.9 lb')
  const entries = ['6.1 mmol/L', '110 mg/dL'].map(text => ({
    ...reading(text),
    measure: 'glucose',
    recordedAt: isoOf(NOW),
  }))
  expect(measurementSeries(entries, 'mg/dL', NOW).points.map(({ value }) => value)).toEqual([110])
})

test.each([
  ['12.10 kg', ['80.7 kg'], 1, ['12 st 10 lb']],
  ['150 kg', ['69 kg'], 1, ['150 lb']],
  ['60.7 kg', ['80.7 kg'], 1, []],
  ['170 kg', [], 1, ['170 lb']],
  ['150 lb', ['69 kg'], 1, undefined],
  ['80.5 kg', ['80.7 kg', '12.1 kg'], 1, undefined],
  ['68 kg', ['80.7 kg'], 90, undefined],
])('%s after %j, %d days on, is questioned with the choices %j', (...[typed, before, days, choices]) => {
  const earlier = before.map(text => ({ ...reading(text), recordedAt: isoOf(NOW - days * DAY) }))
  expect(doubtWeight({ ...reading(typed), recordedAt: isoOf(NOW) }, typed, earlier)?.map(shown)).toEqual(choices)
})
