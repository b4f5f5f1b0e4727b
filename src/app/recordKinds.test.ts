import { readdirSync, readFileSync } from 'node:fs'
import path from 'node:path'
import * as z from 'zod'
import { calendarLinks } from '@/entities/calendar-event'
import { settings } from '@/entities/settings'
import { pickBackup, readBackup, restoreBackup, writeBackup } from '@/features/back-up'
import { checkCalendar } from '@/features/calendar-link'
import { blankValues, saveDraft } from '@/features/edit-medication'
import { eraseAll } from '@/features/erase-all'
import { addToCalendar, agendaOf, personalData, start } from '../../test/support/actions'
import { EVERY_FIELD, fillEveryField, withoutCalendarIds } from '../../test/support/everyField'
import { RECORD_KINDS } from './recordKinds'

const declaredFields = ({ properties = {}, items, oneOf = [], anyOf = [] }) => [
  ...Object.entries(properties).flatMap(([name, inner]) => [
    name,
    ...declaredFields(inner).map(field => `${name}.${field}`),
  ]),
  ...[items ?? [], oneOf, anyOf].flat().flatMap(declaredFields),
]

function presentFields(value) {
  if (Array.isArray(value)) {
    return value.flatMap(presentFields)
  }
  const entries = typeof value === 'object' ? Object.entries(value) : []
  return entries.flatMap(([name, inner]) => [name, ...presentFields(inner).map(field => `${name}.${field}`)])
}

test('every record kind in the source is registered, under a key of its own', () => {
  const source = path.join(__dirname, '..')
  const declared = readdirSync(source, { recursive: true })
    .filter(file => /(?<!\.test)\.tsx?$/.test(file))
    .flatMap(file => [
      ...readFileSync(path.join(source, file), 'utf8').matchAll(/= define(?:Kind|Log|Single)\b[^]*?key: '(\w+)'/g),
    ])
    .map(([, key]) => key)

  expect([...new Set(RECORD_KINDS.map(({ key }) => key))].sort()).toEqual(declared.sort())
})

test('only these kinds are left out of a backup', () => {
  expect(RECORD_KINDS.filter(({ scope }) => scope !== 'personal').map(({ key, scope }) => `${key}: ${scope}`)).toEqual([
    'settings: device',
    'lastTab: device',
    'guideIndex: cache',
    'guides: cache',
    'guideIndexEs: cache',
    'guidesEs: cache',
    'guideServices: cache',
    'startCard: device',
    'loosePhotos: device',
    'medicationDrafts: device',
    'reportDrafts: device',
    'chartUnits: device',
    'calendarLinks: device',
    'reminderSettings: device',
    'backupState: device',
    'appLock: device',
  ])
})

test.each(RECORD_KINDS.filter(({ scope }) => scope === 'personal'))('the tests below use every field of $key', kind => {
  expect(new Set(presentFields(EVERY_FIELD[kind.key] ?? []))).toEqual(
    new Set(declaredFields(z.toJSONSchema(kind.schema))),
  )
})

test('a backup carries every field to another phone, but for calendar ids', async () => {
  const [first, second] = [await start(), await start()]
  await fillEveryField(first)
  await writeBackup(first, 'a long passphrase', () => {})

  await restoreBackup(
    second,
    await readBackup(await pickBackup(first.device.archive), 'a long passphrase', second.records),
  )

  expect(await personalData((await start(second.device)).records)).toEqual(withoutCalendarIds(EVERY_FIELD))
})

describe('Delete all my data', () => {
  async function usedPhone() {
    const services = await start()
    await fillEveryField(services)
    await services.records.change(change =>
      change.patchSingle(settings, { disclaimerAccepted: true, calendarId: 'Private' }),
    )
    await saveDraft(services, 'draft', { ...blankValues(), name: 'Private draft' })
    for (const id of ['cycle', 'question', 'entry', 'test']) {
      await addToCalendar(services, id, { details: true })
    }
    services.device.values.set('damaged/x/doctors', '{"Private and cut sh')
    services.device.values.set('symptomEntries/gone/2020-01', 'Private and unparsable')
    services.device.values.set('guides/colon/2027', 'the cached guide')
    return start(services.device)
  }

  test('leaves no stored byte, file or event with anything that the user entered', async () => {
    const services = await usedPhone()
    const { device } = services
    await device.calendar.create('family', { title: 'Birthday', notes: '', startsAt: '2027-03-20T10:00:00.000Z' })

    expect(await eraseAll(services)).toBe(true)

    expect(Object.fromEntries(device.values)).toEqual({
      settings: '{"version":1,"records":[{"id":"settings","disclaimerAccepted":true}]}',
      'guides/colon/2027': 'the cached guide',
    })
    expect(device.photoFiles.size).toBe(0)
    expect(device.documents.clearTemporary).toHaveBeenCalled()
    expect((await agendaOf(device)).map(({ title }) => title)).toEqual(['Birthday'])
  })

  test('without calendar permission it keeps only bare ids, and the events go once it is allowed', async () => {
    const services = await usedPhone()
    const { device, records } = services
    device.switches.setState({ calendar: 'denied' })

    expect(await eraseAll(services)).toBe(false)
    expect([...device.values.values()].join()).not.toMatch(/Private|2027-/)
    expect(records.all(calendarLinks).map(Object.keys)).toEqual(Array(4).fill(['id', 'eventIds']))

    device.switches.setState({ calendar: 'allowed' })
    await checkCalendar(services)
    expect([await agendaOf(device), records.all(calendarLinks)]).toEqual([[], []])
  })

  test('works on full storage', async () => {
    const services = await usedPhone()
    services.device.switches.setState({ storage: 'full' })

    await eraseAll(services)

    expect([...services.device.values.keys()]).toEqual(['settings', 'guides/colon/2027'])
    expect(services.device.photoFiles.size).toBe(0)
  })
})
