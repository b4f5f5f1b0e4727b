import { courses } from '@/entities/course'
import { doseLog, doseRows, dosesBetween, formatAmount } from '@/entities/medication'
import { medicationDrafts } from '@/features/edit-medication'
import { planFor, start } from '../../../test/support/actions'
import { formatOnePhone, SHOWN } from '../../../test/support/formatOne'

const storedUnder = ({ values }, kindKey) =>
  [...values].filter(([key]) => key.split('/')[0] === kindKey).flatMap(([, text]) => JSON.parse(text).records)

// The first release had no plurals.
const asShownThen = amount => formatAmount(amount).replace(/(capsule|drop|tablet)s$/, '$1')

test('every format 1 medication keeps its days, times and amounts', async () => {
  const services = await start(formatOnePhone())
  for (const [id, { scheduled }] of Object.entries(SHOWN.medications)) {
    const doses = dosesBetween(planFor(services, id), SHOWN.range)
    expect([
      id,
      doses.map(({ day, time, number, amount }) => [day, time ?? String(number), asShownThen(amount)]),
    ]).toEqual([id, scheduled.map(dose => dose.slice(0, 3))])
  }
  expect(services.records.status.getState().damage).toEqual([])
})

test('every marked dose keeps its day, time, amount and the dose that it stood for, and an extra one stays extra', async () => {
  const device = formatOnePhone()
  const extras = new Set(storedUnder(device, 'doseMarks').flatMap(({ slot, takenAt }) => (slot ? [] : takenAt)))
  const services = await start(device)
  const logs = await services.records.read(doseLog)

  for (const [id, { recorded }] of Object.entries(SHOWN.medications)) {
    const rows = doseRows(planFor(services, id), logs, SHOWN.range).filter(({ logged }) => logged)
    const shown = rows.map(({ day, planned, amount, logged }) => [
      day,
      planned ? (planned.time ?? String(planned.number)) : null,
      asShownThen(amount),
      logged.taken?.at ?? 'skipped',
    ])
    expect([id, shown.sort()]).toEqual([
      id,
      recorded.map(([day, slot, amount, at]) => [day, extras.has(at) ? null : slot, amount, at]).sort(),
    ])
  }
  expect(extras.size).toBeGreaterThan(1)
})

test('medications whose cycles agree on every date share one course', async () => {
  const device = formatOnePhone()
  const [tablets] = storedUnder(device, 'medications').filter(({ id }) => id === 'cycle-tablets')
  const records = [
    tablets,
    { ...tablets, id: 'twin', name: 'Twin' },
    { ...tablets, id: 'later', name: 'Later', startDate: '2027-02-02' },
  ]
  device.values.set('medications', JSON.stringify({ version: 1, records }))
  const services = await start(device)
  expect(services.records.all(courses).map(({ name }) => name)).toEqual([`${tablets.name} + Twin`, 'Later'])
})

test('a form that was open at the upgrade keeps what was typed', async () => {
  const device = formatOnePhone()
  const [{ values }] = storedUnder(device, 'medicationDrafts')
  const { records } = await start(device)
  expect(records.all(medicationDrafts)).toMatchObject([
    { values: { name: values.name, photoUris: values.photoUris, lines: [{ amount: values.doseAmount }] } },
  ])
})
