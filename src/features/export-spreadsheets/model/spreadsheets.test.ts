import Papa from 'papaparse'
import { symptomEntries } from '@/entities/symptom'
import { currentRegion, setRegion } from '@/shared/i18n'
import { buildSpreadsheets } from '..'
import { loadSample } from '../../../../dev/samples'
import { start } from '../../../../test/support/actions'
import { fillEveryField } from '../../../../test/support/everyField'

const region = currentRegion()
afterEach(() => setRegion(region))

async function readBack(records) {
  const { files } = await buildSpreadsheets(records)
  expect(files.map(({ text }) => text[0])).toEqual(Array(6).fill('\ufeff'))
  return Object.fromEntries(
    files.map(({ fileName, text }) => [fileName.slice(0, -4), Papa.parse(text, { header: true }).data]),
  )
}

const instantOf = (day, time, zone) => Date.parse(`${day}T${time}${zone.slice(3)}`)

test('every record of the sample reads back equal', async () => {
  const { device } = await start()
  await loadSample(device, 'treatment')
  const { records } = await start(device)
  const sheets = await readBack(records)
  const all = key => records.all(records.kinds.find(kind => kind.key === key))
  const nameIn = (key, id) => all(key).find(record => record.id === id).name
  const when = row => instantOf(row.Date, row.Time, row['Time zone'])
  const same = (rows, expected) => {
    expect(expected.length).toBeGreaterThan(10)
    expect(rows.map(String).sort()).toEqual(expected.map(String).sort())
  }

  same(
    sheets.symptoms.map(row => [when(row), row.Symptom, row['Severity (0 to 10)'], row.Notes]),
    all('symptomEntries').map(each => [
      Date.parse(each.recordedAt),
      nameIn('symptomTypes', each.symptomTypeId),
      each.severity,
      each.notes,
    ]),
  )
  same(
    sheets.measurements.map(row => [when(row), row.Measurement.toLowerCase(), row.Value, row.Unit]),
    all('measurements').map(each => [Date.parse(each.recordedAt), each.measure, each.value, each.unit]),
  )
  same(
    sheets.results.map(row => [row.Date, row.Test, row.Value, row.Unit]),
    all('labResults').map(each => [each.day, nameIn('labTests', each.testId), each.digits, each.unit]),
  )
  same(
    sheets.counts.map(row => [when(row), row.Count, row['How many']]),
    all('countEntries').map(each => [Date.parse(each.recordedAt), nameIn('counters', each.counterId), each.times]),
  )
  same(
    sheets.doses.map(row => [
      row['Dose date'],
      row.Medication,
      row.Amount,
      row.Status,
      instantOf(row['Date taken'], row['Time taken'], row['Time zone']),
    ]),
    all('doses').map(({ day, medicationId, amount, taken }) => [
      day,
      nameIn('medications', medicationId),
      amount.value,
      taken ? 'Taken' : 'Skipped',
      Date.parse(taken?.at),
    ]),
  )
  same(
    sheets.appointments.map(row => [row.Date, row.Time, row.Place, row['How to prepare']]),
    all('appointments').flatMap(each =>
      each.sessions.map(({ day, time }) => [day, time, each.location, each.preparation]),
    ),
  )
})

test('accents, quotes and line breaks are intact, and no text can be a formula', async () => {
  const services = await start()
  await fillEveryField(services)
  const plain = ['Náuseas, "très" fort;\r\nאחרי 🙂\nlater', '5 - 2']
  const risky = ['=1+1', '+34 600', '-2 kg', '@home', '=A1\nsecond line', '\t=1']
  await services.records.change(change =>
    [...plain, ...risky].forEach((notes, index) =>
      change.put(symptomEntries, {
        id: `n${index}`,
        symptomTypeId: 'type',
        severity: 1,
        recordedAt: `2027-03-05T0${index}:00:00.000Z`,
        notes,
      }),
    ),
  )
  const { symptoms } = await readBack(services.records)
  expect(symptoms.slice(1).map(({ Notes }) => Notes)).toEqual([...plain, ...risky.map(text => `'${text}`)])
})

test('bounds, words and local times are kept, with the region’s decimal mark and separator', async () => {
  const services = await start()
  await fillEveryField(services)
  setRegion({ ...region, decimalMark: ',' })
  const { results, measurements } = await readBack(services.records)

  expect((await buildSpreadsheets(services.records)).files[1].text).toContain('"Date";"Time"')
  expect(results).toMatchObject([
    { Sign: '<', Value: '0,010', 'Report’s flag': 'L', 'Report’s range to': '4,0' },
    { Value: '', 'In words': 'Private words' },
  ])
  expect(measurements).toMatchObject([
    { Date: '2027-03-01', Time: '21:30', 'Time zone': 'UTC+13:00', Value: '128', 'Lower number': '82' },
    { Value: '100,4', Unit: '°F' },
  ])
})

test('it says when some records could not be read', async () => {
  const { device } = await start()
  device.values.set('symptomEntries/gone/2020-01', 'cut sh')
  expect((await buildSpreadsheets((await start(device)).records)).isWhole).toBe(false)
})
